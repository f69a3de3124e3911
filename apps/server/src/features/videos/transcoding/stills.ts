import { existsSync } from 'node:fs';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import sharp, { type Sharp } from 'sharp';
import { tagRepairFlags, toPlainPicture } from './colours';
import { BadClip, flags, run, untrustedInput, type RunOptions } from './ffmpeg';
import { fit } from './plan';
import { trimFlags, type Clip, type Size } from './probe';

const POSTER_SHORT_EDGE = 540;
const FRAME_SHORT_EDGE = 180;
/** Keeps a cover at the very end clear of the padding that follows the last frame. */
const END_MARGIN_SEC = 0.15;
const FRAME_COUNT = 8;
const PLACEHOLDER_EDGE = 16;
/** A picture with no value brighter than this, of 255, is a black lead-in. */
const BLACK_LEVEL = 24;

async function writeJpeg(
  input: string[],
  filters: string[],
  path: string,
  options: RunOptions,
): Promise<boolean> {
  // JPEG is always full-range BT.601.
  const vf = [
    ...filters,
    'scale=in_color_matrix=bt709:in_range=tv:out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
    'sidedata=delete',
  ];
  const output = flags({ vf: vf.join(), 'frames:v': 1, 'q:v': 6, flags: '+bitexact', update: 1 });
  await run('ffmpeg', ['-y', ...input, ...output, path], options);
  return existsSync(path);
}

function tiny(poster: string): Sharp {
  return sharp(poster).resize(PLACEHOLDER_EDGE, PLACEHOLDER_EDGE, { fit: 'inside' });
}

/**
 * Writes the chosen frame. With no choice it is the first, so that playback starts without a jump,
 * or a later one if that is black. Resolves to the same picture as a data URI of about 150 bytes.
 */
export async function writePoster(
  clip: Clip & { path: string },
  coverMs: number | null,
  path: string,
  options: RunOptions,
): Promise<string> {
  const repair = await tagRepairFlags(clip.picture);
  const writeAt = (sec: number): Promise<boolean> =>
    writeJpeg(
      [
        ...trimFlags(clip.trim, sec),
        ...repair,
        ...untrustedInput(clip.path),
        ...flags({ map: `0:${clip.picture.index}` }),
      ],
      toPlainPicture(clip, fit(clip, POSTER_SHORT_EDGE)),
      path,
      options,
    );
  const lastSec = Math.max(0, clip.durationSec - 1 / clip.frameRate - END_MARGIN_SEC);
  const chosenSec = Math.min((coverMs ?? 0) / SECOND_MS, lastSec);
  // The sound may outlast the picture.
  if (!(await writeAt(chosenSec)) && !(await writeAt(0))) throw new BadClip('damaged');
  const pixels = await tiny(path).raw().toBuffer();
  if (coverMs === null && pixels.every((value) => value <= BLACK_LEVEL))
    await writeAt(clip.durationSec / 3);
  const placeholder = await tiny(path).webp({ quality: 40 }).toBuffer();
  return `data:image/webp;base64,${placeholder.toString('base64')}`;
}

/** Frames from across a playable file, in a row. Reading only keyframes is many times quicker. */
export async function writeFrameStrip(
  video: Size & { path: string; durationSec: number },
  path: string,
  read: 'keyframes' | 'every frame',
  options: RunOptions,
): Promise<void> {
  const { width, height } = fit(video, FRAME_SHORT_EDGE);
  const isWritten = await writeJpeg(
    [
      ...(read === 'keyframes' ? flags({ discard: 'nokey', skip_loop_filter: 'all' }) : []),
      ...untrustedInput(video.path),
      ...flags({ map: '0:V:0' }),
    ],
    [
      `fps=${FRAME_COUNT / video.durationSec}:eof_action=pass`,
      `scale=${width}:${height}`,
      `tpad=stop=${FRAME_COUNT}:stop_mode=clone`,
      `tile=${FRAME_COUNT}x1`,
    ],
    path,
    options,
  );
  if (!isWritten) throw new BadClip('damaged');
}
