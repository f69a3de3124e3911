import { useIsOnline, type PagedQuery } from '@lcs/client/queries';
import type { Video } from '@lcs/contracts/api/videos';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useGiftSheet } from '../../../api/gifts/giftSheet';
import { recheckVideo } from '../../../api/videos/cache';
import { useIsSavingData } from '../../../api/videos/dataSaver';
import type { Size } from '../videos.model';
import { LastPage } from './LastPage';
import { PageFrame } from './PageFrame';
import type { VideoActions } from './Rail';
import { usePlace } from './usePlace';
import { VideoPage, type Standing } from './VideoPage';

/** The next page is asked for with this many videos still to watch. */
const VIDEOS_IN_HAND = 3;
/** A video is checked with the server once it has been on screen, or given a gift, this long. */
const RECHECK_MS = 600;

interface Props {
  reel: PagedQuery<Video>;
  videos: Video[];
  startId: string | undefined;
  actions: VideoActions;
  onRefresh: () => void;
}

function Pages({
  reel,
  videos,
  startId,
  actions,
  onRefresh,
  size,
  onWatch,
}: Props & { size: Size; onWatch: (videoId: string | undefined) => void }): ReactNode {
  const { hasNextPage, fetchNextPage, dataUpdatedAt } = reel;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isAppOpen = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const dataSaver = useIsSavingData();
  const isGifting = useGiftSheet((sheet) => sheet.isOpen);
  const [settledId, setSettledId] = useState<string>();

  // The last page's id changes as videos arrive, so that the first of them takes its place.
  const pages = useMemo(() => [...videos, { id: `after ${videos.at(-1)?.id}` }], [videos]);
  const { id, index, list, hasArrived, onScroll } = usePlace(pages, startId, size.height);
  const videoId = videos[index]?.id;

  useEffect(() => onWatch(id), [id, onWatch]);
  useEffect(() => {
    if (isOnline && hasNextPage && videos.length - index <= VIDEOS_IN_HAND)
      void fetchNextPage({ cancelRefetch: false });
  }, [isOnline, hasNextPage, fetchNextPage, dataUpdatedAt, videos.length, index]);
  useEffect(() => {
    if (!videoId || !isFocused || isGifting) return undefined;
    const timer = setTimeout(() => void recheckVideo(videoId), RECHECK_MS);
    return () => clearTimeout(timer);
  }, [videoId, isFocused, isGifting]);

  function standingOf(position: number): Standing {
    if (position === index) return 'active';
    if (Math.abs(position - index) > 1) return 'far';
    return settledId === id && !dataSaver ? 'preloading' : 'near';
  }

  return (
    <FlashList
      ref={list}
      data={pages}
      keyExtractor={(page) => page.id}
      renderItem={({ item, index: position }) => (
        // A browser would follow a recycled frame to its new place.
        <PageFrame key={item.id} height={size.height} isActive={position === index}>
          {'url' in item ? (
            <VideoPage
              video={item}
              size={size}
              standing={standingOf(position)}
              holdsPlayers={isFocused}
              mayPlay={isAppOpen}
              actions={actions}
              onSettled={setSettledId}
            />
          ) : (
            <LastPage reel={reel} onRefresh={onRefresh} />
          )}
        </PageFrame>
      )}
      style={hasArrived ? undefined : styles.unseen}
      onScroll={onScroll}
      scrollEventThrottle={16}
      pagingEnabled
      decelerationRate="fast"
      drawDistance={2 * size.height}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentInsetAdjustmentBehavior="never"
      refreshing={false}
      onRefresh={onRefresh}
    />
  );
}

/** One video to a screen. A change of size starts the list afresh at the video being watched. */
export function Pager(props: Props): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [watchedId, setWatchedId] = useState(props.startId);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: PixelRatio.roundToNearestPixel(layout.height) })
      }
    >
      {size.height > 0 && (
        <Pages
          key={size.height}
          {...props}
          startId={watchedId}
          size={size}
          onWatch={setWatchedId}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: { opacity: 0 } });
