import type { Rendition } from '@lcs/contracts/api/videos';

/** Buffering this much of the small rendition this quickly takes about twice the large one's rate. */
export const PROBE = { bufferedSec: 2, withinMs: 400 };
/** A wait this long on the large rendition gives it up. */
export const PATIENCE_MS = 1200;
const QUICK_LOADS_AFTER_STALL = 5;

/** How many more clips must load quickly before the large rendition is used. */
export type Doubt = number;
export type LinkEvent = 'quick' | 'slow' | 'stalled';

/** The first clip is always the small one, so the feed opens fast on any connection. */
export const FIRST_DOUBT: Doubt = 1;

export function doubtAfter(doubt: Doubt, event: LinkEvent): Doubt {
  if (event === 'stalled') return QUICK_LOADS_AFTER_STALL;
  if (event === 'quick') return Math.max(0, doubt - 1);
  return Math.min(QUICK_LOADS_AFTER_STALL, doubt + 1);
}

export function pickRendition(
  renditions: Rendition[],
  { doubt, dataSaver }: { doubt: Doubt; dataSaver: boolean },
): Rendition | undefined {
  return renditions.at(dataSaver || doubt > 0 ? 0 : -1);
}

/** Seconds to fetch ahead at first, and how many more for each one watched. */
const AHEAD = { saving: { first: 1, growth: 0.2 }, plain: { first: 2.5, growth: 0.5 } };
const MAX_AHEAD_SEC = 15;
/** A second spent waiting shows that the link needs this much more in hand. */
const AHEAD_PER_STARVED_SEC = 3;

/** Most clips are swiped away early, and every megabyte is paid for. One that is watched earns a lead. */
export function secondsAhead({
  playedSec,
  starvedSec,
  isSaving,
}: {
  playedSec: number;
  starvedSec: number;
  isSaving: boolean;
}): number {
  const { first, growth } = AHEAD[isSaving ? 'saving' : 'plain'];
  return Math.min(MAX_AHEAD_SEC, first + growth * playedSec + AHEAD_PER_STARVED_SEC * starvedSec);
}
