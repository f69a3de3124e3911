import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { focusManager } from '@tanstack/react-query';
import { videoCompressor } from '../../services/video/compressor';
import { videoFiles } from '../../services/video/files';
import type { KeptFile, KeptVideo } from '../../services/video/types';
import { fileToSend, updateOutgoing, useActivity, useOutbox, type Outgoing } from './outbox';

/** Undefined when this phone cannot make a whole, smaller copy. */
async function smallerCopy(
  uri: string,
  video: KeptVideo,
  signal: AbortSignal,
): Promise<KeptFile | undefined> {
  const onProgress = (fraction: number): void => {
    if (!signal.aborted) useActivity.setState({ step: 'compressing', fraction });
  };
  onProgress(0);
  let wasAway = !focusManager.isFocused();
  const stopWatching = focusManager.subscribe((isFocused) => void (wasAway ||= !isFocused));
  const copy = await videoCompressor
    .compress(uri, video, { signal, onProgress })
    .then((made) => videoFiles.keep(made))
    .catch(() => undefined);
  stopWatching();

  // iOS takes the encoder from an app that is out of sight. That is an outage, to be waited out.
  if (!copy && wasAway) throw new Refusal('unavailable');
  if (copy && copy.bytes < video.bytes && !signal.aborted) return copy;
  if (copy) await videoFiles.discard(copy.name);
  return undefined;
}

/** Settles which file to send. A phone that cannot compress it sends the original. */
export async function prepare(item: Outgoing, signal: AbortSignal): Promise<KeptFile> {
  const { id, video, isPrepared } = item;
  const uri = await videoFiles.locate(fileToSend(item).name);
  if (!uri) throw invalid('file', 'video_gone');

  const shouldShrink = !isPrepared && videoCompressor.wouldShrink(video);
  const copy = shouldShrink ? await smallerCopy(uri, video, signal) : item.copy;
  const file = copy ?? video;
  if (signal.aborted) return file;
  if (file.bytes > MAX_VIDEO_BYTES) {
    // A retry gets another try at compression.
    updateOutgoing(id, { isPrepared: false, copy: undefined });
    if (copy) await videoFiles.discard(copy.name);
    throw invalid('file', 'video_too_large');
  }
  if (!isPrepared) {
    useActivity.setState({ step: 'sending', fraction: 0 });
    // If it is too large for mobile data, this stops the courier before the first byte.
    updateOutgoing(id, { copy, isPrepared: true });
    await useOutbox.saved();
  }
  return file;
}
