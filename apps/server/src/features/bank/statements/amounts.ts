import type { DECIMAL_MARKS } from '@lcs/contracts/api/statements';
import { MAX_AMOUNT } from '@lcs/contracts/rules/money';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { foldLabel } from './columns';
import type { Cell } from './rows';

export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const CURRENCY = /LYD|L\.?D\.?|د\.?ل\.?|دينار(ليبي)?/gi;
/** Spreadsheets keep a cell as text with a leading apostrophe, or by writing it as `="…"`. */
const TEXT_GUARD = /^'|^="(.*)"$/;
const SIGNED = /^(?<before>[-+(]?)(?<figures>[\d.,٫٬'’]+)(?<after>[-+)]?)(?<side>\p{L}*\.?)$/u;
const NOTHING = /^[-–—]*$|^n\/?a$|^null$/i;
const FIGURES: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:[.٫](\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:[,٫](\d*))?$/,
};
/** A workbook's sums are off by far less than this many decimals show. */
const WORKBOOK_DECIMALS = 6;
const SIDES = new Map(
  Object.entries({
    '-1': 'd|dr|db|debit|withdrawal|out|مدين|سحب|خصم|صادر',
    '1': 'c|cr|credit|deposit|in|دائن|إيداع|وارد',
  }).flatMap(([sign, words]) => words.split('|').map((word) => [foldLabel(word), Number(sign)])),
);

export function unguarded(text: string): string {
  return text.replace(TEXT_GUARD, '$1');
}

/** 1 for a word that means a credit, and -1 for a debit. */
export function signOf(word: string): number | undefined {
  return { '+': 1, '-': -1 }[word] ?? SIDES.get(foldLabel(word));
}

export function isBlank(cell: Cell | undefined): boolean {
  return typeof cell !== 'object' && NOTHING.test(cleanTyped(cell ?? '').replace(CURRENCY, ''));
}

/** A cell as signed dirhams, or undefined if it is no amount with this decimal mark. */
export function readAmount(cell: Cell, mark: DecimalMark): number | undefined {
  if (typeof cell === 'object')
    return readAmount(Number(cell.digits).toFixed(WORKBOOK_DECIMALS), '.');
  const text = cleanTyped(unguarded(cell).normalize('NFKC'))
    .replace(CURRENCY, '')
    .replace(/[−–]/g, '-')
    .replaceAll('،', ',');
  const { before = '', figures = '', after = '', side = '' } = SIGNED.exec(text)?.groups ?? {};
  const [, whole, fraction = ''] = FIGURES[mark].exec(figures.replace(/[٬'’]/g, '')) ?? [];
  const dirhams = fraction.replace(/0+$/, '');
  if (whole === undefined || !/\d/.test(figures) || dirhams.length > 3) return undefined;
  const sign = /[-(]/.test(before + after) ? -1 : side ? signOf(side) : 1;
  const value = Number(whole.replace(/\D/g, '') + dirhams.padEnd(3, '0'));
  return sign && value <= MAX_AMOUNT ? sign * value || 0 : undefined;
}
