import type { VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import {
  borrowPlayer,
  loadInto,
  returnPlayer,
  seek,
  tunePlayer,
  useCue,
  usePlayback,
} from './players';
import { cleanUpFor, startPlaying } from './surface';
import { useAfter } from './useAfter';

/** By then a clip that was swiped away has left the screen, and the next one is moving. */
const REWIND_MS = 400;

export interface ClipPlayer {
  /** Undefined until it holds this clip, so that no frame of its last one can show. */
  player: VideoPlayer | undefined;
  view: RefObject<VideoView | null>;
  phase: 'loading' | 'ready' | 'failed';
  onFirstFrame: () => void;
}

interface Wish {
  videoId: string;
  url: string;
  isActive: boolean;
  shouldPlay: boolean;
  startSec: number;
}

/** Holds one of the three players while mounted. Remount it for another URL. */
export function useClipPlayer({ videoId, url, isActive, shouldPlay, startSec }: Wish): ClipPlayer {
  const view = useRef<VideoView>(null);
  const [player, setPlayer] = useState<VideoPlayer>();
  const [hasFrame, setHasFrame] = useState(false);
  const [isStarved, setStarved] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isMuted = usePlayback((playback) => playback.isMuted);

  useEffect(() => {
    const borrowed = borrowPlayer();
    let isHeld = true;
    const listener = borrowed.addListener('statusChange', ({ status }) => {
      setStarved(status === 'loading');
      if (status === 'error') setFailed(true);
    });
    loadInto(borrowed, url).then(
      () => isHeld && setPlayer(borrowed),
      () => setFailed(true),
    );
    return () => {
      isHeld = false;
      listener.remove();
      returnPlayer(borrowed);
    };
  }, [url]);

  useEffect(() => player && cleanUpFor(view.current), [player]);

  useEffect(() => {
    if (player && startSec > 0) seek(player, startSec);
  }, [player, startSec]);

  useEffect(() => player && tunePlayer(player, { isActive, isMuted }), [player, isActive, isMuted]);

  const setPlaying = useEffectEvent((isPlaying: boolean) => {
    if (player && isPlaying) startPlaying(player, view.current).catch(() => setFailed(true));
    else player?.pause();
  });
  useEffect(() => setPlaying(shouldPlay), [player, shouldPlay, isActive]);
  useEffect(() => {
    if (!isActive) return useCue.subscribe(({ pageId }) => setPlaying(pageId === videoId));
    return undefined;
  }, [videoId, isActive]);
  // Swiping back to a clip starts it again.
  useAfter(REWIND_MS, !isActive, () => player && player.currentTime > 0 && seek(player, 0));

  const isWaiting = !hasFrame || isStarved;
  return {
    player,
    view,
    phase: hasFailed ? 'failed' : isWaiting ? 'loading' : 'ready',
    onFirstFrame: () => setHasFrame(true),
  };
}
