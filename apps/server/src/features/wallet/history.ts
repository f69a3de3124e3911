import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { walletRoutes, type HistoryQuery } from '@lcs/contracts/api/wallet';
import type { Page } from '@lcs/contracts/fields';
import type { Context } from '../../context';
import { auditUserRead } from '../../core/oversight/public';
import {
  findReceipt,
  idRangeOf,
  ofKind,
  paidTo,
  returnsOf,
  walkReceipts,
  type IdRange,
  type Receipt,
} from '../../core/payments/public';
import {
  canUseIndex,
  foundInIndex,
  INDEX_HISTORY,
  isOldEnoughToIndex,
  lastIndexedId,
} from './historyIndex';
import { isFound, parseSearch, type Search } from './historySearch';

/** How many transactions one filtered call reads before it hands back a cursor. */
export const MAX_SCANNED = 500;
/** A search that reads this many old transactions one by one has them indexed for the next. */
const WORTH_INDEXING = 100;

async function rangeOf({ db }: Context, query: HistoryQuery): Promise<IdRange> {
  const range = await idRangeOf(db, query);
  const [before] = [range.before, query.cursor].filter(Boolean).sort();
  return { ...range, before };
}

/** Newest first: every receipt that the query wants, and some that it does not. */
async function* candidates(
  context: Context,
  userId: string,
  query: HistoryQuery,
  search: Search | undefined,
): AsyncGenerator<Receipt> {
  const { db, clock, tasks } = context;
  const firstStep = query.limit + 1;
  const range = await rangeOf(context, query);
  const indexable = search && canUseIndex(search) ? search : undefined;
  const indexedUpTo = indexable && (await lastIndexedId(db, userId));
  const unindexed = walkReceipts(context, userId, { ...range, after: indexedUpTo }, 'desc', {
    firstStep,
    narrow: search?.address ? paidTo(userId, search.address) : ofKind(userId, query),
  });
  let oldOnes = 0;
  for await (const receipt of unindexed) {
    if (indexable && isOldEnoughToIndex(clock, receipt) && ++oldOnes === WORTH_INDEXING)
      await tasks.add(db, INDEX_HISTORY, { userId });
    yield receipt;
  }
  if (!indexable || !indexedUpTo) return;
  const narrow = foundInIndex(userId, indexable, indexedUpTo);
  yield* walkReceipts(context, userId, range, 'desc', { firstStep, narrow });
}

async function pageFrom(
  receipts: AsyncIterable<Receipt>,
  limit: number,
  isWanted: (receipt: Receipt) => boolean = () => true,
): Promise<Page<Receipt>> {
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

function readHistory(
  context: Context,
  userId: string,
  query: HistoryQuery,
): Promise<Page<Receipt>> {
  const { limit, type, direction } = query;
  const search = parseSearch(query.q);
  const isWanted = (receipt: Receipt): boolean =>
    (!type || receipt.type === type) &&
    (!direction || direction === (receipt.change > 0 ? 'in' : 'out')) &&
    (!search || isFound(search, receipt));
  return pageFrom(candidates(context, userId, query, search), limit, isWanted);
}

export function addHistory(context: Context): void {
  const { http } = context;
  http.handle(walletRoutes.history, ({ viewer, query }) => readHistory(context, viewer.id, query), {
    limit: { max: 600, perSec: 60 },
  });
  http.handle(oversightRoutes.history, async ({ viewer, params, query }) => {
    await auditUserRead(context, viewer.id, 'lookup.history', params.id);
    return readHistory(context, params.id, query);
  });
  http.handle(walletRoutes.receipt, ({ viewer, params }) =>
    findReceipt(context, viewer.id, params.id),
  );
  http.handle(walletRoutes.returns, ({ viewer, params, query: { cursor, limit } }) => {
    const steps = { firstStep: limit + 1, narrow: returnsOf(viewer.id, params.id) };
    return pageFrom(walkReceipts(context, viewer.id, { before: cursor }, 'desc', steps), limit);
  });
}
