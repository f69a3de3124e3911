import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { range } from 'es-toolkit';

// Made-up footage for the copy tests and their benchmark: textured places with furniture, a camera
// that is fixed, held or panning, and figures that move about.

const PLACE_EDGE = 192;
const FRAME_RATE = 24;
const SIZE = { width: 180, height: 320 };

/** One unbroken take. The same `place` and `camera` with another `action` is the same room. */
export interface Shot {
  place: number;
  action: number;
  camera: 'fixed' | 'held' | 'panning';
  seconds: number;
}

/** Numbers from 0 to 1, the same for the same seed. */
export function randomFrom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Between the four nearest values of a square grid, which wraps around. */
function sample(grid: Float32Array, edge: number, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upper = (top % edge) * edge;
  const lower = ((top + 1) % edge) * edge;
  const near = left % edge;
  const far = (left + 1) % edge;
  return mix(
    mix(grid[upper + near] as number, grid[upper + far] as number, x - left),
    mix(grid[lower + near] as number, grid[lower + far] as number, x - left),
    y - top,
  );
}

/** Brightness from 0 to 1, with a lighter top, as most real places have. */
function placeOf(seed: number): Float32Array {
  const random = randomFrom(seed);
  const contrast = 0.3 + 0.7 * random();
  const octaves = [3, 6, 12, 24, 48].map((edge) => ({
    edge,
    weight: edge ** -0.7,
    grid: Float32Array.from(range(edge * edge), random),
  }));
  const boxes = range(12).map(() => ({
    left: random(),
    top: random(),
    wide: random(),
    tall: random(),
    shade: random(),
  }));
  return Float32Array.from(range(PLACE_EDGE ** 2), (at) => {
    const [x, y] = [(at % PLACE_EDGE) / PLACE_EDGE, Math.floor(at / PLACE_EDGE) / PLACE_EDGE];
    let light = 0.3 * (0.5 - y);
    for (const { edge, weight, grid } of octaves)
      light += (sample(grid, edge, x * edge, y * edge) - 0.5) * weight;
    for (const { left, top, wide, tall, shade } of boxes)
      if (x > left && x < left + 0.3 * wide && y > top && y < top + 0.3 * tall)
        light += 0.5 * (shade - 0.5);
    return 0.5 + contrast * light;
  });
}

function swayOf(random: () => number, reach: number, pace: number): (sec: number) => number {
  const waves = range(3).map(() => [pace * (0.3 + random()), 2 * Math.PI * random()] as const);
  return (sec) =>
    waves.reduce((sum, [rate, phase]) => sum + (reach / 2) * Math.sin(rate * sec + phase), 0);
}

/** Each frame as grey levels, row by row. */
export function* framesOf(
  shots: Shot[],
  width: number,
  height: number,
  rate: number,
): Iterable<Uint8Array> {
  for (const { place, action, camera, seconds } of shots) {
    const ground = placeOf(place);
    const random = randomFrom(~action);
    const shake = camera === 'fixed' ? 0 : 0.015;
    const [shakeX, shakeY] = [swayOf(random, shake, 5), swayOf(random, shake, 5)];
    const pan = camera === 'panning' ? 0.03 + 0.12 * random() : 0;
    const figures = range(1 + Math.floor(3 * random())).map(() => {
      const [reach, pace] = [0.03 + 0.2 * random(), 0.5 + 3 * random()];
      const [x, y, size, shade] = [
        0.25 + 0.5 * random(),
        0.3 + 0.5 * random(),
        0.06 + 0.12 * random(),
        random(),
      ];
      return {
        x,
        y,
        size,
        shade,
        swayX: swayOf(random, reach, pace),
        swayY: swayOf(random, reach / 2, pace),
      };
    });
    for (let sec = 0; sec < seconds; sec += 1 / rate) {
      const frame = new Uint8ClampedArray(width * height);
      const [left, top] = [1.15 + shakeX(sec) + pan * sec, 1.15 + shakeY(sec)];
      const posed = figures.map((each) => ({
        ...each,
        x: each.x + each.swayX(sec),
        y: each.y + each.swayY(sec),
      }));
      for (let at = 0; at < frame.length; at++) {
        const x = (at % width) / width;
        const y = Math.floor(at / width) / height;
        let light = sample(
          ground,
          PLACE_EDGE,
          (left + 0.7 * x) * PLACE_EDGE,
          (top + 0.7 * y) * PLACE_EDGE,
        );
        for (const figure of posed) {
          const distance = ((x - figure.x) ** 2 + (y - figure.y) ** 2 / 2) / figure.size ** 2;
          if (distance < 1) light = figure.shade - 0.2 * distance + 0.1;
        }
        frame[at] = 255 * light;
      }
      yield new Uint8Array(frame.buffer);
    }
  }
}

/** Writes the shots as a small, tinted MP4 with some grain. */
export async function writeFootage(shots: Shot[], path: string): Promise<void> {
  const { width, height } = SIZE;
  const args = `-v error -y -f rawvideo -pix_fmt gray -s ${width}x${height} -r ${FRAME_RATE} -i -
    -vf format=yuv420p,lutyuv=u=116:v=140,noise=c0s=4:c0f=t -preset veryfast -threads 1`;
  const ffmpeg = spawn('ffmpeg', [...args.split(/\s+/), path], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const frames = Readable.from(framesOf(shots, width, height, FRAME_RATE));
  const [[code]] = await Promise.all([once(ffmpeg, 'exit'), pipeline(frames, ffmpeg.stdin)]);
  if (code !== 0) throw new Error('ffmpeg could not write the footage');
}

const LOGO =
  'drawbox=x=iw*0.68:y=ih*0.05:w=iw*0.26:h=ih*0.08:c=white:t=fill,drawbox=x=iw*0.72:y=ih*0.07:w=iw*0.1:h=ih*0.04:c=red:t=fill';
const BARS = 'pad=ih*16/9:ih:(ow-iw)/2:0';

/** What people do to get a removed video past a check, as ffmpeg's output options. */
export const DISGUISES = {
  reencoded: '-crf 38 -r 15',
  resized: '-vf scale=108:144,setsar=1',
  trimmed: '-ss 1.27 -t 3.4',
  barsBeside: `-vf ${BARS}`,
  barsAbove: '-vf pad=iw:ih*1.4:0:(oh-ih)/2',
  recoloured: '-vf hue=h=120:s=2,eq=contrast=1.25:brightness=0.06:gamma=1.2',
  withLogo: `-vf ${LOGO}`,
  mirrored: '-vf hflip',
  allAtOnce: `-ss 0.8 -vf hflip,hue=s=0,${LOGO},${BARS},scale=426:240,setsar=1 -crf 32`,
};
