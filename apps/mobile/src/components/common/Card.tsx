import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Row } from '../layout/Stack';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  icon?: Glyph;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title !== undefined && (
        <Row>
          {icon && <Icon glyph={icon} ink="accent" />}
          <Text variant="rowTitle" role="heading" style={styles.fill}>
            {title}
          </Text>
        </Row>
      )}
      {children}
    </View>
  );
}

/** One card whose children are rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.hairline}>{row}</View>
      ))}
    </View>
  );
}

/** A label and its value. `total` sets it in an accent band. */
export function Fact({
  label,
  value,
  total,
}: {
  label: string;
  value: ReactNode;
  total?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.fact, total && styles.total]}>
      <Text variant={total ? 'rowTitle' : 'caption'} style={styles.shrinks}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          selectable
          variant={total ? 'amount' : 'label'}
          ink={total ? 'accent' : 'strong'}
          style={styles.shrinks}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.gutter, gap: SPACE.md },
  fill: { flex: 1 },
  hairline: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  shrinks: { flexShrink: 1 },
  total: {
    backgroundColor: wash(colors.tones.accent),
    borderRadius: RADIUS.control,
    padding: SPACE.md,
  },
}));
