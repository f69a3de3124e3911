import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { mediaKey } from '../../../core/media/public';
import { unlessMissing } from '../../../platform/files/store';
import { BadClip, flags, NICENESS, run, untrustedInput } from '../transcoding/ffmpeg';
import {
  fingerprintOf,
  SMALL_FRAME_FILTERS,
  SMALL_FRAME_FORMAT,
  type Fingerprint,
} from './fingerprint';
import { recordFingerprint } from './matching';

const MADE_EACH_SWEEP = 50;
const NONE: Fingerprint = new Int8Array();

export async function fingerprintFile(
  path: string,
  folder: string,
  signal: AbortSignal,
): Promise<Fingerprint> {
  const frames = join(folder, 'small');
  const output = flags({ map: '0:V:0', vf: SMALL_FRAME_FILTERS, ...SMALL_FRAME_FORMAT });
  await run('ffmpeg', [...untrustedInput(path), ...output, frames], {
    signal,
    niceness: NICENESS.background,
  });
  return fingerprintOf(await readFile(frames));
}

/** Makes the fingerprints of videos that were stored without one, those of removed videos first. */
export async function fingerprintStoredVideos(
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  const { db, files, log, scratch } = context;
  const videos = await db
    .selectFrom('fingerprints')
    .innerJoin('videos', 'videos.id', 'videoId')
    .select(['videoId', 'mediaId', 'renditions'])
    .where('frames', 'is', null)
    .where(sql<boolean>`renditions <> '[]'`)
    .orderBy('isRemoved', 'desc')
    .limit(MADE_EACH_SWEEP)
    .execute();
  for (const { videoId, mediaId, renditions } of videos) {
    const key = mediaKey(mediaId, renditions[0]?.name ?? '');
    try {
      const fingerprint = await scratch
        .use(async (folder) => fingerprintFile(await files.localPath(key, folder), folder, signal))
        .catch((error: Error) =>
          error instanceof BadClip || signal.aborted ? undefined : unlessMissing(error),
        );
      if (signal.aborted) return;
      await recordFingerprint(context, videoId, fingerprint ?? NONE);
    } catch (err) {
      // One video that crashes ffmpeg must not hold up those behind it.
      log.error({ err, videoId }, 'A fingerprint failed and will be tried again');
    }
  }
}

/** Only a removed video's fingerprint outlasts the video. */
export async function forgetGoneVideos({ db }: Context): Promise<void> {
  await db
    .deleteFrom('fingerprints')
    .where(sql<boolean>`not is_removed and not exists (select from videos where id = video_id)`)
    .execute();
}
