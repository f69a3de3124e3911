import { createWriteStream } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Context } from '../../context';
import { mediaFolder } from '../../core/media/public';

/** Writes one JSON file for each section, and every file of the user's media, streamed from disk. */
export async function writeArchive(
  { db, config, personalData }: Context,
  userId: string,
  path: string,
): Promise<void> {
  const sections: [name: string, json: string][] = [];
  for (const data of personalData)
    sections.push([data.section, JSON.stringify((await data.export(db, userId)) ?? null, null, 2)]);

  const files: [name: string, source: string][] = [];
  for (const { id } of await db
    .selectFrom('media')
    .select('id')
    .where('ownerId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute()) {
    const folder = mediaFolder(config, id);
    for (const entry of await readdir(folder, { withFileTypes: true })) {
      if (entry.isFile()) files.push([`media/${id}/${entry.name}`, join(folder, entry.name)]);
    }
  }

  await mkdir(dirname(path), { recursive: true });
  const zip = new ZipFile();
  const output = createWriteStream(path);
  zip.on('error', (error: Error) => output.destroy(error));
  for (const [name, json] of sections) zip.addBuffer(Buffer.from(json), `${name}.json`);
  // Photos and videos are compressed already.
  for (const [name, source] of files) zip.addFile(source, name, { compress: false });
  zip.end();
  await pipeline(zip.outputStream, output);
}
