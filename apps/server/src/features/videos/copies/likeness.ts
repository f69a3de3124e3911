import { range, sumBy } from 'es-toolkit';
import {
  dot,
  FRAMES_PER_SEC,
  framesOf,
  SIDE,
  spread,
  TERMS,
  type Fingerprint,
} from './fingerprint';

/** Motion is the change over this many frames on either side. It is blind to rooms and logos. */
const MOTION_REACH = 2;
/** Motion is compared over this many frames on either side. */
const MOTION_WINDOW = FRAMES_PER_SEC / 2;
/** Less change than this, of a picture's length of 1, may be the encoder's noise. */
const MOVING = 0.06;

// Likenesses run from 0, for unrelated pictures, to 1.
const ALIKE_WHEN_STILL = 0.9;
/** The mean of the picture's likeness and the motion's. */
const ALIKE_WHEN_MOVING = 0.8;
const WORTH_ALIGNING = 0.5;

/** A shared intro is no match: most of the time that the two overlap must be alike. */
const SHARE_OF_OVERLAP = 2 / 3;
const SHARE_OF_SHORTER = 0.5;
const SHARE_OF_MOVING = 0.5;
const MIN_ALIKE_FRAMES = 4;

const ALIGNING_FRAMES = 24;
const ALIGNMENTS_TRIED = 3;

const NOTHING = new Float32Array(TERMS);

interface Moment {
  at: number;
  isFlat: boolean;
  picture: Float32Array;
  motion: Float32Array;
  /** The square of the motion's length. */
  energy: number;
}

function momentsOf(fingerprint: Fingerprint): Moment[] {
  const frames = framesOf(fingerprint);
  return frames.map((picture, at) => {
    const [before, after] = [frames[at - MOTION_REACH], frames[at + MOTION_REACH]];
    const motion = before && after ? after.map((term, i) => term - (before[i] ?? 0)) : NOTHING;
    return {
      at,
      isFlat: !picture,
      picture: picture ?? NOTHING,
      motion,
      energy: dot(motion, motion),
    };
  });
}

function mirrored(fingerprint: Fingerprint): Fingerprint {
  return fingerprint.map((term, at) => ((at % SIDE) % 2 === 1 ? -term : term));
}

/** The likeliest shifts of the shorter along the longer. */
function alignments(shorter: Moment[], longer: Moment[]): number[] {
  const scores = new Map<number, number>();
  const shown = shorter.filter(({ isFlat }) => !isFlat);
  for (const one of spread(shown, ALIGNING_FRAMES))
    for (const other of longer) {
      const picture = dot(one.picture, other.picture);
      if (picture < WORTH_ALIGNING) continue;
      const motion =
        dot(one.motion, other.motion) / (Math.sqrt(one.energy * other.energy) + MOVING ** 2);
      const shift = other.at - one.at;
      scores.set(shift, (scores.get(shift) ?? 0) + picture + 2 * motion);
    }
  return [...scores]
    .sort(([, a], [, b]) => b - a)
    .slice(0, ALIGNMENTS_TRIED)
    .map(([shift]) => shift);
}

function isAlikeAt(shorter: Moment[], longer: Moment[], shift: number): boolean {
  const pairs = shorter.flatMap((one) => {
    const other = longer[one.at + shift];
    if (!other) return [];
    // At its ends, a trimmed video has no motion to compare.
    const isKnown = one.motion !== NOTHING && other.motion !== NOTHING;
    return {
      isEmpty: one.isFlat && other.isFlat,
      picture: dot(one.picture, other.picture),
      shared: dot(one.motion, other.motion),
      energies: isKnown ? ([one.energy, other.energy] as const) : ([0, 0] as const),
    };
  });
  const verdicts = pairs.flatMap(({ isEmpty, picture }, at) => {
    if (isEmpty) return [];
    const near = pairs.slice(Math.max(0, at - MOTION_WINDOW), at + MOTION_WINDOW + 1);
    const [a = 0, b = 0] = range(2).map((side) =>
      sumBy(near, ({ energies }) => energies[side] ?? 0),
    );
    const isMoving = Math.max(a, b) / near.length > MOVING ** 2;
    const motion = sumBy(near, ({ shared }) => shared) / Math.sqrt(a * b);
    const isAlike = isMoving
      ? (picture + motion) / 2 >= ALIKE_WHEN_MOVING
      : picture >= ALIKE_WHEN_STILL;
    return { isMoving, isAlike };
  });

  const alike = verdicts.filter(({ isAlike }) => isAlike).length;
  const moving = verdicts.filter(({ isMoving }) => isMoving);
  const shown = Math.min(
    ...[shorter, longer].map((each) => each.filter(({ isFlat }) => !isFlat).length),
  );
  return (
    alike >=
      Math.max(MIN_ALIKE_FRAMES, SHARE_OF_OVERLAP * verdicts.length, SHARE_OF_SHORTER * shown) &&
    moving.filter(({ isAlike }) => isAlike).length >= SHARE_OF_MOVING * moving.length
  );
}

/** True when one shows the same footage as most of the other, or its mirror image. */
export function isCopy(a: Fingerprint, b: Fingerprint): boolean {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  const longer = momentsOf(long);
  return [short, mirrored(short)].some((view) => {
    const shorter = momentsOf(view);
    return alignments(shorter, longer).some((shift) => isAlikeAt(shorter, longer, shift));
  });
}
