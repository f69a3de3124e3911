import { call } from '@lcs/client/call';
import { serverNow } from '@lcs/client/serverClock';
import { worshipRoutes, type QuranProgress } from '@lcs/contracts/api/worship';
import { savedStore } from '../../storage/savedStore';

/** Whether each page or verse was marked or unmarked. */
type Marks = Record<string, boolean>;

interface Reading extends QuranProgress {
  /** What the server has not heard yet. Changes merge, where whole lists would overwrite. */
  unsentRead: { page: number; verse?: string; at: string } | null;
  unsentMarks: Marks;
  unsentVerses: Marks;
}

export const useReading = savedStore<Reading>('user', 'quran', {
  lastPage: null,
  lastVerse: null,
  bookmarks: [],
  verses: [],
  unsentRead: null,
  unsentMarks: {},
  unsentVerses: {},
});

export const useReaderSize = savedStore('device', 'quran-size', { fontSize: 24 });

function setTo(isMarked: boolean, marks: Marks): string[] {
  return Object.keys(marks).filter((key) => marks[key] === isMarked);
}

function withMarks(marked: string[], marks: Marks): string[] {
  return [...new Set([...marked, ...Object.keys(marks)])].filter((key) => marks[key] ?? true);
}

function withPageMarks(pages: number[], marks: Marks): number[] {
  return withMarks(pages.map(String), marks)
    .map(Number)
    .sort((a, b) => a - b);
}

export function noteRead(page: number, verse?: string): void {
  useReading.setState({
    lastPage: page,
    lastVerse: verse ?? null,
    unsentRead: { page, verse, at: new Date(serverNow()).toISOString() },
  });
}

export function markPage(page: number, isMarked: boolean): void {
  useReading.setState(({ bookmarks, unsentMarks }) => ({
    bookmarks: withPageMarks(bookmarks, { [page]: isMarked }),
    unsentMarks: { ...unsentMarks, [page]: isMarked },
  }));
}

export function markVerse(verse: string, isMarked: boolean): void {
  useReading.setState(({ verses, unsentVerses }) => ({
    verses: withMarks(verses, { [verse]: isMarked }),
    unsentVerses: { ...unsentVerses, [verse]: isMarked },
  }));
}

export function hasUnsentReading({ unsentRead, unsentMarks, unsentVerses }: Reading): boolean {
  return unsentRead !== null || Object.keys({ ...unsentMarks, ...unsentVerses }).length > 0;
}

export async function syncReading(isStillWanted: () => boolean): Promise<void> {
  const sent = useReading.getState();
  const merged = await call(worshipRoutes.syncQuran, {
    body: {
      read: sent.unsentRead ?? undefined,
      marked: setTo(true, sent.unsentMarks).map(Number),
      unmarked: setTo(false, sent.unsentMarks).map(Number),
      markedVerses: setTo(true, sent.unsentVerses),
      unmarkedVerses: setTo(false, sent.unsentVerses),
    },
  });
  if (!isStillWanted()) return;
  // The reader may have gone on while the call was out.
  useReading.setState((now) => {
    const unsentRead = now.unsentRead === sent.unsentRead ? null : now.unsentRead;
    const unsentMarks = now.unsentMarks === sent.unsentMarks ? {} : now.unsentMarks;
    const unsentVerses = now.unsentVerses === sent.unsentVerses ? {} : now.unsentVerses;
    const { lastPage, lastVerse } = unsentRead ? now : merged;
    return {
      unsentRead,
      unsentMarks,
      unsentVerses,
      lastPage,
      lastVerse,
      bookmarks: withPageMarks(merged.bookmarks, unsentMarks),
      verses: withMarks(merged.verses, unsentVerses),
    };
  });
}
