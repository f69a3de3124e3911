import { RADIUS, SPACE, type Tone } from '@lcs/client/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { makeStyles, useTheme } from '../../theme/theme';
import { Icon, IconSquare, type Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row, SplitRow } from '../layout/Stack';

export interface RowProps {
  title: string;
  /** 0 shows all of it. */
  titleLines?: number;
  meta?: string;
  metaLines?: number;
  /** Goes under the meta line, such as a price that is too long to sit beside the title. */
  detail?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  /** An avatar or a picture, in place of the icon. */
  leading?: ReactNode;
  /** Stacked at the end, such as an amount over a pill. Without it, a row that opens has a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Goes beneath the row, at full width. */
  children?: ReactNode;
}

/** A row with no card of its own, for a `RowGroup`. */
export function ListRow({
  title,
  titleLines = 2,
  meta,
  metaLines = 3,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: RowProps): ReactNode {
  const styles = useStyles();
  const linesEach = useIsLargeText() ? 2 : 1;
  const content = (
    <>
      <Row gap="md">
        {leading ?? (icon && <IconSquare glyph={icon} tone={tone} />)}
        <SplitRow fill end={trailing}>
          <Text variant="rowTitle" numberOfLines={titleLines * linesEach || undefined}>
            {title}
          </Text>
          {meta ? (
            <Text variant="caption" numberOfLines={metaLines * linesEach}>
              {meta}
            </Text>
          ) : null}
          {detail}
        </SplitRow>
        {trailing === undefined && onPress && !detail && (
          <Icon glyph={ChevronRight} directional size={18} />
        )}
      </Row>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A row that is its own card, for lists. */
export function RowCard(props: RowProps): ReactNode {
  return (
    <View style={useStyles().card}>
      <ListRow {...props} />
    </View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: Omit<RowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const { colors } = useTheme();
  // The web's switch takes its "on" thumb from a prop that phones do not have.
  const thumb = { thumbColor: '#ffffff', activeThumbColor: '#ffffff' };
  const toggle = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ true: colors.accentFill, false: colors.muted }}
      {...thumb}
    />
  );
  return <ListRow {...row} trailing={<View {...{ dir: 'ltr' }}>{toggle}</View>} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
