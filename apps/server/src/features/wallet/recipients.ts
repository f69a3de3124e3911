import { REPEAT_MINUTES, walletRoutes, type RecentRecipient } from '@lcs/contracts/api/wallet';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';
import { findRecipient, maskName } from '../../core/payments/public';
import { returnedOf } from '../../ledger/returns';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';

const MAX_RECENT = 8;
const RECENT_TRANSFERS = 100;
const TRANSFERS_CHECKED_FOR_REPEAT = 20;

/** Leaves out whoever got money by mistake or by a scam, so that they are not one tap away again. */
async function recentRecipients(db: Db, userId: string): Promise<RecentRecipient[]> {
  const { rows } = await sql<RecentRecipient>`
    select u.id, u.name, u.wallet_number
    from (select * from transfers where from_id = ${userId} order by id desc limit ${RECENT_TRANSFERS}) t
    join users u on u.id = t.to_id and u.status = 'active' and ${notBlocked(userId, 'u.id')}
    left join mistakes m on m.transaction_id = t.id
    group by u.id
    having not bool_or(m.kind is not distinct from 'scam')
      and bool_or(m.kind is distinct from 'wrong_person')
    order by max(t.id::text collate "C") desc
    limit ${MAX_RECENT}`.execute(db);
  return rows;
}

/** When this very amount last went to this person and stayed there, if that was a moment ago. */
async function repeatedAt(
  { db, clock }: Context,
  fromId: string,
  toId: string,
  amount: number,
): Promise<Date | null> {
  const { rows } = await sql<{ at: Date | null }>`
    select max(created_at) as at
    from (select id from transfers where from_id = ${fromId} and to_id = ${toId}
      order by id desc limit ${TRANSFERS_CHECKED_FOR_REPEAT}) latest
    join transactions t using (id)
    where amount = ${amount} and ${returnedOf('t.id')} < amount
      and created_at > ${fromNow(clock, -REPEAT_MINUTES * MINUTE_MS)}`.execute(db);
  return rows[0]?.at ?? null;
}

export function addRecipients(context: Context): void {
  const { http, db } = context;

  http.handle(walletRoutes.lookUp, async ({ viewer, body: { to, amount } }) => {
    const { id, name, kycStatus } = await findRecipient(context, viewer.id, to);
    return {
      maskedName: maskName(name),
      isVerified: kycStatus === 'verified',
      repeatedAt: amount ? await repeatedAt(context, viewer.id, id, amount) : null,
    };
  });

  http.handle(walletRoutes.recentRecipients, async ({ viewer }) => ({
    items: await recentRecipients(db, viewer.id),
    nextCursor: null,
  }));
}
