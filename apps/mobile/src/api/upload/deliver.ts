import { call } from '@lcs/client/call';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { updateOutgoing, useActivity, useOutbox, type Outgoing } from './outbox';
import { prepare } from './prepare';
import { sendResumably } from './resumable';

/** Resolves to the media id, once it is saved: a cancel after a restart will need it. */
async function sendFile(item: Outgoing, signal: AbortSignal): Promise<string> {
  const file = await prepare(item, signal);
  const mediaId = await sendResumably(file, {
    path: item.uploadPath,
    signal,
    onBegun: (uploadPath) => updateOutgoing(item.id, { uploadPath }),
    onProgress: (fraction) => useActivity.setState({ step: 'sending', fraction }),
  });
  updateOutgoing(item.id, { mediaId });
  await useOutbox.saved();
  return mediaId;
}

/** One try at taking a video from wherever it got to until it is a post. Resolves to the post's id. */
export async function deliver(item: Outgoing, signal: AbortSignal): Promise<string> {
  try {
    const mediaId = item.mediaId ?? (await sendFile(item, signal));
    const body = { ...item.details, mediaId };
    return (await call(videoRoutes.create, { body }, { signal })).id;
  } catch (error) {
    const isSwept =
      isRefusal(error) && (error.code === 'not_found' || error.details.cause === 'upload_missing');
    if (!isSwept || signal.aborted) throw error;
    // The next try starts from the first byte.
    updateOutgoing(item.id, { uploadPath: undefined, mediaId: undefined });
    throw new Refusal('conflict');
  }
}
