import { z } from 'zod';

/** The app sends its version in this header with every call. */
export const APP_VERSION_HEADER = 'app-version';

export const appVersion = z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'bad_value');

export function isOlder(version: string, than: string): boolean {
  const [given, wanted] = [version, than].map((text) => text.split('.').map(Number));
  const differences = wanted?.map((part, index) => (given?.[index] ?? 0) - part);
  return (differences?.find((difference) => difference !== 0) ?? 0) < 0;
}
