import { links } from '@lcs/contracts/links';
import { isRefusal, notFound, Refusal } from '@lcs/contracts/refusal';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../../context';
import { findUser } from '../../../core/identity/public';
import { noticeEffects } from '../../../core/notices/public';
import { account } from '../../../ledger/accounts';
import { move, type Posting } from '../../../ledger/posting';
import { findReturnables } from '../../../ledger/returns';
import type { Db } from '../../../platform/database/tables';
import type { Effect } from '../../../platform/effects';
import { recordFloat } from '../agents/float';
import { fact } from '../facts';
import { booksChanged, postMovement, together, type Movement } from '../movement';
import { changeLine, toSuspense } from '../statements/posting';
import { changeTopUp } from '../topups/changes';
import { findTopUp } from '../topups/credit';
import type { Corrector } from './correction';
import type { EntryRow } from './tables';

interface TakeBack {
  amount: number;
  reason: string;
  transactionId: string;
  userId: string;
  /** Set when an agent took the deposit. The money goes back to their float. */
  agentUserId?: string;
}

type RecordApproval = (trx: Db) => Promise<void>;

function creditEntry(db: Db, recordId: string): Promise<EntryRow | undefined> {
  return db
    .selectFrom('bankEntries')
    .selectAll()
    .where('recordId', '=', recordId)
    .where('kind', 'in', ['topup', 'float'])
    .executeTakeFirst();
}

async function findCredit(db: Db, recordId: string): Promise<Omit<TakeBack, 'amount' | 'reason'>> {
  const entry = await creditEntry(db, recordId);
  if (entry?.userId) {
    const topUp = entry.kind === 'topup' ? await findTopUp(db, recordId) : undefined;
    return { userId: entry.userId, transactionId: topUp?.transactionId ?? recordId };
  }
  const { customerId, agentUserId } = await db
    .selectFrom('agentMovements')
    .selectAll()
    .where((eb) => eb.and({ id: recordId, kind: 'deposit' }))
    .$narrowType<{ customerId: string }>()
    .executeTakeFirstOrThrow(notFound);
  return { userId: customerId, transactionId: recordId, agentUserId };
}

function postingOf({ userId, amount, transactionId }: TakeBack): Omit<Posting, 'legs'> {
  return { type: 'correction', fromId: userId, amount, reversesId: transactionId };
}

function noticeOf({ userId, amount, reason }: TakeBack, now: Date): Effect[] {
  const params = { amount, reason };
  return noticeEffects({ userId, kind: 'credit_corrected', params, link: links.wallet() }, now);
}

async function backToFloat(
  context: Context,
  details: TakeBack,
  agentUserId: string,
  record: RecordApproval,
): Promise<void> {
  const { userId: customerId, amount: change, transactionId: recordId } = details;
  await context.ledger.post({
    ...postingOf(details),
    legs: move(change, account.balance(customerId), account.float(agentUserId)),
    effects: ({ createdAt }) => noticeOf(details, createdAt),
    async alongside(trx, transaction) {
      await record(trx);
      const movement = { kind: 'correction', change, customerId, recordId } as const;
      await recordFloat(context, trx, transaction, agentUserId, movement);
    },
  });
}

/** What never reached the bank comes off its account. What did belongs to someone, and waits in suspense. */
async function backToBank(
  context: Context,
  recordId: string,
  details: TakeBack,
  record: RecordApproval,
): Promise<void> {
  const { db } = context;
  const { userId, amount } = details;
  const entry = await creditEntry(db, recordId);
  if (!entry) throw notFound();
  const { day, isCarried, lineId, partnerId, bankRef } = entry;
  const line = lineId
    ? await db
        .selectFrom('bankLines')
        .selectAll()
        .where('id', '=', lineId)
        .executeTakeFirstOrThrow()
    : undefined;
  const overstated = Math.min(amount, line?.excess ?? amount);
  const isFloat = entry.kind === 'float';
  const taken: Movement = {
    legs: [[(isFloat ? account.float : account.balance)(userId), -amount]],
    entries: [
      { kind: 'take_back', amount: -amount, isCredit: true, recordId, userId, day, isCarried },
    ],
    posting: postingOf(details),
    effects: (now) => [...noticeOf(details, now), booksChanged],
    async apply(trx, transaction) {
      await record(trx);
      if ((await creditEntry(trx, recordId))?.lineId !== lineId) throw new Refusal('conflict');
      if (isFloat)
        return recordFloat(context, trx, transaction, userId, {
          kind: 'correction',
          change: -amount,
        });
      const topUp = await findTopUp(trx, recordId);
      await changeTopUp(context, trx, topUp, {
        arrivedAmount: (topUp.arrivedAmount ?? 0) - amount,
      });
    },
  };
  if (!line) return postMovement(context, taken, { partnerId, bankRef });
  const freed = amount - overstated;
  const changes = {
    excess: line.excess - overstated,
    unassigned: line.unassigned + freed,
    ...(freed > 0 && { hint: 'taken_back' as const }),
  };
  const movement = together(taken, toSuspense(line, freed));
  return postMovement(
    context,
    movement,
    { partnerId, bankRef, line },
    {
      before: (trx) => changeLine(trx, line, changes),
    },
  );
}

export const takeBack: Corrector<'take_back', TakeBack> = {
  name: 'correction.take_back',
  title: { en: 'Take back a wrong credit', ar: 'استرجاع إيداع خاطئ' },
  desk: 'finance',
  async prepare(_context, trx, { recordId, amount, reason }) {
    const credit = await findCredit(trx, recordId);
    const returnables = await findReturnables(trx, [credit.transactionId]);
    const remaining = sumBy([...returnables.values()], (returnable) => returnable.remaining);
    if (amount > remaining) throw new Refusal('take_back_too_large', { remaining });
    const { userId, agentUserId } = credit;
    return {
      targetId: recordId,
      subjectIds: agentUserId ? [userId, agentUserId] : [userId],
      details: { ...credit, amount, reason },
      facts: [
        fact.person('customer', await findUser(trx, userId)),
        ...(agentUserId ? [fact.person('agent', await findUser(trx, agentUserId))] : []),
        fact.amount('credited', remaining),
        fact.amount('amount', amount),
      ],
    };
  },
  async carryOut(context, { targetId, details, record }) {
    const { agentUserId } = details;
    const taking = agentUserId
      ? backToFloat(context, details, agentUserId, record)
      : backToBank(context, targetId, details, record);
    await taking.catch((error: unknown) => {
      throw isRefusal(error, 'insufficient_balance') ? new Refusal('take_back_spent') : error;
    });
  },
};
