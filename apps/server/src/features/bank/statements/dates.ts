import type { DATE_ORDERS } from '@lcs/contracts/api/statements';
import { day as dayField } from '@lcs/contracts/fields';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { unguarded } from './amounts';
import { foldLabel } from './columns';

export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = [
  'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec',
  'يناير|فبراير|مارس|ابريل|مايو|يونيو|يوليو|اغسطس|سبتمبر|اكتوبر|نوفمبر|ديسمبر',
].map((names) => names.split('|'));
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME = /(?:[ T,]|^)\s*\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.?m\.?|ص|م)?/i;
const ZONED = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const SERIAL = /^[3-7]\d{4}(?:[.,]\d+)?$/;
const COMPACT = /^(2\d{3})(\d\d)(\d\d)$/;
/** Spreadsheets count days from here. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

function monthOf(part: string): string {
  if (/^\d+$/.test(part)) return part;
  const word = foldLabel(part);
  const places = MONTHS.map((names) => names.findIndex((name) => word.startsWith(name)));
  return String(Math.max(...places) + 1);
}

function toDay(year: string, month: string, day: string): string | undefined {
  const [fullYear, inYear] = [year.length === 2 ? `20${year}` : year, monthOf(month)];
  const text = `${fullYear}-${inYear.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayField.safeParse(text).data;
}

/** A cell as `YYYY-MM-DD`, or undefined if it is no date in this order. */
export function readDate(cell: string, order: DateOrder): string | undefined {
  const text = unguarded(cell).split(/\s+/).map(cleanTyped).join(' ').trim();
  if (ZONED.test(text) && Date.parse(text)) return libyanDay(new Date(text));
  if (SERIAL.test(text))
    return new Date(SERIAL_ZERO + parseInt(text) * DAY_MS).toISOString().slice(0, 10);
  const bare = text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '');
  const parts = COMPACT.exec(bare)?.slice(1) ?? bare.match(/\d+|\p{L}+/gu) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return undefined;
  if (/^\d{4}$/.test(first)) return toDay(first, second, third);
  const isMonthFirst = /\D/.test(first) || (order === 'month_first' && !/\D/.test(second));
  return isMonthFirst ? toDay(third, first, second) : toDay(third, second, first);
}

/** The dates in figures inside a title, such as a statement's period. */
export function datesIn(text: string): string[] {
  const latin = text.split(/\s+/).map(cleanTyped).join(' ');
  return latin.match(/(?<![\d./-])\d{1,2}([./-])\d{1,2}\1\d{4}(?!\d)/g) ?? [];
}
