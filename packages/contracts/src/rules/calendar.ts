export const TIME_ZONE = 'Africa/Tripoli';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A phone formats with its system's locale data, where only American English never changes order.
const dayFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The calendar day in Libya, as `YYYY-MM-DD`. */
export function libyanDay(moment: Date): string {
  const [month, day, year] = dayFormat.format(moment).split('/');
  return `${year}-${month}-${day}`;
}
