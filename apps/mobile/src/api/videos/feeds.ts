import { call } from '@lcs/client/call';
import { keyOf, queryClient, usePages, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent, useTopic } from '@lcs/client/socket';
import {
  FEED_TOPIC,
  videoRoutes,
  videosGone,
  videoUpdated,
  type FeedQuery,
  type OwnVideo,
  type Video,
} from '@lcs/contracts/api/videos';
import type { Page } from '@lcs/contracts/fields';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import {
  onlineManager,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { dropVideos, type VideoPages } from './cache';

/** Four rows of a grid, and small enough to arrive quickly on a slow link. */
const PAGE_SIZE = 12;
/** Short, so that what was just watched soon shapes what comes next. */
const RANKED_PAGE_SIZE = 5;
/** A list younger than this opens the feed without waiting for the server. */
const FRESH_MS = MINUTE_MS;

export const KEPT_LISTS = ['saved', 'liked'] as const;

export type FeedFilter = Omit<FeedQuery, 'cursor' | 'limit'>;
/** What the full-screen feed goes through: live videos, or one's own in every status. */
export type Playlist = FeedFilter | 'mine';

function inputOf(filter: FeedFilter): { query: Partial<FeedQuery> } {
  return { query: { ...filter, limit: filter.from === 'for_you' ? RANKED_PAGE_SIZE : PAGE_SIZE } };
}

function useDroppedVideos(): void {
  useTopic(FEED_TOPIC);
  useServerEvent(videosGone, ({ ids }) => dropVideos(({ id }) => ids.includes(id)));
}

/** Videos for a strip or a grid. */
export function useVideoList(filter: FeedFilter): PagedQuery<Video> {
  useDroppedVideos();
  return usePages(videoRoutes.feed, inputOf(filter));
}

export function useMyVideos(): PagedQuery<OwnVideo> {
  return usePages(videoRoutes.mine);
}

function listToOpenWith(playlist: Playlist, startId?: string): VideoPages | undefined {
  // A ranked page is never kept. Offline, the latest videos may at least be on the phone.
  if (playlist !== 'mine' && playlist.from === 'for_you')
    return onlineManager.isOnline() ? undefined : listToOpenWith({});
  const list = queryClient.getQueryState<VideoPages>(
    playlist === 'mine' ? keyOf(videoRoutes.mine) : keyOf(videoRoutes.feed, inputOf(playlist)),
  );
  if (!list?.data) return undefined;
  const isUsable = startId
    ? list.data.pages.some(({ items }) => items.some(({ id }) => id === startId))
    : !onlineManager.isOnline() ||
      (!list.isInvalidated && Date.now() - list.dataUpdatedAt < FRESH_MS);
  return isUsable ? list.data : undefined;
}

async function readPage(
  playlist: Playlist,
  cursor?: string,
  startId?: string,
): Promise<Page<Video>> {
  const [page, first] = await Promise.all([
    playlist === 'mine'
      ? call(videoRoutes.mine, { query: { cursor } })
      : call(videoRoutes.feed, { query: { ...inputOf(playlist).query, cursor } }),
    startId && !cursor ? call(videoRoutes.one, { params: { id: startId } }) : undefined,
  ]);
  return first ? { ...page, items: [first, ...page.items] } : page;
}

/** A linked video leads its feed, and may come up again in its own place. */
function withoutRepeats({ pages }: VideoPages): Video[] {
  const videos = pages.flatMap(({ items }) => items);
  return [...new Map(videos.map((video) => [video.id, video])).values()];
}

/**
 * The videos of one visit to the full-screen feed. It has a cache entry of its own that never
 * refetches, since new videos at the top would move the one being watched.
 */
export function useReel(playlist: Playlist, startId?: string): PagedQuery<Video> {
  const visit = useId();
  const queryKey = [videoRoutes.feed.path, playlist, startId, visit];
  useDroppedVideos();
  // Someone who posts from an empty feed expects to find their video there.
  useServerEvent(videoUpdated, ({ id, status }) => {
    const shown = queryClient.getQueryData<VideoPages>(queryKey);
    if (status !== 'live' || !shown || withoutRepeats(shown).length > 0) return;
    call(videoRoutes.one, { params: { id } }).then(
      (video) =>
        queryClient.setQueryData<VideoPages>(queryKey, {
          pages: [{ items: [video], nextCursor: null }],
          pageParams: [undefined],
        }),
      () => undefined,
    );
  });
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(playlist, pageParam, startId),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => listToOpenWith(playlist, startId),
    select: withoutRepeats,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Asks once whether a linked video is still there, since the list in hand may be older than its end. */
export function useLinkCheck(id: string | undefined): UseQueryResult<Video> {
  return useQuery({
    queryKey: [videoRoutes.one.path, id, useId()],
    queryFn: id ? () => call(videoRoutes.one, { params: { id } }) : skipToken,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    staleTime: 'static',
    gcTime: 0,
  });
}
