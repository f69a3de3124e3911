import type { newVideo } from '@lcs/contracts/api/videos';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import type { RefusalDetails } from '@lcs/contracts/refusal';
import type { z } from 'zod';
import { create } from 'zustand';
import type { KeptVideo } from '../../services/video/types';
import { savedStore } from '../../storage/savedStore';

export type VideoDetails = Omit<z.output<typeof newVideo>, 'mediaId'>;

/** A video that the user has posted and the server does not have yet. */
export interface Outgoing {
  id: string;
  video: KeptVideo;
  details: VideoDetails;
  /** Compression is behind it, so its bytes will not change again. */
  isPrepared?: boolean;
  /** Where the server holds what has arrived. */
  uploadPath?: string;
  /** Every byte has arrived, and the server may have posted it without our hearing. */
  mediaId?: string;
  /** It waits for the user to retry or discard it. */
  failure?: { code: RefusalCode; details: RefusalDetails };
  isCancelled?: boolean;
}

export interface Activity {
  step: 'compressing' | 'sending' | 'waiting';
  fraction: number;
}

export const useOutbox = savedStore<{ items: Outgoing[] }>('user', 'videoOutbox', { items: [] });

export const NO_ACTIVITY: Activity = { step: 'sending', fraction: 0 };
/** How the first waiting video is doing. It changes too often to save. */
export const useActivity = create<Activity>(() => NO_ACTIVITY);

export function isWaiting({ failure, isCancelled }: Outgoing): boolean {
  return !failure && !isCancelled;
}

export function addToOutbox(video: KeptVideo, details: VideoDetails): void {
  useOutbox.setState(({ items }) => ({ items: [...items, { id: video.name, video, details }] }));
}

export function updateOutgoing(id: string, change: Partial<Outgoing>): void {
  useOutbox.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...change } : item)),
  }));
}

export function removeOutgoing(id: string): void {
  useOutbox.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
}

/** It goes to the back, so that it does not interrupt another. */
export function retryOutgoing(item: Outgoing): void {
  useOutbox.setState(({ items }) => ({
    items: [...items.filter(({ id }) => id !== item.id), { ...item, failure: undefined }],
  }));
}

/** A video can arrive while the user is still being asked whether to cancel it. */
const arrived = new Map<string, Outgoing>();

export function noteArrival(item: Outgoing): void {
  arrived.set(item.id, item);
}

export function cancelOutgoing(id: string): void {
  const posted = arrived.get(id);
  if (!posted) return updateOutgoing(id, { isCancelled: true });
  arrived.delete(id);
  useOutbox.setState(({ items }) => ({ items: [...items, { ...posted, isCancelled: true }] }));
}
