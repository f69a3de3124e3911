import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../../context';
import { FRAMES_FILE, mediaFolder, POSTER_FILE, SOURCE_FILE } from '../../../core/media/public';
import { showNewEvidence } from '../../../core/moderation/public';
import { publishVideo, setRenditions } from '../lifecycle';
import type { RenditionFile } from '../tables';
import { NICENESS, type RunOptions } from './ffmpeg';
import { LOW, planFor, type Plan, type Rendition } from './plan';
import { probe, type Clip } from './probe';
import type { VideoTask } from './queue';
import { writeRendition } from './renditions';
import { writeFrameStrip, writePoster } from './stills';
import type { Stage } from './tables';

const SCRATCH_PREFIX = '.work-';

interface Work extends Plan {
  clip: Clip;
  folder: string;
  options: RunOptions;
}

function fileOf({ quality, width, height }: Rendition): RenditionFile {
  return { name: quality.name, width, height };
}

/** Files appear in the folder whole or not at all, even with two runs of one task at once. */
async function inScratch<Result>(
  folder: string,
  write: (scratch: string) => Promise<Result>,
): Promise<Result> {
  const scratch = await mkdtemp(join(folder, SCRATCH_PREFIX));
  try {
    const result = await write(scratch);
    for (const name of await readdir(scratch))
      await rename(join(scratch, name), join(folder, name));
    return result;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** Only the small size is cheap enough to read in full. An uploader can choose the keyframes. */
async function drawStrip(
  context: Context,
  videoId: string,
  { clip, folder, options }: Work,
  from: Rendition,
): Promise<void> {
  const video = { ...from, path: join(folder, from.quality.name), durationSec: clip.durationSec };
  const read = from.quality === LOW ? 'every frame' : 'keyframes';
  const unhurried = { ...options, niceness: NICENESS.background };
  await inScratch(folder, (scratch) =>
    writeFrameStrip(video, join(scratch, FRAMES_FILE), read, unhurried),
  );
  await showNewEvidence(context, { targetType: 'video', targetId: videoId });
}

async function goLive(context: Context, videoId: string, work: Work): Promise<void> {
  const { clip, first, folder, options } = work;
  const { durationSec } = clip;
  const placeholder = await inScratch(folder, async (scratch) => {
    const video = writeRendition(clip, first, join(scratch, first.quality.name), options);
    const poster = writePoster(clip, join(scratch, POSTER_FILE), options);
    // Neither may outlive the scratch folder when the other fails.
    await Promise.allSettled([video, poster]);
    await video;
    return poster;
  });
  await publishVideo(context, videoId, { durationSec, placeholder, renditions: [fileOf(first)] });
  // It takes longer than a copy does, and only operators look at it.
  await drawStrip(context, videoId, work, first);
}

async function complete(context: Context, videoId: string, work: Work): Promise<void> {
  const { clip, first, second, folder, options } = work;
  if (!second) return;
  await inScratch(folder, (scratch) =>
    writeRendition(clip, second, join(scratch, second.quality.name), options),
  );
  const both = first.quality === LOW ? [first, second] : [second, first];
  await setRenditions(context, videoId, both.map(fileOf));
  if (second.quality === LOW) await drawStrip(context, videoId, work, second);
}

/** Does one stage, and resolves to the next. Doing a stage twice is harmless. */
export async function runStage(
  context: Context,
  { videoId, mediaId }: VideoTask,
  stage: Stage,
  signal: AbortSignal,
): Promise<Stage | undefined> {
  const folder = join(context.config.dataDir, mediaFolder(mediaId));
  const niceness = stage === 'complete' ? NICENESS.background : NICENESS.awaited;
  const options = { signal, niceness };
  const clip = await probe(join(folder, SOURCE_FILE), options);
  const work = { ...planFor(clip), clip, folder, options };

  if (stage === 'complete') return void (await complete(context, videoId, work));
  if (stage === 'inspect' && !work.first.isCopy) return 'encode';
  await goLive(context, videoId, work);
  return work.second && 'complete';
}

/** Removes the upload, with whatever location it held, and what a killed run left behind. */
export async function clearLeftovers({ config }: Context, mediaId: string): Promise<void> {
  const folder = join(config.dataDir, mediaFolder(mediaId));
  for (const name of await readdir(folder).catch(() => []))
    if (name === SOURCE_FILE || name.startsWith(SCRATCH_PREFIX))
      await rm(join(folder, name), { recursive: true, force: true });
}
