import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Config } from '../config';
import { isSealed, seal, unseal } from '../secrets';
import type { ByteRange, FileStore, StoredFile } from './store';

/** A file is encrypted a record at a time, so that any size, and any range of it, can be streamed. */
export const RECORD_BYTES = 256 * 1024;

interface Keeper {
  config: Config;
  files: FileStore;
}

/** A file as its reader should see it. */
export interface OpenFile extends StoredFile {
  read(range?: ByteRange): Promise<Readable>;
}

/** Ties a record to its place, so that none can be moved, swapped or cut off unnoticed. */
function purposeOf(key: string, index: number, isLast: boolean): string {
  return `file ${key} ${index}${isLast ? ' last' : ''}`;
}

async function* recordsOf(
  bytes: AsyncIterable<Buffer> | Buffer[],
  size: number,
): AsyncIterable<{ record: Buffer; isLast: boolean }> {
  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of bytes)
    for (rest = Buffer.concat([rest, chunk]); rest.length > size; rest = rest.subarray(size))
      yield { record: rest.subarray(0, size), isLast: false };
  yield { record: rest, isLast: true };
}

export async function putSealed(
  { config, files }: Keeper,
  key: string,
  bytes: Readable | Buffer,
): Promise<void> {
  const source = bytes instanceof Readable ? bytes : Readable.from([bytes]);
  // It may fail before it is first read, which then reports that.
  source.on('error', () => undefined);
  async function* sealed(): AsyncIterable<Buffer> {
    let index = 0;
    for await (const { record, isLast } of recordsOf(source, RECORD_BYTES))
      yield seal(config, purposeOf(key, index++, isLast), record);
  }
  await files
    .put(key, Readable.from(sealed(), { objectMode: false }))
    .finally(() => source.destroy());
}

export async function isSealedFile({ files }: Keeper, { key, size }: StoredFile): Promise<boolean> {
  return size > 0 && isSealed(await buffer(await files.read(key, { start: 0, end: 15 })));
}

export async function openPlain({ files }: Keeper, key: string): Promise<OpenFile | undefined> {
  const file = await files.find(key);
  return file && { ...file, read: (range) => files.read(key, range) };
}

/** A file that is still waiting to be encrypted opens as it is. */
export async function openSealed(keeper: Keeper, key: string): Promise<OpenFile | undefined> {
  const { config, files } = keeper;
  const file = await openPlain(keeper, key);
  if (!file || !(await isSealedFile(keeper, file))) return file;
  const overhead = seal(config, '', Buffer.alloc(0)).length;
  const stored = RECORD_BYTES + overhead;
  const count = Math.ceil(file.size / stored);
  const size = file.size - count * overhead;

  async function* plain({ start, end }: ByteRange): AsyncIterable<Buffer> {
    let index = Math.floor(start / RECORD_BYTES);
    const past = Math.floor(Math.max(0, end) / RECORD_BYTES) + 1;
    const bytes = await files.read(key, { start: index * stored, end: past * stored - 1 });
    for await (const { record } of recordsOf(bytes, stored)) {
      const at = index * RECORD_BYTES;
      const opened = unseal(config, purposeOf(key, index, ++index === count), record);
      yield opened.subarray(Math.max(0, start - at), end + 1 - at);
    }
  }
  const read = (range = { start: 0, end: size - 1 }): Promise<Readable> =>
    Promise.resolve(Readable.from(plain(range), { objectMode: false }));
  return { ...file, size, read };
}
