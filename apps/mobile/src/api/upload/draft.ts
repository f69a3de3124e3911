import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import type { VideoCut } from '@lcs/contracts/api/uploads';
import { invalid } from '@lcs/contracts/refusal';
import { onSignOut } from '../../context/session';
import { videoCompressor } from '../../services/video/compressor';
import { videoFiles } from '../../services/video/files';
import { videoPicker } from '../../services/video/picker';
import type { KeptVideo, PickedVideo, VideoSource } from '../../services/video/types';
import { savedStore } from '../../storage/savedStore';
import { addToOutbox, type VideoDetails } from './outbox';

/** The whole file is sent and trimmed by the server. Compressed, a longer one passes the size limit. */
const MAX_UNTRIMMED_SEC = 15 * 60;

interface Draft {
  video?: KeptVideo;
  /** Both in the time of the whole file. */
  cut?: VideoCut;
  hasReadRules?: boolean;
}

export const useVideoDraft = savedStore<Draft>('user', 'videoDraft', {});

onSignOut(() => videoFiles.discardAll());

async function replaceVideo(video: KeptVideo | undefined): Promise<void> {
  const before = useVideoDraft.getState().video;
  useVideoDraft.setState({ video, cut: undefined });
  if (before) await videoFiles.discard(before.name);
}

/** Refuses what the server would, before any data is spent on it. */
async function takeVideo({ uri, ...measures }: PickedVideo): Promise<void> {
  if ((measures.durationSec ?? 0) > MAX_UNTRIMMED_SEC) throw invalid('file', 'video_too_long');
  const video = { ...measures, ...(await videoFiles.keep(uri)) };
  const isTooLarge = video.bytes > MAX_VIDEO_BYTES && !videoCompressor.wouldShrink(video);
  if (!isTooLarge && video.bytes > 0) return replaceVideo(video);
  await videoFiles.discard(video.name);
  throw invalid('file', isTooLarge ? 'video_too_large' : 'video_unreadable');
}

export async function chooseVideo(source: VideoSource): Promise<void> {
  const picked = await videoPicker.pick(source);
  if (picked) await takeVideo(picked);
}

/** Makes a draft of a recording that the camera finished after the system had ended the app. */
export async function recoverRecording(): Promise<boolean> {
  const found = await videoPicker.findUnclaimed();
  if (!found || useVideoDraft.getState().video) return false;
  await takeVideo(found);
  return true;
}

export function removeChosenVideo(): Promise<void> {
  return replaceVideo(undefined);
}

export function postDraft(video: KeptVideo, details: VideoDetails): void {
  // A second tap finds the draft gone.
  if (useVideoDraft.getState().video?.name !== video.name) return;
  addToOutbox(video, details);
  useVideoDraft.setState({ video: undefined, cut: undefined });
}
