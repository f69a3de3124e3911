import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import type { Mushaf } from '../../api/worship/mushaf';
import { placeOfVerse, verseKey, type Place } from './mushaf.model';
import { surahsNamed, WORD_SURAH } from './surahNames.model';

export interface Found extends Place {
  kind: 'surah' | 'ayah' | 'kursi' | 'page' | 'juz';
  /** The page's or the juz's number, and otherwise the surah's. */
  number: number;
}

/** In Qalun's numbering it is this ayah and the next, where Hafs has 2:255. */
const KURSI: [surah: number, ayah: number] = [2, 253];

const WORD_KURSI = /كرسي|kurs[iye]/;
const WORD_PAGE = /^((ال)?صفحه|page)/;
const WORD_JUZ = /^((ال)?جزء?|juz+['’ʼ]?)(?!\p{L})/u;
const WORD_AYAH = /(^| )((ال)?ايه|ayah?|verse)(?!\p{L})/u;

function foundAt(
  mushaf: Mushaf,
  kind: Found['kind'],
  number: number,
  verse: [number, number],
): Found[] {
  const place = placeOfVerse(mushaf, verseKey(verse));
  return place ? [{ ...place, kind, number }] : [];
}

/** A juz goes by its number, or by the surah that it opens with, as جزء عم does. */
function findJuz(mushaf: Mushaf, name: string, wanted: number | undefined): Found[] {
  const named = surahsNamed(mushaf.surahs, name);
  return mushaf.juzStarts.flatMap((start, index) => {
    const [surah, ayah] = start;
    const isNamed = !name || (ayah === 1 && named.includes(surah));
    const isMeant = wanted === undefined ? isNamed : wanted === index + 1;
    return isMeant ? foundAt(mushaf, 'juz', index + 1, start) : [];
  });
}

/** A lone number past the last surah is an ayah, in every surah that has one. */
function findSurahs(mushaf: Mushaf, text: string, numbers: number[]): Found[] {
  const name = text.replace(WORD_AYAH, '').trim();
  const [first = 0] = numbers;
  const hasName = /\p{L}/u.test(name.replace(WORD_SURAH, ''));
  const isAyahAlone = text.search(WORD_AYAH) === 0 || first > mushaf.surahs.length;
  const [surah, ayah] =
    hasName || (isAyahAlone && numbers.length === 1) ? [undefined, numbers[0]] : numbers;
  return (surah === undefined ? surahsNamed(mushaf.surahs, name) : [surah]).flatMap((number) =>
    foundAt(mushaf, ayah === undefined ? 'surah' : 'ayah', number, [number, ayah ?? 1]),
  );
}

/** Finds a page, a juz, Ayat al-Kursi, or a surah by name or number and then an ayah of it. */
export function findPlaces(mushaf: Mushaf, typed: string): Found[] {
  const text = foldForSearch(typed);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first] = numbers;
  if (WORD_KURSI.test(text)) return foundAt(mushaf, 'kursi', KURSI[0], KURSI);
  if (WORD_JUZ.test(text)) return findJuz(mushaf, text.replace(WORD_JUZ, '').trim(), first);
  if (WORD_PAGE.test(text))
    return first && first <= mushaf.pages.length
      ? [{ kind: 'page', number: first, page: first }]
      : [];
  return findSurahs(mushaf, text, numbers);
}
