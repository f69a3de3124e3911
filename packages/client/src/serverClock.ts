/** Less than this may be only the time that a reply took to arrive. */
const LEAST_ERROR_MS = 10_000;

let errorMs = 0;

/** Learns how far the device's clock is out, from a reply's `Date` header. */
export function noteServerDate(header: unknown): void {
  const difference = Date.parse(String(header)) - Date.now();
  if (!Number.isNaN(difference)) errorMs = Math.abs(difference) < LEAST_ERROR_MS ? 0 : difference;
}

/** The time by the server's clock, since a cheap phone's is often an hour or more out. */
export function serverNow(): number {
  return Date.now() + errorMs;
}
