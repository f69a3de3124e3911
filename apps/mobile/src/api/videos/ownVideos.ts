import { call } from '@lcs/client/call';
import { keyOf } from '@lcs/client/queries';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import type { BodyOf } from '@lcs/contracts/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { dropVideos, patchVideo, refreshVideoLists } from './cache';

export async function deleteVideo(id: string): Promise<void> {
  await call(videoRoutes.remove, { params: { id } });
  dropVideos((video) => video.id === id);
  await refreshVideoLists();
}

/** Always read afresh, since a form begun from an old copy would undo a change made elsewhere. */
export function useVideo(id: string): UseQueryResult<Video> {
  const params = { id };
  return useQuery({
    queryKey: keyOf(videoRoutes.one, { params }),
    queryFn: () => call(videoRoutes.one, { params }),
    gcTime: 0,
  });
}

export async function editVideo(
  id: string,
  body: BodyOf<typeof videoRoutes.update>,
): Promise<void> {
  patchVideo(id, await call(videoRoutes.update, { params: { id }, body }));
  void refreshVideoLists();
}
