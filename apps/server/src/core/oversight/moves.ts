import { NEW_ACCOUNT_HOURS } from '@lcs/contracts/rules/fraud';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { unnest } from '../../platform/database/queries';

/** However busy an account is, no more of its entries than this are read. */
const NEWEST_ENTRIES = 2000;

/** A subquery of these users' transactions since a moment, each with `user_id` and its `change`. */
export function recentMoves(
  userIds: string[],
  accountsOf: (userId: string) => string[],
  since: Date,
): RawBuilder<unknown> {
  const accounts = userIds.flatMap((userId) => accountsOf(userId).map((id) => ({ userId, id })));
  return sql`(select a.user_id, e.amount as change, t.*
    from ${unnest(accounts, { userId: 'uuid', id: 'text' })} a (user_id, id),
    lateral (select transaction_id, amount from entries where account_id = a.id
      and transaction_id >= (select id from transactions where created_at >= ${since}
        order by created_at, id limit 1)
      order by transaction_id desc limit ${NEWEST_ENTRIES}) e,
    lateral (select * from transactions where id = e.transaction_id limit 1) t)`;
}

/** Whether the user's account was new when the move was made. Both are table aliases. */
export function isNewAccount(user: string, move: string): RawBuilder<SqlBool> {
  const [joinedAt, movedAt] = [user, move].map((alias) => sql.ref(`${alias}.createdAt`));
  return sql`${joinedAt} > ${movedAt} - make_interval(hours => ${NEW_ACCOUNT_HOURS}::int)`;
}
