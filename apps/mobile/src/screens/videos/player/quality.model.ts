import type { Rendition } from '@lcs/contracts/api/videos';

/** Buffering this much of the small rendition this quickly takes about twice the large one's rate. */
export const PROBE = { bufferedSec: 3, withinMs: 600 };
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
