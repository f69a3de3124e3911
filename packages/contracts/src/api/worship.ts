import { z } from 'zod';
import { day, typedMoment } from '../fields';
import { route } from '../route';

export const QURAN_PAGES = 604;
export const QURAN_VERSES = 6214;
export const MAX_ADHKAR = 80;
/** Far above any dhikr's count, since taps that were taken back stay in the sum. */
const MAX_TAPS = 100_000;

const page = z.int().min(1).max(QURAN_PAGES);
const pages = z.array(page).max(QURAN_PAGES);
const verse = z
  .string()
  .regex(/^[1-9]\d{0,2}:[1-9]\d{0,2}$/)
  .describe("`surah:ayah`, in Qalun's numbering.");
const verses = z.array(verse).max(QURAN_VERSES);
const taps = z
  .record(z.string().regex(/^[\w-]{1,40}$/), z.int().min(0).max(MAX_TAPS))
  .refine((all) => Object.keys(all).length <= MAX_ADHKAR);

export const quranProgress = z.object({
  lastPage: z.int().nullable(),
  lastVerse: z.string().nullable(),
  bookmarks: z.array(z.int()).describe('Bookmarked pages.'),
  verses: z.array(z.string()).describe('Bookmarked verses, in no order.'),
});
export type QuranProgress = z.infer<typeof quranProgress>;

const adhkarDay = z.object({
  date: z.iso.date(),
  counts: z.record(z.string(), z.int()),
  undone: z.record(z.string(), z.int()),
});
/** Both sums only grow, so phones merge them in any order. A counter shows their difference. */
export type AdhkarDay = z.infer<typeof adhkarDay>;

export const worshipRoutes = {
  syncQuran: route({
    method: 'PATCH',
    path: '/quran/progress',
    summary: "Merge a device's reading into my progress, and return the result",
    body: z.object({
      read: z
        .object({ page, verse: verse.optional(), at: typedMoment })
        .optional()
        .describe('The later reading wins.'),
      marked: pages.default([]),
      unmarked: pages.default([]),
      markedVerses: verses.default([]),
      unmarkedVerses: verses.default([]),
    }),
    reply: quranProgress,
  }),
  syncAdhkar: route({
    method: 'PATCH',
    path: '/adhkar/state',
    summary: "Merge a device's counters for today or yesterday, keeping the higher of each",
    body: z.object({
      date: day,
      counts: taps.describe('Every tap on each dhikr.'),
      undone: taps.default({}).describe('How many of those taps were taken back.'),
    }),
    reply: adhkarDay,
  }),
};
