export const TIME_ZONE = 'Africa/Tripoli';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Canadian English is the locale that prints dates as YYYY-MM-DD.
const dayFormat = new Intl.DateTimeFormat('en-CA', { timeZone: TIME_ZONE });

/** The calendar day in Libya, as `YYYY-MM-DD`. */
export function libyanDay(moment: Date): string {
  return dayFormat.format(moment);
}
