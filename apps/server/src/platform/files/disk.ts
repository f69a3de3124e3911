import { createWriteStream } from 'node:fs';
import { chmod, link, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import type { Scratch } from './scratch';
import {
  unlessMissing,
  type ByteRange,
  type FileStore,
  type PartialFiles,
  type StoredFile,
} from './store';

interface Modes {
  folder: number;
  file: number;
}

export const OWNER_ONLY: Modes = { folder: 0o700, file: 0o600 };
/** nginx reads as a member of the server's group. */
export const OWNER_AND_GROUP: Modes = { folder: 0o750, file: 0o640 };

/** The store shares its root with other things, so it names the folders that are its own. */
const TOP_FOLDERS = ['media', 'uploads', 'exports'];
const PERMISSION_BITS = 0o777;

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Unlike a pipeline, this lets what has arrived reach the file before it reports a cut stream. */
export async function writeWhatArrives(bytes: Readable, path: string, start = 0): Promise<void> {
  const file = createWriteStream(path, {
    flags: start === 0 ? 'w' : 'r+',
    start,
    mode: OWNER_ONLY.file,
  });
  const arrived = finished(bytes).finally(() => file.end());
  arrived.catch(() => undefined);
  await finished(bytes.pipe(file, { end: false }));
  await arrived;
}

/** A key is a path under the root. */
export class DiskStore implements FileStore {
  readonly partial: PartialFiles = {
    size: async (key) => (await this.find(key))?.size ?? 0,
    append: async (key, offset, bytes) => {
      await this.makeFolderFor(key);
      await writeWhatArrives(bytes, this.pathOf(key), offset);
    },
    copyTo: (key, target) =>
      this.scratch.use(async (folder) => {
        await link(this.pathOf(key), join(folder, 'link'));
        await this.adopt(target, join(folder, 'link'));
      }),
    remove: async (key) => {
      await this.remove(key);
      // The first release kept a note beside each one.
      await this.remove(`${key}.json`);
    },
  };

  constructor(
    private readonly root: string,
    private readonly scratch: Scratch,
    private readonly modes = OWNER_ONLY,
  ) {}

  put(key: string, bytes: Readable | Buffer): Promise<void> {
    const source = bytes instanceof Readable ? bytes : Readable.from([bytes]);
    // It may fail before the pipeline listens, which then reports that.
    source.on('error', () => undefined);
    return this.scratch
      .use(async (folder) => {
        await pipeline(source, createWriteStream(join(folder, 'new')));
        await this.adopt(key, join(folder, 'new'));
      })
      .finally(() => source.destroy());
  }

  async adopt(key: string, path: string): Promise<void> {
    const target = this.pathOf(key);
    await chmod(path, this.modes.file);
    const [firstMade] = await Promise.all([this.makeFolderFor(key), flush(path)]);
    await rename(path, target);
    // A name outlasts a power cut only once the folder that holds it has been flushed too.
    const changed = [dirname(target)];
    for (let folder = dirname(target); firstMade && folder.length >= firstMade.length;)
      changed.push((folder = dirname(folder)));
    if (process.platform !== 'win32') await Promise.all(changed.map(flush));
  }

  async find(key: string): Promise<StoredFile | undefined> {
    const found = await stat(this.pathOf(key)).catch(unlessMissing);
    return found?.isFile() ? { key, size: found.size, changedAt: found.mtime } : undefined;
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    return (await open(this.pathOf(key))).createReadStream(range);
  }

  async localPath(key: string): Promise<string> {
    await stat(this.pathOf(key));
    return this.pathOf(key);
  }

  async *list(folder: string): AsyncIterable<StoredFile> {
    const entries = await readdir(this.pathOf(folder), { withFileTypes: true }).catch(
      unlessMissing,
    );
    for (const entry of entries ?? []) {
      const key = `${folder}/${entry.name}`;
      if (entry.isDirectory()) yield* this.list(key);
      else yield* [await this.find(key)].filter((file) => file !== undefined);
    }
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  removeFolder(folder: string): Promise<void> {
    return rm(this.pathOf(folder), { recursive: true, force: true });
  }

  nginxHeaders(key: string): Promise<Record<string, string>> {
    return Promise.resolve({ 'x-accel-redirect': `/_disk/${key}` });
  }

  /** Brings stored files to the wanted modes. A top folder changes last, and so marks it done. */
  async prepare(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: this.modes.folder });
    for (const path of TOP_FOLDERS.map((name) => this.pathOf(name))) {
      const found = await stat(path).catch(unlessMissing);
      if (found && (found.mode & PERMISSION_BITS) !== this.modes.folder) await this.setModes(path);
    }
  }

  close(): void {}

  private async setModes(folder: string): Promise<void> {
    for (const entry of await readdir(folder, { withFileTypes: true })) {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) await this.setModes(path).catch(unlessMissing);
      else if (entry.isFile()) await chmod(path, this.modes.file).catch(unlessMissing);
    }
    await chmod(folder, this.modes.folder);
  }

  /** Resolves to the first folder that had to be made. */
  private makeFolderFor(key: string): Promise<string | undefined> {
    return mkdir(dirname(this.pathOf(key)), { recursive: true, mode: this.modes.folder });
  }

  private pathOf(key: string): string {
    return join(this.root, key);
  }
}
