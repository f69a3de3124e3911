import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { productionConfig, standInConfig } from '../config';
import { openFiles } from './open';
import { PiecedFiles } from './pieces';
import { openSealed, putSealed, RECORD_BYTES } from './sealed';
import { listAll } from './store';

let dataDir, files, scratch, keeper;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'lcs-files-'));
  const config = standInConfig({}, { dataDir, keys: { hashing: 'one', data: 'two' } });
  ({ files, scratch } = await openFiles(config));
  keeper = { config, files };
});
afterAll(() => rm(dataDir, { recursive: true }));

const stored = async (key) => buffer(await files.read(key));
const opened = async (key, range?) => buffer(await (await openSealed(keeper, key)).read(range));

it('flushes a file before it has its name, and then each folder that changed', async () => {
  const handle = await open(dataDir);
  await handle.close();
  const flushed = [];
  vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockImplementation(async function (
    this: fs.promises.FileHandle,
  ) {
    flushed.push([fs.fstatSync(this.fd).isFile(), fs.existsSync(join(dataDir, 'new/deep/file'))]);
  });
  await files.put('new/deep/file', Buffer.from('kept'));
  expect(flushed).toEqual([[true, false], ...Array(3).fill([false, true])]);
});

it('keeps the old file when a new one is cut short', async () => {
  await files.put('media/file', Buffer.from('old'));
  const cut = new PassThrough();
  const putting = files.put('media/file', cut);
  cut.write('new', () => cut.destroy(new Error('cut')));
  await expect(putting).rejects.toThrow('cut');
  expect(String(await stored('media/file'))).toBe('old');
});

it('opens any range of an encrypted file of any size', async () => {
  for (const size of [0, 1, RECORD_BYTES, 2 * RECORD_BYTES + 5]) {
    const bytes = randomBytes(size);
    await putSealed(
      keeper,
      'exports/sealed',
      Readable.from([bytes.subarray(0, 7), bytes.subarray(7)]),
    );
    expect((await openSealed(keeper, 'exports/sealed')).size).toBe(size);
    expect((await opened('exports/sealed')).equals(bytes)).toBe(true);
    if (size === 0) continue;
    const place = fc.nat(size - 1);
    const reads = fc.asyncProperty(place, place, async (a, b) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b)];
      return (await opened('exports/sealed', { start, end })).equals(
        bytes.subarray(start, end + 1),
      );
    });
    await fc.assert(reads, { seed: 1, numRuns: 15 });
  }
});

it('refuses an encrypted file that was moved, or cut at the end of a record', async () => {
  await putSealed(keeper, 'exports/mine', randomBytes(2 * RECORD_BYTES));
  const sealed = await stored('exports/mine');
  await files.put('exports/theirs', sealed);
  await files.put('exports/mine', sealed.subarray(0, sealed.length / 2));
  for (const key of ['exports/theirs', 'exports/mine'])
    await expect(opened(key)).rejects.toThrow('authenticate');
});

it('joins pieces in order, keeps what arrived of a cut one, and never holds too many', async () => {
  const pieced = new PiecedFiles(files, scratch, 3);
  const add = async (bytes) =>
    pieced.append('uploads/one', await pieced.size('uploads/one'), bytes);
  for (const piece of ['a', 'bcdefghijk', 'l', 'm', 'n']) await add(Readable.from([piece]));
  expect(await listAll(files, 'uploads/one')).toHaveLength(2);
  async function* cut() {
    yield 'op';
    throw new Error('cut');
  }
  await expect(add(Readable.from(cut()))).rejects.toThrow('cut');
  // As a crash while joining leaves it.
  await files.put('uploads/one/000000000001', Buffer.from('bcdefghijk'));
  await pieced.copyTo('uploads/one', 'media/whole');
  expect(String(await stored('media/whole'))).toBe('abcdefghijklmnop');
});

it('takes an S3 server only with its address, bucket and keys, and not across a network in the clear', () => {
  const env = { DATABASE_URL: 'postgres://localhost/lcs', APP_SECRET: 'x'.repeat(32) };
  const s3Of = (S3_URL, more?) => productionConfig({ ...env, S3_URL, ...more }).s3;
  expect(s3Of('http://key:a%2Fb@127.0.0.1:8333/lcs?region=garage')).toEqual({
    endpoint: 'http://127.0.0.1:8333',
    bucket: 'lcs',
    region: 'garage',
    accessKeyId: 'key',
    secretAccessKey: 'a/b',
  });
  for (const url of ['https://s3.example/lcs', 'https://key:secret@s3.example', 'lcs'])
    expect(() => s3Of(url)).toThrow('S3_URL');
  expect(() => s3Of('http://key:secret@s3.example/lcs')).toThrow('ALLOW_CLEAR_TEXT=files');
  expect(s3Of('http://key:secret@s3.example/lcs', { ALLOW_CLEAR_TEXT: 'files' }).bucket).toBe(
    'lcs',
  );
});
