import type { Agent, AgentMovement, DaySheet } from '@lcs/contracts/api/agents';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import { maskName } from '../../../core/payments/public';
import { account } from '../../../ledger/accounts';
import { periodTotals } from '../../../ledger/days';
import type { Db, Tables } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import { partnerNameOfRow } from '../partners/records';
import type { AgentRow, FloatMovementRow } from './tables';

type NamedMovement = FloatMovementRow & { customerName: string | null };

const floatOfRow = sql`accounts where id = ${account.float('')} || user_id`;

export function selectAgents({
  db,
  clock,
}: Context): SelectQueryBuilder<Tables, 'agents', AgentRow & Agent> {
  const today = libyanDay(clock.now());
  return db
    .selectFrom('agents')
    .selectAll()
    .select([
      partnerNameOfRow,
      sql<number>`(select balance from ${floatOfRow})`.as('float'),
      sql<number>`(select case when day >= ${today} then spent else 0 end from ${floatOfRow})`.as(
        'depositedToday',
      ),
    ]);
}

/** The caller's own record. One who has been ended is no agent. */
export function ownAgent(context: Context, userId: string): Promise<AgentRow & Agent> {
  return selectAgents(context)
    .where('userId', '=', userId)
    .where('status', '!=', 'ended')
    .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
}

export function selectMovements(
  db: Db,
  agentUserId: string,
): SelectQueryBuilder<Tables, 'agentMovements', NamedMovement> {
  return db
    .selectFrom('agentMovements')
    .selectAll()
    .select(sql<string | null>`(select name from users where id = customer_id)`.as('customerName'))
    .where('agentUserId', '=', agentUserId);
}

export function toMovement(row: NamedMovement): WithDates<AgentMovement> {
  const { customerName, kind, recordId } = row;
  return {
    ...row,
    customerName: customerName && maskName(customerName),
    cashOutId: kind === 'pickup' ? recordId : null,
  };
}

export async function daySheetOf(trx: Db, userId: string, day: string): Promise<DaySheet> {
  const { opening, closing } = await periodTotals(trx, account.float(userId), day, day);
  const counter = await trx
    .selectFrom('agentMovements')
    .select([
      sql<number>`coalesce(-sum(change) filter (where kind = 'deposit'), 0)`.as('deposits'),
      sql<number>`count(*) filter (where kind = 'deposit')`.as('depositCount'),
      sql<number>`coalesce(sum(change) filter (where kind = 'pickup'), 0)`.as('pickups'),
      sql<number>`count(*) filter (where kind = 'pickup')`.as('pickupCount'),
    ])
    .where((eb) => eb.and({ agentUserId: userId, day }))
    .executeTakeFirstOrThrow();
  const otherChanges = closing - opening + counter.deposits - counter.pickups;
  return { day, opening, ...counter, otherChanges, closing };
}
