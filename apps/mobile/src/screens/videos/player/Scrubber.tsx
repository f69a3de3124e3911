import { clamp } from '@lcs/client/clamp';
import { formatDuration } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE } from '@lcs/client/tokens';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/common/Text';
import { makeStyles } from '../../../theme/theme';
import { seek } from './players';

const TICK_MS = 200;
const STEP_SEC = 5;
/** How far a finger moves before it counts as scrubbing or as swiping. */
const SLOP = [-8, 8] as [number, number];

interface Props {
  player: VideoPlayer;
  durationSec: number;
  startSec: number;
  isPlaying: boolean;
  onMove: (seconds: number) => void;
  onSeek: () => void;
}

/** The timeline along the bottom edge. Like any player's, it runs left to right in Arabic too. */
export function Scrubber({
  player,
  durationSec,
  startSec,
  isPlaying,
  onMove,
  onSeek,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [played, setPlayed] = useState(startSec / durationSec);
  const [dragged, setDragged] = useState<number>();

  // The stored length is rounded, so the player's own is better once it has one.
  const length = (): number => player.duration || durationSec;
  const tick = useEffectEvent(() => {
    setPlayed(player.currentTime / length());
    onMove(player.currentTime);
  });
  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const within = (fraction: number): number => clamp(fraction, 0, 0.99);
  function jumpTo(fraction: number): void {
    seek(player, within(fraction) * length());
    setPlayed(within(fraction));
    onMove(within(fraction) * length());
    onSeek();
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(SLOP)
    .failOffsetY(SLOP)
    .onUpdate(({ x }) => setDragged(within(x / width)))
    .onEnd(({ x }) => jumpTo(x / width))
    .onFinalize(() => setDragged(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP[1])
    .onEnd(({ x }) => jumpTo(x / width));

  const shown = dragged ?? played;
  const clock = isolateLtr(
    `${formatDuration(shown * durationSec)} / ${formatDuration(durationSec)}`,
  );
  return (
    <>
      {dragged !== undefined && (
        <View style={styles.clock}>
          <Text variant="title">{clock}</Text>
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('videos.position')}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.round(shown * durationSec)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            jumpTo(played + (actionName === 'increment' ? STEP_SEC : -STEP_SEC) / durationSec)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
          style={styles.target}
        >
          <View style={[styles.track, (dragged !== undefined || !isPlaying) && styles.thick]}>
            <View style={[styles.played, { transform: [{ translateX: (shown - 1) * width }] }]} />
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: SIZE.target,
    justifyContent: 'flex-end',
  },
  track: { height: 3, backgroundColor: colors.outline, overflow: 'hidden' },
  thick: { height: 8 },
  played: { flex: 1, backgroundColor: colors.accentFill },
  clock: {
    position: 'absolute',
    top: '45%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.control,
    backgroundColor: colors.scrim,
  },
}));
