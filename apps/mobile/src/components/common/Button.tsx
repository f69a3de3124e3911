import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { Icon, type Glyph } from './Icon';
import { CountBadge } from './Pill';
import { inkColor, Text, type Ink } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'strong',
  quiet: 'accent',
  caution: 'red',
  danger: 'onDanger',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  /** For a screen reader, where the label alone says too little. */
  spokenLabel?: string;
  onPress: () => unknown;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        <>
          {icon && <Icon glyph={icon} ink={ink} />}
          <Text variant={compact ? 'label' : 'rowTitle'} ink={ink} centered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => unknown;
  ink?: Ink;
  directional?: boolean;
  filled?: boolean;
  /** Without the outlined square. */
  bare?: boolean;
  disabled?: boolean;
  badge?: number;
}

export function IconButton({
  glyph,
  label,
  onPress,
  ink = 'strong',
  bare,
  disabled,
  badge = 0,
  ...icon
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.square, !bare && styles.secondary]}
    >
      <Icon glyph={glyph} ink={ink} {...icon} />
      {badge > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badge} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  compact: { minHeight: SIZE.target, minWidth: SIZE.target, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  quiet: {},
  caution: { backgroundColor: wash(colors.tones.red) },
  danger: { backgroundColor: colors.dangerFill },
  square: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -6, end: -6 },
}));
