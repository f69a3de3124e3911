import { HD_SHORT_EDGE, MAX_COPIED_BITS_PER_SEC } from '@lcs/contracts/api/uploads';
import { HIGH_VIDEO_FILE, LOW_VIDEO_FILE } from '../../../core/media/public';
import { hasFalseTags, isHdr } from './colours';
import type { Clip, Size, Stream } from './probe';

export interface Quality {
  name: string;
  shortEdge: number;
  crf: number;
  maxBitsPerSec: number;
  soundBitsPerSec: number;
  maxChannels: number;
}

/** The cap, the sound and the container together stay under 3.6 MB a minute. */
export const LOW: Quality = {
  name: LOW_VIDEO_FILE,
  shortEdge: 360,
  crf: 27,
  maxBitsPerSec: 400_000,
  soundBitsPerSec: 48_000,
  maxChannels: 1,
};

export const HIGH: Quality = {
  name: HIGH_VIDEO_FILE,
  shortEdge: HD_SHORT_EDGE,
  crf: 24,
  maxBitsPerSec: 1_500_000,
  soundBitsPerSec: 96_000,
  maxChannels: 2,
};

/** The tallest phone screens. A longer shape is shrunk further, so that any phone can decode it. */
const MAX_ASPECT = 21 / 9;
const MAX_COPIED_FRAME_RATE = 60.5;
const MAX_COPIED_LEVEL = 42;
/** Longer gaps make seeking slow. */
const MAX_COPIED_KEYFRAME_GAP_SEC = 11;
const COPIED_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];

export interface Rendition extends Size {
  quality: Quality;
  /** The upload's own picture in a clean container. */
  isCopy: boolean;
}

export interface Plan {
  /** The video goes live with this. */
  first: Rendition;
  second: Rendition | undefined;
}

export function isInterlaced({ field_order = 'progressive' }: Stream): boolean {
  return !['progressive', 'unknown'].includes(field_order);
}

/** The same shape with even sides, never enlarged. */
export function fit({ width, height }: Size, shortEdge: number): Size {
  const scale = Math.min(
    1,
    shortEdge / Math.min(width, height),
    (shortEdge * MAX_ASPECT) / Math.max(width, height),
  );
  const even = (edge: number): number => Math.max(2, 2 * Math.floor(Math.round(edge * scale) / 2));
  return { width: even(width), height: even(height) };
}

function fitsAsItIs(clip: Clip, { shortEdge }: Quality): boolean {
  const { width, height } = fit(clip, shortEdge);
  return width === clip.width && height === clip.height;
}

/** True when every phone can play the upload's own streams, at a fair cost in data. */
function conforms(clip: Clip): boolean {
  const { picture, sound } = clip;
  const isPlainH264 =
    picture.codec_name === 'h264' &&
    picture.pix_fmt === 'yuv420p' &&
    COPIED_PROFILES.includes(picture.profile ?? '') &&
    (picture.level ?? Infinity) <= MAX_COPIED_LEVEL &&
    !isHdr(picture) &&
    !hasFalseTags(picture) &&
    !isInterlaced(picture);
  return (
    clip.container.includes('mp4') &&
    isPlainH264 &&
    (!sound || (sound.codec_name === 'aac' && sound.channels <= HIGH.maxChannels)) &&
    !(clip.isRotated || clip.isStretched || clip.hasHiddenFrames || clip.trim) &&
    fitsAsItIs(clip, HIGH) &&
    clip.frameRate <= MAX_COPIED_FRAME_RATE &&
    clip.pictureBitsPerSec <= MAX_COPIED_BITS_PER_SEC &&
    clip.longestKeyframeGapSec <= MAX_COPIED_KEYFRAME_GAP_SEC
  );
}

export function planFor(clip: Clip): Plan {
  const at = (quality: Quality, isCopy = false): Rendition => ({
    ...fit(clip, quality.shortEdge),
    quality,
    isCopy,
  });
  if (!conforms(clip))
    return { first: at(LOW), second: at(HIGH).width > at(LOW).width ? at(HIGH) : undefined };
  if (fitsAsItIs(clip, LOW) && clip.totalBitsPerSec <= LOW.maxBitsPerSec + LOW.soundBitsPerSec)
    return { first: at(LOW, true), second: undefined };
  return { first: at(HIGH, true), second: at(LOW) };
}
