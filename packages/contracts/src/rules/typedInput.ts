const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const CONTROLS_BUT_SPACES = /(?!\s)\p{Cc}/gu;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const VOWEL_MARKS_AND_TATWEEL = /[\p{Mn}\u0640]/gu;

export type Parsed<Value, Cause extends string> =
  { ok: true; value: Value } | { ok: false; cause: Cause };

function toLatinDigits(text: string): string {
  // Both Unicode blocks keep a digit's value in its lowest four bits.
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/** A phone, code, PIN, IBAN or amount as Latin digits, with no spaces or direction marks. */
export function cleanTyped(text: string): string {
  return toLatinDigits(text.replace(INVISIBLE_MARKS, '')).replace(/\s/g, '');
}

/** A name on one line, without the marks that could blank it or turn the text around it. */
export function cleanName(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(CONTROLS_BUT_SPACES, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Text reduced so that the spellings people treat as one word compare equal. */
export function foldForSearch(text: string): string {
  // NFKD splits أ إ آ into a bare alif and a mark, and presentation forms into plain letters.
  return toLatinDigits(text.normalize('NFKD'))
    .replace(INVISIBLE_MARKS, '')
    .replace(VOWEL_MARKS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps a number or an address in left-to-right order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}
