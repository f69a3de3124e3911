import type { backgroundTask as onPhones } from './backgroundTask';

/** A browser runs nothing for a page that is closed. */
export const backgroundTask: typeof onPhones = {
  define: () => undefined,
  start: async () => undefined,
  stop: async () => undefined,
};
