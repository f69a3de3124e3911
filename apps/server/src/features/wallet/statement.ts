import { pipeline, Readable } from 'node:stream';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Language, Phrase } from '@lcs/contracts/messages/phrase';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from '@lcs/contracts/messages/transactions';
import { libyanDay, TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { formatAmount } from '@lcs/contracts/rules/money';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { stringify } from 'csv-stringify';
import type { Context } from '../../context';
import { walletPartOf } from '../../ledger/accounts';
import { firstIdOf } from './periods';
import { walkReceipts, type Receipt } from './receipts';

const SEPARATORS = { comma: ',', semicolon: ';' };

const BALANCE_NAMES = {
  balance: { en: 'Main balance', ar: 'الرصيد الأساسي' },
  giftBalance: { en: 'Gift balance', ar: 'رصيد الهدايا' },
};

const timeOfDay = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, timeStyle: 'medium' });

/**
 * What a person wrote, made so that no spreadsheet runs it as a formula. A sheet that splits on
 * another separator starts a cell in the middle of the text, so those places are guarded too.
 */
function inert(text: string | null | undefined): string {
  return (text ?? '').replace(/(^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "$1'");
}

/** Ungrouped, so that a spreadsheet can add it up. */
function plainDinars(amount: number): string {
  return cleanTyped(formatAmount(amount));
}

const COLUMNS: [heading: Phrase, cell: (receipt: Receipt, language: Language) => string][] = [
  [{ en: 'Date', ar: 'التاريخ' }, ({ createdAt }) => libyanDay(createdAt)],
  [{ en: 'Time', ar: 'الوقت' }, ({ createdAt }) => timeOfDay.format(createdAt)],
  [{ en: 'Reference', ar: 'الرقم المرجعي' }, ({ ref }) => ref],
  [{ en: 'Type', ar: 'النوع' }, ({ type }, language) => TRANSACTION_NAMES[type][language]],
  [{ en: 'Name', ar: 'الاسم' }, ({ counterparty }) => inert(counterparty?.name)],
  [{ en: 'Note', ar: 'الملاحظة' }, ({ note }) => inert(note)],
  [{ en: 'In (LYD)', ar: 'وارد (د.ل)' }, ({ change }) => (change > 0 ? plainDinars(change) : '')],
  [{ en: 'Out (LYD)', ar: 'صادر (د.ل)' }, ({ change }) => (change < 0 ? plainDinars(-change) : '')],
  [
    { en: 'Account', ar: 'الحساب' },
    ({ accountId }, language) =>
      BALANCE_NAMES[walletPartOf(accountId)?.field ?? 'balance'][language],
  ],
  [
    { en: 'Balance after (LYD)', ar: 'الرصيد بعد العملية (د.ل)' },
    ({ balanceAfter }) => plainDinars(balanceAfter),
  ],
  [
    { en: 'Status', ar: 'الحالة' },
    ({ status }, language) => TRANSACTION_STATUS_NAMES[status][language],
  ],
];

async function* rowsOf(
  receipts: AsyncIterable<Receipt>,
  language: Language,
): AsyncGenerator<string[]> {
  yield COLUMNS.map(([heading]) => heading[language]);
  for await (const receipt of receipts) yield COLUMNS.map(([, cell]) => cell(receipt, language));
}

export function addStatements({ http, db }: Context): void {
  http.handle(
    walletRoutes.statement,
    async ({ viewer, query: { from, to, language, separator }, reply }) => {
      const range = { from: await firstIdOf(db, from), before: await firstIdOf(db, to, 1) };
      const csv = stringify({
        // Without the mark, Excel reads the file in the system's code page and garbles Arabic.
        bom: true,
        delimiter: SEPARATORS[separator],
        record_delimiter: 'windows',
        quoted_match: /[\r\n]/,
      });
      const rows = Readable.from(rowsOf(walkReceipts(db, viewer.id, range, 'asc'), language));
      // A failure destroys `csv`, which Fastify reports and ends the response on.
      pipeline(rows, csv, () => undefined);
      return reply
        .type('text/csv; charset=utf-8')
        .header('cache-control', 'no-store')
        .header('content-disposition', `attachment; filename="statement-${from}-${to}.csv"`)
        .send(csv);
    },
    { limit: { max: 20, perSec: 600 } },
  );
}
