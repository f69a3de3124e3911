import { CACHE_LIFE_MS, isGone, queryClient } from '@lcs/client/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** Only the newest reads' first pages are kept, since all are parsed at each start. */
const MAX_KEPT_READS = 60;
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

function serialize(client: PersistedClient): string {
  let room = MAX_KEPT_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_KEPT_READS)
    .map((query) => ({ ...query, state: { ...query.state, ...RESTORED_STATE } }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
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
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
