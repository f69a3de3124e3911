import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from '../../context';
import { mediaFiles, readMedia, removeIfDeleted, writeMedia } from '../../core/media/public';
import { asJson } from '../../platform/database/queries';
import { sql } from 'kysely';
import type { VideoRow } from './reading';
import type { RenditionFile } from './tables';

// A long clip's index is as large as three seconds of its picture, and compresses to a quarter. A head
// is the file's start, through its index and first frames, gzipped. The web app starts a clip from it.

export const HEADS_EVERY_SEC = 1;
const VIDEOS_PER_TURN = 10;
/** About a second of the small rendition, so that playing starts on one request. */
const FIRST_FRAMES_BYTES = 48_000;
/** Reaches past `ftyp`, to where `moov` states its size. */
const OPENING_BYTES = 256;
const BOX_HEADER_BYTES = 8;

/** Undefined unless the index comes straight after the file's type. */
function endOfIndex(opening: Buffer): number | undefined {
  const start = opening.length >= BOX_HEADER_BYTES ? opening.readUInt32BE(0) : 0;
  const isIndex = opening.toString('latin1', start + 4, start + BOX_HEADER_BYTES) === 'moov';
  return isIndex ? start + opening.readUInt32BE(start) : undefined;
}

async function withHead(
  context: Context,
  mediaId: string,
  rendition: RenditionFile,
  sizes: Map<string, number>,
): Promise<RenditionFile> {
  const { name } = rendition;
  const bytes = sizes.get(name);
  if (!bytes) return rendition;
  const head = `${name}.head`;
  if (sizes.has(head)) return { ...rendition, bytes, head };
  const read = async (length: number): Promise<Buffer> =>
    buffer(await readMedia(context, mediaId, name, { start: 0, end: Math.min(length, bytes) - 1 }));
  const indexEnd = endOfIndex(await read(OPENING_BYTES));
  if (!indexEnd) return rendition;
  await writeMedia(
    context,
    mediaId,
    head,
    await promisify(gzip)(await read(indexEnd + FIRST_FRAMES_BYTES)),
  );
  return { ...rendition, bytes, head };
}

async function addHeads(
  context: Context,
  { id, mediaId, renditions }: Pick<VideoRow, 'id' | 'mediaId' | 'renditions'>,
): Promise<void> {
  const sizes = new Map((await mediaFiles(context, mediaId)).map(({ name, size }) => [name, size]));
  const finished = await Promise.all(
    renditions.map((each) => withHead(context, mediaId, each, sizes)),
  );
  await removeIfDeleted(context, mediaId);
  // A size that was added meanwhile gets its head on the next turn.
  await context.db
    .updateTable('videos')
    .set({ renditions: asJson(finished), hasHeads: true })
    .where('id', '=', id)
    .where('renditions', '=', asJson(renditions))
    .execute();
}

/** New videos first, then any that were stored without heads. */
export async function makeHeads(context: Context): Promise<void> {
  const videos = await context.db
    .selectFrom('videos')
    .select(['id', 'mediaId', 'renditions'])
    .where(sql<boolean>`not has_heads and deleted_at is null and live_id is not null`)
    .orderBy('id', 'desc')
    .limit(VIDEOS_PER_TURN)
    .execute();
  for (const video of videos)
    await addHeads(context, video).catch((err: unknown) =>
      context.log.warn({ err, videoId: video.id }, 'A head was not made'),
    );
}
