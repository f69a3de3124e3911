import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    quranProgress: {
      userId: string;
      lastPage: number | null;
      readAt: Date | null;
      bookmarks: Generated<number[]>;
    };
    /** Only the latest day is kept. */
    adhkarStates: { userId: string; date: string; counts: Record<string, number> };
  }
}
