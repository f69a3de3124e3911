import { isUndecided, mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { MAX_TRANSFERS_A_DAY, walletRoutes } from '@lcs/contracts/api/wallet';
import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { areBlocked, cancelApproval } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import {
  findReceipt,
  pay,
  paymentNotice,
  type PaymentCall,
  type Receipt,
} from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { move, type Posting } from '../../ledger/posting';
import type { TransactionRow } from '../../ledger/tables';
import type { Db } from '../../platform/database/tables';
import { advanceCase, cases, REVERSAL, type Case } from './mistakeCases';
import type { MistakeRow } from './tables';

type Transfer = Pick<MistakeRow, 'transactionId' | 'senderId' | 'recipientId'>;

/** The linked opposite of a transfer, or of part of it. The ledger keeps all of them within it. */
export function returnPosting(
  { transactionId, senderId, recipientId }: Transfer,
  amount: number,
): Posting {
  return {
    type: 'reversal',
    fromId: recipientId,
    toId: senderId,
    amount,
    reversesId: transactionId,
    link: links.receipt(transactionId),
    legs: move(amount, account.balance(recipientId), account.balance(senderId)),
  };
}

function caseOn(db: Db, transactionId: string): Promise<Case | undefined> {
  return cases(db).where('transactionId', '=', transactionId).executeTakeFirst();
}

/** Money that goes back counts toward the transfer's report, even one made a moment ago. */
async function afterRefund(
  context: Context,
  trx: Db,
  payer: Person,
  { transactionId, senderId }: Transfer,
  { id, amount }: TransactionRow,
): Promise<void> {
  const mistake = await caseOn(trx, transactionId);
  if (mistake && isUndecided(mistake)) {
    const returned = mistake.returned + amount;
    // The figures that staff proposed are no longer the case's.
    await cancelApproval(context, trx, REVERSAL, mistake.id);
    await advanceCase(context, trx, mistake.id, {
      to: { returned, reversalId: id, ...(returned === mistake.amount && { status: 'returned' }) },
      tell: { senderId: 'mistake_refunded' },
      params: { amount },
    });
  } else if (!(await areBlocked(trx, payer.id, senderId))) {
    await notify(context, trx, paymentNotice(senderId, 'money_refunded', payer, { id, amount }));
  }
}

async function refund(
  context: Context,
  call: PaymentCall & { params: { id: string } },
  amountOf: (original: Receipt) => number | Promise<number>,
): Promise<Receipt> {
  const { id } = await pay(
    context,
    call,
    async (payer) => {
      const original = await findReceipt(context, payer.id, call.params.id);
      const amount = await amountOf(original);
      const { type, fromId: senderId, toId } = original;
      if (type !== 'transfer' || toId !== payer.id || !senderId) throw new Refusal('forbidden');
      const transfer = { transactionId: original.id, senderId, recipientId: payer.id };
      return {
        ...returnPosting(transfer, amount),
        alongside: (trx, reversal) => afterRefund(context, trx, payer, transfer, reversal),
      };
    },
    // It can only go back where it came from, and may be more than the recipient's own limit.
    { dailyLimit: null, maxPerDay: MAX_TRANSFERS_A_DAY },
  );
  return findReceipt(context, call.viewer.id, id);
}

export function addRefunds(context: Context): void {
  const { http, db } = context;

  http.handle(walletRoutes.refund, (call) => refund(context, call, () => call.body.amount));

  http.handle(mistakeRoutes.giveBack, (call) =>
    refund(context, call, async ({ id }) => {
      const mistake = await caseOn(db, id);
      if (mistake?.recipientId !== call.viewer.id) throw notFound();
      if (!isUndecided(mistake)) throw new Refusal('conflict');
      return call.body.amount ?? mistake.amount - mistake.returned;
    }),
  );
}
