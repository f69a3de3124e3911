import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { areBlocked } from '../../core/identity/public';
import { noticeEffects } from '../../core/notices/public';
import { findReceipt, pay } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { settleKey } from '../../ledger/keys';
import { move, type Posting } from '../../ledger/posting';
import { limitedRecipientFinder } from './recipients';

export function transferPosting(
  sender: Person,
  toId: string,
  amount: number,
  note: string | null,
): Posting {
  const params = { amount, name: sender.name, personId: sender.id };
  return {
    type: 'transfer',
    toId,
    amount,
    note,
    legs: move(amount, account.balance(sender.id), account.balance(toId)),
    effects: ({ id, createdAt }) =>
      noticeEffects(
        { userId: toId, kind: 'money_received', params, link: links.receipt(id) },
        createdAt,
      ),
  };
}

export function addTransfers(context: Context): void {
  const { http, db } = context;
  const findRecipient = limitedRecipientFinder(context);

  http.handle(walletRoutes.transfer, async (call) => {
    const { to, amount, note } = call.body;
    let counterparty: Person | undefined;
    const transaction = await pay(context, call, async (sender) => {
      const recipient = await findRecipient(sender.id, to);
      counterparty = recipient;
      // Money passes between people who have blocked each other; words do not.
      const carriesNote = note && !(await areBlocked(db, sender.id, recipient.id));
      return transferPosting(sender, recipient.id, amount, carriesNote ? note : null);
    });
    // Only a replay has to read its receipt back.
    return counterparty?.id === transaction.toId
      ? { ...transaction, change: -amount, status: 'done' as const, counterparty }
      : findReceipt(context, call.viewer.id, transaction.id);
  });

  http.handle(
    walletRoutes.settle,
    async ({ viewer, params }) => {
      const landed = await settleKey(db, { userId: viewer.id, key: params.key });
      return { transaction: landed && (await findReceipt(context, viewer.id, landed.id)) };
    },
    { limit: { max: 120, perSec: 60 } },
  );
}
