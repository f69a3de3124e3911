import { MOTION_MS } from '@lcs/client/tokens';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/common/Icon';

const DOUBLE_TAP_MS = 250;

interface Props {
  label: string;
  onTap: () => void;
  onDoubleTap: (() => void) | undefined;
  onHold: () => void;
}

/** Covers the picture. A double tap raises a heart, and further quick taps never pause. */
export function TapLayer({ label, onTap, onDoubleTap, onHold }: Props): ReactNode {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const burst = useSharedValue(0);
  const heart = useAnimatedStyle(() => ({
    opacity: Math.min(1, burst.get()),
    transform: [{ scale: 0.4 + 0.6 * burst.get() }],
  }));
  useEffect(() => () => clearTimeout(waiting.current), []);

  function onPress(): void {
    if (!onDoubleTap) return onTap();
    const isRepeat = waiting.current !== undefined;
    clearTimeout(waiting.current);
    waiting.current = setTimeout(() => {
      waiting.current = undefined;
      if (!isRepeat) onTap();
    }, DOUBLE_TAP_MS);
    if (!isRepeat) return;
    onDoubleTap();
    const step = { duration: MOTION_MS / 2 };
    burst.set(
      withSequence(
        withTiming(1.3, step),
        withTiming(1, step),
        withDelay(2 * MOTION_MS, withTiming(0, step)),
      ),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onLongPress={onHold}
      style={styles.layer}
    >
      <Animated.View style={heart}>
        <Icon glyph={Heart} ink="accent" size={110} filled />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
