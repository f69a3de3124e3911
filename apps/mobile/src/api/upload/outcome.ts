import { call } from '@lcs/client/call';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { isRefusal } from '@lcs/contracts/refusal';
import { useAccount } from '../../context/session';
import { videoFiles } from '../../services/video/files';
import {
  findOutgoing,
  forgetOutgoing,
  requeue,
  updateOutgoing,
  useOutbox,
  type Outgoing,
} from './outbox';
import { oweWithdrawal } from './withdrawals';

async function checkOutcome(id: string, videoId: string): Promise<void> {
  const video = await call(videoRoutes.one, { params: { id: videoId } }).catch((error: unknown) =>
    isRefusal(error, 'not_found') ? null : Promise.reject(error),
  );
  const item = findOutgoing(id);
  if (item?.videoId !== videoId || item.isPaused) return;
  // Only its author can have deleted it.
  if (!video || video.status === 'live') forgetOutgoing(item);
  else if (video.status === 'removed') updateOutgoing(id, { rejection: 'removed' });
  else if (video.status === 'failed')
    updateOutgoing(id, { rejection: video.failure ?? 'not_processed' });
}

/** Asks after each posted video, and lets its recording go only once it is live. */
export async function checkOutcomes(): Promise<void> {
  await Promise.allSettled(
    useOutbox
      .getState()
      .items.map(
        ({ id, videoId, rejection }) => videoId && !rejection && checkOutcome(id, videoId),
      ),
  );
}

/** Takes the server's copy back, if it may have one. */
export function withdrawPost({ mediaId }: Outgoing): void {
  const { user } = useAccount.getState();
  if (mediaId && user) oweWithdrawal(user.id, mediaId);
}

export function retryOutgoing(id: string): void {
  const item = findOutgoing(id);
  if (!item) return;
  const { video, details, copy, rejection } = item;
  if (!rejection) return void (item.failure && requeue({ ...item, failure: undefined }));
  withdrawPost(item);
  if (copy) void videoFiles.discard(copy.name);
  // A file that the server could not read may be the compressor's work, so the original goes.
  const isPrepared = copy !== undefined && rejection !== 'not_processed';
  requeue({ id, video, details, isPrepared });
}
