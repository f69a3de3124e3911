import { clampPage, findPlaces, passagesOn } from './mushaf.model';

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
