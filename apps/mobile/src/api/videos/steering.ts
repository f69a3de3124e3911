import { call } from '@lcs/client/call';
import { usePages, type PagedQuery } from '@lcs/client/queries';
import { forYouRoutes } from '@lcs/contracts/api/forYou';
import type { Person } from '@lcs/contracts/fields';
import { dropVideos, refreshVideoLists } from './cache';

export type Undo = () => Promise<void>;

export async function dismissVideo(id: string): Promise<Undo> {
  await call(forYouRoutes.dismiss, { params: { id }, body: { isDismissed: true } });
  const putBack = dropVideos((video) => video.id === id);
  return async () => {
    await call(forYouRoutes.dismiss, { params: { id }, body: { isDismissed: false } });
    putBack();
  };
}

export async function unmuteCreator(id: string): Promise<void> {
  await call(forYouRoutes.mute, { params: { id }, body: { isMuted: false } });
  await refreshVideoLists();
}

export async function muteCreator(id: string): Promise<Undo> {
  await call(forYouRoutes.mute, { params: { id }, body: { isMuted: true } });
  const putBack = dropVideos(({ authorId }) => authorId === id);
  await refreshVideoLists();
  return () => unmuteCreator(id).then(putBack);
}

export function useMutedCreators(): PagedQuery<Person> {
  return usePages(forYouRoutes.muted);
}

export async function clearHistory(): Promise<void> {
  await call(forYouRoutes.clearHistory);
}
