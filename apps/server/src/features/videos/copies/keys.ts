import { range } from 'es-toolkit';
import { framesOf, SIDE, spread, TERMS, type Fingerprint } from './fingerprint';

// A key is the signs of some of one frame's terms. A copy keeps a few of its original's keys, and an
// unrelated video almost never has one, so an index of keys finds the few videos worth comparing.

const BANDS = 16;
const BAND_TERMS = 25;
const ALL_SIGNS = 2 ** BAND_TERMS - 1;
const STORED_FRAMES = 24;
const SOUGHT_FRAMES = 96;
/** The signs of a band's faintest terms change most easily, so a search tries them both ways. */
const DOUBTED_TERMS = 2;
/** A short video has few frames to search by, and can afford to doubt more. */
const DOUBTED_WHEN_SHORT = 3;

/**
 * Each band takes terms that a mirror leaves alone, or only ones that it turns. Without its first
 * term, each kind has a prime count, so that no stride repeats a term.
 */
const BAND_PLACES = range(BANDS).map((band) => {
  const kind = range(TERMS)
    .filter((at) => (at % SIDE) % 2 === band % 2)
    .slice(1);
  return range(BAND_TERMS).map(
    (step) => kind[(band * BAND_TERMS + step * (band + 2)) % kind.length] ?? 0,
  );
});

/** Turning every sign gives the same key, so a mirror does too. */
function keyOf(band: number, signs: number): number {
  return band * (ALL_SIGNS + 1) + (signs & 1 ? signs ^ ALL_SIGNS : signs);
}

function keysOf(frames: Float32Array[], doubted: number): number[] {
  const keys = new Set<number>();
  for (const frame of frames)
    BAND_PLACES.forEach((places, band) => {
      const terms = places.map((at) => frame[at] ?? 0);
      let tried = [terms.reduce((signs, term, bit) => (term > 0 ? signs | (1 << bit) : signs), 0)];
      for (let left = doubted; left > 0; left--) {
        const sizes = terms.map(Math.abs);
        const faintest = sizes.indexOf(Math.min(...sizes));
        terms[faintest] = Infinity;
        tried = tried.concat(tried.map((signs) => signs ^ (1 << faintest)));
      }
      for (const signs of tried) keys.add(keyOf(band, signs));
    });
  return [...keys];
}

function shownFrames(fingerprint: Fingerprint): Float32Array[] {
  return framesOf(fingerprint).filter((frame) => frame !== undefined);
}

export function storedKeys(fingerprint: Fingerprint): number[] {
  return keysOf(spread(shownFrames(fingerprint), STORED_FRAMES), 0);
}

export function soughtKeys(fingerprint: Fingerprint): number[] {
  const frames = spread(shownFrames(fingerprint), SOUGHT_FRAMES);
  return keysOf(frames, frames.length <= STORED_FRAMES ? DOUBTED_WHEN_SHORT : DOUBTED_TERMS);
}
