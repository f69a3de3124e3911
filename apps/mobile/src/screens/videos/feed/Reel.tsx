import { isRefusal } from '@lcs/contracts/refusal';
import { useIsFocused } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLinkCheck, useReel, type Playlist } from '../../../api/videos/feeds';
import { FailedPlacard, Placard, type PlacardProps } from '../../../components/common/Placard';
import { CommentsSheet } from '../comments/CommentsSheet';
import { forgetResume } from '../player/resume';
import { prepareSources } from '../player/source';
import { VideoMenu } from '../VideoMenu';
import { PageSkeleton } from './LastPage';
import { Pager } from './Pager';
import type { VideoActions } from './Rail';

interface Props {
  playlist: Playlist;
  startId: string | undefined;
  opensComments: boolean;
  empty: PlacardProps;
  onRefresh: () => void;
}

interface OpenSheet {
  videoId?: string;
  kind?: 'comments' | 'menu';
}

/** One visit to one feed: its videos, its states and the sheets that they open. */
export function Reel({ playlist, startId, opensComments, empty, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const reel = useReel(playlist, startId);
  const link = useLinkCheck(startId);
  const isLinkDead = isRefusal(link.error, 'not_found');
  // No other video may stand in for the linked one.
  const isLinkInDoubt = link.isLoading && !reel.data?.some(({ id }) => id === startId);
  const videos = isLinkDead || isLinkInDoubt ? undefined : reel.data;
  const error = isLinkDead ? link.error : reel.error;
  const { hasNextPage } = reel;
  useEffect(() => {
    prepareSources();
    return forgetResume;
  }, []);
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<OpenSheet>(
    opensComments ? { videoId: startId, kind: 'comments' } : {},
  );
  const actions = useMemo<VideoActions>(
    () => ({
      showComments: (videoId) => setSheet({ videoId, kind: 'comments' }),
      showMenu: (videoId) => setSheet({ videoId, kind: 'menu' }),
    }),
    [],
  );

  if (videos && (videos.length > 0 || hasNextPage)) {
    const video = videos.find(({ id }) => id === sheet.videoId);
    const kind = isFocused && sheet.kind;
    const close = (): void => setSheet(({ videoId }) => ({ videoId }));
    return (
      <>
        <Pager {...{ reel, videos, startId, actions, onRefresh }} />
        {video && <CommentsSheet video={video} visible={kind === 'comments'} onClose={close} />}
        {video && <VideoMenu video={video} visible={kind === 'menu'} onClose={close} />}
      </>
    );
  }
  if (!error && !videos) return <PageSkeleton />;
  return (
    <View style={styles.centre}>
      {isRefusal(error, 'not_found') ? (
        <Placard
          icon={VideoOff}
          tone="grey"
          title={t('videos.gone')}
          action={{ label: t('videos.watchOthers'), onPress: onRefresh }}
        />
      ) : error ? (
        <FailedPlacard error={error} retry={() => reel.refetch()} />
      ) : (
        <Placard {...empty} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
});
