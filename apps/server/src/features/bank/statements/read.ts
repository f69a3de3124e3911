import { setImmediate as nextTurn } from 'node:timers/promises';
import { DATE_ORDERS, DECIMAL_MARKS, type StatementFormat } from '@lcs/contracts/api/statements';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { cleanName } from '@lcs/contracts/rules/typedInput';
import { chunk } from 'es-toolkit';
import { readAmount, signOf, unguarded, type DecimalMark } from './amounts';
import { findHeadings, isComplete } from './columns';
import { datesIn, readDate } from './dates';
import { cut, textOf, type Row } from './rows';
import { runsBackwards, type Figures } from './runningBalance';
import { at, Sheet } from './sheet';

export interface ReadLine extends Figures {
  day: string;
  bankRef: string;
  description: string;
}

const MAX_DESCRIPTION = 500;
const MAX_REFERENCE = 80;
const ROWS_A_TURN = 500;
const ROUNDED_REFERENCE = /^\d(?:[.,]\d+)?E\+?\d+$/i;

/** What one way of reading the file gave: its values, or the fault at which it stopped. */
async function attempt<Value>(read: () => Promise<Value>): Promise<Value | Refusal> {
  return read().catch((error: unknown) => {
    if (isRefusal(error)) return error;
    throw error;
  });
}

async function mapRows<Value>(rows: Row[], read: (row: Row) => Value): Promise<Value[]> {
  const values: Value[] = [];
  for (const some of chunk(rows, ROWS_A_TURN)) {
    values.push(...some.map(read));
    await nextTurn();
  }
  return values;
}

/** Of the readings that failed, the one that got furthest names the real fault. */
function furthest(faults: Refusal[]): Refusal {
  const reach = ({ code, details }: Refusal): number =>
    code === 'statement_balance_breaks' ? Infinity : Number(details.line);
  return faults.reduce((best, fault) => (reach(fault) > reach(best) ? fault : best));
}

async function figuresWith(sheet: Sheet, rows: Row[], mark: DecimalMark): Promise<Figures[]> {
  const read = await mapRows(rows, (row) => ({
    row,
    debit: sheet.amount(row, 'debit', mark) ?? 0,
    credit: sheet.amount(row, 'credit', mark) ?? 0,
    single: sheet.amount(row, 'amount', mark) ?? 0,
    balance: sheet.amount(row, 'balance', mark),
  }));
  // Some banks print every debit with a minus. Among plain ones, a minus is a debit undone.
  const debitSign = read.some(({ debit }) => debit > 0) ? -1 : 1;
  const hasSides = sheet.columns.direction !== undefined && read.every(({ single }) => single >= 0);
  return read.map(({ row, debit, credit, single, balance }) => {
    const side = sheet.text(row, 'direction');
    const sign = hasSides && single > 0 ? signOf(side) : 1;
    if (!sign) throw new Refusal('statement_bad_direction', at(row, side));
    if (debit && credit) throw new Refusal('statement_bad_row', at(row, ''));
    return { line: row.line, amount: credit + debitSign * debit + sign * single, balance };
  });
}

/** The file settles the decimal mark if it can. Otherwise staff must have said. */
async function readFigures(
  sheet: Sheet,
  rows: Row[],
  isNewestFirst: boolean,
  said: DecimalMark | undefined,
): Promise<{ figures: Figures[]; isReversed: boolean }> {
  const readings = [];
  for (const mark of DECIMAL_MARKS)
    readings.push(
      await attempt(async () => {
        const figures = await figuresWith(sheet, rows, mark);
        return { mark, figures, isReversed: runsBackwards(figures, isNewestFirst) };
      }),
    );
  const faults = readings.filter((reading) => isRefusal(reading));
  const [one, other] = readings.flatMap((reading) => (isRefusal(reading) ? [] : [reading]));
  if (!one) throw furthest(faults);
  if (!other) {
    // With no balance to confirm it, one odd cell must not overrule what staff said.
    const isConfirmed = one.figures.some(({ balance }) => balance !== null);
    const hasTwoReadings = (row: Row): boolean =>
      row.cells.some(
        (cell) =>
          new Set(DECIMAL_MARKS.map((mark) => readAmount(cell, mark) ?? 0).filter(Boolean)).size >
          1,
      );
    if (said && said !== one.mark && !isConfirmed && rows.some(hasTwoReadings))
      throw furthest(faults);
    return one;
  }
  const row = rows.find((_, index) => one.figures[index]?.amount !== other.figures[index]?.amount);
  if (!row || said) return said === other.mark ? other : one;
  const roles = ['credit', 'debit', 'amount'] as const;
  const value = roles.map((role) => sheet.text(row, role)).find((text) => /[1-9١-٩]/.test(text));
  throw new Refusal('statement_needs_decimal_mark', at(row, value ?? ''));
}

