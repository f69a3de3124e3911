import { DATE_ORDERS } from '@lcs/contracts/api/statements';
import { Refusal } from '@lcs/contracts/refusal';
import { cleanName } from '@lcs/contracts/rules/typedInput';
import { isBlank, readAmount, type DecimalMark } from './amounts';
import { foldLabel, type Columns } from './columns';
import { readDate } from './dates';
import { cut, textOf, type Row } from './rows';

const MAX_QUOTED = 40;
// These are spelled as `foldLabel` leaves them.
const TOTAL_LABEL = /^(?:(?:sub|grand|page)?total|sum|اجمالي|مجموع)/;
const ONLY_TOTAL = new RegExp(`${TOTAL_LABEL.source}s?$`);
const BALANCE_LABEL =
  /^(?:(?:opening|closing|previous)balance|(?:balance)?(?:brought|carried)forward|balance[bc]f|رصيد(?:سابق|افتتاحي|ختامي|نهايي|اولمده|اخرمده|منقول|مرحل))$/;

/** Where a fault is, for its refusal. */
export function at({ line }: Row, value: string): { line: number; value: string } {
  return { line, value: cut(value, MAX_QUOTED) };
}

/** A file's rows, read by its columns. */
export class Sheet {
  constructor(readonly columns: Columns) {}

  text(row: Row, role: keyof Columns): string {
    return textOf(row.cells[this.columns[role] ?? -1]);
  }

  /** Every cell that has no column of its own, since a slip's reference can be in any. */
  description({ cells }: Row): string {
    const places = Object.values(this.columns);
    return cleanName(
      cells.map((cell, place) => (places.includes(place) ? '' : textOf(cell))).join(' '),
    );
  }

  hasAmount(row: Row): boolean {
    const { debit, credit, amount } = this.columns;
    return [debit, credit, amount].some((place) => !isBlank(row.cells[place ?? -1]));
  }

  hasDate(row: Row): boolean {
    return DATE_ORDERS.some((order) => readDate(this.text(row, 'date'), order));
  }

  /** Titles, headings on each page, and totals: rows that look like no movement of money. */
  isMovement(row: Row): boolean {
    if (!this.hasAmount(row)) return false;
    const labels = row.cells.map((cell) => foldLabel(textOf(cell)));
    if (labels.some((label) => BALANCE_LABEL.test(label))) return false;
    const isTotal = labels.some((label) => TOTAL_LABEL.test(label));
    const hasFigures = (role: keyof Columns): boolean => /[1-9١-٩]/.test(this.text(row, role));
    // A payment to a firm called Total has a balance or a reference.
    if (this.hasDate(row))
      return (
        !labels.some((label) => ONLY_TOTAL.test(label)) ||
        hasFigures('balance') ||
        this.text(row, 'reference') !== ''
      );
    const hasBothSides = hasFigures('debit') && hasFigures('credit');
    return !isTotal && !hasBothSides && (['debit', 'credit', 'amount'] as const).some(hasFigures);
  }

  amount(row: Row, role: keyof Columns, mark: DecimalMark): number | null {
    const cell = row.cells[this.columns[role] ?? -1];
    if (cell === undefined || isBlank(cell)) return null;
    const value = readAmount(cell, mark);
    if (value === undefined) throw new Refusal('statement_bad_amount', at(row, textOf(cell)));
    return value;
  }
}
