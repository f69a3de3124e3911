import { link, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '@lcs/contracts/refusal';
import { FileStore } from '@tus/file-store';
import { ERRORS, Upload } from '@tus/server';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';
import { UNATTACHED_LIFE_MS } from './attachments';
import { storeUpload } from './upload';

/** Partial uploads on disk. The last byte turns one into a media record with the same id. */
export class ResumableStore extends FileStore {
  constructor(private readonly context: Context) {
    super({ directory: join(context.config.dataDir, 'uploads') });
    // The quota needs the length at the start, and the sweep does the expiring.
    this.extensions = ['creation', 'creation-with-upload', 'termination'];
  }

  override create(upload: Upload): Promise<Upload> {
    // The quota was charged first, and every retry against a full disk would use more of it.
    return super.create(upload).catch(async (error: unknown) => {
      await this.remove(upload.id);
      throw error;
    });
  }

  /** tus calls this under the upload's lock, so it also finishes what a crash cut short. */
  override async getUpload(id: string): Promise<Upload> {
    const finished = await this.findFinished(id);
    if (finished) return finished;
    const upload = await super.getUpload(id);
    if (upload.offset === upload.size) await this.finish(id);
    return upload;
  }

  override async write(bytes: Readable, id: string, offset: number): Promise<number> {
    if (await this.findFinished(id)) return offset;
    await super.write(bytes, id, offset).catch(() => {
      // A dropped connection or too long a body is the sender's fault, not the disk's.
      const isSenders = bytes.errored && !('syscall' in bytes.errored);
      throw isSenders ? ERRORS.ABORTED : new Refusal('unavailable');
    });
    return (await this.getUpload(id)).offset;
  }

  /** Cancelling gives the upload's share of the quota back. */
  override remove(id: string): Promise<void> {
    return this.forget(this.context.db, (eb) => eb('id', '=', id));
  }

  sweep(): Promise<void> {
    const { db, clock } = this.context;
    return this.forget(db, (eb) => eb('createdAt', '<', fromNow(clock, -UNATTACHED_LIFE_MS)));
  }

  async forget(
    db: Db,
    which: (eb: ExpressionBuilder<Tables, 'uploads'>) => Expression<SqlBool>,
  ): Promise<void> {
    for (const { id } of await db.deleteFrom('uploads').where(which).returning('id').execute())
      await this.removeFiles(id);
  }

  private async findFinished(id: string): Promise<Upload | undefined> {
    const media = await this.context.db
      .selectFrom('media')
      .select('bytes')
      .where('id', '=', id)
      .executeTakeFirst();
    return media && new Upload({ id, size: media.bytes, offset: media.bytes });
  }

  private async finish(id: string): Promise<void> {
    const { ownerId } = await this.context.db
      .selectFrom('uploads')
      .select('ownerId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    // A link, not a move, so that the bytes are still here if the record cannot be written.
    await storeUpload(this.context, { id, ownerId, purpose: 'video' }, async (path) => {
      await rm(path, { force: true });
      await link(join(this.directory, id), path);
    });
    await this.removeFiles(id);
  }

  private async removeFiles(id: string): Promise<void> {
    await rm(join(this.directory, id), { force: true });
    await this.configstore.delete(id);
  }
}
