import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';
import { FRAMES_FILE, mediaFolder, POSTER_FILE, SOURCE_FILE } from '../media/files';
import { publishVideo, setRenditions } from '../videos/lifecycle';
import type { RenditionFile } from '../videos/tables';
import { NICENESS, type RunOptions } from './ffmpeg';
import { LOW, planFor, type Plan, type Rendition } from './plan';
import { probe, type Clip } from './probe';
import type { VideoJob } from './queue';
import { writeRendition } from './renditions';
import { writeFrameStrip, writePoster, type StripSource } from './stills';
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

/** Files appear in the folder whole or not at all, even with two runs of one job at once. */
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

async function goLive(context: Context, videoId: string, work: Work): Promise<void> {
  const { clip, first, folder, options } = work;
  const { durationSec } = clip;
  const placeholder = await inScratch(folder, async (scratch) => {
    const path = join(scratch, first.quality.name);
    const writeStrip = (from: StripSource): Promise<void> =>
      writeFrameStrip(from, join(scratch, FRAMES_FILE), 'keyframes', options);
    const video = writeRendition(clip, first, path, options);
    // A copy has the upload's own frames, so its strip need not wait for it.
    const strip = first.isCopy
      ? writeStrip(clip)
      : video.then(() => writeStrip({ ...first, path, durationSec }));
    const poster = writePoster(clip, join(scratch, POSTER_FILE), options);
    // None may outlive the scratch folder when another fails.
    await Promise.allSettled([video, strip, poster]);
    await Promise.all([video, strip]);
    return poster;
  });
  await publishVideo(context, videoId, { durationSec, placeholder, renditions: [fileOf(first)] });
}

async function complete(context: Context, videoId: string, work: Work): Promise<void> {
  const { clip, first, second, folder, options } = work;
  if (second) {
    await inScratch(folder, (scratch) =>
      writeRendition(clip, second, join(scratch, second.quality.name), options),
    );
    const both = first.quality === LOW ? [first, second] : [second, first];
    await setRenditions(context, videoId, both.map(fileOf));
  }
  // The first strip showed only keyframes, and an uploader can choose those.
  const small = { ...clip, path: join(folder, LOW.name) };
  await inScratch(folder, (scratch) =>
    writeFrameStrip(small, join(scratch, FRAMES_FILE), 'every frame', options),
  );
}

/** Does one stage, and resolves to the next. Doing a stage twice is harmless. */
export async function runStage(
  context: Context,
  { videoId, mediaId }: VideoJob,
  stage: Stage,
  signal: AbortSignal,
): Promise<Stage | undefined> {
  const folder = mediaFolder(context.config, mediaId);
  const niceness = stage === 'complete' ? NICENESS.background : NICENESS.awaited;
  const options = { signal, niceness };
  const clip = await probe(join(folder, SOURCE_FILE), options);
  const work = { ...planFor(clip), clip, folder, options };

  if (stage === 'complete') return void (await complete(context, videoId, work));
  if (stage === 'inspect' && !work.first.isCopy) return 'encode';
  await goLive(context, videoId, work);
  return 'complete';
}

/** Removes the upload, with whatever location it held, and what a killed run left behind. */
export async function clearLeftovers({ config }: Context, mediaId: string): Promise<void> {
  const folder = mediaFolder(config, mediaId);
  for (const name of await readdir(folder).catch(() => []))
    if (name === SOURCE_FILE || name.startsWith(SCRATCH_PREFIX))
      await rm(join(folder, name), { recursive: true, force: true });
}
