import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { walletRoutes, type HistoryQuery } from '@lcs/contracts/api/wallet';
import type { Page } from '@lcs/contracts/fields';
import type { Context } from '../../context';
import { findReceipt, ofType, walkReceipts, type Receipt } from '../../core/payments/public';
import {
  canUseIndex,
  foundInIndex,
  INDEX_HISTORY,
  isOldEnoughToIndex,
  lastIndexedId,
} from './historyIndex';
import { isFound, parseSearch, type Search } from './historySearch';

/** How many transactions one filtered call reads before it hands back a cursor. */
export const MAX_SCANNED = 2000;
/** A search that reads this many old transactions one by one has them indexed for the next. */
const WORTH_INDEXING = 100;

/** Newest first: every receipt that the query wants, and some that it does not. */
async function* candidates(
  context: Context,
  userId: string,
  { cursor: before, limit, type }: HistoryQuery,
  search: Search | undefined,
): AsyncGenerator<Receipt> {
  const { db, clock, tasks } = context;
  const firstStep = limit + 1;
  const indexedUpTo = search && (await lastIndexedId(db, userId));
  const unindexed = walkReceipts(context, userId, { after: indexedUpTo, before }, 'desc', {
    firstStep,
    narrow: ofType(userId, type),
  });
  let oldOnes = 0;
  for await (const receipt of unindexed) {
    if (search && isOldEnoughToIndex(clock, receipt) && ++oldOnes === WORTH_INDEXING)
      await tasks.add(db, INDEX_HISTORY, { userId });
    yield receipt;
  }
  if (!search || !indexedUpTo) return;
  const narrow = foundInIndex(userId, search, indexedUpTo);
  yield* walkReceipts(context, userId, { before }, 'desc', { firstStep, narrow });
}

async function readHistory(
  context: Context,
  userId: string,
  query: HistoryQuery,
): Promise<Page<Receipt>> {
  const { limit, type, direction } = query;
  const search = parseSearch(query.q);
  const indexable = search && canUseIndex(search) ? search : undefined;
  const isWanted = (receipt: Receipt): boolean =>
    (!type || receipt.type === type) &&
    (!direction || direction === (receipt.change > 0 ? 'in' : 'out')) &&
    (!search || isFound(search, receipt));
  const items: Receipt[] = [];
  let scanned = 0;
  for await (const receipt of candidates(context, userId, query, indexable)) {
    if (isWanted(receipt)) {
      if (items.length === limit) return { items, nextCursor: items.at(-1)?.id ?? null };
      items.push(receipt);
    }
    if (++scanned === MAX_SCANNED) return { items, nextCursor: receipt.id };
  }
  return { items, nextCursor: null };
}

export function addHistory(context: Context): void {
  const { http } = context;
  http.handle(walletRoutes.history, ({ viewer, query }) => readHistory(context, viewer.id, query), {
    limit: { max: 600, perSec: 60 },
  });
  http.handle(oversightRoutes.history, ({ params, query }) =>
    readHistory(context, params.id, query),
  );
  http.handle(walletRoutes.receipt, ({ viewer, params }) =>
    findReceipt(context, viewer.id, params.id),
  );
}
