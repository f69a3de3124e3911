import { useIsOnline } from '@lcs/client/queries';
import type { Rendition, Video } from '@lcs/contracts/api/videos';
import { VideoView } from 'expo-video';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { recheckVideo } from '../../../api/videos/cache';
import { useIsSavingData } from '../../../api/videos/dataSaver';
import { setLiked } from '../../../api/videos/reactions';
import { Icon } from '../../../components/common/Icon';
import { Placard } from '../../../components/common/Placard';
import { makeStyles, useTheme } from '../../../theme/theme';
import { Shade } from '../Shade';
import type { Fit } from '../videos.model';
import { noteLink, usePlayback } from './players';
import { PATIENCE_MS, pickRendition, PROBE } from './quality.model';
import { noteResume, resumeOf, type Resume } from './resume';
import { Scrubber } from './Scrubber';
import { TapLayer } from './TapLayer';
import { useAfter } from './useAfter';
import { useClipPlayer } from './useClipPlayer';
import { useWatching } from './useWatching';

/** A shorter wait would only make the spinner flash. */
const SPINNER_DELAY_MS = 400;
/** Opening a neighbour's decoder would hold up the first moving frames. */
const HEAD_START_MS = 200;

interface Props {
  video: Video;
  fit: Fit;
  isActive: boolean;
  /** False while the app is in the background. */
  mayPlay: boolean;
  /** It has a picture, or never will: its neighbours may now use the connection. */
  onSettled: (videoId: string) => void;
  onHold: () => void;
}

interface Attempt {
  number: number;
  rendition: Rendition | undefined;
  isSmallest: boolean;
  start?: Resume;
}

function attemptAt(
  { video: { id, renditions }, isActive }: Props,
  dataSaver: boolean,
  number: number,
): Attempt {
  const rendition = pickRendition(renditions, { dataSaver, doubt: usePlayback.getState().doubt });
  return {
    number,
    rendition,
    isSmallest: rendition === renditions[0],
    start: isActive ? resumeOf(id) : undefined,
  };
}

function Playing({
  video,
  fit,
  isActive,
  mayPlay,
  onSettled,
  onHold,
  attempt: { start, isSmallest },
  rendition,
  retry,
}: Props & { attempt: Attempt; rendition: Rendition; retry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isSaving = useIsSavingData();
  const [isPaused, setPaused] = useState(start?.isPaused ?? false);
  const [isSlow, setSlow] = useState(false);
  const [hasSought, setSought] = useState(false);
  if (isPaused && !isActive) setPaused(false);

  const shouldPlay = isActive && mayPlay && !isPaused;
  const { player, view, phase, onFirstFrame } = useClipPlayer({
    videoId: video.id,
    rendition,
    durationSec: video.durationSec,
    isActive,
    shouldPlay,
    startSec: start?.seconds ?? 0,
  });
  const isWaiting = shouldPlay && phase === 'loading';
  if (isSlow && !isWaiting) setSlow(false);

  useAfter(SPINNER_DELAY_MS, isWaiting, () => setSlow(true));
  useWatching(
    video.id,
    isActive && mayPlay,
    shouldPlay && phase === 'ready' && video.status === 'live',
  );
  useEffect(() => {
    if (isActive) noteResume(video.id, { isPaused });
  }, [isActive, isPaused, video.id]);
  useAfter(PROBE.withinMs, isSmallest && !isSaving && player !== undefined, () => {
    const enough = Math.min(PROBE.bufferedSec, video.durationSec - 1);
    noteLink((player?.bufferedPosition ?? 0) > enough ? 'quick' : 'slow');
  });
  // A wait after a jump says nothing about whether the connection keeps up.
  useAfter(hasSought ? 2 * PATIENCE_MS : PATIENCE_MS, isWaiting && !isSmallest, () => {
    noteLink('stalled');
    retry();
  });
  useAfter(HEAD_START_MS, isActive && phase !== 'loading', () => onSettled(video.id));
  useEffect(() => {
    if (isActive && phase === 'failed') void recheckVideo(video.id);
  }, [isActive, phase, video.id]);
  // A clip that failed out of sight or offline gets another try by itself.
  const hasChance = isActive && isOnline;
  const onChance = useEffectEvent(() => phase === 'failed' && retry());
  useEffect(() => {
    if (hasChance) onChance();
  }, [hasChance]);

  return (
    <>
      {player && (
        <VideoView
          ref={view}
          player={player}
          style={styles.picture}
          contentFit={fit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android's default surface would neither scroll in step nor let the poster show through.
          surfaceType="textureView"
          useExoShutter={false}
          onFirstFrameRender={onFirstFrame}
        />
      )}
      <Shade />
      <TapLayer
        label={t(isPaused ? 'videos.play' : 'videos.pause')}
        onTap={() => setPaused((was) => !was)}
        onDoubleTap={video.status === 'live' ? () => setLiked(video, true) : undefined}
        onHold={onHold}
      />
      {phase === 'failed' ? (
        <View style={[styles.centre, styles.dimmed]}>
          <Placard
            icon={isOnline ? CircleAlert : WifiOff}
            title={t('videos.couldNotPlay')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      ) : (
        <View style={[styles.centre, styles.untouchable]}>
          {isSlow && (
            <ActivityIndicator
              size="large"
              aria-label={t('common.loading')}
              color={colors.strong}
            />
          )}
          {isPaused && (
            <View style={styles.pausedMark}>
              <Icon glyph={Play} ink="strong" size={34} filled />
            </View>
          )}
        </View>
      )}
      {player && isActive && phase !== 'failed' && (
        <Scrubber
          player={player}
          durationSec={video.durationSec}
          startSec={start?.seconds ?? 0}
          isPlaying={shouldPlay}
          onMove={(seconds) => noteResume(video.id, { seconds })}
          onSeek={() => setSought(true)}
        />
      )}
    </>
  );
}

/** A video's moving picture and its controls. It keeps its first size unless that fails, stalls or costs too much. */
export function Clip(props: Props): ReactNode {
  const isSaving = useIsSavingData();
  const [attempt, setAttempt] = useState(() => attemptAt(props, isSaving, 0));
  const { number, rendition, isSmallest } = attempt;
  const retry = (): void => setAttempt(attemptAt(props, isSaving, number + 1));
  if (isSaving && !isSmallest) retry();
  return rendition && <Playing key={number} {...props} {...{ attempt, rendition, retry }} />;
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { position: 'absolute', width: '100%', height: '100%' },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  dimmed: { backgroundColor: colors.scrim },
  untouchable: { pointerEvents: 'none' },
  pausedMark: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
