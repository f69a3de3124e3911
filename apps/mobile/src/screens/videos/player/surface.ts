import type { VideoPlayer, VideoView } from 'expo-video';

export async function startPlaying(player: VideoPlayer, _view: VideoView | null): Promise<void> {
  player.play();
}

/** On a phone the player holds the download, so a view leaves nothing to clean up. */
export function cleanUpFor(_view: VideoView | null): (() => void) | undefined {
  return undefined;
}
