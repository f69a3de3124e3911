import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import { MAX_VIDEO_SEC } from '@lcs/contracts/api/uploads';
import { invalid } from '@lcs/contracts/refusal';
import { onSignOut } from '../../context/session';
import { videoCompressor } from '../../services/video/compressor';
import { videoFiles } from '../../services/video/files';
import { videoPicker } from '../../services/video/picker';
import type { KeptVideo, VideoSource } from '../../services/video/types';
import { savedStore } from '../../storage/savedStore';
import { addToOutbox, type VideoDetails } from './outbox';

export const useVideoDraft = savedStore<{ video?: KeptVideo; hasReadRules?: boolean }>(
  'user',
  'videoDraft',
  {},
);

onSignOut(() => videoFiles.discardAll());

async function replaceVideo(video: KeptVideo | undefined): Promise<void> {
  const before = useVideoDraft.getState().video;
  useVideoDraft.setState({ video });
  if (before) await videoFiles.discard(before.name);
}

/** Refuses what the server would, before any data is spent on it. */
export async function chooseVideo(source: VideoSource): Promise<void> {
  const picked = await videoPicker.pick(source);
  if (!picked) return;
  const { uri, ...measures } = picked;
  if ((measures.durationSec ?? 0) > MAX_VIDEO_SEC) throw invalid('file', 'video_too_long');
  const video = { ...measures, ...(await videoFiles.keep(uri)) };
  const isTooLarge = video.bytes > MAX_VIDEO_BYTES && !videoCompressor.wouldShrink(video);
  if (!isTooLarge && video.bytes > 0) return replaceVideo(video);
  await videoFiles.discard(video.name);
  throw invalid('file', isTooLarge ? 'video_too_large' : 'video_unreadable');
}

export function removeChosenVideo(): Promise<void> {
  return replaceVideo(undefined);
}

export function postDraft(video: KeptVideo, details: VideoDetails): void {
  addToOutbox(video, details);
  useVideoDraft.setState({ video: undefined });
}
