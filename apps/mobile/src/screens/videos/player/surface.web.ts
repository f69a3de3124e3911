import type { VideoPlayer, VideoView } from 'expo-video';
import { usePlayback } from './players';

function elementOf(view: VideoView | null): HTMLVideoElement | undefined {
  return view?.nativeRef.current as HTMLVideoElement | undefined;
}

/** The library's own `play` drops the browser's promise, and with it every refusal. */
export async function startPlaying(player: VideoPlayer, view: VideoView | null): Promise<void> {
  try {
    await elementOf(view)?.play();
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'NotSupportedError') throw error;
    // A page opened by its link may play only in silence, until it is touched.
    if (name !== 'NotAllowedError' || player.muted) return;
    player.muted = true;
    usePlayback.setState({ isMuted: true });
    await startPlaying(player, view);
  }
}

/** An element that has left the page would go on downloading until it is collected. */
export function cleanUpFor(view: VideoView | null): (() => void) | undefined {
  const element = elementOf(view);
  return () => {
    element?.removeAttribute('src');
    element?.load();
  };
}
