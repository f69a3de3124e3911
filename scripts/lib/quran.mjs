const SURAH_OF_BASMALA = { surah: 27, ayah: 30 };
const BASMALA_WORDS = 4;

/** An ayah that runs onto the next page has two spaces where the printed page ends. */
function piecesOf({ page, aya_text: text }) {
  const [first, second] = page.split('-').map(Number);
  if (!second) return [[first, text]];
  const pageEnd = text.indexOf('  ') + 2;
  return [
    [first, text.slice(0, pageEnd)],
    [second, text.slice(pageEnd)],
  ];
}

/** The source's rows as the reader's pages. No letter or mark is changed. */
export function toMushaf(rows) {
  const surahs = [];
  const pages = [];
  const juzStarts = [];
  for (const row of rows) {
    const { sura_no: surah, aya_no: ayah } = row;
    for (const [page, text] of piecesOf(row)) {
      surahs[surah - 1] ??= {
        ar: row.sura_name_ar.trim(),
        en: row.sura_name_en.trim(),
        firstPage: page,
      };
      pages[page - 1] ??= { ayahs: [] };
      pages[page - 1].ayahs.push([surah, ayah, text]);
    }
    surahs[surah - 1].ayahCount = ayah;
    juzStarts[row.jozz - 1] ??= [surah, ayah];
  }
  // The source has no rows for the basmala, so it is taken from the one ayah that quotes it.
  const quoting = rows.find(
    (row) => row.sura_no === SURAH_OF_BASMALA.surah && row.aya_no === SURAH_OF_BASMALA.ayah,
  );
  const basmala = quoting.aya_text
    .replace(/\u00A0.*$/, '')
    .split(' ')
    .slice(-BASMALA_WORDS)
    .join(' ');
  return { basmala, surahs, juzStarts, pages };
}
