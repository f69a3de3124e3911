import type { VideoCompressor } from './types';

/** A browser sends the file as it is, and the server encodes it. */
export const videoCompressor: VideoCompressor = {
  wouldShrink: () => false,
  compress: async (uri) => uri,
};
