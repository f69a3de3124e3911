import { useServerEvent } from '@lcs/client/socket';
import { creatorBlocked } from '@lcs/contracts/api/creators';
import { videoUpdated } from '@lcs/contracts/api/videos';
import type { ReactNode } from 'react';
import { dropVideos, recheckVideo, refreshVideoLists } from '../../api/videos/cache';

/** Shows a change in the status of the user's own video, or a block, in every open feed. */
export function VideosLive(): ReactNode {
  useServerEvent(videoUpdated, ({ id }) => {
    void refreshVideoLists();
    void recheckVideo(id);
  });
  useServerEvent(creatorBlocked, ({ id }) => dropVideos(({ authorId }) => authorId === id));
  return null;
}
