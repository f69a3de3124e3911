import { z } from 'zod';
import { day, typedMoment } from '../fields';
import { route } from '../route';

export const QURAN_PAGES = 604;
export const MAX_ADHKAR = 80;

const page = z.int().min(1).max(QURAN_PAGES);
const pages = z.array(page).max(QURAN_PAGES);
const counts = z.record(z.string().regex(/^[\w-]{1,40}$/), z.int().min(0).max(1000));

export const quranProgress = z.object({
  lastPage: z.int().nullable(),
  bookmarks: z.array(z.int()),
});
export type QuranProgress = z.infer<typeof quranProgress>;

export const worshipRoutes = {
  syncQuran: route({
    method: 'PATCH',
    path: '/quran/progress',
    summary: "Merge a device's reading into my progress, and return the result",
    body: z.object({
      read: z.object({ page, at: typedMoment }).optional().describe('The later reading wins.'),
      marked: pages.default([]),
      unmarked: pages.default([]),
    }),
    reply: quranProgress,
  }),
  syncAdhkar: route({
    method: 'PATCH',
    path: '/adhkar/state',
    summary: "Merge a device's counters for today, keeping the higher of each",
    body: z.object({
      date: day,
      counts: counts.refine((all) => Object.keys(all).length <= MAX_ADHKAR),
    }),
    reply: z.object({ date: z.iso.date(), counts: z.record(z.string(), z.int()) }),
  }),
};
