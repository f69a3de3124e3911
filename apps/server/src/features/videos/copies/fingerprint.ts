import { setImmediate as nextTurn } from 'node:timers/promises';
import { median, range } from 'es-toolkit';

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
/** Of 255. A bar is even to within this, which a dark scene is not. */
const BAR_NOISE = 4;
/** A change of colour can lift black bars this far. */
const LIGHTEST_BAR = 48;
const CORNERS = [0, SMALL_EDGE - 1, PIXELS - SMALL_EDGE, PIXELS - 1];
const EVEN_CORNERS_SHARE = 0.7;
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

/** The grey of the bars: black, unless the corners agree on another dark one. */
function barLevel(frames: Uint8Array[]): number {
  const corners = frames.flatMap((frame) => CORNERS.map((at) => frame[at] ?? 0));
  const level = median(corners);
  const even = corners.filter((value) => Math.abs(value - level) <= 1);
  return level <= LIGHTEST_BAR && even.length >= EVEN_CORNERS_SHARE * corners.length ? level : 0;
}

/** The part of the frames that is not black bars. */
function pictureIn(frames: Uint8Array[]): { across: Span; down: Span } {
  const some = spread(frames, FRAMES_FOR_BARS);
  const black = barLevel(some);
  const [lit, light] = [new Float32Array(PIXELS), new Float32Array(PIXELS)];
  for (const frame of some)
    for (let at = 0; at < PIXELS; at++) {
      const value = Math.max(0, (frame[at] ?? 0) - black);
      light[at] = (light[at] ?? 0) + value;
      if (value > BAR_NOISE) lit[at] = (lit[at] ?? 0) + 1;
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
    const terms = new Float32Array(fingerprint.subarray(index * TERMS, (index + 1) * TERMS));
    const length = Math.sqrt(dot(terms, terms));
    return length > 0 ? terms.map((term) => term / length) : undefined;
  });
}

/** At most `count` of these, spread evenly. */
export function spread<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return items.filter((_, index) => Math.floor(index / step) > Math.floor((index - 1) / step));
}
