import { existsSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { BadClip, flags, run, untrustedInput, type RunOptions } from './ffmpeg';
import { toPlainPicture } from './filters';
import { fit } from './plan';
import type { Clip, Size } from './probe';

const POSTER_SHORT_EDGE = 540;
const FRAME_SHORT_EDGE = 180;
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
 * Writes the first frame, so that playback starts without a jump, or a later one if that is black.
 * Resolves to the same picture as a data URI of about 150 bytes.
 */
export async function writePoster(clip: Clip, path: string, options: RunOptions): Promise<string> {
  const writeAt = (ss?: number): Promise<boolean> =>
    writeJpeg(
      [...flags({ ss }), ...untrustedInput(clip.path), '-map', `0:${clip.picture.index}`],
      toPlainPicture(clip, fit(clip, POSTER_SHORT_EDGE)),
      path,
      options,
    );
  if (!(await writeAt())) throw new BadClip('damaged');
  const pixels = await tiny(path).raw().toBuffer();
  if (pixels.every((value) => value <= BLACK_LEVEL)) await writeAt(clip.durationSec / 3);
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
