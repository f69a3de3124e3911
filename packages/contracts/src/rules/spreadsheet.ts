import { formatAmount } from './money';
import { cleanTyped } from './typedInput';

/** A sheet that splits on another separator starts cells in the middle of the text too. */
const FORMULA_START = /(^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;
const LOOKS_LIKE_A_VALUE = /^[^\p{L}']*\p{Nd}|^(true|false)$/iu;
const INVISIBLE_MARK = '\u200E';

/** What a person wrote, made so that no spreadsheet runs it, or reads `3/4` as a date. */
export function asText(text: string | null | undefined): string {
  const inert = (text ?? '').replace(FORMULA_START, "$1'");
  return LOOKS_LIKE_A_VALUE.test(inert) ? `${INVISIBLE_MARK}${inert}` : inert;
}

/** Dirhams as dinars. Ungrouped, so that a spreadsheet can add it up. */
export function asNumber(amount: number, decimalMark = '.'): string {
  // Where the other mark is the decimal one, 1.125 would be read as 1,125 and 1.1250 is not.
  const figures = cleanTyped(formatAmount(amount)).replace(/\.\d{3}$/, '$&0');
  return figures.replace('.', decimalMark);
}

/** For csv-stringify. Without the mark, Excel reads the system's code page and garbles Arabic. */
export const CSV_FORMAT = { bom: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ };
