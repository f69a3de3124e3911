import { VIEW_MS } from '@lcs/contracts/api/videos';
import { useEffect } from 'react';
import { reportWatching } from '../../../api/videos/reactions';
import { useAfter } from './useAfter';

/** How long the last clip has played. It outlives a change of quality and a visit to another screen. */
const tally = { videoId: '', ms: 0, since: undefined as number | undefined, reportedMs: 0 };

function report(): void {
  const ms = tally.ms + (tally.since === undefined ? 0 : Date.now() - tally.since);
  if (ms <= tally.reportedMs) return;
  tally.reportedMs = ms;
  reportWatching(tally.videoId, ms);
}

/** Tells the server how long a clip played: once it counts as a view, and on leaving it. */
export function useWatching(videoId: string, isOnScreen: boolean, isPlaying: boolean): void {
  useEffect(() => {
    if (!isPlaying) return undefined;
    if (tally.videoId !== videoId) Object.assign(tally, { videoId, ms: 0, reportedMs: 0 });
    const since = Date.now();
    tally.since = since;
    return () => void Object.assign(tally, { ms: tally.ms + Date.now() - since, since: undefined });
  }, [videoId, isPlaying]);
  useAfter(VIEW_MS, isPlaying, () => tally.reportedMs < VIEW_MS && report());
  useEffect(() => (isOnScreen ? report : undefined), [isOnScreen]);
}
