import { call } from '@lcs/client/call';
import { queryClient, refresh } from '@lcs/client/queries';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import type { Page } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import type { Route } from '@lcs/contracts/route';
import type { InfiniteData } from '@tanstack/react-query';

export type VideoPages = InfiniteData<Page<Video>, string | undefined>;

/** Edits a route's cached lists in place, so that an open one keeps its order and its age. */
function editLists({ path }: Route, edit: (videos: Video[], pageKey: string) => Video[]): void {
  const feeds = queryClient.getQueryCache().findAll({ queryKey: [path] });
  for (const feed of feeds) {
    const data = feed.state.data as VideoPages | undefined;
    const pages = data?.pages.map((page, index) => ({
      ...page,
      items: edit(page.items, `${index} ${feed.queryHash}`),
    }));
    if (pages) feed.setState({ data: { ...data, pages } });
  }
}

/** Rises with each change, so that a reply which set out before a tap does not undo it. */
let changes = 0;

export function patchVideos(isMeant: (video: Video) => boolean, change: Partial<Video>): void {
  changes += 1;
  for (const route of [videoRoutes.feed, videoRoutes.mine])
    editLists(route, (videos) =>
      videos.map((video) => (isMeant(video) ? { ...video, ...change } : video)),
    );
}

export function patchVideo(id: string, change: Partial<Video>): void {
  patchVideos((video) => video.id === id, change);
}

/** Returns a function that puts the videos back where they stood. */
export function dropVideos(isGone: (video: Video) => boolean): () => void {
  const pagesBefore = new Map<string, Video[]>();
  editLists(videoRoutes.feed, (videos, pageKey) => {
    pagesBefore.set(pageKey, videos);
    return videos.filter((video) => !isGone(video));
  });
  return () =>
    editLists(videoRoutes.feed, (videos, pageKey) => {
      const restored = [...videos];
      pagesBefore.get(pageKey)?.forEach((video, index) => {
        if (isGone(video) && !videos.some(({ id }) => id === video.id))
          restored.splice(index, 0, video);
      });
      return restored;
    });
}

/** Lists and creator pages refetch. An open full-screen feed does not. */
export function refreshVideoLists(): Promise<void> {
  return refresh(videoRoutes.feed.path, '/creators');
}

/** Brings one video up to date, or drops it: this covers whatever the socket missed. */
export async function recheckVideo(id: string): Promise<void> {
  try {
    const before = changes;
    const video = await call(videoRoutes.one, { params: { id } });
    const {
      isLiked: _liked,
      likes: _likes,
      isSaved: _saved,
      isFollowing: _following,
      ...untapped
    } = video;
    patchVideo(id, changes === before ? video : untapped);
  } catch (error) {
    if (isRefusal(error, 'not_found')) dropVideos((video) => video.id === id);
  }
}
