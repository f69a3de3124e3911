import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the state as it is now has reached the disk. */
  saved: () => Promise<void>;
};

/** `user` state is cleared on sign-out; `device` state stays. */
type Scope = 'user' | 'device';

const loads: Promise<void>[] = [];
const userResets: (() => void)[] = [];

/** A zustand store that outlives a restart. Make it at module level: the app waits for it to load. */
export function savedStore<State extends object>(
  scope: Scope,
  name: string,
  initial: State,
): SavedStore<State> {
  const key = `${scope}/${name}`;
  const store = create<State>(() => initial);
  let lastWrite = Promise.resolve();
  const load = async (): Promise<void> => {
    try {
      const json = await AsyncStorage.getItem(key);
      if (json) store.setState(JSON.parse(json) as Partial<State>);
    } catch {
      // What cannot be read is lost, but the store must go on saving.
    }
    store.subscribe((state) => {
      lastWrite = AsyncStorage.setItem(key, JSON.stringify(state));
      // A full disk fails only those who wait for `saved()`.
      lastWrite.catch(() => undefined);
    });
  };
  loads.push(load());
  if (scope === 'user') userResets.push(() => store.setState(initial, true));
  return Object.assign(store, { saved: () => lastWrite });
}

export async function savedStoresLoaded(): Promise<void> {
  await Promise.allSettled(loads);
}

export function clearUserStores(): void {
  userResets.forEach((reset) => reset());
}
