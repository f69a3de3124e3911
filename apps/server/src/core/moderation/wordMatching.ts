import { foldForSearch } from '@lcs/contracts/rules/typedInput';

// Arabic writes "and", "so", "with", "like", "for" and "the" as part of the next word.
const PREFIXES = ['', 'و', 'ف'].flatMap((joiner) =>
  ['', 'ب', 'ك', 'ل', 'ال', 'بال', 'كال', 'لل'].map((particle) => joiner + particle),
);
const SHORTEST_STEM = 3;

/** The folded words of a text, without invisible characters. A letter stretched to three or more counts as one. */
export function wordsOf(text: string): string[] {
  return (
    foldForSearch(text)
      .replace(/\p{Cf}/gu, '')
      .replace(/(\p{L})\1{2,}/gu, '$1')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** A word as written, and without each prefix that it may carry. */
export function stemsOf(word: string): string[] {
  return PREFIXES.filter(
    (prefix) =>
      !prefix || (word.startsWith(prefix) && word.length - prefix.length >= SHORTEST_STEM),
  ).flatMap((prefix) => {
    const stem = word.slice(prefix.length);
    // "For the" swallows the article's alif.
    return prefix.endsWith('لل') ? [stem, `ال${stem}`] : [stem];
  });
}

/** Whole words only, so that a listed word inside an innocent one does not match. */
export function holdsPhrase(stemsByWord: string[][], phrase: string[]): boolean {
  return stemsByWord.some((_, start) =>
    phrase.every((word, offset) => stemsByWord[start + offset]?.includes(word)),
  );
}
