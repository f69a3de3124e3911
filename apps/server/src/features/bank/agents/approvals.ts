import { links } from '@lcs/contracts/links';
import type { Context } from '../../../context';
import {
  cancelApproval,
  findPendingApproval,
  type ApprovalKind,
} from '../../../core/identity/public';
import { account } from '../../../ledger/accounts';
import { move } from '../../../ledger/posting';
import { newRow } from '../../../platform/effects';
import { newId } from '../../../platform/ids';
import { postApproved, type Arrival } from '../byHand';
import { cashOutSignals } from '../cashouts/lifecycle';
import { assertNotFrozen } from '../cashouts/records';
import { together, type Movement } from '../movement';
import { agentSignals, findAgent, floatCredit, recordFloat } from './float';

export const floatApproval: ApprovalKind<Arrival> = {
  name: 'float',
  title: { en: "Credit an agent's float", ar: 'إضافة إلى عهدة وكيل' },
  desk: 'finance',
  async carryOut(context, approved) {
    const { targetId, details } = approved;
    const { userId } = await findAgent(context.db, { id: targetId });
    await postApproved(context, floatCredit(context, userId, details.amount), details, approved);
  },
  onRejected: ({ bus }, trx, { subjectIds }) => bus.send(trx, subjectIds.flatMap(agentSignals)),
};

/** Credits float from a statement, in place of any credit by hand of that amount that waits. */
export function floatFromBank(context: Context, userId: string, amount: number): Movement {
  return together(floatCredit(context, userId, amount), {
    legs: [],
    entries: [],
    async apply(trx) {
      const { id } = await findAgent(trx, { userId });
      const waiting = await findPendingApproval(trx, floatApproval, id);
      if ((waiting?.details as Arrival | undefined)?.amount === amount)
        await cancelApproval(context, trx, floatApproval, id);
    },
  });
}

/** It becomes an approved bank cash-out, which is then paid, or refunded, like any other. */
export const floatPayoutApproval: ApprovalKind<{
  amount: number;
  iban: string;
  accountName: string;
}> = {
  name: 'float.payout',
  title: { en: "Pay an agent's float back", ar: 'ردّ عهدة وكيل' },
  desk: 'finance',
  async carryOut(context, { targetId, details, approverId, record }) {
    const { userId } = await findAgent(context.db, { id: targetId });
    const { amount } = details;
    const id = newId();
    await context.ledger.post({
      id,
      type: 'cashout',
      fromId: userId,
      amount,
      link: links.cashOut(id),
      legs: move(amount, account.float(userId), account.heldCashOuts),
      effects: ({ ref, createdAt }) => [
        newRow('cashouts', {
          ...details,
          id,
          userId,
          ref,
          method: 'bank',
          source: 'float',
          status: 'approved',
          approvedBy: approverId,
          approvedAt: createdAt,
          createdAt,
        }),
        ...cashOutSignals({ id, userId }),
      ],
      async alongside(trx, transaction) {
        await record(trx);
        await assertNotFrozen(context, trx, { userId });
        await recordFloat(context, trx, transaction, userId, {
          kind: 'float_out',
          change: -amount,
        });
      },
    });
  },
};
