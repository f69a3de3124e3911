import { MOTION_MS, SPACE } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../../theme/theme';
import type { SlidingBar } from './useSlidingBar';

/** A list's title, search box and chips, laid over its first rows. */
export function ControlsBar({
  bar,
  children,
}: {
  bar: SlidingBar;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const offset = bar.isAway ? -bar.height : 0;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: MOTION_MS }) }],
  }));
  return (
    <Animated.View
      // A browser measures a screen beneath the top one as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && bar.setHeight(layout.height)}
      onFocus={bar.show}
      style={[styles.bar, slide]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    backgroundColor: colors.page,
  },
}));
