import type { videoCache as onPhones } from './cache';

/** A browser bounds its own cache, and a page cannot clear it. */
export const videoCache: typeof onPhones = {
  prepare: async () => undefined,
  clear: async () => undefined,
};
