import { setImmediate as nextTurn } from 'node:timers/promises';
import { range } from 'es-toolkit';

// A fingerprint is the coarse shape of a video's picture, several times a second: the lowest terms
// of each frame's cosine transform. Stored ones depend on every figure here.

export const FRAMES_PER_SEC = 6;
export const SMALL_EDGE = 128;
/** Terms across and down. Term `down * SIDE + across` changes sign in a mirror when `across` is odd. */
export const SIDE = 12;
export const TERMS = SIDE * SIDE;

/** The ffmpeg filters and output options that give the frames for `fingerprintOf`. */
export const SMALL_FRAME_FILTERS = `fps=${FRAMES_PER_SEC},scale=${SMALL_EDGE}:${SMALL_EDGE}:flags=area:out_range=pc,format=gray`;
export const SMALL_FRAME_FORMAT = { f: 'rawvideo' };

const PIXELS = SMALL_EDGE * SMALL_EDGE;
/** Of 255. Encoding leaves black bars a little above nothing. */
const BLACK_LEVEL = 20;
/** A line is part of a bar when it is lit this much less than the best, which allows for a logo. */
const BAR_SHARE = 0.35;
const FRAMES_FOR_BARS = 24;
/** A frame whose coarse shapes vary by fewer grey levels is flat, and would match anything. */
const FLAT_LEVEL = 2;
/** A frame's terms have a length of 1 together, and each is stored as a byte. */
const STORED_SCALE = 254;
const MAX_STORED = 127;
const FRAMES_A_TURN = 16;

/** `TERMS` bytes for each frame. A flat frame's are all 0. */
export type Fingerprint = Int8Array;

/** Where the picture lies along one side, in pixels and parts of a pixel. */
interface Span {
  from: number;
  to: number;
}

interface Line {
  lit: number;
  light: number;
}

function spanOf(lines: Line[]): Span {
  const best = Math.max(...lines.map(({ lit }) => lit));
  const isPicture = ({ lit }: Line): boolean => lit >= BAR_SHARE * best;
  const [first, last] = [lines.findIndex(isPicture), lines.findLastIndex(isPicture)];
  // A bar's edge falls inside a line, which is then dimmer than its neighbour by that share.
  const shareOf = (edge: number, inward: number): number => {
    const light = (step: number): number => lines[edge + step * inward]?.light ?? 0;
    if (lines[edge - inward] === undefined || light(1) === 0) return 1;
    return Math.min(1, light(0) / light(1));
  };
  return { from: first + 1 - shareOf(first, 1), to: last + shareOf(last, -1) };
}

/** The part of the frames that is not black bars. */
function pictureIn(frames: Uint8Array[]): { across: Span; down: Span } {
  const step = Math.ceil(frames.length / FRAMES_FOR_BARS);
  const [lit, light] = [new Float32Array(PIXELS), new Float32Array(PIXELS)];
  for (const frame of frames.filter((_, index) => index % step === 0))
    for (let at = 0; at < PIXELS; at++) {
      const value = frame[at] ?? 0;
      light[at] = (light[at] ?? 0) + value;
      if (value > BLACK_LEVEL) lit[at] = (lit[at] ?? 0) + 1;
    }
  const lineOf = (pixels: number[]): Line => ({
    lit: pixels.reduce((sum, at) => sum + (lit[at] ?? 0), 0),
    light: pixels.reduce((sum, at) => sum + (light[at] ?? 0), 0),
  });
  const all = range(SMALL_EDGE);
  const down = spanOf(all.map((y) => lineOf(all.map((x) => y * SMALL_EDGE + x))));
  const rows = range(Math.floor(down.from), Math.ceil(down.to));
  return { down, across: spanOf(all.map((x) => lineOf(rows.map((y) => y * SMALL_EDGE + x)))) };
}

/** Cosines over a span. They fade toward its edges, where logos sit and bars are cut inexactly. */
function wavesOver({ from, to }: Span): Float32Array[] {
  return range(SIDE).map((term) =>
    Float32Array.from(range(SMALL_EDGE), (pixel) => {
      const place = (pixel + 0.5 - from) / (to - from);
      if (place <= 0 || place >= 1) return 0;
      return (Math.sin(Math.PI * place) * Math.cos(Math.PI * term * place)) / (to - from);
    }),
  );
}

export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += (a[at] as number) * (b[at] as number);
  return sum;
}

function transformer(
  across: Float32Array[],
  down: Float32Array[],
): (frame: Uint8Array) => Float32Array {
  const pixels = new Float32Array(PIXELS);
  const rows = range(SMALL_EDGE).map((y) => pixels.subarray(y * SMALL_EDGE, (y + 1) * SMALL_EDGE));
  const column = new Float32Array(SMALL_EDGE);
  return (frame) => {
    pixels.set(frame);
    const terms = new Float32Array(TERMS);
    across.forEach((wave, u) => {
      rows.forEach((row, y) => (column[y] = dot(row, wave)));
      down.forEach((other, v) => (terms[v * SIDE + u] = dot(column, other)));
    });
    return terms;
  };
}

/** Takes frames of `SMALL_FRAME_FILTERS`, one after another. */
export async function fingerprintOf(smallFrames: Uint8Array): Promise<Fingerprint> {
  const frames = range(Math.floor(smallFrames.length / PIXELS)).map((index) =>
    smallFrames.subarray(index * PIXELS, (index + 1) * PIXELS),
  );
  const fingerprint = new Int8Array(frames.length * TERMS);
  const { across, down } = pictureIn(frames);
  const transform = transformer(wavesOver(across), wavesOver(down));
  const ofEvenLight = transform(new Uint8Array(PIXELS).fill(1));
  const [weight = 1] = ofEvenLight;

  for (const [index, frame] of frames.entries()) {
    if (index % FRAMES_A_TURN === 0) await nextTurn();
    const terms = transform(frame);
    const brightness = (terms[0] ?? 0) / weight;
    const shapes = terms.map((term, at) => term - brightness * (ofEvenLight[at] ?? 0));
    if (Math.sqrt(dot(shapes, shapes)) / weight < FLAT_LEVEL) continue;
    // Finer shapes are fainter in any picture, yet say as much about it.
    const even = shapes.map((term, at) => term * Math.hypot(at % SIDE, Math.floor(at / SIDE)));
    const scale = STORED_SCALE / Math.sqrt(dot(even, even));
    fingerprint.set(
      even.map((term) => Math.max(-MAX_STORED, Math.min(MAX_STORED, Math.round(term * scale)))),
      index * TERMS,
    );
  }
  return fingerprint;
}

/** Each frame's terms with a length of 1, or `undefined` for a flat one. */
export function framesOf(fingerprint: Fingerprint): (Float32Array | undefined)[] {
  return range(fingerprint.length / TERMS).map((index) => {
    const terms = Float32Array.from(fingerprint.subarray(index * TERMS, (index + 1) * TERMS));
    const length = Math.sqrt(dot(terms, terms));
    return length > 0 ? terms.map((term) => term / length) : undefined;
  });
}

/** At most `count` of these, spread evenly. */
export function spread<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return items.filter((_, index) => Math.floor(index / step) > Math.floor((index - 1) / step));
}
