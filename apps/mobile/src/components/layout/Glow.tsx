import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

interface Fills {
  /** Accent light that fades from its centre. */
  light: string;
  /** A tint that fades downwards. */
  sky: string;
}

function Backdrop({ children }: { children: (fills: Fills) => ReactNode }): ReactNode {
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={`${id}light`}>
            <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.raised} stopOpacity={0.4} />
            <Stop offset={0.6} stopColor={colors.raised} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {children({ light: `url(#${id}light)`, sky: `url(#${id}sky)` })}
      </Svg>
    </View>
  );
}

/** Behind Home and sign-in: a soft vertical gradient, with accent light in two corners. */
export function Glow(): ReactNode {
  const { isRtl } = useTheme();
  return (
    <Backdrop>
      {({ light, sky }) => (
        <>
          <Rect width="100%" height="100%" fill={sky} />
          <Circle cx={isRtl ? '5%' : '95%'} cy="2%" r={340} fill={light} />
          <Circle cx={isRtl ? '100%' : '0%'} cy="95%" r={260} fill={light} opacity={0.6} />
        </>
      )}
    </Backdrop>
  );
}

const RING_RADII = [64, 96, 128];

/** Lifts one card above its neighbours, with light and rings in its far corner. */
export function CardGlow(): ReactNode {
  const { colors, isRtl } = useTheme();
  const corner = { cx: isRtl ? '0%' : '100%', cy: 0 };
  return (
    <Backdrop>
      {({ light }) => (
        <>
          <Circle {...corner} r={300} fill={light} />
          {RING_RADII.map((r) => (
            <Circle
              key={r}
              {...corner}
              r={r}
              fill="none"
              stroke={colors.accentOutline}
              opacity={0.5}
            />
          ))}
        </>
      )}
    </Backdrop>
  );
}
