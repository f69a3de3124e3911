import { call } from '@lcs/client/call';
import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import { videoCompressor } from '../../services/video/compressor';
import { videoFiles } from '../../services/video/files';
import type { KeptFile } from '../../services/video/types';
import { updateOutgoing, useActivity, useOutbox, type Outgoing } from './outbox';
import { sendResumably } from './resumable';

/** The file to send. A phone that cannot compress it sends the original. */
async function prepare(
  { id, video, isPrepared }: Outgoing,
  signal: AbortSignal,
): Promise<KeptFile> {
  const uri = await videoFiles.locate(video.name);
  if (!uri) throw invalid('file', 'video_gone');
  if (isPrepared || !videoCompressor.wouldShrink(video)) return video;

  const onProgress = (fraction: number): void => {
    if (!signal.aborted) useActivity.setState({ step: 'compressing', fraction });
  };
  onProgress(0);
  const copy = await videoCompressor
    .compress(uri, video, { signal, onProgress })
    // On iOS a failure answers with the address it was given.
    .then((made) => (made === uri ? undefined : videoFiles.keep(made)))
    .catch(() => undefined);
  const isBetter = copy && copy.bytes > 0 && copy.bytes < video.bytes && !signal.aborted;
  const [chosen, spare] = isBetter ? [copy, video] : [video, copy];
  if (!signal.aborted) {
    // An original that is too large to send gets another try at compression.
    updateOutgoing(id, {
      video: { ...video, ...chosen },
      isPrepared: chosen.bytes <= MAX_VIDEO_BYTES,
    });
    await useOutbox.saved();
    useActivity.setState({ step: 'sending', fraction: 0 });
  }
  if (spare) await videoFiles.discard(spare.name);
  return chosen;
}

/** Resolves to the media id, once it is saved: a cancel after a restart will need it. */
async function sendFile(item: Outgoing, signal: AbortSignal): Promise<string> {
  const file = await prepare(item, signal);
  if (file.bytes > MAX_VIDEO_BYTES) throw invalid('file', 'video_too_large');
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

/** One try at taking a video from wherever it got to until the server has it as a post. */
export async function deliver(item: Outgoing, signal: AbortSignal): Promise<void> {
  try {
    const mediaId = item.mediaId ?? (await sendFile(item, signal));
    await call(videoRoutes.create, { body: { ...item.details, mediaId } }, { signal });
  } catch (error) {
    const isSwept =
      isRefusal(error) && (error.code === 'not_found' || error.details.cause === 'upload_missing');
    if (!isSwept || signal.aborted) throw error;
    // The next try starts from the first byte.
    updateOutgoing(item.id, { uploadPath: undefined, mediaId: undefined });
    throw new Refusal('conflict');
  }
}
