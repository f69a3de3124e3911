import { RADIUS } from '@lcs/client/tokens';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { framesOf, type Frame } from '../../services/video/frames';
import { Banner } from '../common/Banner';
import { STRIP_HEIGHT } from './Filmstrip';

const FRAME_COUNT = 8;
const TIME_UPDATE_SEC = 0.2;

export interface Preview {
  player: VideoPlayer;
  isUnplayable: boolean;
  /** Evenly spaced. None until they are ready, or if the phone cannot make them. */
  frames: Frame[];
  /** Stops at this moment and shows it. */
  show: (ms: number) => void;
}

function showMoment(player: VideoPlayer, ms: number): void {
  player.pause();
  player.currentTime = ms / SECOND_MS;
}

export function usePreview(uri: string, lengthMs: number): Preview {
  const player = useVideoPlayer(uri, (made) => (made.timeUpdateEventInterval = TIME_UPDATE_SEC));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setLoaded(true);
  const [frames, setFrames] = useState<Frame[]>([]);

  useEffect(() => {
    if (!hasLoaded || lengthMs === 0) return;
    const momentsMs = Array.from(
      { length: FRAME_COUNT },
      (_, index) => (lengthMs * (index + 0.5)) / FRAME_COUNT,
    );
    framesOf({ player, uri, momentsMs, height: 2 * STRIP_HEIGHT }).then(setFrames, () => undefined);
  }, [hasLoaded, player, uri, lengthMs]);

  return { player, isUnplayable: status === 'error', frames, show: (ms) => showMoment(player, ms) };
}

export function VideoPreview({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();
  if (preview.isUnplayable) return <Banner tone="amber" text={t('upload.noPreview')} />;
  return (
    <View role="group" aria-label={t('upload.preview')} style={styles.frame}>
      {/* Android's default surface ignores rounded corners, and lags behind a scroll. */}
      <VideoView
        player={preview.player}
        playsInline
        contentFit="contain"
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: '#000' },
  video: { width: '100%', height: '100%' },
});
