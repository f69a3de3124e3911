import { useServerEvent } from '@lcs/client/socket';
import { videoUpdated } from '@lcs/contracts/api/videos';
import type { ReactNode } from 'react';
import { recheckVideo, refreshVideoLists } from '../../api/videos/cache';

/** Shows a change in the status of the user's own video wherever that video is. */
export function VideosLive(): ReactNode {
  useServerEvent(videoUpdated, ({ id }) => {
    void refreshVideoLists();
    void recheckVideo(id);
  });
  return null;
}
