import type { Readable } from 'node:stream';

export interface StoredFile {
  /** Its name in the store, with `/` between folders. */
  key: string;
  size: number;
  changedAt: Date;
}

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files that arrive a piece at a time, possibly through a different process for each piece. */
export interface PartialFiles {
  size(key: string): Promise<number>;
  /** Adds at `offset`, which must be the size. What arrived is kept even when `bytes` fails. */
  append(key: string, offset: number, bytes: Readable): Promise<void>;
  /** Makes an ordinary file of it, and leaves the partial one in place. */
  copyTo(key: string, target: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Where every file lives. A write appears whole or not at all, and resolves once it is durable. */
export interface FileStore {
  readonly partial: PartialFiles;
  put(key: string, bytes: Readable | Buffer): Promise<void>;
  /** Takes in a file from a scratch folder, which may then be gone from there. */
  adopt(key: string, path: string): Promise<void>;
  find(key: string): Promise<StoredFile | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** A path for programs that need one. If it has to be a copy, it is made in this scratch folder. */
  localPath(key: string, scratch: string): Promise<string>;
  /** Every file under a folder, at any depth. */
  list(folder: string): AsyncIterable<StoredFile>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** The headers that make the nginx of deploy/nginx.conf send this file. */
  nginxHeaders(key: string): Promise<Record<string, string>>;
  /** Throws, with what to correct, if files cannot be kept here. */
  prepare(): Promise<void>;
  close(): void;
}

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

export function mediaTypeOf(key: string): string {
  return MEDIA_TYPES[key.slice(key.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
}

export async function listAll(store: FileStore, folder: string): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for await (const file of store.list(folder)) files.push(file);
  return files.sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** For `catch`: a file that is not there gives `undefined`, and any other fault stays one. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
