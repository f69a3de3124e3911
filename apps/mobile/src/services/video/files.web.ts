import { invalid } from '@lcs/contracts/refusal';
import type { VideoFiles } from './types';

const STORE = 'outgoing-videos';

const opened = new Map<string, { blob: Blob; uri: string }>();

/** A browser may refuse the storage or the room. The video then lasts only until a reload. */
async function inStore<Result>(
  act: (store: Cache) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await act(await caches.open(STORE));
  } catch {
    return undefined;
  }
}

async function open(name: string): Promise<{ blob: Blob; uri: string } | undefined> {
  if (!opened.has(name)) {
    const blob = await inStore(async (store) => (await store.match(name))?.blob());
    if (blob) opened.set(name, { blob, uri: URL.createObjectURL(blob) });
  }
  return opened.get(name);
}

function close(name: string): void {
  URL.revokeObjectURL(opened.get(name)?.uri ?? '');
  opened.delete(name);
}

export const videoFiles: VideoFiles = {
  async keep(uri) {
    const blob = await (await fetch(uri)).blob();
    // An object URL ends in a random id.
    const name = uri.slice(uri.lastIndexOf('/'));
    opened.set(name, { blob, uri });
    await inStore((store) => store.put(name, new Response(blob)));
    return { name, bytes: blob.size };
  },
  locate: async (name) => (await open(name))?.uri,
  async read(name, start, end) {
    const file = await open(name);
    if (!file) throw invalid('file', 'video_gone');
    return file.blob.slice(start, end);
  },
  async offer(name) {
    const file = await open(name);
    if (!file) throw invalid('file', 'video_gone');
    // The browser adds the ending that fits the file's type.
    Object.assign(document.createElement('a'), { href: file.uri, download: 'video' }).click();
  },
  async discard(name) {
    close(name);
    await inStore((store) => store.delete(name));
  },
  async discardAll() {
    [...opened.keys()].forEach(close);
    await inStore(() => caches.delete(STORE));
  },
};
