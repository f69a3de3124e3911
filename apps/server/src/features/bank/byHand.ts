import type { Fact } from '@lcs/contracts/api/staff';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { bankRefKey, UNCHECKED_TOPUPS } from '@lcs/contracts/rules/funding';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { audit, findUser, propose, type ApprovalKind } from '../../core/identity/public';
import type { Db } from '../../platform/database/tables';
import { fact } from './facts';
import { claimBankRef, lockReferences, postMovement, type Movement } from './movement';
import { findPartner } from './partners/records';

/** Money that an operator saw arrive at a bank. */
export interface Arrival {
  amount: number;
  bankRef: string;
  partnerId?: string;
}

/** A credit of a top-up or of float on one operator's word. */
export interface HandCredit {
  kind: ApprovalKind<Arrival>;
  targetId: string;
  userId: string;
  operatorId: string;
  arrival: Arrival;
  movement: Movement;
  /** More than this waits for a second operator. */
  asked?: number;
  /** Marks the record as waiting. */
  onProposed?: (trx: Db) => Promise<unknown>;
}

class NeedsSecondOperator extends Error {}

async function isPastThresholds(
  trx: Db,
  day: string,
  { userId, operatorId }: HandCredit,
): Promise<boolean> {
  const totalOf = (column: string, id: string): unknown => sql`(select coalesce(sum(amount), 0)
    from bank_entries where ${sql.ref(column)} = ${id} and entered_day = ${day}
      and entered_by is not null and kind in ('topup', 'float'))`;
  const { rows } = await sql<{ isPast: boolean }>`select
    ${totalOf('user_id', userId)} > ${UNCHECKED_TOPUPS.toOneUser}
    or ${totalOf('entered_by', operatorId)} > ${UNCHECKED_TOPUPS.byOneOperator} as is_past`.execute(
    trx,
  );
  return rows[0]?.isPast ?? true;
}

function creditAtOnce(context: Context, credit: HandCredit): Promise<void> {
  const { kind, targetId, userId, operatorId, arrival, movement } = credit;
  return postMovement(
    context,
    movement,
    { ...arrival, enteredBy: operatorId },
    {
      async before(trx) {
        await audit(context.clock, trx, {
          operatorId,
          action: `${kind.name}.credit`,
          targetId,
          subjectIds: [userId],
          details: { userId, ...arrival },
        });
        await claimBankRef(trx, arrival.bankRef, true);
      },
      // The references' lock is still held, so the day's totals cannot be raced.
      async after(trx) {
        if (await isPastThresholds(trx, libyanDay(context.clock.now()), credit))
          throw new NeedsSecondOperator();
      },
    },
  );
}

function askSecondOperator(context: Context, credit: HandCredit, more: Fact[]): Promise<void> {
  const { kind, targetId, userId, operatorId, arrival, asked } = credit;
  return context.db.transaction().execute(async (trx) => {
    await claimBankRef(trx, arrival.bankRef, true, targetId);
    await credit.onProposed?.(trx);
    const details = { ...arrival, refKey: bankRefKey(arrival.bankRef) };
    await propose(context, trx, kind, {
      proposerId: operatorId,
      targetId,
      subjectIds: [userId],
      details,
      facts: [
        fact.person('customer', await findUser(trx, userId)),
        fact.amount('amount', arrival.amount),
        ...(asked === undefined ? [] : [fact.amount('asked', asked)]),
        fact.text('bankRef', arrival.bankRef),
        ...more,
      ],
    });
  });
}

/** Credits at once, or leaves it for a second operator with its bank reference taken. */
export async function creditByHand(context: Context, credit: HandCredit): Promise<void> {
  const { amount, partnerId } = credit.arrival;
  const more = partnerId ? [fact.partner(await findPartner(context.db, partnerId))] : [];
  if (amount > (credit.asked ?? amount)) return askSecondOperator(context, credit, more);
  await creditAtOnce(context, credit).catch((error: unknown) => {
    if (!(error instanceof NeedsSecondOperator)) throw error;
    return askSecondOperator(context, credit, more);
  });
}

/** Posts what one operator entered and another has approved. */
export function postApproved(
  context: Context,
  movement: Movement,
  { amount, bankRef, partnerId }: Arrival,
  approved: { targetId: string; proposerId: string; record(trx: Db): Promise<void> },
): Promise<void> {
  return postMovement(
    context,
    movement,
    { bankRef, partnerId, enteredBy: approved.proposerId },
    {
      async before(trx) {
        await lockReferences(trx);
        await approved.record(trx);
        await claimBankRef(trx, bankRef, amount > 0);
      },
    },
  );
}
