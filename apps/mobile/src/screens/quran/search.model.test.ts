import { QURAN_VERSES } from '@lcs/contracts/api/worship';
import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import { placeOfVerse, verseKey } from './mushaf.model';
import { findPlaces } from './search.model';

const mushaf = require('../../../assets/scripture/mushaf.json');

(mushaf ? describe : describe.skip)('in the Qalun text', () => {
  it.each([
    ['صفحة 50', 50, undefined],
    ['الصفحه٥٠', 50, undefined],
    ['جزء 30', 582, '78:1'],
    ['جزء عم', 582, '78:1'],
    ['جزء تبارك', 562, '67:1'],
    ["Juz' 7", 121, '5:84'],
    ['آية الكرسي', 42, '2:253'],
    ['Ayatul Kursi', 42, '2:253'],
    ['تبارك', 562, '67:1'],
    ['سورة ياسين 9', 440, '36:9'],
    ['Yaseen 9', 440, '36:9'],
    ['Al-Rahman', 531, '55:1'],
    ['arrahman', 531, '55:1'],
    ['Tawba', 187, '9:1'],
    ['Noor', 350, '24:1'],
    ['Surah Al Nour', 350, '24:1'],
    ['nas', 604, '114:1'],
    ['عمران', 50, '3:1'],
  ])('"%s" is first found on page %d, at %s', (typed, page, verse) => {
    const [first] = findPlaces(mushaf, typed);
    expect([first.page, first.verse]).toEqual([page, verse]);
  });

  it.each(['صفحة 605', 'جزء 31', '2:286', '36:83'])('"%s" is nowhere', (typed) => {
    expect(findPlaces(mushaf, typed)).toEqual([]);
  });

  it('each surah comes first for its own name, in both scripts', () => {
    const firsts = mushaf.surahs.map(({ ar, en }) =>
      [ar, en].map((name) => findPlaces(mushaf, name)[0]?.number),
    );
    expect(firsts).toEqual(mushaf.surahs.map((_, index) => [index + 1, index + 1]));
  });

  it('Ayat al-Kursi runs on into the ayah that names the Kursi', () => {
    const [{ page, verse }] = findPlaces(mushaf, 'الكرسي');
    const { ayahs } = mushaf.pages[page - 1];
    const at = ayahs.findIndex((ayah) => verseKey(ayah) === verse);
    expect(foldForSearch(ayahs[at][2])).toContain('القيوم');
    expect(foldForSearch(ayahs[at + 1][2])).toContain('كرسيه');
  });

  it('every verse opens on the page where it begins', () => {
    const begins = new Map();
    mushaf.pages.forEach(({ ayahs }, index) => {
      for (const verse of ayahs.map(verseKey)) if (!begins.has(verse)) begins.set(verse, index + 1);
    });
    expect(begins.size).toBe(QURAN_VERSES);
    expect(
      [...begins].filter(([verse, page]) => placeOfVerse(mushaf, verse).page !== page),
    ).toEqual([]);
  });
});
