import { mediaRoutes } from '@lcs/contracts/api/media';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { sweepMedia } from './attachments';
import { isSigned, mediaFolder, publicUrl, SOURCE_FILE } from './files';
import { addResumableUploads } from './resumable';
import { ResumableStore } from './resumableStore';
import { addUpload } from './upload';

export function media(context: Context): void {
  const { http, db, config, tasks, clock, personalData } = context;
  const store = new ResumableStore(context);
  addUpload(context);
  addResumableUploads(context, store);
  tasks.sweep('abandoned uploads', 60, () => store.sweep());
  tasks.sweep('unused media', 60, () => sweepMedia(context));

  http.handle(mediaRoutes.file, async ({ params: { id, name }, query, reply }) => {
    const row = await db
      .selectFrom('media')
      .select('isPublic')
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    // Some disks ignore case.
    const isSource = name.toLowerCase() === SOURCE_FILE;
    if (!row || isSource || !(row.isPublic || isSigned(context, publicUrl(id, name), query)))
      throw notFound();
    // Caches must ask each time, so that a hidden file stops showing on the next request.
    return reply
      .header('cache-control', 'private, no-cache')
      .sendFile(name, mediaFolder(config, id), { cacheControl: false });
  });

  personalData.push({
    section: 'media',
    tables: { media: 'erased', uploads: 'erased' },
    export: (reader, userId) =>
      reader
        .selectFrom('media')
        .selectAll()
        .where('ownerId', '=', userId)
        .where('deletedAt', 'is', null)
        .execute(),
    async hide(trx, userId) {
      await trx
        .updateTable('media')
        .set({ isPublic: false })
        .where('ownerId', '=', userId)
        .execute();
    },
    async erase(trx, userId) {
      await store.forget(trx, (eb) => eb('ownerId', '=', userId));
      await trx
        .updateTable('media')
        .set({ deletedAt: clock.now() })
        .where('ownerId', '=', userId)
        .execute();
    },
  });
}
