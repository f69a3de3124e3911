import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { UNCHECKED_TOPUPS } from '@lcs/contracts/rules/funding';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { admitLateMoney, audit } from '../../core/identity/public';
import { noticeEffects } from '../../core/notices/public';
import { account } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import type { Db } from '../../platform/database/tables';
import { changeTopUp } from './changes';
import type { TopUpRow } from './tables';

/** What an operator read on the bank's statement. */
export interface Deposit {
  arrivedAmount: number;
  bankRef: string;
  enteredBy: string;
  arrivedAt: Date;
}

class NeedsSecondOperator extends Error {}

async function creditedOn(
  trx: Db,
  day: string,
  column: 'userId' | 'enteredBy',
  id: string,
): Promise<number> {
  const { total } = await trx
    .selectFrom('topups')
    .select(sql<number>`coalesce(sum(arrived_amount), 0)::bigint`.as('total'))
    .where(column, '=', id)
    .where('creditedDay', '=', day)
    .executeTakeFirstOrThrow();
  return total;
}

/** Credits a deposit. `approvedBy` is the second operator, without whom the thresholds apply. */
export async function creditDeposit(
  context: Context,
  topUp: TopUpRow,
  deposit: Deposit,
  approvedBy?: string,
): Promise<void> {
  const { userId } = topUp;
  const { arrivedAmount: amount, bankRef, enteredBy } = deposit;
  const link = links.topUp(topUp.id);
  await context.ledger.post({
    type: 'topup',
    toId: userId,
    amount,
    link,
    legs: move(amount, account.bank, account.balance(userId)),
    effects: ({ createdAt }) =>
      noticeEffects({ userId, kind: 'topup_credited', params: { amount }, link }, createdAt),
    // Every top-up holds the bank account's lock here, so the day's totals cannot be raced.
    async alongside(trx, { id: transactionId, createdAt: creditedAt }) {
      await admitLateMoney(trx, userId);
      await audit(context.clock, trx, {
        operatorId: approvedBy ?? enteredBy,
        action: approvedBy ? 'topup.approve' : 'topup.credit',
        targetId: topUp.id,
        subjectIds: approvedBy ? [userId, enteredBy] : [userId],
        details: { userId, amount, bankRef },
      });
      const creditedDay = libyanDay(creditedAt);
      const credited = { status: 'credited', transactionId, creditedAt, creditedDay } as const;
      await changeTopUp(context, trx, topUp, { ...deposit, ...credited });
      if (approvedBy) return;
      if (
        (await creditedOn(trx, creditedDay, 'userId', userId)) > UNCHECKED_TOPUPS.toOneUser ||
        (await creditedOn(trx, creditedDay, 'enteredBy', enteredBy)) >
          UNCHECKED_TOPUPS.byOneOperator
      )
        throw new NeedsSecondOperator();
    },
  });
}

/** Credits a deposit at once, or leaves it for a second operator with its bank reference taken. */
export async function enterDeposit(
  context: Context,
  topUp: TopUpRow,
  deposit: Deposit,
): Promise<void> {
  try {
    await creditDeposit(context, topUp, deposit);
  } catch (error) {
    if (!(error instanceof NeedsSecondOperator)) throw error;
    await context.db.transaction().execute(async (trx) => {
      await changeTopUp(context, trx, topUp, { ...deposit, status: 'awaiting_approval' });
      await audit(context.clock, trx, {
        operatorId: deposit.enteredBy,
        action: 'topup.enter',
        targetId: topUp.id,
        details: { userId: topUp.userId, amount: deposit.arrivedAmount, bankRef: deposit.bankRef },
      });
    });
  }
}
