import { MEGABYTE } from '@lcs/contracts/api/media';
import type { VideoFailure } from '@lcs/contracts/api/uploads';
import type { newVideo } from '@lcs/contracts/api/videos';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import type { RefusalDetails } from '@lcs/contracts/refusal';
import type { z } from 'zod';
import { create } from 'zustand';
import { videoFiles } from '../../services/video/files';
import type { KeptFile, KeptVideo } from '../../services/video/types';
import { savedStore } from '../../storage/savedStore';

/** More than three minutes take once compressed, so only a video that did not shrink is asked about. */
const LARGE_BYTES = 50 * MEGABYTE;

export type VideoDetails = Omit<z.output<typeof newVideo>, 'mediaId'>;

/** A video that the user has posted and that is not live yet. */
export interface Outgoing {
  id: string;
  /** The original, which may be the only one there is. It stays until the video is live. */
  video: KeptVideo;
  details: VideoDetails;
  /** Compression is behind it, so its bytes will not change again. */
  isPrepared?: boolean;
  /** A smaller copy, checked, which is sent in the original's place. */
  copy?: KeptFile;
  allowsCellular?: boolean;
  /** Where the server holds what has arrived. */
  uploadPath?: string;
  /** Every byte has arrived, and the server may have posted it without our hearing. */
  mediaId?: string;
  /** The server has posted it, and has yet to say whether it can be played. */
  videoId?: string;
  /** With either of these, it waits for the user to retry, save or discard it. */
  failure?: { code: RefusalCode; details: RefusalDetails };
  rejection?: VideoFailure | 'removed';
  isPaused?: boolean;
  isCancelled?: boolean;
}

export type Standing = 'cancelled' | 'paused' | 'failed' | 'posted' | 'needsWifi' | 'ready';

export interface Activity {
  step: 'compressing' | 'sending' | 'waiting';
  fraction: number;
}

export const useOutbox = savedStore<{ items: Outgoing[] }>('user', 'videoOutbox', { items: [] });

export const NO_ACTIVITY: Activity = { step: 'sending', fraction: 0 };
/** How the first ready video is doing. It changes too often to save. */
export const useActivity = create<Activity>(() => NO_ACTIVITY);

export function fileToSend({ copy, video }: Outgoing): KeptFile {
  return copy ?? video;
}

export function standingOf(item: Outgoing, { isCellular }: { isCellular: boolean }): Standing {
  if (item.isCancelled) return 'cancelled';
  if (item.failure ?? item.rejection) return 'failed';
  if (item.isPaused) return 'paused';
  if (item.videoId) return 'posted';
  const isDear = item.isPrepared && !item.mediaId && fileToSend(item).bytes > LARGE_BYTES;
  return isDear && isCellular && !item.allowsCellular ? 'needsWifi' : 'ready';
}

/** Whether it is still on its way to the server. */
export function isWaiting(item: Outgoing): boolean {
  return ['ready', 'paused'].includes(standingOf(item, { isCellular: false }));
}

export function findOutgoing(id: string): Outgoing | undefined {
  return useOutbox.getState().items.find((item) => item.id === id);
}

export function addToOutbox(video: KeptVideo, details: VideoDetails): void {
  useOutbox.setState(({ items }) => ({ items: [...items, { id: video.name, video, details }] }));
}

export function updateOutgoing(id: string, change: Partial<Outgoing>): void {
  useOutbox.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...change } : item)),
  }));
}

export function forgetOutgoing({ id, video, copy }: Outgoing): void {
  useOutbox.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  for (const file of [video, copy]) if (file) void videoFiles.discard(file.name);
}

/** Puts this in the place of the item with its id, at the back, so that it interrupts no other. */
export function requeue(item: Outgoing): void {
  useOutbox.setState(({ items }) => ({
    items: [...items.filter(({ id }) => id !== item.id), item],
  }));
}
