import { agentRoutes } from '@lcs/contracts/api/agents';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { findUser } from '../../../core/identity/public';
import { noticeEffects } from '../../../core/notices/public';
import { findReceipt, findRecipient, maskName, pay } from '../../../core/payments/public';
import { account } from '../../../ledger/accounts';
import { move, type Posting } from '../../../ledger/posting';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { asLostRace, markPaid } from '../cashouts/lifecycle';
import { forOwner, isCodeOf, isReady, pickupWithCode } from '../cashouts/pickup';
import { assertNotStopped, findCashOut } from '../cashouts/records';
import type { CashOutRow } from '../cashouts/tables';
import { findCustomer } from '../slips';
import { findAgent, recordFloat } from './float';
import { ownAgent } from './records';

/** A counter meets strangers all day, so its limit on them is looser than a person's. */
const CUSTOMER_LIMIT = { max: 100, perSec: 600 };
const PICKUP_LIMIT = { limit: CUSTOMER_LIMIT };
const PAID_PICKUPS_CHECKED = 20;

/** Checked again as a payment commits, under the float's lock, which a suspension also takes. */
async function assertWorking(db: Db, userId: string): Promise<void> {
  if ((await findAgent(db, { userId })).status !== 'active') throw new Refusal('agent_suspended');
}

function depositPosting(context: Context, agentId: string, toId: string, amount: number): Posting {
  return {
    type: 'topup',
    toId,
    amount,
    legs: move(amount, account.float(agentId), account.balance(toId)),
    effects: ({ id, createdAt }) =>
      noticeEffects(
        { userId: toId, kind: 'topup_credited', params: { amount }, link: links.receipt(id) },
        createdAt,
      ),
    async alongside(trx, transaction) {
      await assertWorking(trx, agentId);
      const movement = { kind: 'deposit', change: -amount, customerId: toId } as const;
      await recordFloat(context, trx, transaction, agentId, movement);
    },
  };
}

async function findPickup(
  context: Context,
  agentId: string,
  address: string,
  code: string,
): Promise<CashOutRow> {
  const { db } = context;
  const { id: userId } = await findCustomer(db, address);
  if (userId === agentId) throw new Refusal('own_case');
  const theirs = db
    .selectFrom('cashouts')
    .selectAll()
    .where((eb) => eb.and({ userId, method: 'cash' }))
    .orderBy('id', 'desc');
  const paid = await theirs.where('status', '=', 'paid').limit(PAID_PICKUPS_CHECKED).execute();
  const used = paid.find((row) => isCodeOf(context, row, code));
  if (used)
    throw new Refusal('pickup_paid', { amount: used.amount, paidAt: used.paidAt?.toISOString() });

  const approved = await theirs.where('status', '=', 'approved').execute();
  const ids = approved.filter((row) => isReady(context, row)).map(({ id }) => id);
  if (ids.length === 0) throw new Refusal('no_pickup');
  const pickup = await pickupWithCode(context, ids, agentId, code);
  if (pickup.approvedBy === agentId) throw new Refusal('approver_cannot_pay');
  return pickup;
}

function pickupPosting(context: Context, agentId: string, pickup: CashOutRow): Posting {
  const { amount, userId: customerId } = pickup;
  const id = newId();
  return {
    id,
    type: 'pickup',
    amount,
    link: links.agentMovement(id),
    // A leg of nothing takes the customer's lock, which a freeze also takes.
    legs: {
      ...move(amount, account.heldCashOuts, account.float(agentId)),
      [account.balance(customerId)]: 0,
    },
    async alongside(trx, transaction) {
      await assertWorking(trx, agentId);
      await assertNotStopped(context, trx, pickup);
      await markPaid(context, trx, [pickup], { paidBy: agentId });
      const movement = { kind: 'pickup', change: amount, customerId, recordId: pickup.id } as const;
      await recordFloat(context, trx, transaction, agentId, movement);
    },
  };
}

/** What an agent does with a customer in front of them. */
export function addCounter(context: Context): void {
  const { http, db } = context;
  async function assertServing(userId: string): Promise<void> {
    await ownAgent(context, userId);
    await assertWorking(db, userId);
  }

  http.handle(agentRoutes.lookUp, async ({ viewer, body }) => {
    await assertServing(viewer.id);
    const { name } = await findRecipient(context, viewer.id, body.to, CUSTOMER_LIMIT);
    return { maskedName: maskName(name) };
  });

  http.handle(agentRoutes.deposit, async (call) => {
    const { viewer, body } = call;
    const { dailyLimit } = await ownAgent(context, viewer.id);
    const prepare = async (): Promise<Posting> => {
      await assertWorking(db, viewer.id);
      const customer = await findRecipient(context, viewer.id, body.to, CUSTOMER_LIMIT);
      return depositPosting(context, viewer.id, customer.id, body.amount);
    };
    const { id } = await pay(context, call, prepare, { dailyLimit });
    return findReceipt(context, viewer.id, id);
  });

  http.handle(
    agentRoutes.lookUpPickup,
    async ({ viewer, body }) => {
      await assertServing(viewer.id);
      const pickup = await findPickup(context, viewer.id, body.from, body.pickupCode);
      await assertNotStopped(context, db, pickup);
      return { ...pickup, maskedName: maskName((await findUser(db, pickup.userId)).name) };
    },
    PICKUP_LIMIT,
  );

  http.handle(
    agentRoutes.pickup,
    async (call) => {
      const { viewer, body } = call;
      await ownAgent(context, viewer.id);
      const prepare = async (): Promise<Posting> => {
        await assertWorking(db, viewer.id);
        const pickup = await findPickup(context, viewer.id, body.from, body.pickupCode);
        return pickupPosting(context, viewer.id, pickup);
      };
      const { id } = await pay(context, call, prepare, { dailyLimit: null }).catch(asLostRace);
      const { recordId } = await db
        .selectFrom('agentMovements')
        .select('recordId')
        .where('id', '=', id)
        .$narrowType<{ recordId: string }>()
        .executeTakeFirstOrThrow();
      return forOwner(context, await findCashOut(db, recordId));
    },
    PICKUP_LIMIT,
  );
}
