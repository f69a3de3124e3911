// The part of expo-file-system that the app uses, on a real folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const PHONE_ROOT = fs.mkdtempSync(join(tmpdir(), 'lcs-phone-'));
afterAll(() => fs.rmSync(PHONE_ROOT, { recursive: true }));

class Entry {
  constructor(first, ...names) {
    this.path = join(first.path ?? fileURLToPath(first), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return extname(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  async move(to) {
    fs.renameSync(this.path, to.path);
  }
  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  get parentDirectory() {
    return new Directory({ path: dirname(this.path) });
  }
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const FileMode = {};
export const Paths = {
  cache: new Directory({ path: PHONE_ROOT }, 'Caches'),
  document: new Directory({ path: PHONE_ROOT }, 'Documents'),
};
Object.values(Paths).forEach((folder) => folder.create());

export function filesOnPhone() {
  const entries = fs.readdirSync(PHONE_ROOT, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
