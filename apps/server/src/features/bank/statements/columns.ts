import { COLUMN_ROLES, type ColumnRole } from '@lcs/contracts/api/statements';
import { textOf, type Cell, type Row } from './rows';

export type Columns = Partial<Record<ColumnRole, number>>;

const ROWS_SEARCHED = 40;

/** For each column, the likeliest heading first. */
const HEADINGS: Record<ColumnRole, string> = {
  date: `date|transaction date|txn date|trans date|tran date|posting date|post date|booking date|book date
    |entry date|date time|date and time|value date|التاريخ|تاريخ العملية|تاريخ الحركة|تاريخ القيد|تاريخ المعاملة
    |تاريخ الترحيل|تاريخ الاستحقاق|تاريخ الحق|تاريخ القيمة`,
  reference: `bank reference|bank ref|reference|ref|reference no|reference number|ref no|transaction reference
    |transaction ref|txn ref|transaction id|transaction no|transaction number|document no|voucher no|رقم المرجع|المرجع
    |الرقم المرجعي|رقم العملية|رقم الحركة|رقم القيد|رقم المعاملة|رقم المستند|الرقم الإشاري|رقم الإشعار`,
  debit: `debit|debits|debit amount|dr|dr amount|withdrawal|withdrawals|withdrawal amount|money out|paid out|out
    |مدين|المبلغ المدين|مبلغ مدين|حركة مدينة|سحب|سحوبات|مسحوبات|صادر|خصم`,
  credit: `credit|credits|credit amount|cr|cr amount|deposit|deposits|deposit amount|money in|paid in|in
    |دائن|المبلغ الدائن|مبلغ دائن|حركة دائنة|إيداع|إيداعات|وارد`,
  amount: 'amount|transaction amount|value|المبلغ|القيمة|مبلغ العملية|مبلغ الحركة|قيمة الحركة',
  direction: `dr cr|cr dr|d c|c d|debit credit|credit debit|direction|sign|مدين دائن|دائن مدين|طبيعة الحركة
    |type|transaction type|النوع|نوع الحركة|نوع العملية`,
  balance: `balance|running balance|closing balance|ledger balance|balance after|available balance|الرصيد
    |الرصيد الجاري|الرصيد الحالي|الرصيد بعد العملية|الرصيد بعد الحركة`,
};

/** A heading or a label without its spelling's accidents: case, spaces, hamzas, ال and the currency. */
export function foldLabel(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*?\)|\blyd\b|د\.ل|[\p{Mn}\u0640]/gu, '')
    .replaceAll('ة', 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/(?<!\p{L})ال/gu, '')
    .replace(/\P{L}/gu, '');
}

const KNOWN = new Map(
  COLUMN_ROLES.flatMap((role) =>
    HEADINGS[role].split('|').map((heading, rank) => [foldLabel(heading), { role, rank }] as const),
  ),
);

/** A heading may give both languages, as `Date / التاريخ`. */
function recognise(cell: Cell): { role: ColumnRole; rank: number } | undefined {
  const folded = foldLabel(textOf(cell));
  const spellings = [folded, folded.replace(/[^a-z]/g, ''), folded.replace(/[a-z]/g, '')];
  return spellings.map((spelling) => KNOWN.get(spelling)).find(Boolean);
}

export function isComplete({ date, amount, debit, credit }: Columns): boolean {
  return date !== undefined && (amount ?? credit ?? debit) !== undefined;
}

function columnsOf({ cells }: Row): Columns | undefined {
  const found = cells
    .flatMap((cell, place) => {
      const known = recognise(cell);
      return known ? [{ ...known, place }] : [];
    })
    .sort((one, other) => one.rank - other.rank);
  const columns: Columns = {};
  for (const { role, place } of found) columns[role] ??= place;
  const { debit, credit, amount } = columns;
  if (debit !== undefined && credit !== undefined) {
    delete columns.amount;
    delete columns.direction;
  } else if (amount === undefined || (debit ?? credit) !== undefined) {
    // With one side recognised, the other's amounts would be passed over.
    return undefined;
  }
  return isComplete(columns) ? columns : undefined;
}

/** The row of headings, below any titles, and what each column holds. */
export function findHeadings(rows: Row[]): { index: number; columns: Columns } | undefined {
  for (const [index, row] of rows.slice(0, ROWS_SEARCHED).entries()) {
    const columns = columnsOf(row);
    if (columns) return { index, columns };
  }
  return undefined;
}
