import type { Page } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import type { InputOf, ReplyOf, Route } from '@lcs/contracts/route';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import {
  hashKey,
  onlineManager,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type Query,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { call, type InputArgs } from './call';

export const CACHE_LIFE_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" fails a call at once while offline, where the default would hold it to send later.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 2000,
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) =>
        failures < 1 && onlineManager.isOnline() && isRefusal(error, 'unreachable'),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Whether a read failed because its record no longer exists, or is no longer ours to see. */
export function isGone(error: unknown): boolean {
  return isRefusal(error, 'not_found') || isRefusal(error, 'forbidden');
}

export interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** False keeps the reply off the phone's disk. Searches are never kept. */
  persist?: boolean;
}

export type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The cache key of a read, for `queryClient.setQueryData`. A list's value is its pages. */
export function keyOf<R extends Route>(route: R, input?: Partial<InputOf<R>>): unknown[] {
  return [route.path, input ?? {}];
}

const restored = new WeakSet<Query>();

/** Call once the saved reads are loaded. Each is checked against its route before it is used. */
export function distrustCache(): void {
  for (const query of queryClient.getQueryCache().getAll()) restored.add(query);
}

/** Drops a saved reply that has not the shape of today's, as after an update of the app. */
function dropIfOutdated(route: Route, query: Query | undefined, isPaged: boolean): void {
  if (!query || !restored.delete(query)) return;
  const { data } = query.state;
  const replies = isPaged ? (data as Partial<InfiniteData<unknown>> | null)?.pages : [data];
  if (!replies?.every((reply) => route.reply.safeParse(reply).success))
    queryClient.getQueryCache().remove(query);
}

/** The key of a read that is about to be drawn. */
function checkedKey(route: Route, input: object | undefined, isPaged = false): unknown[] {
  const key = [route.path, input ?? {}];
  dropIfOutdated(route, queryClient.getQueryCache().get(hashKey(key)), isPaged);
  return key;
}

function send<R extends Route>(
  route: R,
  input: unknown,
  signal?: AbortSignal,
): Promise<ReplyOf<R>> {
  return call(route, ...([input, { signal }] as InputArgs<R, object>));
}

/** A cached read of one record. */
export function useRecord<R extends Route>(
  route: R,
  ...[input, options]: InputArgs<R, ReadOptions>
): UseQueryResult<ReplyOf<R>> {
  const { persist = true, ...rest } = options ?? {};
  return useQuery({
    queryKey: checkedKey(route, input),
    queryFn: ({ signal }) => send(route, input, signal),
    meta: { persist },
    ...rest,
  });
}

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A record as each cached filter of a list has it, freshest first. */
function listedCopies<Item>(list: Route, id: string): { item: Item; updatedAt: number }[] {
  const cached = (): Query[] => queryClient.getQueryCache().findAll({ queryKey: [list.path] });
  for (const query of cached()) dropIfOutdated(list, query, true);
  return cached()
    .flatMap(({ state: { data, dataUpdatedAt: updatedAt } }) => {
      const rows = data ? allItems(data as InfiniteData<Page<Item & { id: string }>>) : [];
      return rows.filter((row) => row.id === id).map((item) => ({ item, updatedAt }));
    })
    .sort((one, other) => other.updatedAt - one.updatedAt);
}

/** A cached list that pages by cursor. Its `data` is every item loaded so far. */
export function usePages<R extends Route>(
  route: R,
  ...[input, options]: InputArgs<R, ReadOptions>
): PagedQuery<ItemOf<R>> {
  const query: { q?: string } = input?.query ?? {};
  const { persist = !query.q, ...rest } = options ?? {};
  return useInfiniteQuery({
    queryKey: checkedKey(route, input, true),
    queryFn: ({ pageParam: cursor, signal }) =>
      send(route, { ...input, query: { ...query, cursor } }, signal) as Promise<Page<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    meta: { persist },
    ...rest,
  });
}

/** One record, which starts as the row that a list already holds, so it opens at once and offline. */
export function useListedRecord<R extends Route, List extends Route>(
  route: R,
  id: string,
  list: ItemOf<List> extends ReplyOf<R> ? List : never,
): UseQueryResult<ReplyOf<R>> {
  const input = { params: { id } };
  const [listed] = useMemo(() => listedCopies<ReplyOf<R>>(list, id), [list, id]);
  // `initialData` is ignored once the record has a copy of its own, however old that is.
  useLayoutEffect(() => {
    const key = [route.path, { params: { id } }];
    if (listed && listed.updatedAt > (queryClient.getQueryState(key)?.dataUpdatedAt ?? 0))
      queryClient.setQueryData(key, listed.item, { updatedAt: listed.updatedAt });
  }, [route, id, listed]);
  return useQuery({
    queryKey: checkedKey(route, input),
    queryFn: ({ signal }) => send(route, input, signal),
    initialData: listed?.item,
    initialDataUpdatedAt: listed?.updatedAt,
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}

/** Refetches every read whose route's path starts with one of these. */
export async function refresh(...pathStarts: string[]): Promise<void> {
  const predicate = ({ queryKey: [path] }: Query): boolean =>
    pathStarts.some((start) => String(path).startsWith(start));
  // A first read is only waited for, not restarted, and its reply may be older than the change.
  const firstReads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}

export type Action<R extends Route> = UseMutationResult<ReplyOf<R>, Error, InputOf<R>>;

/** A write, and the paths whose reads it outdates. A refusal may mean they were stale, too. */
export function useAction<R extends Route>(route: R, outdates: string[] = []): Action<R> {
  return useMutation({
    mutationFn: (input: InputOf<R>) => send(route, input),
    onSettled: () => void refresh(...outdates),
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
