import { staffAgentRoutes, type StaffAgent } from '@lcs/contracts/api/agents';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { AGENT_DAILY_LIMIT } from '@lcs/contracts/rules/funding';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import { audit, cancelApproval, findUser, propose } from '../../../core/identity/public';
import { notify } from '../../../core/notices/public';
import { account, openAccounts } from '../../../ledger/accounts';
import { paginateCounted } from '../../../platform/database/staffLists';
import type { Db, Tables } from '../../../platform/database/tables';
import { newId, randomReference } from '../../../platform/ids';
import { creditByHand } from '../byHand';
import { fact } from '../facts';
import { findPartner } from '../partners/records';
import { customerOfRow, findCustomer, SLIP_REFERENCE_LENGTH } from '../slips';
import { floatApproval, floatPayoutApproval } from './approvals';
import { agentSignals, findAgent, floatCredit } from './float';
import { selectAgents } from './records';
import type { AgentRow } from './tables';

const NOTICES: Record<AgentRow['status'], NoticeKind> = {
  active: 'agent_appointed',
  suspended: 'agent_suspended',
  ended: 'agent_ended',
};

const isCreditWaiting = sql<boolean>`exists (select from approvals
  where kind = ${floatApproval.name} and target_id = agents.id::text and status = 'pending')`;

/** Waits for the float's payments that are being written, so that none lands after the change. */
async function lockFloat(trx: Db, userId: string): Promise<number> {
  const { balance } = await trx
    .selectFrom('accounts')
    .select('balance')
    .where('id', '=', account.float(userId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return balance;
}

async function hasPayoutUnderWay(trx: Db, userId: string): Promise<boolean> {
  const open = await trx
    .selectFrom('cashouts')
    .select('id')
    .where((eb) => eb.and({ userId, source: 'float', status: 'approved' }))
    .executeTakeFirst();
  return open !== undefined;
}

async function changeAgent(
  context: Context,
  trx: Db,
  { id, userId, status: before }: AgentRow,
  { operatorId, action }: { operatorId: string; action: string },
  changes: Partial<AgentRow>,
): Promise<void> {
  const details = { userId, ...changes };
  await audit(context.clock, trx, {
    operatorId,
    action,
    targetId: id,
    subjectIds: [userId],
    details,
  });
  await trx
    .updateTable('agents')
    .set(changes)
    .where((eb) => eb.and({ id, status: before }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  await context.bus.send(trx, agentSignals(userId));
  const { status = before, reason } = changes;
  if (status === before) return;
  const link = status === 'ended' ? undefined : links.agent();
  await notify(context, trx, {
    userId,
    kind: NOTICES[status],
    params: reason ? { reason } : {},
    link,
  });
}

/** A user has one record for good, so that their float and its reference never change. */
async function recordFor(
  { clock }: Context,
  trx: Db,
  userId: string,
  partnerId: string,
): Promise<AgentRow> {
  await openAccounts(trx, [account.float(userId)]);
  await lockFloat(trx, userId);
  await trx
    .insertInto('agents')
    .values({
      id: newId(),
      userId,
      partnerId,
      ref: randomReference(SLIP_REFERENCE_LENGTH),
      status: 'ended',
      dailyLimit: AGENT_DAILY_LIMIT,
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return findAgent(trx, { userId });
}

export function addStaffAgents(context: Context): void {
  const { http, db } = context;
  const agents = (): SelectQueryBuilder<Tables, 'agents', AgentRow & StaffAgent> =>
    selectAgents(context).select([customerOfRow, isCreditWaiting.as('isCreditWaiting')]);
  const find = (id: string): Promise<AgentRow & StaffAgent> =>
    agents().where('id', '=', id).executeTakeFirstOrThrow(notFound);

  async function decide(
    id: string,
    act: (trx: Db, agent: AgentRow, float: number) => Promise<void>,
  ): Promise<StaffAgent> {
    const agent = await findAgent(db, { id });
    if (agent.status === 'ended') throw new Refusal('conflict');
    await db
      .transaction()
      .execute(async (trx) => act(trx, agent, await lockFloat(trx, agent.userId)));
    return find(id);
  }

  http.handle(staffAgentRoutes.list, ({ query: { status, ...page } }) =>
    paginateCounted(status ? agents().where('status', '=', status) : agents(), page),
  );

  http.handle(staffAgentRoutes.one, ({ params }) => find(params.id));

  http.handle(staffAgentRoutes.appoint, async ({ viewer, body }) => {
    const { partnerId, userId, to = '', dailyLimit } = body;
    const user = await (userId ? findUser(db, userId) : findCustomer(db, to));
    if (user.kycStatus !== 'verified' || user.status !== 'active')
      throw new Refusal('agent_unverified');
    if ((await findPartner(db, partnerId)).removedAt) throw notFound();
    const id = await db.transaction().execute(async (trx) => {
      const agent = await recordFor(context, trx, user.id, partnerId);
      if (agent.status !== 'ended' && agent.partnerId !== partnerId)
        throw new Refusal('already_agent');
      const by = { operatorId: viewer.id, action: 'agent.appoint' };
      await changeAgent(context, trx, agent, by, {
        status: 'active',
        reason: null,
        partnerId,
        dailyLimit,
      });
      return agent.id;
    });
    return find(id);
  });

  http.handle(staffAgentRoutes.setLimit, ({ viewer, params, body }) =>
    decide(params.id, (trx, agent) =>
      changeAgent(context, trx, agent, { operatorId: viewer.id, action: 'agent.limit' }, body),
    ),
  );

  http.handle(staffAgentRoutes.suspend, ({ viewer, params, body }) =>
    decide(params.id, (trx, agent) => {
      const by = { operatorId: viewer.id, action: 'agent.suspend' };
      return changeAgent(context, trx, agent, by, { status: 'suspended', ...body });
    }),
  );

  http.handle(staffAgentRoutes.end, ({ viewer, params, body }) =>
    decide(params.id, async (trx, agent, float) => {
      if (float > 0 || (await hasPayoutUnderWay(trx, agent.userId)))
        throw new Refusal('agent_has_float');
      for (const kind of [floatApproval, floatPayoutApproval])
        await cancelApproval(context, trx, kind, agent.id);
      const by = { operatorId: viewer.id, action: 'agent.end' };
      await changeAgent(context, trx, agent, by, { status: 'ended', ...body });
    }),
  );

  http.handle(staffAgentRoutes.creditFloat, async ({ viewer, params, body: arrival }) => {
    const { id, userId, status } = await findAgent(db, params);
    if (status === 'ended') throw new Refusal('conflict');
    await creditByHand(context, {
      kind: floatApproval,
      targetId: id,
      userId,
      operatorId: viewer.id,
      arrival,
      movement: floatCredit(context, userId, arrival.amount),
      onProposed: (trx) => context.bus.send(trx, agentSignals(userId)),
    });
    return find(id);
  });

  http.handle(staffAgentRoutes.payOutFloat, async ({ viewer, params, body }) => {
    const { id, userId, float, customer } = await find(params.id);
    if (body.amount > float) throw new Refusal('insufficient_balance');
    const approvalId = await db.transaction().execute((trx) =>
      propose(context, trx, floatPayoutApproval, {
        proposerId: viewer.id,
        targetId: id,
        subjectIds: [userId],
        details: body,
        facts: [
          fact.person('agent', customer),
          fact.amount('amount', body.amount),
          fact.text('iban', body.iban),
          fact.text('accountName', body.accountName),
        ],
      }),
    );
    return { approvalId };
  });
}
