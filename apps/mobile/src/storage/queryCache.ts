import { CACHE_LIFE_MS, distrustCache, isGone, queryClient } from '@lcs/client/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** How many of each rank are kept, the first served first. All are parsed at each start. */
const KEPT_READS = { mine: 30, list: 30, innerList: 20, detail: 20 };
/** Android's AsyncStorage cannot read back a key of 2 MB, and an Arabic letter takes two bytes. */
const MAX_KEPT_CHARACTERS = 900_000;
/** Shown at once and then refetched, whatever went wrong with it last time. */
const RESTORED_STATE = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

type SavedRead = PersistedClient['clientState']['queries'][number];

/** `mine` takes no input, as the balance does. An inner list belongs to one record, as a chat's. */
function rankOf({ queryKey: [, input = {}], state }: SavedRead): string {
  if (Object.keys(input as object).length === 0) return 'mine';
  if (!(state.data as Partial<InfiniteData<unknown>> | null)?.pages) return 'detail';
  return 'params' in (input as object) ? 'innerList' : 'list';
}

function serialize(client: PersistedClient): string {
  let room = MAX_KEPT_CHARACTERS;
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = Object.entries(KEPT_READS)
    .flatMap(([rank, most]) => newestFirst.filter((read) => rankOf(read) === rank).slice(0, most))
    .map((query) => ({ ...query, state: { ...query.state, ...RESTORED_STATE } }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'user/reads',
  serialize,
});

/** Loads the reads of the last run, and keeps saving them, so that lists show offline. */
export async function restoreQueryCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isGone(state.error) && meta?.persist === true,
      shouldDehydrateMutation: () => false,
      serializeData: firstPageOnly,
    },
  });
  await restored;
  distrustCache();
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
