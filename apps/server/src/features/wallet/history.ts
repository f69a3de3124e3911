import { walletRoutes, type HistoryQuery } from '@lcs/contracts/api/wallet';
import type { Page } from '@lcs/contracts/fields';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { parseAmount } from '@lcs/contracts/rules/money';
import { foldForSearch } from '@lcs/contracts/rules/typedInput';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { findReceipt, walkReceipts, type Receipt } from './receipts';

/**
 * How far back one filtered call looks before it hands back a cursor. This bounds its cost on any
 * account, with no index that every payment would have to keep up.
 */
export const MAX_SCANNED = 2000;

function amountsMeant(typed: string): number[] {
  const parsed = parseAmount(typed);
  if (parsed.ok) return [parsed.value];
  return parsed.cause === 'amount_ambiguous' ? parsed.readings : [];
}

/** A search matches the amount, or every word among the name, note, reference and kind. */
function filterOf({ type, direction, q = '' }: HistoryQuery): (receipt: Receipt) => boolean {
  const words = foldForSearch(q).split(' ');
  const amounts = amountsMeant(q);
  const matchesSearch = (receipt: Receipt): boolean => {
    if (amounts.includes(Math.abs(receipt.change))) return true;
    const { ar, en } = TRANSACTION_NAMES[receipt.type];
    const text = foldForSearch([receipt.counterparty?.name, receipt.note, ar, en].join(' '));
    // A short word would match some random reference by chance.
    const isInRef = (word: string): boolean =>
      word.length > 4 && receipt.ref.toLowerCase().includes(word);
    return words.every((word) => text.includes(word) || isInRef(word));
  };
  return (receipt) =>
    (!type || receipt.type === type) &&
    (!direction || direction === (receipt.change > 0 ? 'in' : 'out')) &&
    (!q || matchesSearch(receipt));
}

export async function readHistory(
  db: Db,
  userId: string,
  query: HistoryQuery,
): Promise<Page<Receipt>> {
  const { cursor, limit, type } = query;
  const receipts = walkReceipts(db, userId, { before: cursor }, 'desc', {
    firstStep: limit + 1,
    type,
  });
  const isWanted = filterOf(query);
  const items: Receipt[] = [];
  let scanned = 0;
  for await (const receipt of receipts) {
    if (isWanted(receipt)) {
      if (items.length === limit) return { items, nextCursor: items.at(-1)?.id ?? null };
      items.push(receipt);
    }
    if (++scanned === MAX_SCANNED) return { items, nextCursor: receipt.id };
  }
  return { items, nextCursor: null };
}

export function addHistory({ http, db }: Context): void {
  http.handle(walletRoutes.history, ({ viewer, query }) => readHistory(db, viewer.id, query), {
    limit: { max: 600, perSec: 60 },
  });
  http.handle(walletRoutes.receipt, ({ viewer, params }) => findReceipt(db, viewer.id, params.id));
}
