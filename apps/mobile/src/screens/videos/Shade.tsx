import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Behind every picture, whatever the theme. */
export const STAGE_COLOR = '#000000';

/** Each is a place from the top and how dark it is there. */
const STOPS = {
  page: [
    [0, 0.65],
    [0.08, 0.55],
    [0.22, 0],
    [0.4, 0],
    [0.8, 0.55],
    [1, 0.75],
  ],
  tile: [
    [0.25, 0],
    [0.58, 0.6],
    [1, 0.85],
  ],
};

/** Darkens a picture's edges, so that white text reads on the brightest video. */
export function Shade({ over = 'page' }: { over?: keyof typeof STOPS }): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            {STOPS[over].map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor={STAGE_COLOR} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
