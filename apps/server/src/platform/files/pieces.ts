import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { sumBy } from 'es-toolkit';
import { writeWhatArrives } from './disk';
import type { Scratch } from './scratch';
import { listAll, type FileStore, type PartialFiles, type StoredFile } from './store';

/** Past this many, the pieces are joined, so that tiny ones cannot make every listing slow. */
const MAX_PIECES = 500;
const OFFSET_DIGITS = 12;

function pieceKey(key: string, offset: number): string {
  return `${key}/${String(offset).padStart(OFFSET_DIGITS, '0')}`;
}

/**
 * Partial files for a store that cannot append: a folder with each piece named by its offset. S3's
 * own multipart uploads need parts of 5 MB, ten times what a phone on a weak link sends at once.
 */
export class PiecedFiles implements PartialFiles {
  constructor(
    private readonly store: FileStore,
    private readonly scratch: Scratch,
    private readonly maxPieces = MAX_PIECES,
  ) {}

  async size(key: string): Promise<number> {
    return sumBy(await this.piecesOf(key), ({ size }) => size);
  }

  append(key: string, offset: number, bytes: Readable): Promise<void> {
    return this.scratch.use(async (folder) => {
      const path = join(folder, 'piece');
      await writeWhatArrives(bytes, path).finally(async () => {
        if ((await stat(path)).size > 0) await this.store.adopt(pieceKey(key, offset), path);
      });
      const pieces = await this.piecesOf(key);
      if (pieces.length <= this.maxPieces) return;
      await this.copyTo(key, pieceKey(key, 0));
      for (const piece of pieces.slice(1)) await this.store.remove(piece.key);
    });
  }

  async copyTo(key: string, target: string): Promise<void> {
    const { store } = this;
    const pieces = await this.piecesOf(key);
    async function* inOrder(): AsyncIterable<Buffer> {
      for (const piece of pieces) yield* await store.read(piece.key);
    }
    await store.put(target, Readable.from(inOrder(), { objectMode: false }));
  }

  remove(key: string): Promise<void> {
    return this.store.removeFolder(key);
  }

  /** Those that follow on from each other. A crash while joining leaves others that overlap. */
  private async piecesOf(key: string): Promise<StoredFile[]> {
    let offset = 0;
    return (await listAll(this.store, key)).filter((piece) => {
      const isNext = piece.key === pieceKey(key, offset);
      if (isNext) offset += piece.size;
      return isNext;
    });
  }
}
