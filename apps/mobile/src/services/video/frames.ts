import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { ImageProps } from 'expo-image';
import type { VideoPlayer } from 'expo-video';

export type Frame = ImageProps['source'];

export interface FrameRequest {
  /** It has loaded `uri`. */
  player: VideoPlayer;
  uri: string;
  momentsMs: number[];
  height: number;
}

/** Small pictures of a video at these moments. */
export function framesOf({ player, momentsMs, height }: FrameRequest): Promise<Frame[]> {
  const seconds = momentsMs.map((ms) => ms / SECOND_MS);
  return player.generateThumbnailsAsync(seconds, { maxHeight: height });
}
