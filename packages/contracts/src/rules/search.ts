import { foldForSearch } from './typedInput';

// A search finds a text when each of `searchWords(typed)` is somewhere in `searchText(text)`.

/** Unicode counts % as punctuation, but people search for 50%. */
const PUNCTUATION = /[^\P{P}%]+/gu;
/** People write أبو بكر, عبد الله and نور الدين with and without the space. */
const SPACE_INSIDE_NAME = /(^| )(ابو|عبد) | (الدين)(?= |$)/g;
const ARTICLE = /^ال(?!له$)(?=\p{L}{2})/u;
/** Three letters must be left, so that حسين and "bus" stay whole. */
const PLURAL =
  /^(\p{L}{3,}?)(?:ات|ون|ين|ies)$|^(\p{L}{2,}(?:x|ch|sh|ss))es$|^(\p{L}{2,}[^\P{L}s])s$/u;

function wordsIn(folded: string): string[] {
  return folded
    .replace(PUNCTUATION, ' ')
    .replace(/ +/g, ' ')
    .replace(SPACE_INSIDE_NAME, '$1$2$3')
    .split(' ')
    .filter(Boolean);
}

/** A singular that is no part of its plural, as سيارة is none of سيارات. */
function singularOf(word: string): string {
  return word.replace(/(\p{L}{3})ات$/u, '$1ه').replace(/(\p{L}{2})ies$/u, '$1y');
}

/** What a search reads of a text: its words, then the other spellings that should find them. */
export function searchText(...parts: string[]): string {
  const folded = foldForSearch(parts.join(' '));
  const words = wordsIn(folded);
  const unbroken = folded.replace(PUNCTUATION, '').split(' ');
  const plain = words.join(' ');
  const others = [...new Set([...words.map(singularOf), ...unbroken])];
  return [plain, ...others.filter((word) => !plain.includes(word))].join(' ');
}

/** The words of a search, without punctuation, a leading ال or a regular plural ending. */
export function searchWords(typed: string): string[] {
  return wordsIn(foldForSearch(typed)).map((word) =>
    word.replace(ARTICLE, '').replace(PLURAL, '$1$2$3'),
  );
}

/** The same test as the database makes, for text that is already at hand. */
export function isFoundBy(typed: string, text: string): boolean {
  const searched = searchText(text);
  return searchWords(typed).every((word) => searched.includes(word));
}
