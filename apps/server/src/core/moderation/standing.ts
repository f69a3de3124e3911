import type { Standing } from '@lcs/contracts/api/reports';
import { links } from '@lcs/contracts/links';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import {
  BANNED_UNTIL,
  isBan,
  STRIKE_LIFE_DAYS,
  SUSPENSION_DAYS,
  suspensionEnd,
} from '@lcs/contracts/rules/moderation';
import { compact, maxBy } from 'es-toolkit';
import type { Context } from '../../context';
import { fromNow, type Clock } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { findUser, suspendUser } from '../identity/public';
import { notify } from '../notices/public';
import { findCase } from './cases';

async function strikesWithin(clock: Clock, db: Db, userId: string, days: number): Promise<Date[]> {
  const rows = await db
    .selectFrom('moderationDecisions')
    .select('createdAt')
    .where((eb) => eb.and({ authorId: userId, isStrike: true, reversedAt: null }))
    .where('createdAt', '>', fromNow(clock, -days * DAY_MS))
    .execute();
  return rows.map((row) => row.createdAt);
}

export async function isBanned(db: Db, userId: string): Promise<boolean> {
  const profile = await findCase(db, { targetType: 'profile', targetId: userId });
  return profile?.visibility === 'removed';
}

/** When the longest suspension that an operator gave, and that stands, ends. */
async function orderedEnd(db: Db, authorId: string): Promise<Date | null> {
  const longest = await db
    .selectFrom('moderationCases')
    .select('suspendedUntil')
    .where((eb) => eb.and({ authorId, visibility: 'removed' }))
    .where('suspendedUntil', 'is not', null)
    .orderBy('suspendedUntil', 'desc')
    .limit(1)
    .executeTakeFirst();
  return longest?.suspendedUntil ?? null;
}

function ifAhead(clock: Clock, moment: Date | null): Date | null {
  return moment && moment > clock.now() ? moment : null;
}

export async function standingOf(
  { clock, db }: Context,
  userId: string,
): Promise<WithDates<Standing>> {
  const { suspendedUntil } = await findUser(db, userId);
  const banned = await isBanned(db, userId);
  return {
    strikes: (await strikesWithin(clock, db, userId, STRIKE_LIFE_DAYS)).length,
    isBanned: banned,
    suspendedUntil: banned ? null : ifAhead(clock, suspendedUntil),
  };
}

/** Works the suspension out afresh from the decisions that stand, so a reversal undoes it too. */
export async function settleSuspension(context: Context, trx: Db, userId: string): Promise<void> {
  const { clock } = context;
  // Two removals decided at once must each count the other.
  await lockName(trx, `standing:${userId}`);
  const before = ifAhead(clock, (await findUser(trx, userId)).suspendedUntil);
  const strikes = await strikesWithin(clock, trx, userId, STRIKE_LIFE_DAYS + SUSPENSION_DAYS);
  const banned = await isBanned(trx, userId);
  const ordered = await orderedEnd(trx, userId);
  const last = maxBy(compact([ordered, suspensionEnd(strikes)]), Number) ?? null;
  const until = banned ? BANNED_UNTIL : ifAhead(clock, last);
  if (until?.getTime() === before?.getTime()) return;

  await suspendUser(trx, userId, until);
  if (banned !== isBan(before))
    for (const hook of context.banHooks) await hook(trx, userId, banned);
  // An operator's suspension was told with its reason.
  if (banned || (until && until === ordered)) return;
  await notify(context, trx, {
    userId,
    link: links.decisions(),
    ...(until
      ? { kind: 'posting_suspended', params: { until: until.toISOString() } }
      : { kind: 'posting_resumed' }),
  });
}
