import { useIsOnline, type PagedQuery } from '@lcs/client/queries';
import type { Video } from '@lcs/contracts/api/videos';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { recheckVideo } from '../../../api/videos/cache';
import { usePreferences } from '../../../context/preferences';
import { placeIn, type Place, type Size } from '../videos.model';
import type { VideoActions } from './Rail';
import { VideoPage, type Standing } from './VideoPage';

/** The next page is asked for with this many videos still to watch. */
const VIDEOS_IN_HAND = 4;
/** A video is checked with the server once it has been on screen this long. */
const RECHECK_MS = 600;

interface Props {
  reel: PagedQuery<Video>;
  videos: Video[];
  startId: string | undefined;
  actions: VideoActions;
  onRefresh: () => void;
}

function Pages({
  reel: { hasNextPage, fetchNextPage },
  videos: all,
  startId,
  actions,
  onRefresh,
  size,
  onWatch,
}: Props & { size: Size; onWatch: (videoId: string | undefined) => void }): ReactNode {
  const list = useRef<FlashListRef<Video>>(null);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isAppOpen = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);

  // The list begins at its first video: FlashList would only estimate the offset of a later one.
  const [skipped] = useState(() => all.slice(0, placeIn(all, { id: startId, index: 0 }).index));
  const videos = useMemo(() => {
    const rest = all.filter((video) => !skipped.some(({ id }) => id === video.id));
    return rest.length > 0 ? rest : all.slice(-1);
  }, [all, skipped]);

  const [place, setPlace] = useState<Place & { shifts: number }>({
    id: videos[0]?.id,
    index: 0,
    shifts: 0,
  });
  const { id, index } = placeIn(videos, place);
  if (id !== place.id || index !== place.index) setPlace({ id, index, shifts: place.shifts + 1 });
  const [settledId, setSettledId] = useState<string>();

  const realigned = useRef(0);
  useLayoutEffect(() => {
    if (realigned.current === place.shifts) return;
    realigned.current = place.shifts;
    list.current?.scrollToOffset({ offset: place.index * size.height, animated: false });
  }, [place, size.height]);

  useEffect(() => onWatch(id), [id, onWatch]);
  useEffect(() => {
    if (isOnline && hasNextPage && videos.length - index <= VIDEOS_IN_HAND)
      void fetchNextPage({ cancelRefetch: false });
  }, [isOnline, hasNextPage, fetchNextPage, videos.length, index]);
  useEffect(() => {
    if (!id || !isFocused) return undefined;
    const timer = setTimeout(() => void recheckVideo(id), RECHECK_MS);
    return () => clearTimeout(timer);
  }, [id, isFocused]);

  function standingOf(position: number): Standing {
    if (position === index) return 'active';
    if (Math.abs(position - index) > 1) return 'far';
    return settledId === id && !dataSaver ? 'preloading' : 'near';
  }

  return (
    <FlashList
      ref={list}
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item, index: position }) => (
        <VideoPage
          key={item.id}
          video={item}
          size={size}
          standing={standingOf(position)}
          holdsPlayers={isFocused}
          mayPlay={isAppOpen}
          actions={actions}
          onSettled={setSettledId}
        />
      )}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const reached = Math.round(contentOffset.y / size.height);
        const video = videos[reached];
        if (video && reached !== index && layoutMeasurement.height > 0)
          setPlace({ ...place, id: video.id, index: reached });
      }}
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
