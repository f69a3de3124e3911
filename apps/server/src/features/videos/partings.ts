import { creatorBlocked } from '@lcs/contracts/api/creators';
import { BANNED_UNTIL } from '@lcs/contracts/rules/moderation';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { areBlocked } from '../../core/identity/public';
import type { Db } from '../../platform/database/tables';
import { toUser } from '../../platform/realtime/frames';
import { changeComments } from './commentCounts';
import { endFollows } from './creators';
import { followBan } from './lifecycle';

const VIDEO_AUTHOR = sql`(select author_id from videos where id = video_id)`;

const MUST_BE_WITHHELD = sql<boolean>`(
  exists (select from users where id = video_comments.author_id and suspended_until >= ${BANNED_UNTIL})
  or exists (select from blocks where blocker_id = video_comments.author_id and blocked_id = ${VIDEO_AUTHOR})
  or exists (select from blocks where blocked_id = video_comments.author_id and blocker_id = ${VIDEO_AUTHOR}))`;

/** Works it out afresh, so that lifting a block returns no comment of someone who is also banned. */
function settleWithheld(trx: Db, which: RawBuilder<SqlBool>): Promise<void> {
  return changeComments(trx, sql`(${which}) and is_withheld <> ${MUST_BE_WITHHELD}`, {
    isWithheld: MUST_BE_WITHHELD,
  });
}

/** What a block or a ban does to videos, comments and follows. */
export function addPartings(context: Context): void {
  context.hub.describe(creatorBlocked);
  context.blockHooks.push(async (trx, oneId, otherId) => {
    const pair = sql`(${oneId}, ${otherId})`;
    await settleWithheld(trx, sql`author_id in ${pair} and ${VIDEO_AUTHOR} in ${pair}`);
    if (!(await areBlocked(trx, oneId, otherId))) return;
    await endFollows(trx, sql`follower_id in ${pair} and creator_id in ${pair}`);
    await context.bus.send(trx, [toUser(oneId, creatorBlocked, { id: otherId })]);
  });

  context.banHooks.push(async (trx, userId, isBanned) => {
    await followBan(context, trx, userId, isBanned);
    await settleWithheld(trx, sql`author_id = ${userId}`);
    await sql`with changed as (
        update follows set is_counted = not is_counted
        where follower_id = ${userId} and is_counted = ${isBanned} returning creator_id, is_counted
      )
      insert into count_changes (creator_id, followers)
      select creator_id, case when is_counted then 1 else -1 end from changed`.execute(trx);
  });
}
