import { cleanName, foldForSearch } from './typedInput';

const MIN_LETTERS = 2;
/** Shorter phrases match only whole words, or `Badminton` would pose as `admin`. */
const LONG_PHRASE_LETTERS = 8;

const TATWEEL = /\u0640/g;
/** Unicode counts these as letters or marks, but they draw nothing. */
const FILLERS = /[\u115F\u1160\u3164\uFFA0]|\u034F|[\u17B4\u17B5]|[\u180B-\u180F]|[\uFE00-\uFE0F]/;
const SYMBOLS = /[^\p{L}\p{Mn}\p{Mc}\p{Nd} '’.-]/u;
/** Letters from two alphabets that look alike, in one word. */
const LOOKALIKES = /[a-z][\u0370-\u052F]|[\u0370-\u052F][a-z]/i;
/** A shadda with its vowel is two. */
const PILED_MARKS = /\p{M}{3}/u;

export function tidyName(typed: string): string {
  return cleanName(typed.normalize('NFC').replace(TATWEEL, ''));
}

export function nameFault(name: string): 'name_symbols' | 'name_marks' | 'name_short' | undefined {
  if ([FILLERS, SYMBOLS, LOOKALIKES].some((pattern) => pattern.test(name))) return 'name_symbols';
  if (PILED_MARKS.test(name)) return 'name_marks';
  return (name.match(/\p{L}/gu)?.length ?? 0) < MIN_LETTERS ? 'name_short' : undefined;
}

function wordsOf(text: string): string[] {
  return (foldForSearch(text).match(/\p{L}+/gu) ?? []).map((word) => word.replace(/^ال(?=..)/, ''));
}

/** Whether a name holds a reserved phrase, however either is spelled or spaced. */
export function posesAs(name: string, phrase: string): boolean {
  const [words, reserved] = [wordsOf(name), wordsOf(phrase)];
  const squeezed = (parts: string[]): string => parts.join('').replaceAll('ال', '');
  const letters = squeezed(reserved);
  if (letters.length >= LONG_PHRASE_LETTERS) return squeezed(words).includes(letters);
  return (
    reserved.length > 0 &&
    (squeezed(words) === letters || ` ${words.join(' ')} `.includes(` ${reserved.join(' ')} `))
  );
}
