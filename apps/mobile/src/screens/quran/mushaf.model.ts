import { clamp } from '@lcs/client/clamp';
import { QURAN_PAGES } from '@lcs/contracts/api/worship';
import type { Ayah, Mushaf } from '../../api/worship/mushaf';

const SURAH_WITHOUT_BASMALA = 9;

/** The part of one surah that lies on a page. */
export interface Passage {
  surah: number;
  opensSurah: boolean;
  hasBasmala: boolean;
  ayahs: Ayah[];
}

export function clampPage(page: unknown): number {
  return clamp(Math.trunc(Number(page)) || 1, 1, QURAN_PAGES);
}

export function passagesOn({ pages }: Mushaf, page: number): Passage[] {
  const passages: Passage[] = [];
  for (const ayah of pages[page - 1]?.ayahs ?? []) {
    const [surah, number] = ayah;
    const opensSurah = number === 1;
    const last = passages.at(-1);
    if (last?.surah === surah) last.ayahs.push(ayah);
    else
      passages.push({
        surah,
        opensSurah,
        hasBasmala: opensSurah && surah !== SURAH_WITHOUT_BASMALA,
        ayahs: [ayah],
      });
  }
  return passages;
}

/** A page, and the `surah:ayah` on it if one is meant. */
export interface Place {
  page: number;
  verse?: string;
}

export function verseKey([surah, ayah]: [number, number, ...unknown[]]): string {
  return `${surah}:${ayah}`;
}

export function verseNumbers(verse: string): [surah: number, ayah: number] {
  const [surah = 0, ayah = 0] = verse.split(':').map(Number);
  return [surah, ayah];
}

function compareVerses(a: string, b: string): number {
  const [[surahA, ayahA], [surahB, ayahB]] = [verseNumbers(a), verseNumbers(b)];
  return surahA - surahB || ayahA - ayahB;
}

export function versesOn({ pages }: Mushaf, page: number): string[] {
  return pages[page - 1]?.ayahs.map(verseKey) ?? [];
}

/** Where a verse begins, or nothing if Qalun's numbering has no such verse. */
export function placeOfVerse({ surahs, pages }: Mushaf, verse: string): Place | undefined {
  const [surah, ayah] = verseNumbers(verse);
  const from = surahs[surah - 1]?.firstPage ?? Infinity;
  for (let page = from; page <= (surahs[surah]?.firstPage ?? pages.length); page++)
    if (pages[page - 1]?.ayahs.some(([s, a]) => s === surah && a === ayah)) return { page, verse };
  return undefined;
}

export function juzOf(mushaf: Mushaf, { page, verse }: Place): number {
  const at = verse ?? versesOn(mushaf, page)[0] ?? '';
  return mushaf.juzStarts.filter((start) => compareVerses(verseKey(start), at) <= 0).length;
}

/** Bookmarked pages and verses together, in the book's order. */
export function bookmarkedPlaces(mushaf: Mushaf, pages: number[], verses: string[]): Place[] {
  return [
    ...pages.map((page) => ({ page })),
    ...[...verses].sort(compareVerses).flatMap((verse) => placeOfVerse(mushaf, verse) ?? []),
  ].sort((a, b) => a.page - b.page);
}
