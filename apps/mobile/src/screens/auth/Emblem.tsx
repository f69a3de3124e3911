import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** The app's mark: an open horseshoe arch, the gate of an old Libyan town. */
export function Emblem({ size = 64 }: { size?: number }): ReactNode {
  const { accentFill, onAccent } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accentFill} />
      <Path
        d="M22 50V37C13 29 19 18 32 12c13 6 19 17 10 25v13"
        fill="none"
        stroke={onAccent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={28} r={4} fill={onAccent} />
    </Svg>
  );
}
