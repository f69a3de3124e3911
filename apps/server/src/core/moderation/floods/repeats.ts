import type { TargetType } from '@lcs/contracts/api/content';
import type { Target, Verdict } from '@lcs/contracts/api/reports';
import { Refusal } from '@lcs/contracts/refusal';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import {
  ACCOUNTS_TO_FLOOD,
  FLOOD_WINDOW_DAYS,
  NEW_ACCOUNT_DAYS,
  REPEAT_WINDOW_MINUTES,
  REPEATS_ALLOWED,
  TEXT_RULING_DAYS,
} from '@lcs/contracts/rules/moderation';
import type { Context } from '../../../context';
import { fromNow, type Clock } from '../../../platform/clock';
import { lockName } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { findUser } from '../../identity/public';
import { textKeyOf } from './textKey';

/** What lands under other people's posts. A shop may well word two listings alike. */
const REMARKS: TargetType[] = ['comment', 'message', 'answer'];

/** What staff last decided about every copy of these words, while that holds. */
async function rulingOn(clock: Clock, trx: Db, textKey: string): Promise<Verdict | undefined> {
  const last = await trx
    .selectFrom('moderationBatches')
    .select('decision')
    .where((eb) => eb.and({ textKey, undoneAt: null }))
    .where('createdAt', '>', fromNow(clock, -TEXT_RULING_DAYS * DAY_MS))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.decision;
}

async function refuseRepeat(
  clock: Clock,
  trx: Db,
  authorId: string,
  textKey: string,
): Promise<void> {
  // Copies sent at once must see each other.
  await lockName(trx, `text:${authorId}:${textKey}`);
  const windowStart = fromNow(clock, -REPEAT_WINDOW_MINUTES * MINUTE_MS);
  const oldest = await trx
    .selectFrom('recentTexts')
    .select('createdAt')
    .where((eb) => eb.and({ authorId, textKey }))
    .where('createdAt', '>', windowStart)
    .orderBy('createdAt', 'desc')
    .offset(REPEATS_ALLOWED - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return;
  const waitMs = oldest.createdAt.getTime() - windowStart.getTime();
  throw new Refusal('repeated_text', { retryAfterSec: Math.ceil(waitMs / SECOND_MS) });
}

async function hasManyNewAuthors(trx: Db, textKey: string): Promise<boolean> {
  const authors = await trx
    .selectFrom('recentTexts')
    .select('authorId')
    .distinct()
    .where((eb) => eb.and({ textKey, isNewAccount: true }))
    .limit(ACCOUNTS_TO_FLOOD)
    .execute();
  return authors.length === ACCOUNTS_TO_FLOOD;
}

/** Records a post's words, or refuses them. Answers whether they are part of a flood. */
export async function admitText(
  { clock }: Context,
  trx: Db,
  { targetType, targetId, authorId, text }: Target & { authorId: string; text: string },
): Promise<{ isFlood: boolean }> {
  // A video is judged by its pictures, and a series shares one caption.
  if (targetType === 'video') return { isFlood: false };
  await trx
    .deleteFrom('recentTexts')
    .where((eb) => eb.and({ targetType, targetId }))
    .execute();
  const textKey = textKeyOf(text);
  if (!textKey) return { isFlood: false };

  const ruled = await rulingOn(clock, trx, textKey);
  if (ruled === 'remove') throw new Refusal('removed_text');
  if (REMARKS.includes(targetType)) await refuseRepeat(clock, trx, authorId, textKey);
  const author = await findUser(trx, authorId);
  const isNewAccount = author.createdAt > fromNow(clock, -NEW_ACCOUNT_DAYS * DAY_MS);
  await trx
    .insertInto('recentTexts')
    .values({ targetType, targetId, authorId, textKey, isNewAccount, createdAt: clock.now() })
    .execute();
  return { isFlood: isNewAccount && !ruled && (await hasManyNewAuthors(trx, textKey)) };
}

export async function forgetOldTexts({ db, clock }: Context): Promise<void> {
  const cutoff = fromNow(clock, -FLOOD_WINDOW_DAYS * DAY_MS);
  await db.deleteFrom('recentTexts').where('createdAt', '<', cutoff).execute();
}
