export const MIN_ACCOUNT_AGE = 13;
export const MIN_VERIFIED_AGE = 18;

/** Whole years from one `YYYY-MM-DD` to another. */
export function ageOn(birthDate: string, day: string): number {
  const years = parseInt(day, 10) - parseInt(birthDate, 10);
  const withoutYear = (date: string): string => date.slice(date.indexOf('-'));
  return withoutYear(day) < withoutYear(birthDate) ? years - 1 : years;
}

/** A national number is 1 or 2, the year of birth, and seven more digits. */
export function birthYearIn(nationalNumber: string): number | undefined {
  const year = /^[12]((?:19|20)\d\d)\d{7}$/.exec(nationalNumber)?.[1];
  return year === undefined ? undefined : Number(year);
}
