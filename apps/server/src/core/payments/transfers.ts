import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { sql } from 'kysely';
import { account } from '../../ledger/accounts';
import { move, type Posting } from '../../ledger/posting';
import type { TransactionRow } from '../../ledger/tables';
import type { Db } from '../../platform/database/tables';
import { newRow, type Effect } from '../../platform/effects';
import { noticeEffects, type NoticeDraft } from '../notices/public';
import type { ReceiptDescriber } from './receipts';
import type { Recipient } from './recipients';
import type { TransferRow } from './tables';

interface TransferOrder extends Pick<TransferRow, 'typedPhone' | 'isAskedFor'> {
  sender: Person;
  recipient: Pick<Recipient, 'id' | 'name' | 'isBlocked'>;
  amount: number;
  note: string | null;
}

type PaymentNotice = 'money_sent' | 'money_received' | 'money_refunded';

/** Unread ones of a kind about the same person become one line, so that nobody can flood an inbox. */
export function paymentNotice(
  userId: string,
  kind: PaymentNotice,
  { id: personId, name }: Person,
  { id, amount }: Pick<TransactionRow, 'id' | 'amount'>,
): NoticeDraft {
  return {
    userId,
    kind,
    params: { amount, name, personId },
    link: links.receipt(id),
    merge: { key: `${kind}:${personId}`, kind: `${kind}_many`, link: links.history() },
  };
}

export function transferPosting(order: TransferOrder): Posting {
  const { sender, recipient, amount, typedPhone, isAskedFor } = order;
  const [fromId, toId] = [sender.id, recipient.id];
  return {
    type: 'transfer',
    toId,
    amount,
    note: recipient.isBlocked ? null : order.note,
    legs: move(amount, account.balance(fromId), account.balance(toId)),
    effects({ id, createdAt }) {
      const tell = (userId: string, kind: PaymentNotice, other: Person): Effect[] =>
        noticeEffects(paymentNotice(userId, kind, other, { id, amount }), createdAt);
      return [
        newRow('transfers', { id, fromId, toId, typedPhone, isAskedFor }),
        ...tell(fromId, 'money_sent', recipient),
        ...(recipient.isBlocked ? [] : tell(toId, 'money_received', sender)),
      ];
    },
  };
}

/** Only the sender is told which number was paid. */
export const describeTransfers: ReceiptDescriber = (db, ids, userId) =>
  db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'toId')
    .select(['transfers.id', sql<string>`coalesce(typed_phone, wallet_number)`.as('paidTo')])
    .where(sql<boolean>`transfers.id = any(${ids}::uuid[])`)
    .where('fromId', '=', userId)
    .execute();

/** The numbers that this user typed, and their own wherever others typed it. */
export async function forgetTypedPhones(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('transfers')
    .set({ typedPhone: null })
    .where((eb) => eb.or({ fromId: userId, toId: userId }))
    .where('typedPhone', 'is not', null)
    .execute();
}
