import { RADIUS, SIZE, wash, type Tone } from '@lcs/client/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { inkColor, type Ink } from './Text';

/** Import each from its own file, `lucide-react-native/icons/house`: the root adds 2 MB. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
  filled?: boolean;
  /** For arrows and chevrons, drawn as they point in English. */
  directional?: boolean;
}

export function Icon({
  glyph: Drawing,
  ink = 'muted',
  size = SIZE.icon,
  filled,
  directional,
}: Props): ReactNode {
  const theme = useTheme();
  const color = inkColor(theme, ink);
  return (
    <View aria-hidden style={directional && theme.isRtl && { transform: [{ scaleX: -1 }] }}>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}

/** An icon in a washed rounded square. */
export function IconSquare({
  glyph,
  tone = 'accent',
  size = 40,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = wash(useTheme().colors.tones[tone]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} ink={tone} size={Math.round(size / 2)} />
    </View>
  );
}
