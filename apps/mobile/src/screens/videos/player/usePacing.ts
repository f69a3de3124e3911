import type { Rendition } from '@lcs/contracts/api/videos';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { noteDataUse, useIsSavingData } from '../../../api/videos/dataSaver';
import { fetchAhead } from './players';
import { secondsAhead } from './quality.model';

const TICK_MS = 500;
/** The day's figure is saved in steps of this size, and when a clip is left. */
const NOTED_BYTES = 50_000;

interface Clip {
  rendition: Rendition;
  durationSec: number;
  isPlaying: boolean;
  isStarved: boolean;
}

/** Fetches further ahead the longer a clip is watched, and counts what it fetched. */
export function usePacing(
  player: VideoPlayer | undefined,
  { rendition, durationSec, isPlaying, isStarved }: Clip,
): void {
  const isSaving = useIsSavingData();
  const seen = useRef({ playedSec: 0, starvedSec: 0, fetchedToSec: 0, bytes: 0, aheadSec: 0 });

  function noteBytes(): void {
    if (seen.current.bytes > 0) noteDataUse(seen.current.bytes);
    seen.current.bytes = 0;
  }

  const tick = useEffectEvent((held: VideoPlayer) => {
    const clip = seen.current;
    const { currentTime, bufferedPosition } = held;
    if (isPlaying && currentTime > 0)
      clip[isStarved ? 'starvedSec' : 'playedSec'] += TICK_MS / SECOND_MS;
    const aheadSec = secondsAhead({ ...clip, isSaving });
    if (aheadSec !== clip.aheadSec) fetchAhead(held, (clip.aheadSec = aheadSec));

    // What a jump passed over was not fetched.
    const newSec =
      bufferedPosition - Math.max(clip.fetchedToSec, currentTime - TICK_MS / SECOND_MS);
    if (newSec <= 0) return;
    clip.fetchedToSec = bufferedPosition;
    clip.bytes += ((rendition.bytes ?? 0) * newSec) / durationSec;
    if (clip.bytes >= NOTED_BYTES) noteBytes();
  });
  const leave = useEffectEvent(noteBytes);

  useEffect(() => {
    if (!player) return undefined;
    tick(player);
    const timer = setInterval(() => tick(player), TICK_MS);
    return () => {
      clearInterval(timer);
      leave();
    };
  }, [player]);
}
