import { clampPage, findPlaces, passagesOn } from './mushaf.model';
import { surahNameOn } from './surahName';

// Placeholder words: scripture is never typed into the code.
const mushaf = {
  basmala: 'b',
  surahs: [
    { ar: 'الفَاتِحة', en: 'Al-Fātiḥah', firstPage: 1, ayahCount: 1 },
    { ar: 'البَقَرَة', en: 'Al-Baqarah', firstPage: 1, ayahCount: 3 },
  ],
  pages: [
    {
      juz: 1,
      ayahs: [
        [1, 1, 'w'],
        [2, 1, 'x'],
      ],
    },
    {
      juz: 1,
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

it('puts a whole name first, and reads a name of letters spelled out', () => {
  const surahs = ['الحِجر', 'الحج', 'يسٓ'].map((ar) => ({ ar, en: 'x', firstPage: 1 }));
  const found = (typed) => findPlaces({ surahs }, typed).map(({ number }) => number);
  expect(['الحج', 'سورة ياسين', 'سورة'].map(found)).toEqual([[2, 1], [3], [1, 2, 3]]);
});

it('names a page after the surah that was sought on it', () => {
  expect([surahNameOn(mushaf, 1), surahNameOn(mushaf, 1, '2:1')]).toEqual([
    'Al-Fātiḥah',
    'Al-Baqarah',
  ]);
});
