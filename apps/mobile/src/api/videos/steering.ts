import { call } from '@lcs/client/call';
import { usePages, type PagedQuery } from '@lcs/client/queries';
import { forYouRoutes } from '@lcs/contracts/api/forYou';
import type { Person } from '@lcs/contracts/fields';
import { dropVideos, refreshVideoLists } from './cache';

export async function setDismissed(id: string, isDismissed: boolean): Promise<void> {
  await call(forYouRoutes.dismiss, { params: { id }, body: { isDismissed } });
  if (isDismissed) dropVideos((video) => video.id === id);
}

export async function setMuted(id: string, isMuted: boolean): Promise<void> {
  await call(forYouRoutes.mute, { params: { id }, body: { isMuted } });
  if (isMuted) dropVideos(({ authorId }) => authorId === id);
  await refreshVideoLists();
}

export function useMutedCreators(): PagedQuery<Person> {
  return usePages(forYouRoutes.muted);
}

export async function clearHistory(): Promise<void> {
  await call(forYouRoutes.clearHistory);
}
