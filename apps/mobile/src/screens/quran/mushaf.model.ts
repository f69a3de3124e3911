import { QURAN_PAGES } from '@lcs/contracts/api/worship';
import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import type { Ayah, Mushaf, Surah } from '../../api/worship/mushaf';

const SURAH_WITHOUT_BASMALA = 9;

/** The part of one surah that lies on a page. */
export interface Passage {
  surah: number;
  opensSurah: boolean;
  hasBasmala: boolean;
  ayahs: Ayah[];
}

export function clampPage(page: unknown): number {
  return Math.min(QURAN_PAGES, Math.max(1, Math.trunc(Number(page)) || 1));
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

export interface Place extends Surah {
  id: string;
  number: number;
  page: number;
  ayah?: number;
}

/** Surahs whose names are letters, as people also spell them out. */
const SPELLED_OUT = new Map([
  ['ياسين', 'يس'],
  ['yaseen', 'yasin'],
  ['صاد', 'ص'],
  ['قاف', 'ق'],
]);

function nameKey(name: string): string {
  return foldForSearch(name)
    .replace(/^(سوره|surah?|surat)( |$)/, '')
    .replace(/[^a-zء-ي]/g, '');
}

/**
 * The surahs that a search names. It takes a name or a number, then an ayah's number after a space
 * or a colon. A lone number past the last surah is an ayah, in every surah that has one. A whole
 * name comes before the longer names that hold it.
 */
export function findPlaces(mushaf: Mushaf, typed: string): Place[] {
  const text = foldForSearch(typed);
  const typedName = nameKey(text.replace(/(^| )(ايه|الايه|ayah?)( |$)/, ' ').trim());
  const name = SPELLED_OUT.get(typedName) ?? typedName;
  const keysOf = ({ ar, en }: Surah): string[] => [nameKey(ar), nameKey(en)];
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const isAyahAlone =
    /^(ايه|الايه|ayah?) \d+$/.test(text) || (numbers[0] ?? 0) > mushaf.surahs.length;
  const [wanted, ayah] = name || isAyahAlone ? [undefined, numbers[0]] : numbers;

  const places = mushaf.surahs.flatMap((surah, index) => {
    const number = index + 1;
    const isNamed =
      wanted === undefined ? keysOf(surah).some((key) => key.includes(name)) : wanted === number;
    if (!isNamed || (ayah !== undefined && (ayah < 1 || ayah > surah.ayahCount))) return [];
    const page = ayah
      ? mushaf.pages.findIndex(({ ayahs }) => ayahs.some(([s, a]) => s === number && a === ayah)) +
        1
      : surah.firstPage;
    return [{ ...surah, id: String(number), number, page, ayah }];
  });
  const exact = places.filter((place) => keysOf(place).includes(name));
  return [...exact, ...places.filter((place) => !exact.includes(place))];
}
