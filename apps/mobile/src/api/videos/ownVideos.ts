import { call } from '@lcs/client/call';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { dropVideos, patchVideo, refreshVideoLists } from './cache';

export async function deleteVideo(id: string): Promise<void> {
  await call(videoRoutes.remove, { params: { id } });
  dropVideos((video) => video.id === id);
  await refreshVideoLists();
}

export async function allowComments(id: string, allowsComments: boolean): Promise<void> {
  patchVideo(id, await call(videoRoutes.update, { params: { id }, body: { allowsComments } }));
  await refreshVideoLists();
}
