import { bookmarkedPlaces, clampPage, juzOf, passagesOn } from './mushaf.model';
import { surahNamesAt } from './placeName';
import { findPlaces } from './search.model';

// Placeholder words: scripture is never typed into the code.
const mushaf = {
  basmala: 'b',
  surahs: [
    { ar: 'الفَاتِحة', en: 'Al-Fātiḥah', firstPage: 1, ayahCount: 1 },
    { ar: 'البَقَرَة', en: 'Al-Baqarah', firstPage: 1, ayahCount: 3 },
  ],
  juzStarts: [
    [1, 1],
    [2, 3],
  ],
  pages: [
    {
      ayahs: [
        [1, 1, 'w'],
        [2, 1, 'x'],
      ],
    },
    {
      ayahs: [
        [2, 2, 'y'],
        [2, 3, 'z'],
        [9, 1, 'v'],
      ],
    },
  ],
};

it.each([
  [
    '',
    [
      [1, 1],
      [2, 1],
    ],
  ],
  ['سورة البقره', [[2, 1]]],
  ['fatiha', [[1, 1]]],
  ['٢', [[2, 1]]],
  ['2:3', [[2, 2]]],
  ['البقرة آية ٢', [[2, 2]]],
  ['آية 2', [[2, 2]]],
  ['3', [[2, 2]]],
  ['2:9', []],
  ['surah 2 ayah 3', [[2, 2]]],
  ['صفحة ٢', [[2, 2]]],
  ['page 3', []],
  ['juz 2', [[2, 2]]],
  ['جزء 0', []],
])('finds "%s"', (typed, expected) => {
  expect(findPlaces(mushaf, typed).map(({ number, page }) => [number, page])).toEqual(expected);
});

it('heads a surah where it opens, with the basmala except for the ninth', () => {
  const heads = (page) =>
    passagesOn(mushaf, page).map(({ opensSurah, hasBasmala }) => [opensSurah, hasBasmala]);
  expect(heads(1)).toEqual([
    [true, true],
    [true, true],
  ]);
  expect(heads(2)).toEqual([
    [false, false],
    [true, false],
  ]);
});

it('keeps a page from a link inside the book', () => {
  expect(['0', '700', 'x', '50'].map(clampPage)).toEqual([1, 604, 1, 50]);
});

it('puts a whole name first', () => {
  const surahs = ['الحِجر', 'الحج', 'يسٓ'].map((ar) => ({ ar, en: 'x', firstPage: 1 }));
  const pages = [{ ayahs: surahs.map((_, index) => [index + 1, 1]) }];
  const found = (typed) => findPlaces({ surahs, pages }, typed).map(({ number }) => number);
  expect(['الحج', 'سورة يس', 'سورة'].map(found)).toEqual([[2, 1], [3], [1, 2, 3]]);
});

it('names a verse after its own surah, and a page after all that are on it', () => {
  expect(surahNamesAt(mushaf, { page: 1, verse: '2:1' })).toBe('Al-Baqarah');
  expect(surahNamesAt(mushaf, { page: 1 })).toBe('Al-Fātiḥah, Al-Baqarah');
});

it('gives the juz of a verse, where one starts part of the way down a page', () => {
  expect([juzOf(mushaf, { page: 2 }), juzOf(mushaf, { page: 2, verse: '2:3' })]).toEqual([1, 2]);
});

it("lists pages and verses in the book's order, without verses that the text lacks", () => {
  expect(bookmarkedPlaces(mushaf, [2], ['2:3', '2:4', '115:1', '2:2', '2:1'])).toEqual([
    { page: 1, verse: '2:1' },
    { page: 2 },
    { page: 2, verse: '2:2' },
    { page: 2, verse: '2:3' },
  ]);
});
