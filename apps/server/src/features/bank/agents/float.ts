import { agentUpdated, staffAgentRoutes } from '@lcs/contracts/api/agents';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import { noticeEffects } from '../../../core/notices/public';
import { account } from '../../../ledger/accounts';
import type { TransactionRow } from '../../../ledger/tables';
import type { Db } from '../../../platform/database/tables';
import { applyEffects, newRow } from '../../../platform/effects';
import { newId } from '../../../platform/ids';
import type { Signal } from '../../../platform/realtime/bus';
import { staffRefresh, toUser } from '../../../platform/realtime/frames';
import type { Movement } from '../movement';
import type { AgentRow, FloatMovementRow } from './tables';

export function agentSignals(userId: string): Signal[] {
  return [toUser(userId, agentUpdated, {}), staffRefresh(staffAgentRoutes.list)];
}

export function findAgent(db: Db, by: { id: string } | { userId: string }): Promise<AgentRow> {
  return db
    .selectFrom('agents')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirstOrThrow(notFound);
}

/** Every posting that touches a float calls this, so that the day sheet adds up. */
export async function recordFloat(
  { bus, clock }: Context,
  trx: Db,
  { id, ref }: Pick<TransactionRow, 'id' | 'ref'>,
  agentUserId: string,
  movement: Pick<FloatMovementRow, 'kind' | 'change'> &
    Partial<Pick<FloatMovementRow, 'customerId' | 'recordId'>>,
): Promise<void> {
  const createdAt = clock.now();
  const row = { id, ref, agentUserId, ...movement, day: libyanDay(createdAt), createdAt };
  // Money can come back after an agent was ended, and staff must then be able to pay it out.
  if (movement.change > 0)
    await trx
      .updateTable('agents')
      .set({ status: 'suspended' })
      .where((eb) => eb.and({ userId: agentUserId, status: 'ended' }))
      .execute();
  await applyEffects(bus, trx, [newRow('agentMovements', row), ...agentSignals(agentUserId)]);
}

/** Credits float against a deposit at a bank. */
export function floatCredit(context: Context, userId: string, amount: number): Movement {
  const id = newId();
  const link = links.agentMovement(id);
  return {
    legs: [[account.float(userId), amount]],
    entries: [{ kind: 'float', amount, recordId: id, userId }],
    posting: { id, type: 'float', toId: userId, amount, link },
    effects: (now) =>
      noticeEffects({ userId, kind: 'float_credited', params: { amount }, link }, now),
    async apply(trx, transaction) {
      // Ending an agent takes the float's lock, which is held here.
      if ((await findAgent(trx, { userId })).status === 'ended') throw new Refusal('conflict');
      await recordFloat(context, trx, transaction, userId, { kind: 'float_in', change: amount });
    },
  };
}
