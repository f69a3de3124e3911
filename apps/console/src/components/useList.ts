import { call, type InputArgs } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  usePages,
  useRecord,
  type ItemOf,
  type PagedQuery,
  type ReadOptions,
} from '@lcs/client/queries';
import type { CountedPage, Totals } from '@lcs/contracts/api/staff';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import type { Route } from '@lcs/contracts/route';
import type { InfiniteData } from '@tanstack/react-query';

export interface WholeList<Item> extends Totals {
  /** Reads every page afresh, whichever of them are on show. */
  pages: () => AsyncIterable<Item[]>;
}

export type List<Item> = PagedQuery<Item> & WholeList<Item>;

/** A staff list with its true count and total, which a `Table` shows and can export. */
export function useList<R extends Route>(
  route: R,
  ...args: InputArgs<R, ReadOptions>
): List<ItemOf<R>> {
  type Page = CountedPage<ItemOf<R>>;
  const [input, options] = args;
  const list = usePages(route, ...args);
  const first = queryClient.getQueryData<InfiniteData<Page>>(keyOf(route, input))?.pages[0];
  // A long list shows its rows first, and its figures when they have been added up.
  const counting = useRecord(
    route,
    ...([
      { ...input, query: { ...input?.query, limit: 1, count: 'all' } },
      { ...options, enabled: options?.enabled !== false && first?.isUncounted === true },
    ] as unknown as InputArgs<R, ReadOptions>),
  );
  const totals = first?.isUncounted ? (counting.data as Page | undefined) : first;
  const refetch: typeof list.refetch = (how) => {
    if (first?.isUncounted) void counting.refetch(how);
    return list.refetch(how);
  };

  async function* pages(): AsyncIterable<ItemOf<R>[]> {
    let cursor: string | undefined;
    do {
      const query = { ...input?.query, cursor, limit: MAX_PAGE_SIZE };
      const page = (await call(
        route,
        ...([{ ...input, query }] as unknown as InputArgs<R, never>),
      )) as Page;
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return { ...list, refetch, total: totals?.total, totalAmount: totals?.totalAmount, pages };
}
