import { HD_SHORT_EDGE, MAX_COPIED_BITS_PER_SEC } from '@lcs/contracts/api/uploads';
import { Video } from 'react-native-compressor';
import { eraseTemporary } from '../leftovers';
import { measure } from './measure';
import type { KeptVideo, VideoCompressor } from './types';

const PROGRESS_STEP_PERCENT = 2;
/** Android's picker gives a length in whole seconds. */
const LENGTH_SLACK_SEC = 1.5;

function edgesOf({ width = 0, height = 0 }: KeptVideo): { short: number; long: number } {
  return { short: Math.min(width, height), long: Math.max(width, height) };
}

export const videoCompressor: VideoCompressor = {
  wouldShrink(video) {
    const { short } = edgesOf(video);
    // On iOS a file with no picture crashes the compressor, and would at every start of the app.
    if (short === 0) return false;
    const bitsPerSec = (8 * video.bytes) / (video.durationSec ?? 1);
    return short > HD_SHORT_EDGE || bitsPerSec > MAX_COPIED_BITS_PER_SEC;
  },
  async compress(uri, video, { signal, onProgress }) {
    const { short, long } = edgesOf(video);
    const made = await Video.compress(
      uri,
      {
        // "auto" keeps both sides even and the rate under 1.7 Mbit/s; `maxSize` is the long side.
        compressionMethod: 'auto',
        maxSize: Math.floor(long * Math.min(1, HD_SHORT_EDGE / short)),
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (id) =>
          signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    // The library calls both failures a success: iOS gives back the address that it was given, and
    // Android whatever had been written when its encoder failed.
    if (made === uri) throw new Error('The video was not compressed.');
    const copy = await measure(made);
    if (copy && copy.durationSec >= (video.durationSec ?? 0) - LENGTH_SLACK_SEC) return made;
    eraseTemporary(made);
    throw new Error('The compressed copy is not whole.');
  },
};
