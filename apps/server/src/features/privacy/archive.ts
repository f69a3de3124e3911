import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Context } from '../../context';
import { mediaFiles, openMedia } from '../../core/media/public';
import { putSealed } from '../../platform/files/sealed';
import { sectionJson } from './sectionJson';

/**
 * Stores one JSON file for each section, and every file of the user's media. It holds their
 * national number and documents, so it is encrypted as those are.
 */
export async function writeArchive(context: Context, userId: string, key: string): Promise<void> {
  const { db, personalData } = context;

  const media = await db
    .selectFrom('media')
    .select(['id', 'purpose'])
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  const files: { row: (typeof media)[number]; name: string }[] = [];
  for (const row of media)
    for (const { name } of await mediaFiles(context, row.id)) files.push({ row, name });

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  for (const data of personalData)
    zip.addReadStreamLazy(`${data.section}.json`, (give) => {
      const json = new PassThrough();
      output.once('close', () => json.destroy());
      give(null, json);
      db.transaction()
        .execute(async (trx) => pipeline(sectionJson(trx, await data.export(trx, userId)), json))
        .catch(fail);
    });
  for (const { row, name } of files)
    // Photos and videos are compressed already.
    zip.addReadStreamLazy(`media/${row.id}/${name}`, { compress: false }, (give) => {
      openMedia(context, row, name).then((bytes) => {
        output.once('close', () => bytes.destroy());
        give(null, bytes.on('error', fail));
      }, fail);
    });
  zip.end();
  output.setMaxListeners(0);
  await putSealed(context, key, output);
}
