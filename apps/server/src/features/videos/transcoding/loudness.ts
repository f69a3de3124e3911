import { mkdtemp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_VIDEO_SEC, type VideoTrim } from '@lcs/contracts/api/uploads';
import { flags, run, untrustedInput, type RunOptions } from './ffmpeg';
import { trimFlags } from './probe';

const TARGET_LUFS = -16;
const MAX_RAISE_DB = 20;
/** What the meter reads when it hears nothing. */
const SILENCE_LUFS = -70;
/** Nobody hears a smaller change, so the sound is not encoded again for it. */
const TOLERANCE_DB = 1;
/** -1 dB, which leaves the encoder room to overshoot. */
const PEAK_LIMIT = 0.89;
const SAMPLE_RATE = 44_100;
const READING = 'lavfi.r128.I';

/** Any sound becomes two channels first, so that these mixes mean the same for every file. */
const TO_STEREO = 'aformat=sample_fmts=dbl:channel_layouts=stereo';
const MIXES = {
  stereo: 'anull',
  sum: 'pan=mono|c0=0.5*c0+0.5*c1',
  difference: 'pan=mono|c0=0.5*c0-0.5*c1',
};
const FLIP_RIGHT = 'pan=stereo|c0=c0|c1=-1*c1';

/** The loudness of each mix, in LUFS. */
export type Loudness = Record<keyof typeof MIXES, number>;

interface Sound {
  path: string;
  trim: VideoTrim | null;
  /** As ffmpeg names it, such as `a:0` or `1`. */
  stream: string;
}

/** Each mix has a meter, which writes its readings to a file in the scratch folder. */
export async function measureLoudness(
  { path, trim, stream }: Sound,
  scratch: string,
  options: RunOptions,
): Promise<Loudness> {
  const cwd = await mkdtemp(join(scratch, 'loudness-'));
  const names = Object.keys(MIXES);
  const split = `[0:${stream}]${TO_STEREO},asplit=${names.length}[${names.join('][')}]`;
  const meters = Object.entries(MIXES).map(
    ([name, mix]) =>
      `[${name}]${mix},ebur128=metadata=1,ametadata=print:key=${READING}:file=${name}`,
  );
  await run(
    'ffmpeg',
    [
      ...(trim ? trimFlags(trim) : flags({ t: MAX_VIDEO_SEC })),
      ...untrustedInput(path),
      ...flags({ filter_complex: [split, ...meters].join(';'), 'c:a': 'pcm_f64le' }),
      ...['-vn', '-f', 'null', '-'],
    ],
    { ...options, cwd },
  );
  const last = async (name: keyof Loudness): Promise<number> =>
    Number((await readFile(join(cwd, name), 'utf8')).split('=').at(-1)) || SILENCE_LUFS;
  return {
    stereo: await last('stereo'),
    sum: await last('sum'),
    difference: await last('difference'),
  };
}

/** A miswired microphone gives channels that cancel out on a phone's one speaker. */
function isInverted({ sum, difference }: Loudness): boolean {
  return difference > sum + TOLERANCE_DB;
}

function gainDb(loudness: Loudness, channels: number): number {
  const mono = isInverted(loudness) ? loudness.difference : loudness.sum;
  const lufs = channels === 1 ? mono : loudness.stereo;
  return lufs <= SILENCE_LUFS ? 0 : Math.min(MAX_RAISE_DB, TARGET_LUFS - lufs);
}

/** True when a sound of one or two channels can be served as it is. */
export function isEven(loudness: Loudness): boolean {
  // Spread over two channels, a mono sound is as loud as it was alone.
  return !isInverted(loudness) && Math.abs(gainDb(loudness, 2)) <= TOLERANCE_DB;
}

/** Filters that give a sound this many channels, in phase and at the target loudness. */
export function toEvenSound(loudness: Loudness, channels: number): string[] {
  return [
    // A browser's recording has gaps in its sound, which would pull it ahead of the picture.
    `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    TO_STEREO,
    ...(isInverted(loudness) ? [FLIP_RIGHT] : []),
    ...(channels === 1 ? [MIXES.sum] : []),
    `volume=${gainDb(loudness, channels).toFixed(2)}dB`,
    `alimiter=limit=${PEAK_LIMIT}:level=0`,
  ];
}
