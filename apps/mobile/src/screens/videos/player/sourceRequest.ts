import type { Rendition } from '@lcs/contracts/api/videos';
import type { VideoPlayer } from 'expo-video';

export interface SourceRequest {
  rendition: Rendition;
  /** Tells where the clip has got to, and how far ahead to fetch. */
  player: VideoPlayer;
  /** Ends the fetching. */
  signal: AbortSignal;
  onFailed: () => void;
}
