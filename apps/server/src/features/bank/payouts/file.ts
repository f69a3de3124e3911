import type { PAYOUT_FILE_TYPES } from '@lcs/contracts/api/payouts';
import { asNumber, asText, CSV_FORMAT } from '@lcs/contracts/rules/spreadsheet';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';
import type { CashOutRow } from '../cashouts/tables';

const HEADINGS = ['Reference', 'IBAN', 'Account name', 'Amount', 'Currency', 'Batch'];
const AMOUNT = HEADINGS.indexOf('Amount');
const COLUMN_WIDTHS = [16, 30, 36, 14, 10, 12].map((width) => ({ width }));

/** One row for each cash-out. Its reference, quoted on the statement, settles it. */
export async function payoutFile(
  type: keyof typeof PAYOUT_FILE_TYPES,
  batch: string,
  cashOuts: CashOutRow[],
): Promise<Buffer | string> {
  const rowsWith = (text: (typed: string) => string): string[][] =>
    cashOuts.map(({ ref, iban, accountName, amount }) => [
      ref,
      iban ?? '',
      text(accountName ?? ''),
      asNumber(amount),
      'LYD',
      batch,
    ]);
  if (type === 'csv') return stringify([HEADINGS, ...rowsWith(asText)], CSV_FORMAT);
  // A workbook's text cells are never run, so names go in as they are.
  const rows = rowsWith(String).map((row) =>
    row.map((value, place) =>
      place === AMOUNT
        ? { type: Number, value: Number(value), format: '0.000' }
        : { type: String, value, format: '@' },
    ),
  );
  return writeXlsxFile([HEADINGS, ...rows], { columns: COLUMN_WIDTHS }).toBuffer();
}
