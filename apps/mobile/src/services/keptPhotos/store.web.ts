import { randomUUID } from 'expo-crypto';
import { isKept, KEPT_PREFIX, type KeptPhotos } from './types';

const addresses = new Map<string, string>();

/** A browser may refuse the storage or the room. A photo then lasts only until a reload. */
async function inStore<Result>(
  act: (store: Cache) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await act(await caches.open('kept-photos'));
  } catch {
    return undefined;
  }
}

export const keptPhotos: KeptPhotos = {
  async keep(uri) {
    const name = `${KEPT_PREFIX}${randomUUID()}`;
    addresses.set(name, uri);
    await inStore(async (store) =>
      store.put(`/${name}`, new Response(await (await fetch(uri)).blob())),
    );
    return name;
  },
  async locate(photo) {
    if (!isKept(photo))
      return fetch(photo).then(
        () => photo,
        () => undefined,
      );
    if (!addresses.has(photo)) {
      const blob = await inStore(async (store) => (await store.match(`/${photo}`))?.blob());
      if (blob) addresses.set(photo, URL.createObjectURL(blob));
    }
    return addresses.get(photo);
  },
  async keepOnly(isWanted) {
    await inStore(async (store) => {
      for (const key of await store.keys())
        if (!isWanted(new URL(key.url).pathname.slice(1))) await store.delete(key);
    });
  },
};
