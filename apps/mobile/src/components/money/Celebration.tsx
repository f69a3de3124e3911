import { PALETTES, RADIUS, wash, type Tone } from '@lcs/client/tokens';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';

const MARK_SIZE = 88;
const HALO_SHARE = 0.14;
const BURST_MS = 1400;
const SPARK_TONES: Tone[] = ['accent', 'green', 'pink', 'amber', 'blue', 'purple'];
const SPARKS = [...SPARK_TONES, ...SPARK_TONES, ...SPARK_TONES];

function Spark({
  index,
  tone,
  flight,
  size,
}: {
  index: number;
  tone: Tone;
  flight: SharedValue<number>;
  size: number;
}): ReactNode {
  // The light theme's tones are dark enough for text, and too dull for confetti.
  const backgroundColor = PALETTES.dark.tones[tone];
  const angle = (index / SPARKS.length) * 2 * Math.PI;
  const reach = size * (index % 2 === 0 ? 0.95 : 0.72);
  const flying = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * reach * flight.get() * 1.2 },
      { translateY: Math.sin(angle) * reach * flight.get() * 0.8 },
      { rotate: `${index * 40 + flight.get() * 270}deg` },
    ],
  }));
  return <Animated.View style={[styles.spark, { backgroundColor }, flying]} />;
}

/** Springs its child up in a burst of confetti. With reduced motion it simply appears. */
export function Burst({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const rise = useSharedValue(0);
  const flight = useSharedValue(0);
  useEffect(() => {
    rise.set(withSpring(1, { damping: 9, stiffness: 120, mass: 1 }));
    flight.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }));
  }, [rise, flight]);
  const rising = useAnimatedStyle(() => ({
    transform: [{ scale: 0.3 + 0.7 * rise.get() }, { rotate: `${(rise.get() - 1) * 24}deg` }],
  }));
  return (
    <View aria-hidden style={[styles.stage, { height: size * 1.4 }]}>
      {SPARKS.map((tone, index) => (
        <Spark key={index} index={index} tone={tone} flight={flight} size={size} />
      ))}
      <Animated.View style={rising}>{children}</Animated.View>
    </View>
  );
}

export function vibrateForGoodNews(): void {
  // Not every phone can vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/** Money has arrived, or a payment has gone through: a green tick, confetti and a vibration. */
export function Celebration({ size = MARK_SIZE }: { size?: number }): ReactNode {
  const { card, tones } = useTheme().colors;
  const halo = size * HALO_SHARE;
  useEffect(vibrateForGoodNews, []);
  return (
    <Burst size={size + halo}>
      <View style={[styles.round, { padding: halo, backgroundColor: wash(tones.green) }]}>
        <View style={[styles.round, { width: size, height: size, backgroundColor: tones.green }]}>
          <Check size={size / 2} strokeWidth={3} color={card} />
        </View>
      </View>
    </Burst>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spark: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
