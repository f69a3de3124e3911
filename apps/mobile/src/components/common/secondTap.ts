/** The two taps of an unsteady double tap are no further apart than these. */
export const SECOND_TAP_MS = 400;
const SECOND_TAP_POINTS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
  /** A browser gives no `timestamp`, and counts quick clicks itself. */
  detail?: number;
}

let last: { control: string; tap: Tap } | undefined;

/**
 * The first tap of a double tap often brings another control under the finger, and the second was
 * never meant for it. Taps on one and the same control all count, as a counter needs.
 */
export function isStrayTap(control: string, tap: Tap | undefined): boolean {
  const first = last;
  last = tap && { control, tap };
  if (!tap || !first || first.control === control) return false;
  const isQuick =
    tap.detail === undefined
      ? tap.timestamp - first.tap.timestamp < SECOND_TAP_MS
      : tap.detail === 2;
  const distance = Math.hypot(tap.pageX - first.tap.pageX, tap.pageY - first.tap.pageY);
  return isQuick && distance < SECOND_TAP_POINTS;
}