/** A day past the twelfth, in a line or a title, settles the order. Otherwise staff must have said. */
async function readDays(
  sheet: Sheet,
  rows: Row[],
  titles: Row[],
  said: StatementFormat['dateOrder'],
): Promise<string[]> {
  const readings = [];
  for (const order of DATE_ORDERS)
    readings.push(
      await attempt(async () => ({
        order,
        days: await mapRows(rows, (row) => {
          const text = sheet.text(row, 'date');
          const day = readDate(text, order);
          if (!day) throw new Refusal('statement_bad_date', at(row, text));
          return day;
        }),
      })),
    );
  const [one, other] = readings.flatMap((reading) => (isRefusal(reading) ? [] : [reading]));
  if (!one) throw furthest(readings.filter((reading) => isRefusal(reading)));
  const row = other && rows.find((_, index) => one.days[index] !== other.days[index]);
  if (!row) return one.days;
  const inTitles = titles.flatMap(({ cells }) => cells.flatMap((cell) => datesIn(textOf(cell))));
  const fitting = DATE_ORDERS.filter((order) => inTitles.every((text) => readDate(text, order)));
  const order = fitting.length === 1 ? fitting[0] : said;
  if (!order) throw new Refusal('statement_needs_date_order', at(row, sheet.text(row, 'date')));
  return (order === one.order ? one : other).days;
}

function referenceOf(sheet: Sheet, row: Row): string {
  const text = cut(cleanName(unguarded(sheet.text(row, 'reference'))), MAX_REFERENCE);
  if (ROUNDED_REFERENCE.test(text)) throw new Refusal('statement_bad_reference', at(row, text));
  return text;
}

/** A statement's movements, oldest first. Nothing is guessed: a doubt is refused with its line. */
export async function readLines(all: Row[], format: StatementFormat): Promise<ReadLine[]> {
  if (all.length === 0) throw new Refusal('statement_empty');
  const headings = findHeadings(all);
  const columns = format.columns ?? headings?.columns;
  if (!columns || !isComplete(columns)) throw new Refusal('statement_needs_columns');
  const sheet = new Sheet(columns);
  const start = headings
    ? headings.index + 1
    : Math.max(
        0,
        all.findIndex((row) => sheet.hasDate(row)),
      );
  const body = all.slice(start);
  const isMovement = await mapRows(body, (row) => sheet.isMovement(row));
  const rows = body.filter((_, index) => isMovement[index]);
  const width = all[start - 1]?.cells.length ?? Infinity;
  const tooWide = headings && rows.find(({ cells }) => cells.length > width);
  if (tooWide) throw new Refusal('statement_bad_row', at(tooWide, ''));

  const days = await readDays(sheet, rows, all.slice(0, start), format.dateOrder);
  const isNewestFirst = (days[0] ?? '') > (days.at(-1) ?? '');
  const { figures, isReversed } = await readFigures(sheet, rows, isNewestFirst, format.decimalMark);
  const texts = await mapRows(rows, (row) => ({
    bankRef: referenceOf(sheet, row),
    description: cut(sheet.description(row), MAX_DESCRIPTION),
  }));
  const lines = figures
    .map((figure, index) => ({
      bankRef: '',
      description: '',
      ...texts[index],
      ...figure,
      day: days[index] ?? '',
    }))
    .filter(({ amount }) => amount !== 0);
  if (lines.length === 0) throw new Refusal('statement_empty');
  return isReversed ? lines.reverse() : lines;
}
