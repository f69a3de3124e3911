import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** The soft accent light in two corners of Home and sign-in. */
export function Glow(): ReactNode {
  const { colors, isRtl } = useTheme();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={isRtl ? '5%' : '95%'} cy="2%" r={340} fill={`url(#${id})`} />
        <Circle cx={isRtl ? '100%' : '0%'} cy="95%" r={260} fill={`url(#${id})`} opacity={0.6} />
      </Svg>
    </View>
  );
}
