import { SMALL_FRAME_FILTERS, SMALL_FRAME_FORMAT } from '../copies/fingerprint';
import { tagRepairFlags, toPlainPicture } from './colours';
import { FFMPEG_THREADS, flags, run, untrustedInput, type RunOptions } from './ffmpeg';
import { isEven, toEvenSound } from './loudness';
import type { Measured } from './measure';
import { isInterlaced, type Rendition } from './plan';
import { trimFlags, type Clip } from './probe';

const MAX_FRAME_RATE = 30;
const KEYFRAME_GAP_SEC = 2;
/** Real clips have the odd bad frame. More than this share is a damaged file. */
const MAX_BAD_FRAME_SHARE = 0.2;
/** H.264's notes (SEI), where cameras and drones write their serial number and position. */
const SEI_UNIT = 6;
/** A camera's picture has so few blocks at this rate that none show once it is halved. */
const CAMERA_BITS_PER_PIXEL = 0.1;
/** From this pace, the frames that others refer to are enough to recognise a video by. */
const SMOOTH_FRAME_RATE = 23;

/** A plainer search for motion, while the author waits: 40% less encoding for 5% more data. */
const HURRIED_X264 = 'subme=1:me=dia:partitions=none';

/** Drops every second frame of 50 or 60 a second, so that motion stays even. */
function servedFrameRate({ frameRate }: Clip): number {
  const whole = Math.max(1, Math.round(frameRate));
  if (whole <= MAX_FRAME_RATE) return whole;
  return whole === 48 || whole === 50 ? whole / 2 : MAX_FRAME_RATE;
}

/** Deblocking is a large part of decoding, and shrinking the picture smooths it as well. */
function shortcuts(clip: Clip, { width, isCopy }: Rendition): string[] {
  if (isCopy) {
    const isSmooth = clip.frameRate >= SMOOTH_FRAME_RATE;
    return flags({ skip_loop_filter: 'all', skip_frame: isSmooth ? 'noref' : undefined });
  }
  if (width > clip.width / 2) return [];
  const bitsPerPixel = clip.pictureBitsPerSec / (clip.width * clip.height * clip.frameRate);
  const isFromCamera =
    bitsPerPixel >= CAMERA_BITS_PER_PIXEL && clip.longestKeyframeGapSec <= KEYFRAME_GAP_SEC;
  return flags({ skip_loop_filter: isFromCamera ? 'all' : 'noref' });
}

function pictureFilters(clip: Clip, rendition: Rendition): string[] {
  return [
    ...(isInterlaced(clip.picture) ? ['yadif'] : []),
    `fps=${servedFrameRate(clip)}:start_time=0`,
    ...toPlainPicture(clip, rendition),
    // Else a rotation or an HDR note could follow the frames into the new file.
    'sidedata=delete',
  ];
}

function pictureFlags(clip: Clip, { quality, isCopy }: Rendition, isAwaited: boolean): string[] {
  if (isCopy) return flags({ map: `0:${clip.picture.index}`, 'c:v': 'copy' });
  return flags({
    map: '[served]',
    'c:v': 'libx264',
    preset: 'veryfast',
    'x264-params': isAwaited ? HURRIED_X264 : undefined,
    threads: FFMPEG_THREADS,
    crf: quality.crf,
    maxrate: quality.maxBitsPerSec,
    bufsize: 2 * quality.maxBitsPerSec,
    g: KEYFRAME_GAP_SEC * servedFrameRate(clip),
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
    color_range: 'tv',
  });
}

function soundFlags({ sound, loudness }: Measured, { quality, isCopy }: Rendition): string[] {
  if (!sound || !loudness) return [];
  const map = `0:${sound.index}`;
  if (isCopy && isEven(loudness)) return flags({ map, 'c:a': 'copy' });
  return flags({
    map,
    af: toEvenSound(loudness, Math.min(sound.channels, quality.maxChannels)).join(),
    'c:a': 'aac',
    aac_coder: 'fast',
    'b:a': quality.soundBitsPerSec,
  });
}

function graphOf(clip: Clip, rendition: Rendition, hasSmallFrames: boolean): string | undefined {
  const input = `[0:${clip.picture.index}]`;
  const small = `${SMALL_FRAME_FILTERS}[small]`;
  if (rendition.isCopy) return hasSmallFrames ? input + small : undefined;
  const served = input + pictureFilters(clip, rendition).join();
  return hasSmallFrames ? `${served},split[served][spare];[spare]${small}` : `${served}[served]`;
}

/**
 * Writes a fast-start MP4 that holds one picture track, at most one of sound, and nothing else.
 * For a video's first file, the same decoding also gives the small frames that a fingerprint is made from.
 */
export async function writeRendition(
  clip: Measured & { path: string },
  rendition: Rendition,
  paths: { video: string; smallFrames?: string },
  options: RunOptions,
): Promise<void> {
  const isFirst = paths.smallFrames !== undefined;
  // Only what was measured, whatever else the file holds.
  const length = flags({ t: Math.ceil(clip.durationSec) + 1 });
  await run(
    'ffmpeg',
    [
      ...shortcuts(clip, rendition),
      ...trimFlags(clip.trim),
      ...(await tagRepairFlags(clip.picture)),
      ...untrustedInput(clip.path),
      ...flags({
        max_error_rate: MAX_BAD_FRAME_SHARE,
        filter_complex: graphOf(clip, rendition, isFirst),
      }),
      ...pictureFlags(clip, rendition, isFirst),
      ...soundFlags(clip, rendition),
      ...length,
      ...flags({
        'bsf:v': `filter_units=remove_types=${SEI_UNIT}`,
        map_metadata: -1,
        map_chapters: -1,
        fflags: '+bitexact',
        movflags: '+faststart',
      }),
      paths.video,
      ...(paths.smallFrames
        ? [...flags({ map: '[small]', ...SMALL_FRAME_FORMAT }), ...length, paths.smallFrames]
        : []),
    ],
    options,
  );
}
