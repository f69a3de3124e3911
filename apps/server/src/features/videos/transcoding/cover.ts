import { join } from 'node:path';
import { videoUpdated } from '@lcs/contracts/api/videos';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import {
  COVER_PREFIX,
  mediaKey,
  POSTER_FILE,
  removeIfDeleted,
  retireMediaFile,
} from '../../../core/media/public';
import { fromNow } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import { randomReference } from '../../../platform/ids';
import { toUser } from '../../../platform/realtime/frames';
import type { Queue } from '../../../platform/tasks';
import { lockVideo } from '../reading';
import { NICENESS } from './ffmpeg';
import { probe } from './probe';
import { writePoster } from './stills';

export const COVERS: Queue<{ videoId: string }> = {
  name: 'video-cover',
  timeLimitSec: 300,
  isHeavy: true,
};
/** Feeds that are already open still ask for the cover before. */
const OLD_COVER_LIFE_MS = DAY_MS;
const NAME_LENGTH = 10;

export function queueCover({ tasks }: Context, db: Db, videoId: string): Promise<void> {
  return tasks.add(db, COVERS, { videoId });
}

/** Records the author's choice. The picture follows shortly, with a `video.update`. */
export async function changeCover(
  context: Context,
  trx: Db,
  videoId: string,
  coverMs: number,
): Promise<void> {
  const changed = await trx
    .updateTable('videos')
    .set({ coverMs })
    .where('id', '=', videoId)
    .where('coverMs', 'is distinct from', coverMs)
    .returning('id')
    .executeTakeFirst();
  if (changed) await queueCover(context, trx, videoId);
}

/** Each cover is a new file, since phones keep pictures by their address. */
export async function drawCover(
  context: Context,
  videoId: string,
  signal: AbortSignal,
): Promise<void> {
  const { db, bus, clock, files, scratch } = context;
  const video = await db
    .selectFrom('videos')
    .select(['mediaId', 'coverMs', 'renditions'])
    .where((eb) => eb.and({ id: videoId, deletedAt: null }))
    .executeTakeFirst();
  const largest = video?.renditions.at(-1);
  // One that cannot be played yet gets its cover as it goes live.
  if (!video || !largest) return;
  const { mediaId, coverMs } = video;
  const poster = `${COVER_PREFIX}${randomReference(NAME_LENGTH)}.jpg`;
  const options = { signal, niceness: NICENESS.awaited };
  const placeholder = await scratch.use(async (folder) => {
    const path = await files.localPath(mediaKey(mediaId, largest.name), folder);
    const clip = { ...(await probe(path, null, options)), path };
    const tiny = await writePoster(clip, coverMs, join(folder, poster), options);
    await files.adopt(mediaKey(mediaId, poster), join(folder, poster));
    return tiny;
  });

  const isUsed = await db.transaction().execute(async (trx) => {
    const now = await lockVideo(trx, videoId);
    if (!now || now.deletedAt || now.coverMs !== coverMs) return false;
    await trx
      .updateTable('videos')
      .set({ poster, placeholder })
      .where('id', '=', videoId)
      .execute();
    const dueAt = fromNow(clock, OLD_COVER_LIFE_MS);
    if (now.poster !== POSTER_FILE)
      await retireMediaFile(trx, { mediaId, name: now.poster, dueAt });
    await bus.send(trx, [toUser(now.authorId, videoUpdated, { id: videoId, status: now.status })]);
    return true;
  });
  if (!isUsed) await files.remove(mediaKey(mediaId, poster));
  await removeIfDeleted(context, mediaId);
}
