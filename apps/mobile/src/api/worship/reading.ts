import { call } from '@lcs/client/call';
import { serverNow } from '@lcs/client/serverClock';
import { worshipRoutes, type QuranProgress } from '@lcs/contracts/api/worship';
import { savedStore } from '../../storage/savedStore';

interface Reading extends QuranProgress {
  /** What the server has not heard yet. Changes merge, where whole lists would overwrite. */
  unsentRead: { page: number; at: string } | null;
  unsentMarks: Record<number, boolean>;
}

export const useReading = savedStore<Reading>('user', 'quran', {
  lastPage: null,
  bookmarks: [],
  unsentRead: null,
  unsentMarks: {},
});

export const useReaderSize = savedStore('device', 'quran-size', { fontSize: 24 });

function withMarks(bookmarks: number[], marks: Record<number, boolean>): number[] {
  const pages = new Set([...bookmarks, ...Object.keys(marks).map(Number)]);
  return [...pages].filter((page) => marks[page] ?? true).sort((a, b) => a - b);
}

export function noteRead(page: number): void {
  useReading.setState({
    lastPage: page,
    unsentRead: { page, at: new Date(serverNow()).toISOString() },
  });
}

export function setBookmark(page: number, isMarked: boolean): void {
  useReading.setState(({ bookmarks, unsentMarks }) => ({
    bookmarks: withMarks(bookmarks, { [page]: isMarked }),
    unsentMarks: { ...unsentMarks, [page]: isMarked },
  }));
}

export async function syncReading(isStillWanted: () => boolean): Promise<void> {
  const sent = useReading.getState();
  const pagesSet = (to: boolean): number[] =>
    Object.keys(sent.unsentMarks)
      .map(Number)
      .filter((page) => sent.unsentMarks[page] === to);
  const merged = await call(worshipRoutes.syncQuran, {
    body: { read: sent.unsentRead ?? undefined, marked: pagesSet(true), unmarked: pagesSet(false) },
  });
  if (!isStillWanted()) return;
  // The reader may have gone on while the call was out.
  useReading.setState((now) => {
    const unsentRead = now.unsentRead === sent.unsentRead ? null : now.unsentRead;
    const unsentMarks = now.unsentMarks === sent.unsentMarks ? {} : now.unsentMarks;
    return {
      unsentRead,
      unsentMarks,
      lastPage: unsentRead?.page ?? merged.lastPage,
      bookmarks: withMarks(merged.bookmarks, unsentMarks),
    };
  });
}
