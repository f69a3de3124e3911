import { MOTION_MS, SPACE } from '@lcs/client/tokens';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../common/Button';
import { Row } from '../layout/Stack';
import { Photo } from './Photo';

const MAX_SCALE = 4;
const TAPPED_SCALE = 2.5;

interface Props {
  url: string;
  label: string;
  onClose: () => void;
}

/** One photo on the whole screen. A pinch, a double tap or the button zooms it, and a drag moves it. */
export function PhotoViewer({ url, label, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Keeps the photo's edges from coming inside the screen's. */
  function within(offset: number, extent: number): number {
    'worklet';
    const most = (extent * (scale.get() - 1)) / 2;
    return clamp(offset, -most, most);
  }
  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TAPPED_SCALE, { duration: MOTION_MS }));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, width));
      y.set(within(y.get() + changeY, height));
    }),
    Gesture.Tap().numberOfTaps(2).onStart(toggleZoom),
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width) },
      { translateY: within(y.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.page, direction: isRtl ? 'rtl' : 'ltr' }]}
      >
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View pointerEvents="none" style={[styles.fill, zoomed]}>
              <Photo url={url} label={label} contentFit="contain" style={styles.photo} />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row spread pointerEvents="box-none" style={[styles.bar, { top }]}>
          <IconButton glyph={X} label={t('common.close')} onPress={onClose} />
          <IconButton glyph={ZoomIn} label={t('posts.zoom')} onPress={toggleZoom} />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  bar: { position: 'absolute', width: '100%', padding: SPACE.gutter },
});
