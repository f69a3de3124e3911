import { FFMPEG_THREADS, flags, run, untrustedInput, type RunOptions } from './ffmpeg';
import { toPlainPicture } from './filters';
import { isInterlaced, type Rendition } from './plan';
import type { Clip } from './probe';

const MAX_FRAME_RATE = 30;
const KEYFRAME_GAP_SEC = 2;
const SAMPLE_RATE = 44_100;
/** Real clips have the odd bad frame. More than this share is a damaged file. */
const MAX_BAD_FRAME_SHARE = 0.2;
/** H.264's notes (SEI), where cameras and drones write their serial number and position. */
const SEI_UNIT = 6;

/** Drops every second frame of 50 or 60 a second, so that motion stays even. */
function servedFrameRate({ frameRate }: Clip): number {
  const whole = Math.max(1, Math.round(frameRate));
  if (whole <= MAX_FRAME_RATE) return whole;
  return whole === 48 || whole === 50 ? whole / 2 : MAX_FRAME_RATE;
}

function encodeFlags(clip: Clip, rendition: Rendition): string[] {
  const { crf, maxBitsPerSec, soundBitsPerSec, maxChannels } = rendition.quality;
  const frameRate = servedFrameRate(clip);
  const filters = [
    ...(isInterlaced(clip.picture) ? ['yadif'] : []),
    `fps=${frameRate}:start_time=0`,
    ...toPlainPicture(clip, rendition),
    // Else a rotation or an HDR note could follow the frames into the new file.
    'sidedata=delete',
  ];
  return flags({
    vf: filters.join(),
    'c:v': 'libx264',
    preset: 'veryfast',
    threads: FFMPEG_THREADS,
    crf,
    maxrate: maxBitsPerSec,
    bufsize: 2 * maxBitsPerSec,
    g: KEYFRAME_GAP_SEC * frameRate,
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
    color_range: 'tv',
    max_error_rate: MAX_BAD_FRAME_SHARE,
    ...(clip.sound && {
      // A browser's recording has gaps in its sound, which would pull it ahead of the picture.
      af: `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
      'c:a': 'aac',
      aac_coder: 'fast',
      'b:a': soundBitsPerSec,
      ac: Math.min(clip.sound.channels, maxChannels),
    }),
  });
}

/** Writes a fast-start MP4 that holds one picture track, at most one of sound, and nothing else. */
export async function writeRendition(
  clip: Clip,
  rendition: Rendition,
  path: string,
  options: RunOptions,
): Promise<void> {
  const { picture, sound, durationSec } = clip;
  // Deblocking is a large part of decoding, and halving the picture smooths it as well.
  const isHalved = rendition.width <= clip.width / 2;
  await run(
    'ffmpeg',
    [
      ...flags({ skip_loop_filter: isHalved ? 'noref' : undefined }),
      ...untrustedInput(clip.path),
      ...flags({ map: `0:${picture.index}` }),
      ...flags({ map: sound && `0:${sound.index}` }),
      ...(rendition.isCopy ? flags({ c: 'copy' }) : encodeFlags(clip, rendition)),
      ...flags({
        // Only what was measured, whatever else the file holds.
        t: Math.ceil(durationSec) + 1,
        'bsf:v': `filter_units=remove_types=${SEI_UNIT}`,
        map_metadata: -1,
        map_chapters: -1,
        fflags: '+bitexact',
        movflags: '+faststart',
      }),
      path,
    ],
    options,
  );
}
