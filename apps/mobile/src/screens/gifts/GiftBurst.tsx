import type { Tone } from '@lcs/client/tokens';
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
import { GiftArt } from '../../components/money/GiftArt';
import { useTheme } from '../../theme/theme';

const ART_SIZE = 128;
const BURST_MS = 1400;
const SPARK_TONES: Tone[] = ['accent', 'green', 'pink', 'amber', 'blue', 'purple'];
const SPARKS = [...SPARK_TONES, ...SPARK_TONES, ...SPARK_TONES];

function Spark({
  index,
  tone,
  flight,
}: {
  index: number;
  tone: Tone;
  flight: SharedValue<number>;
}): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone];
  const angle = (index / SPARKS.length) * 2 * Math.PI;
  const reach = ART_SIZE * (index % 2 === 0 ? 0.95 : 0.72);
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

/** A gift that springs up in a burst of confetti. With reduced motion it simply appears. */
export function GiftBurst({ giftId }: { giftId: string }): ReactNode {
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
    <View aria-hidden style={styles.stage}>
      {SPARKS.map((tone, index) => (
        <Spark key={index} index={index} tone={tone} flight={flight} />
      ))}
      <Animated.View style={rising}>
        <GiftArt giftId={giftId} size={ART_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: ART_SIZE * 1.4,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spark: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
