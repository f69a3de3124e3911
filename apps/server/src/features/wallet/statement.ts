import { pipeline, Readable } from 'node:stream';
import { walletRoutes, type StatementQuery } from '@lcs/contracts/api/wallet';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import { BALANCE_NAMES, STANDING_NAMES, standingOf } from '@lcs/contracts/messages/receipts';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { libyanDay, TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { asNumber, asText, CSV_FORMAT } from '@lcs/contracts/rules/spreadsheet';
import { stringify } from 'csv-stringify';
import type { Context } from '../../context';
import { idRangeOf, walkReceipts, type Receipt } from '../../core/payments/public';
import { walletPartOf } from '../../ledger/accounts';

const SEPARATORS = { comma: ',', semicolon: ';' };
const DECIMAL_MARKS = { point: '.', comma: ',' };

export const STATEMENT_LIMIT = { max: 20, perSec: 600 };

export const timeOfDay = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  timeStyle: 'medium',
});

function figuresOf(amount: number, { decimal }: StatementQuery): string {
  return asNumber(amount, DECIMAL_MARKS[decimal]);
}

const COLUMNS: [heading: Phrase, cell: (receipt: Receipt, format: StatementQuery) => string][] = [
  [{ en: 'Date', ar: 'التاريخ' }, ({ createdAt }) => libyanDay(createdAt)],
  [{ en: 'Time', ar: 'الوقت' }, ({ createdAt }) => timeOfDay.format(createdAt)],
  [{ en: 'Reference', ar: 'الرقم المرجعي' }, ({ ref }) => ref],
  [{ en: 'Type', ar: 'النوع' }, ({ type }, { language }) => TRANSACTION_NAMES[type][language]],
  [{ en: 'Name', ar: 'الاسم' }, ({ counterparty }) => asText(counterparty?.name)],
  [{ en: 'Note', ar: 'الملاحظة' }, ({ note }) => asText(note)],
  [
    { en: 'In (LYD)', ar: 'وارد (د.ل)' },
    ({ change }, format) => (change > 0 ? figuresOf(change, format) : ''),
  ],
  [
    { en: 'Out (LYD)', ar: 'صادر (د.ل)' },
    ({ change }, format) => (change < 0 ? figuresOf(-change, format) : ''),
  ],
  [
    { en: 'Account', ar: 'الحساب' },
    ({ accountId }, { language }) =>
      BALANCE_NAMES[walletPartOf(accountId)?.field ?? 'balance'][language],
  ],
  [
    { en: 'Balance after (LYD)', ar: 'الرصيد بعد العملية (د.ل)' },
    ({ balanceAfter }, format) => figuresOf(balanceAfter, format),
  ],
  [
    { en: 'Status', ar: 'الحالة' },
    (receipt, { language }) => STANDING_NAMES[standingOf(receipt)][language],
  ],
];

async function* rowsOf(
  receipts: AsyncIterable<Receipt>,
  format: StatementQuery,
): AsyncGenerator<string[]> {
  yield COLUMNS.map(([heading]) => heading[format.language]);
  for await (const receipt of receipts) yield COLUMNS.map(([, cell]) => cell(receipt, format));
}

export function addStatements(context: Context): void {
  const { http, db } = context;
  http.handle(
    walletRoutes.statement,
    async ({ viewer, query, reply }) => {
      const { from, to, separator } = query;
      const range = await idRangeOf(db, query);
      const csv = stringify({ ...CSV_FORMAT, delimiter: SEPARATORS[separator] });
      const rows = Readable.from(rowsOf(walkReceipts(context, viewer.id, range, 'asc'), query));
      // A failure destroys `csv`, which Fastify reports and ends the response on.
      pipeline(rows, csv, () => undefined);
      return reply
        .type('text/csv; charset=utf-8')
        .header('cache-control', 'no-store')
        .header('content-disposition', `attachment; filename="statement-${from}-${to}.csv"`)
        .send(csv);
    },
    { limit: STATEMENT_LIMIT, isHeavy: true },
  );
}
