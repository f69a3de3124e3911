import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { EMBLEM } from './emblemShape';

const { side, corner, arch, lamp } = EMBLEM;

/** The app's mark: an open horseshoe arch, the gate of an old Libyan town. */
export function Emblem({ size = side }: { size?: number }): ReactNode {
  const { accentFill, onAccent } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} rx={corner} fill={accentFill} />
      <Path {...arch} stroke={onAccent} />
      <Circle {...lamp} fill={onAccent} />
    </Svg>
  );
}
