import type { Rendition } from '@lcs/contracts/api/videos';
import type { VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { borrowPlayer, mutePlayer, returnPlayer, seek, useCue, usePlayback } from './players';
import { openSource } from './source';
import { cleanUpFor, startPlaying } from './surface';
import { useAfter } from './useAfter';
import { usePacing } from './usePacing';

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
  rendition: Rendition;
  durationSec: number;
  isActive: boolean;
  shouldPlay: boolean;
  startSec: number;
}

/** Holds one of the three players while mounted. Remount it for another rendition. */
export function useClipPlayer({
  videoId,
  rendition,
  durationSec,
  isActive,
  shouldPlay,
  startSec,
}: Wish): ClipPlayer {
  const view = useRef<VideoView>(null);
  const [player, setPlayer] = useState<VideoPlayer>();
  const [hasFrame, setHasFrame] = useState(false);
  const [isStarved, setStarved] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isMuted = usePlayback((playback) => playback.isMuted);

  useEffect(() => {
    const borrowed = borrowPlayer();
    const leaving = new AbortController();
    const { signal } = leaving;
    const onFailed = (): void => setFailed(true);
    const listener = borrowed.addListener('statusChange', ({ status }) => {
      setStarved(status === 'loading');
      if (status === 'error') setFailed(true);
    });
    openSource({ rendition, player: borrowed, signal, onFailed })
      .then(async (source) => {
        // By now another clip may have the player.
        if (!signal.aborted) await borrowed.replaceAsync(source);
        if (!signal.aborted) setPlayer(borrowed);
      })
      .catch(onFailed);
    return () => {
      leaving.abort();
      listener.remove();
      returnPlayer(borrowed);
    };
  }, [rendition]);

  useEffect(() => player && cleanUpFor(view.current), [player]);

  useEffect(() => {
    if (player && startSec > 0) seek(player, startSec);
  }, [player, startSec]);

  useEffect(() => player && mutePlayer(player, isMuted), [player, isMuted]);
  usePacing(player, { rendition, durationSec, isPlaying: shouldPlay, isStarved });

  const setPlaying = useEffectEvent((isPlaying: boolean) => {
    if (player && isPlaying) startPlaying(player, view.current).catch(() => setFailed(true));
    else player?.pause();
  });
  useEffect(() => setPlaying(shouldPlay), [player, shouldPlay, isActive]);
  // The clip that is left stops in the same instant as the next one starts.
  const onCue = useEffectEvent((pageId?: string) =>
    setPlaying(pageId === videoId && (shouldPlay || !isActive)),
  );
  // Not before the view has taken the player: the web view restarts a clip that it finds playing,
  // and nothing could catch that start's failure.
  useEffect(() => player && useCue.subscribe(({ pageId }) => onCue(pageId)), [player]);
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
