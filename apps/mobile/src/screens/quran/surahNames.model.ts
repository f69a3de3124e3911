import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import type { Surah } from '../../api/worship/mushaf';

/** What people also call a surah: its opening word, or its letters spelled out. */
const OTHER_NAMES: Record<number, string[]> = {
  9: ['براءة', 'Baraah'],
  36: ['ياسين'],
  38: ['صاد'],
  50: ['قاف'],
  55: ['الرحمان'],
  67: ['تبارك', 'Tabarak'],
  78: ['عم', 'Amma'],
};

export const WORD_SURAH = /^(سوره|surah?|surat)(?!\p{L}) ?/u;
const ARTICLE = /^(ال|(el|a(l|n|r|s|sh|t|d|dh|z))[ -])/;

/** One spelling for the many ways of writing a name in Latin letters: Noor, Nour and Nūr. */
function spelling(name: string): string {
  return name
    .replace(/[^a-zء-ي]/g, '')
    .replace(/[ow]/g, 'u')
    .replace(/[ey]/g, 'i')
    .replace(/q/g, 'k')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');
}

/** With its article, with the plain "al" that people write for any of them, and with none. */
function spellingsOf(name: string): string[] {
  const folded = foldForSearch(name);
  const bare = folded.replace(ARTICLE, '');
  return (bare === folded ? [folded] : [folded, `al${bare}`, bare]).map(spelling);
}

/** The numbers of the surahs that folded text names. A whole name comes before those that hold it. */
export function surahsNamed(surahs: Surah[], text: string): number[] {
  const name = text.replace(WORD_SURAH, '');
  const typed = spelling(name);
  if (!typed) return surahs.map((_, index) => index + 1);
  const bare = spelling(name.replace(ARTICLE, ''));
  const whole: number[] = [];
  const partial: number[] = [];
  surahs.forEach(({ ar, en }, index) => {
    const number = index + 1;
    const known = [ar, en, ...(OTHER_NAMES[number] ?? [])].flatMap(spellingsOf);
    if (known.includes(typed) || known.includes(bare)) whole.push(number);
    else if (known.some((one) => one.includes(typed))) partial.push(number);
  });
  return [...whole, ...partial];
}
