import { createRequire } from 'node:module';
import { ADHKAR_TABLE } from './adhkarTable.mjs';

const SECTIONS = { morning: 'أذكار الصباح', evening: 'أذكار المساء' };

function lettersOf(text) {
  return text.replace(/[\p{Mn}\s]/gu, '');
}

function corrected(text, { vowels = [], omit }) {
  return text
    .replace(/\u0640/g, '')
    .replace(/[\p{L}\p{Mn}]+/gu, (word) => {
      const letters = lettersOf(word);
      // A mark with no letter under it is a slip in the package.
      if (letters === '' || letters === omit) return '';
      return vowels.find((right) => lettersOf(right) === letters) ?? word;
    })
    .replace(/\s+/g, ' ')
    .replace(/ (?=[،.])/g, '')
    .trim();
}

/** Both lists in order. A Qur'anic passage carries its place, and its text when `mushaf` is there. */
export function toAdhkar(mushaf) {
  // Only this file: the package's root loads 33 MB.
  const { AzkarCollection } = createRequire(import.meta.url)(
    'islam.js/lib/assets/azkar-collection.js',
  );

  const passage = ([surah, first, last]) => {
    const ayahs = mushaf?.pages
      .flatMap((page) => page.ayahs)
      .filter(([s, ayah]) => s === surah && ayah >= first && ayah <= last);
    const text = ayahs?.map(([, , words]) => words).join(' ');
    return {
      text: text ?? null,
      place: `${surah}:${first}–${last}`,
      basmala: first === 1 ? mushaf?.basmala : undefined,
    };
  };
  const wording = (entry, time) => {
    const rows = entry[time].map(
      (id) => AzkarCollection[SECTIONS[time]].find((row) => row.id === id).zikr,
    );
    return { text: corrected(rows.join(' '), entry) };
  };
  const listFor = (time) =>
    ADHKAR_TABLE.filter((entry) => entry[time]).map((entry) => ({
      id: `${time}-${entry.id}`,
      count: entry.count,
      source: entry.source,
      ...(entry.quran ? passage(entry.quran) : wording(entry, time)),
    }));
  return { morning: listFor('morning'), evening: listFor('evening') };
}
