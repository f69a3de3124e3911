import { clamp } from '@lcs/client/clamp';
import { RADIUS, type Tone } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: 8,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.raised,
        overflow: 'hidden',
      }}
    >
      <View
        style={{
          width: `${percent}%`,
          flex: 1,
          borderRadius: RADIUS.pill,
          backgroundColor: colors.tones[tone],
        }}
      />
    </View>
  );
}
