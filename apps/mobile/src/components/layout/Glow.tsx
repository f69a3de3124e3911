import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** The backdrop of Home and sign-in: a soft vertical gradient, with accent light in two corners. */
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
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.raised} stopOpacity={0.4} />
            <Stop offset={0.6} stopColor={colors.raised} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}sky)`} />
        <Circle cx={isRtl ? '5%' : '95%'} cy="2%" r={340} fill={`url(#${id})`} />
        <Circle cx={isRtl ? '100%' : '0%'} cy="95%" r={260} fill={`url(#${id})`} opacity={0.6} />
      </Svg>
    </View>
  );
}
