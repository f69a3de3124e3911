import { invalid } from '@lcs/contracts/refusal';
import { getDocumentAsync } from 'expo-document-picker';
import type { VideoPicker } from './types';

const MEASURE_TIMEOUT_MS = 3000;

/** Undefined for a format that this browser cannot play, or a recording that stores no length. */
function durationOf(uri: string): Promise<number | undefined> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    const report = (): void =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    setTimeout(report, MEASURE_TIMEOUT_MS);
    Object.assign(video, {
      preload: 'metadata',
      onloadedmetadata: report,
      onerror: report,
      src: uri,
    });
  });
}

/** A phone's browser offers its camera inside the file chooser. */
export const videoPicker: VideoPicker = {
  sources: ['library'],
  async pick() {
    const file = (await getDocumentAsync({ type: 'video/*', base64: false })).assets?.[0];
    if (!file) return undefined;
    if (/^(image|audio|text)\//.test(file.mimeType ?? ''))
      throw invalid('file', 'video_unreadable');
    return { uri: file.uri, durationSec: await durationOf(file.uri) };
  },
  findUnclaimed: async () => undefined,
};
