import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../../context';
import {
  FRAMES_FILE,
  HIGH_VIDEO_FILE,
  LOW_VIDEO_FILE,
  mediaKey,
  POSTER_FILE,
  SOURCE_FILE,
} from '../../../core/media/public';
import { showNewEvidence } from '../../../core/moderation/public';
import { asJson } from '../../../platform/database/queries';
import { fingerprintOf } from '../copies/fingerprint';
import { recordFingerprint } from '../copies/matching';
import { publishVideo, setRenditions } from '../lifecycle';
import type { VideoRow } from '../reading';
import type { RenditionFile } from '../tables';
import { queueCover } from './cover';
import { NICENESS, type RunOptions } from './ffmpeg';
import { measure, type Measured } from './measure';
import { LOW, planFor, type Plan, type Rendition } from './plan';
import type { Transcoding } from './queue';
import { writeRendition } from './renditions';
import { writeFrameStrip, writePoster } from './stills';
import type { Stage } from './tables';

/** A backup copied while a video finished may lack its upload, and hold what was made from it. */
const INPUTS = [SOURCE_FILE, HIGH_VIDEO_FILE, LOW_VIDEO_FILE];

interface Work extends Plan {
  task: Transcoding;
  clip: Measured & { path: string };
  /** A scratch folder. */
  folder: string;
  options: RunOptions;
}

function fileOf({ quality, width, height }: Rendition): RenditionFile {
  return { name: quality.name, width, height };
}

function findVideo(
  { db }: Context,
  { videoId }: Transcoding,
): Promise<Pick<VideoRow, 'renditions' | 'coverMs'> | undefined> {
  return db
    .selectFrom('videos')
    .select(['renditions', 'coverMs'])
    .where('id', '=', videoId)
    .executeTakeFirst();
}

/** A repeated stage leaves a listed file alone, since viewers are reading it by ranges. */
async function store(context: Context, { task, folder }: Work, ...names: string[]): Promise<void> {
  const listed = (await findVideo(context, task))?.renditions.map(({ name }) => name) ?? [];
  await Promise.all(
    names
      .filter((name) => !listed.includes(name))
      .map((name) => context.files.adopt(mediaKey(task.mediaId, name), join(folder, name))),
  );
}

/** Only the small size is cheap enough to read in full. An uploader can choose the keyframes. */
async function drawStrip(context: Context, work: Work, from: Rendition): Promise<void> {
  const { task, clip, folder, options } = work;
  const path = await context.files.localPath(mediaKey(task.mediaId, from.quality.name), folder);
  const read = from.quality === LOW ? 'every frame' : 'keyframes';
  await writeFrameStrip(
    { ...from, path, durationSec: clip.durationSec },
    join(folder, FRAMES_FILE),
    read,
    { ...options, niceness: NICENESS.background },
  );
  await store(context, work, FRAMES_FILE);
  await showNewEvidence(context, { targetType: 'video', targetId: task.videoId });
}

async function goLive(context: Context, work: Work): Promise<void> {
  const { task, clip, first, folder, options } = work;
  const { durationSec } = clip;
  const coverMs = (await findVideo(context, task))?.coverMs ?? null;
  const paths = { video: join(folder, first.quality.name), smallFrames: join(folder, 'small') };
  const video = writeRendition(clip, first, paths, options);
  const poster = writePoster(clip, coverMs, join(folder, POSTER_FILE), options);
  // Neither may outlive the scratch folder when the other fails.
  await Promise.allSettled([video, poster]);
  await video;
  const placeholder = await poster;

  const fingerprint = await fingerprintOf(await readFile(paths.smallFrames));
  await Promise.all([
    store(context, work, first.quality.name, POSTER_FILE),
    recordFingerprint(context, task.videoId, fingerprint),
  ]);
  await publishVideo(context, task.videoId, {
    durationSec,
    placeholder,
    renditions: [fileOf(first)],
  });
  // Its author may have chosen another cover meanwhile.
  if ((await findVideo(context, task))?.coverMs !== coverMs)
    await queueCover(context, context.db, task.videoId);
  // It takes longer than a copy does, and only operators look at it.
  await drawStrip(context, work, first);
}

async function complete(context: Context, work: Work): Promise<void> {
  const { task, clip, first, second, folder, options } = work;
  if (!second) return;
  await writeRendition(clip, second, { video: join(folder, second.quality.name) }, options);
  await store(context, work, second.quality.name);
  const both = first.quality === LOW ? [first, second] : [second, first];
  await setRenditions(context, task.videoId, both.map(fileOf));
  if (second.quality === LOW) await drawStrip(context, work, second);
}

async function openInput(
  { db, files }: Context,
  { mediaId, trim, measured }: Transcoding,
  folder: string,
  options: RunOptions,
): Promise<Work['clip']> {
  for (const name of INPUTS) {
    if (!(await files.find(mediaKey(mediaId, name)))) continue;
    const path = await files.localPath(mediaKey(mediaId, name), folder);
    if (name !== SOURCE_FILE) return { ...(await measure(path, null, folder, options)), path };
    if (measured) return { ...measured, path };
    const found = await measure(path, trim, folder, options);
    await db
      .updateTable('transcodings')
      .set({ measured: asJson(found) })
      .where('mediaId', '=', mediaId)
      .execute();
    return { ...found, path };
  }
  throw new Error('The store does not hold this upload.');
}

/** Does one stage, and resolves to the next. Doing a stage twice is harmless. */
export function runStage(
  context: Context,
  task: Transcoding,
  signal: AbortSignal,
): Promise<Stage | undefined> {
  const { stage } = task;
  const niceness = stage === 'complete' ? NICENESS.background : NICENESS.awaited;
  const options = { signal, niceness };
  return context.scratch.use(async (folder) => {
    const clip = await openInput(context, task, folder, options);
    const work = { ...planFor(clip), task, clip, folder, options };
    if (stage === 'complete') return void (await complete(context, work));
    if (stage === 'inspect' && !work.first.isCopy) return 'encode';
    await goLive(context, work);
    return work.second && 'complete';
  });
}
