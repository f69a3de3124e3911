// Jest has no dynamic import, and the scripture is written only when the app is bundled.
const surah = { ar: 'الفاتحة', en: 'Al-Fatihah', firstPage: 1, ayahCount: 1 };
const mushaf = {
  basmala: 'نص',
  surahs: [surah],
  juzStarts: [[1, 1]],
  pages: [{ ayahs: [[1, 1, 'نص']] }],
};
const dhikrs = [{ id: 'one', count: 3, source: { ar: 'نص', en: 'Text' }, text: 'نص' }];

export const useMushaf = () => ({ data: mushaf });
export const useAdhkar = () => ({ data: { morning: dhikrs, evening: dhikrs } });
