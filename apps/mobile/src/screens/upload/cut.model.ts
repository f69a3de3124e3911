import { clamp } from '@lcs/client/clamp';
import {
  MAX_RECORDING_SEC,
  MAX_TRIMMED_MS,
  MIN_TRIMMED_MS,
  type VideoCut,
  type VideoTrim,
} from '@lcs/contracts/api/uploads';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';

const LONGEST_MS = MAX_RECORDING_SEC * SECOND_MS;

export function lengthMsOf({ durationSec = 0 }: { durationSec?: number }): number {
  return Math.round(durationSec * SECOND_MS);
}

/** The part that will be posted. A video that is too long starts as its first three minutes. */
export function keptPart(lengthMs: number, { trim }: VideoCut = {}): VideoTrim {
  return trim ?? { startMs: 0, endMs: lengthMs > MAX_TRIMMED_MS ? LONGEST_MS : lengthMs };
}

/** Moves one end. It stops short of the other, and pulls the other along at the longest length. */
export function moveEnd(
  { startMs, endMs }: VideoTrim,
  end: keyof VideoTrim,
  toMs: number,
): VideoTrim {
  if (end === 'startMs') {
    const start = Math.min(toMs, endMs - MIN_TRIMMED_MS);
    return { startMs: start, endMs: Math.min(endMs, start + LONGEST_MS) };
  }
  const stop = Math.max(toMs, startMs + MIN_TRIMMED_MS);
  return { startMs: Math.max(startMs, stop - LONGEST_MS), endMs: stop };
}

export function coverWithin({ startMs, endMs }: VideoTrim, coverMs = 0): number {
  return clamp(coverMs, startMs, endMs);
}

/** As the server takes it: no trim for a whole video, which would cost an encode, and the cover counted from the trim. */
export function cutToSend(lengthMs: number, cut: VideoCut = {}): VideoCut {
  const kept = keptPart(lengthMs, cut);
  return {
    trim: kept.endMs - kept.startMs < lengthMs ? kept : undefined,
    coverMs: cut.coverMs === undefined ? undefined : coverWithin(kept, cut.coverMs) - kept.startMs,
  };
}
