import { basename } from 'node:path/posix';
import type { Readable } from 'node:stream';
import type { MediaPurpose } from '@lcs/contracts/api/media';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { isSealedFile, openSealed, putSealed } from '../../platform/files/sealed';
import { listAll, type ByteRange } from '../../platform/files/store';
import type { MediaRow } from './attachments';
import { mediaFolder, mediaKey } from './files';

const SEALED_PURPOSES: MediaPurpose[] = ['document', 'selfie', 'licence'];
const SEALED_EACH_SWEEP = 1000;

type Media = Pick<MediaRow, 'id' | 'purpose'>;

/** Identity documents are stored encrypted. */
export function isKeptSealed({ purpose }: Pick<Media, 'purpose'>): boolean {
  return SEALED_PURPOSES.includes(purpose);
}

export async function mediaFiles(
  { files }: Context,
  mediaId: string,
): Promise<{ name: string; size: number; changedAt: Date }[]> {
  const stored = await listAll(files, mediaFolder(mediaId));
  return stored
    .filter(({ key }) => key === mediaKey(mediaId, basename(key)))
    .map(({ key, ...facts }) => ({ name: basename(key), ...facts }));
}

/** A file's bytes as they are stored. */
export function readMedia(
  { files }: Context,
  mediaId: string,
  name: string,
  range?: ByteRange,
): Promise<Readable> {
  return files.read(mediaKey(mediaId, name), range);
}

/** A file's bytes, decrypted if need be. */
export async function openMedia(context: Context, media: Media, name: string): Promise<Readable> {
  if (!isKeptSealed(media)) return readMedia(context, media.id, name);
  const file = await openSealed(context, mediaKey(media.id, name));
  if (!file) throw notFound();
  return file.read();
}

export function writeMedia(
  { files }: Context,
  mediaId: string,
  name: string,
  bytes: Readable | Buffer,
): Promise<void> {
  return files.put(mediaKey(mediaId, name), bytes);
}

/** Stores a file of a new upload, encrypted if need be. */
export function keepMedia(
  context: Context,
  media: Media,
  name: string,
  bytes: Readable | Buffer,
): Promise<void> {
  const key = mediaKey(media.id, name);
  return isKeptSealed(media) ? putSealed(context, key, bytes) : context.files.put(key, bytes);
}

/** Encrypts the documents that an earlier release stored in the clear. */
export async function sealStoredDocuments(context: Context): Promise<void> {
  const { db, files } = context;
  for (let done = 0; done < SEALED_EACH_SWEEP; done++) {
    // Under the row's lock, so that no two processes encrypt one file, and none is put back deleted.
    const hasMore = await db.transaction().execute(async (trx) => {
      const media = await trx
        .selectFrom('media')
        .select('id')
        .where('needsSealing', '=', true)
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (!media) return false;
      for (const file of await listAll(files, mediaFolder(media.id)))
        if (!(await isSealedFile(context, file)))
          await putSealed(context, file.key, await files.read(file.key));
      await trx
        .updateTable('media')
        .set({ needsSealing: false })
        .where('id', '=', media.id)
        .execute();
      return true;
    });
    if (!hasMore) return;
  }
}
