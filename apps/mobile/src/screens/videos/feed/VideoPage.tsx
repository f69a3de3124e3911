import { inLanguage } from '@lcs/client/language';
import { VIDEO_FAILURE_TEXTS } from '@lcs/contracts/api/uploads';
import type { Video } from '@lcs/contracts/api/videos';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import VideoOff from 'lucide-react-native/icons/video-off';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSavingData } from '../../../api/videos/dataSaver';
import { Placard } from '../../../components/common/Placard';
import { Clip } from '../player/Clip';
import { Poster } from '../Poster';
import { Shade } from '../Shade';
import { fitOf, type Size } from '../videos.model';
import { Overlay } from './Overlay';
import type { VideoActions } from './Rail';

/** A `near` page keeps a clip that it already has; a `preloading` one may fetch it. */
export type Standing = 'active' | 'preloading' | 'near' | 'far';

interface Props {
  video: Video;
  size: Size;
  standing: Standing;
  /** False while another screen is on top, which may need the players itself. */
  holdsPlayers: boolean;
  mayPlay: boolean;
  actions: VideoActions;
  onSettled: (videoId: string) => void;
}

function Unplayable({ video: { failure, status } }: { video: Video }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      {failure ? (
        <Placard
          icon={CircleAlert}
          tone="red"
          title={t('upload.steps.failed')}
          help={inLanguage(VIDEO_FAILURE_TEXTS[failure])}
        />
      ) : status === 'hidden' || status === 'removed' ? (
        <Placard icon={VideoOff} tone="amber" title={t(`videos.statusHelp.${status}`)} />
      ) : (
        <Placard icon={Hourglass} tone="blue" title={t('videos.statusHelp.processing')} />
      )}
    </View>
  );
}

export const VideoPage = memo(function VideoPage({
  video,
  size,
  standing,
  holdsPlayers,
  mayPlay,
  actions,
  onSettled,
}: Props): ReactNode {
  const isSaving = useIsSavingData();
  const isActive = standing === 'active';
  const [hadClip, setHadClip] = useState(false);
  const [wasWanted, setWanted] = useState(false);
  const isWanted = isActive || standing === 'preloading';
  const hasClip =
    holdsPlayers && video.url !== null && (isWanted || (standing === 'near' && hadClip));
  if (hasClip !== hadClip) setHadClip(hasClip);
  if (isWanted && !wasWanted) setWanted(true);

  // A page that comes within reach is drawn at leisure, after the swipe has started its clip.
  const isDrawn = useDeferredValue(standing !== 'far') || isActive;
  const fit = fitOf(video, size);
  return (
    <>
      <Poster video={video} fit={fit} isDeferred={!wasWanted || isSaving} />
      {hasClip ? (
        <Clip
          key={video.status}
          {...{ video, fit, isActive, mayPlay, onSettled }}
          onHold={() => actions.showMenu(video.id)}
        />
      ) : (
        isDrawn && <Shade />
      )}
      {video.url === null && <Unplayable video={video} />}
      {isDrawn && <Overlay video={video} actions={actions} />}
    </>
  );
});

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
});
