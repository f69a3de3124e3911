import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Less than this is a trembling thumb, not a change of direction. */
const TURN_DISTANCE = 16;

export interface SlidingBar {
  height: number;
  isAway: boolean;
  setHeight: (height: number) => void;
  show: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A bar over a list that leaves as the user reads on, and returns as soon as they scroll back. */
export function useSlidingBar(): SlidingBar {
  const [height, setHeight] = useState(0);
  const [isAway, setAway] = useState(false);
  const lastOffset = useRef(0);
  return {
    height,
    isAway,
    setHeight,
    show: () => setAway(false),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // An iPhone bounces past the end, and the rebound is no wish to go back.
      const offset = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
      const moved = offset - lastOffset.current;
      const isNearTop = offset <= height;
      if (!isNearTop && Math.abs(moved) < TURN_DISTANCE) return;
      lastOffset.current = offset;
      setAway(!isNearTop && moved > 0);
    },
  };
}
