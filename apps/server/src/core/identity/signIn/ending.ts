import type { SessionEnding } from '@lcs/contracts/api/sessions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../../context';
import type { Clock } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import { forgetSignedOutDevices } from './devices';
import { idleLimit } from './sessions';

async function endWhere(
  clock: Clock,
  db: Db,
  reason: SessionEnding,
  condition: RawBuilder<SqlBool>,
): Promise<number> {
  const { rows } = await sql`
    with ended as (delete from sessions where ${condition} returning token_hash)
    insert into ended_sessions select token_hash, ${reason}, ${clock.now()} from ended
    returning reason`.execute(db);
  return rows.length;
}

/**
 * Ends a user's sessions, or only one, or all but one, and says how many ended. Call
 * `sessions.refresh` once this has committed.
 */
export async function endSessions(
  clock: Clock,
  trx: Db,
  userId: string,
  reason: SessionEnding,
  { only, except }: { only?: string; except?: string } = {},
): Promise<number> {
  const condition = sql<SqlBool>`user_id = ${userId}
    and id = coalesce(${only ?? null}, id) and id is distinct from ${except ?? null}`;
  const count = await endWhere(clock, trx, reason, condition);
  await forgetSignedOutDevices(trx, userId);
  return count;
}

export async function expireSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('endedSessions').where('endedAt', '<', idleLimit(clock)).execute();
  await endWhere(clock, db, 'expired', sql`last_seen_at <= ${idleLimit(clock)}`);
}
