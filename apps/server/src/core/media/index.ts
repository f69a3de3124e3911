import { mediaRoutes } from '@lcs/contracts/api/media';
import { notFound } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { SCRATCH_SWEEP_SEC } from '../../platform/files/scratch';
import { openSealed } from '../../platform/files/sealed';
import { sendFile, sendOpenFile } from '../../platform/files/send';
import { isBannedIn } from '../identity/public';
import { isSigned, mediaKey, publicUrl, SOURCE_FILE } from './files';
import { forgetUploads, removeSpentFiles, sweepMedia, sweepUploads } from './removal';
import { addResumableUploads } from './resumable';
import { isKeptSealed, sealStoredDocuments } from './stored';
import { addUpload } from './upload';

const SWEEP_SEC = 60;

export function media(context: Context): void {
  const { http, db, scratch, tasks, clock, personalData } = context;
  addUpload(context);
  addResumableUploads(context);
  tasks.sweep('abandoned uploads', SWEEP_SEC, () => sweepUploads(context));
  tasks.sweep('unused media', SWEEP_SEC, () => sweepMedia(context));
  tasks.sweep('spent files', SWEEP_SEC, () => removeSpentFiles(context));
  tasks.sweep('documents in the clear', SWEEP_SEC, () => sealStoredDocuments(context));
  tasks.sweep('scratch folders', SCRATCH_SWEEP_SEC, () => scratch.sweep(), 'any');

  http.handle(mediaRoutes.file, async ({ params: { id, name }, query, reply }) => {
    const row = await db
      .selectFrom('media')
      .select(['purpose', sql<boolean>`is_public and not ${isBannedIn('ownerId')}`.as('isPublic')])
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    // Some disks ignore case.
    const isSource = name.toLowerCase() === SOURCE_FILE;
    if (!row || isSource || !(row.isPublic || isSigned(context, publicUrl(id, name), query)))
      throw notFound();
    const key = mediaKey(id, name);
    if (isKeptSealed(row)) return sendOpenFile(reply, await openSealed(context, key));
    // Caches must ask each time, so that a hidden file stops showing on the next request.
    if (row.isPublic) reply.header('cache-control', 'private, no-cache');
    return sendFile(context, reply, key);
  });

  personalData.push({
    section: 'media',
    tables: { media: 'erased', uploads: 'erased' },
    export: (reader, userId) =>
      reader
        .selectFrom('media')
        .selectAll()
        .where('ownerId', '=', userId)
        .where('deletedAt', 'is', null),
    async hide(trx, userId) {
      await trx
        .updateTable('media')
        .set({ isPublic: false })
        .where('ownerId', '=', userId)
        .execute();
    },
    async erase(trx, userId) {
      await forgetUploads(context, trx, (eb) => eb('ownerId', '=', userId));
      await trx
        .updateTable('media')
        .set({ deletedAt: clock.now() })
        .where('ownerId', '=', userId)
        .execute();
    },
  });
}
