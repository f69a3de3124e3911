import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@lcs/contracts/refusal';
import { DataStore, ERRORS, Upload } from '@tus/server';
import type { Context } from '../../context';
import { mediaKey, partialKey, SOURCE_FILE } from './files';
import { finishUpload } from './quota';
import { abandonUpload } from './removal';

/** tus over the file store. The last byte turns an upload into a media record with the same id. */
export class ResumableStore extends DataStore {
  constructor(private readonly context: Context) {
    super();
    // The quota needs the length at the start, and the sweep does the expiring.
    this.extensions = ['creation', 'creation-with-upload', 'termination'];
  }

  /** Its row in `uploads`, made when the quota was charged, is all that a new upload has. */
  override create(upload: Upload): Promise<Upload> {
    return Promise.resolve(upload);
  }

  /** tus calls this under the upload's lock, so it also finishes what a crash cut short. */
  override async getUpload(id: string): Promise<Upload> {
    const { ownerId, bytes: size, isFinished } = await this.find(id);
    const offset = isFinished ? size : await this.context.files.partial.size(partialKey(id));
    if (!isFinished && offset === size) await this.finish(id, ownerId, size);
    return new Upload({ id, size, offset });
  }

  override async write(bytes: Readable, id: string, offset: number): Promise<number> {
    const { files, log } = this.context;
    if ((await this.find(id)).isFinished) return offset;
    await files.partial.append(partialKey(id), offset, bytes).catch((err: unknown) => {
      // A dropped connection or too long a body is the sender's fault, not the store's.
      if (bytes.errored) throw ERRORS.ABORTED;
      log.error({ err }, 'A part of an upload could not be stored');
      throw new Refusal('unavailable');
    });
    return (await this.getUpload(id)).offset;
  }

  /** Cancelling gives the upload's share of the quota back. */
  override remove(id: string): Promise<void> {
    return abandonUpload(this.context, id);
  }

  private async find(id: string): Promise<{ ownerId: string; bytes: number; isFinished: boolean }> {
    const upload = await this.context.db
      .selectFrom('uploads')
      .select(['ownerId', 'bytes', 'isFinished'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!upload) throw ERRORS.FILE_NOT_FOUND;
    return upload;
  }

  private async finish(id: string, ownerId: string, bytes: number): Promise<void> {
    const { files } = this.context;
    const source = mediaKey(id, SOURCE_FILE);
    await files.partial.copyTo(partialKey(id), source);
    const checksum = createHash('sha256');
    await pipeline(await files.read(source), checksum);
    const file = { name: SOURCE_FILE, bytes, sha256: checksum.digest('hex') };
    await finishUpload(this.context, { id, ownerId, purpose: 'video' }, file);
    await files.partial.remove(partialKey(id));
  }
}
