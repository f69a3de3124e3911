import { SANCTIONS, type TargetType } from '../api/content';
import type { ReportReason } from '../api/reports';
import { DAY_MS } from './calendar';

export const REPORTS_TO_HIDE = 3;
/** From this many dismissed reports in the window, a person's reports only queue. */
export const DISMISSALS_TO_DISTRUST = 5;
export const DISMISSAL_WINDOW_DAYS = 30;
/** Reports on one author past this many in a day only queue. */
export const DAILY_REPORTS_PER_AUTHOR = 3;

export const STRIKES_TO_SUSPEND = 3;
export const STRIKE_LIFE_DAYS = 90;
export const SUSPENSION_DAYS = 7;
export const MAX_SUSPENSION_DAYS = 90;
/** A ban is a suspension that never runs out. */
export const BANNED_UNTIL = new Date('9999-01-01T00:00:00Z');

export function isBan(suspendedUntil: Date | null): boolean {
  return suspendedUntil !== null && suspendedUntil >= BANNED_UNTIL;
}

export function isSanction(type: TargetType): boolean {
  return SANCTIONS.some((sanction) => sanction === type);
}

/** Reports about a person only queue, and a decision about one is no strike. */
export function isAboutPerson(type: TargetType): boolean {
  return type === 'profile' || type === 'driver' || isSanction(type);
}

/** Removed content can be appealed for as long as its strike counts. */
export const APPEAL_DAYS = STRIKE_LIFE_DAYS;

/** A decision about a person can be appealed for as long as it stands. */
export function isPastAppeal(type: TargetType, decidedAt: Date, now: Date): boolean {
  return !isAboutPerson(type) && now.getTime() - decidedAt.getTime() >= APPEAL_DAYS * DAY_MS;
}

/** How many lines before a reported one staff can read. */
export const LINES_OF_CONTEXT = 5;

/** A text with fewer letters and digits than this is one that anyone might write. */
export const SHORTEST_COPIED_TEXT = 12;
/** An account may send one comment, answer or room message this often in the window. */
export const REPEATS_ALLOWED = 3;
export const REPEAT_WINDOW_MINUTES = 10;
/** A text that this many new accounts post within the window is queued. */
export const ACCOUNTS_TO_FLOOD = 5;
export const FLOOD_WINDOW_DAYS = 3;
export const NEW_ACCOUNT_DAYS = 7;
/** How long a decision on every copy of a text also holds for new copies. */
export const TEXT_RULING_DAYS = 30;

/** Grounds for a case that the server finds by itself. */
export const SCREENING_GROUNDS = ['same_file', 'word_list', 'flood'] as const;
export type Ground = ReportReason | (typeof SCREENING_GROUNDS)[number];

/** The queue puts the highest first. */
export const GRAVITY: Record<Ground, number> = {
  child_safety: 5,
  violence: 4,
  sexual: 4,
  same_file: 3,
  fraud: 3,
  hate: 3,
  privacy: 2,
  abuse: 2,
  flood: 2,
  misleading: 1,
  spam: 1,
  other: 1,
  word_list: 1,
};

/** When the last suspension that these strikes earned ends, or null if they earned none. */
export function suspensionEnd(strikes: Date[]): Date | null {
  const times = strikes.map((strike) => strike.getTime()).sort((a, b) => a - b);
  const last = times
    .filter((time, index) => {
      const first = times[index - STRIKES_TO_SUSPEND + 1];
      return first !== undefined && time - first < STRIKE_LIFE_DAYS * DAY_MS;
    })
    .pop();
  return last === undefined ? null : new Date(last + SUSPENSION_DAYS * DAY_MS);
}
