import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { tryShareName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { UNATTACHED_LIFE_MS } from './attachments';
import { mediaFolder, mediaKey, partialKey } from './files';

/** A backup holds this name, and no file that it may need is removed meanwhile. */
export const BACKUP_LOCK = 'backup';
/** Longer than any request lasts, so the process that was receiving it has died. */
const BROKEN_UPLOAD_MS = 2 * HOUR_MS;
const REMOVED_EACH_SWEEP = 2000;

/** Ask after reading what to remove: a backup that starts later sees those rows as spent too. */
function mayRemove(db: Db): Promise<boolean> {
  return tryShareName(db, BACKUP_LOCK);
}

/** Marks one file of a media record for removal, in the transaction that ends its use. */
export async function retireMediaFile(
  trx: Db,
  file: { mediaId: string; name: string; dueAt: Date },
): Promise<void> {
  await trx
    .insertInto('spentFiles')
    .values(file)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeSpentFiles({ db, clock, files }: Context): Promise<void> {
  const spent = await db
    .selectFrom('spentFiles')
    .select(['mediaId', 'name'])
    .where('dueAt', '<=', clock.now())
    .limit(REMOVED_EACH_SWEEP)
    .execute();
  if (spent.length === 0 || !(await mayRemove(db))) return;
  for (const file of spent) {
    await files.remove(mediaKey(file.mediaId, file.name));
    await db
      .deleteFrom('spentFiles')
      .where((eb) => eb.and(file))
      .execute();
  }
}

export async function sweepMedia({ db, clock, files }: Context): Promise<void> {
  await db
    .updateTable('media')
    .set({ deletedAt: clock.now() })
    .where(sql<boolean>`not is_attached`)
    .where('createdAt', '<', fromNow(clock, -UNATTACHED_LIFE_MS))
    .execute();
  const deleted = await db
    .selectFrom('media')
    .select('id')
    .where('deletedAt', 'is not', null)
    .limit(REMOVED_EACH_SWEEP)
    .execute();
  if (deleted.length === 0 || !(await mayRemove(db))) return;
  for (const { id } of deleted) {
    await files.removeFolder(mediaFolder(id));
    await db.deleteFrom('media').where('id', '=', id).execute();
  }
}

/** For a task that wrote into a folder, which may have been deleted and swept while it worked. */
export async function removeIfDeleted({ db, files }: Context, mediaId: string): Promise<void> {
  const media = await db
    .selectFrom('media')
    .select('deletedAt')
    .where('id', '=', mediaId)
    .executeTakeFirst();
  if (!media || (media.deletedAt && (await mayRemove(db))))
    await files.removeFolder(mediaFolder(mediaId));
}

type UploadFilter = (eb: ExpressionBuilder<Tables, 'uploads'>) => Expression<SqlBool>;

/** Drops uploads' records in a transaction, with whatever the unfinished ones have stored. */
export async function forgetUploads(
  { files }: Context,
  trx: Db,
  which: UploadFilter,
): Promise<void> {
  const uploads = await trx
    .deleteFrom('uploads')
    .where(which)
    .returning(['id', 'isFinished', 'isResumable'])
    .execute();
  for (const { id, isFinished, isResumable } of uploads) {
    if (isResumable) await files.partial.remove(partialKey(id));
    if (!isFinished) await files.removeFolder(mediaFolder(id));
  }
}

/** Gives an unfinished upload's share of the quota back. */
export function abandonUpload(context: Context, id: string): Promise<void> {
  return context.db
    .transaction()
    .execute((trx) => forgetUploads(context, trx, (eb) => eb.and({ id, isFinished: false })));
}

export async function sweepUploads(context: Context): Promise<void> {
  const { db, clock } = context;
  const isStale: UploadFilter = (eb) =>
    eb.or([
      eb('createdAt', '<', fromNow(clock, -UNATTACHED_LIFE_MS)),
      eb
        .and({ isFinished: false, isResumable: false })
        .and('createdAt', '<', fromNow(clock, -BROKEN_UPLOAD_MS)),
    ]);
  const stale = db.selectFrom('uploads').select('id').where(isStale).limit(REMOVED_EACH_SWEEP);
  for (const { id } of await stale.execute())
    await db
      .transaction()
      .execute((trx) => forgetUploads(context, trx, (eb) => eb('id', '=', id).and(isStale(eb))));
}
