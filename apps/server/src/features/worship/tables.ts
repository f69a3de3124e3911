import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    quranProgress: {
      userId: string;
      lastPage: number | null;
      lastVerse: string | null;
      readAt: Date | null;
      bookmarks: Generated<number[]>;
      verses: Generated<string[]>;
    };
    /** Two days are kept, since an evening runs past midnight. */
    adhkarStates: {
      userId: string;
      date: string;
      counts: Record<string, number>;
      undone: Record<string, number>;
    };
  }
}
