import { UNDECIDED_STATUSES } from '@lcs/contracts/api/mistakes';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { PersonalData } from '../../core/identity/public';
import {
  forgetTypedPhones,
  walkReceipts,
  walletAccounts,
  type ReceiptSource,
} from '../../core/payments/public';
import type { Db } from '../../platform/database/tables';

/** Without the numbers that were paid, which are other people's. */
async function* ownReceipts(source: ReceiptSource, userId: string): AsyncGenerator<unknown> {
  for await (const receipt of walkReceipts(source, userId, {}, 'asc'))
    yield omit(receipt, ['paidTo']);
}

function exportWallet(source: ReceiptSource, userId: string): unknown {
  const { db } = source;
  const requests = db
    .selectFrom('paymentRequests')
    .select(['id', 'amount', 'note', 'status', 'transactionId', 'createdAt']);
  // Each side gets its own words, and not what the other told staff.
  const mistakes = db
    .selectFrom('mistakes')
    .select(['transactionId', 'kind', 'status', 'dismissalReason', 'createdAt']);
  return {
    transactions: ownReceipts(source, userId),
    requestsSent: requests.where('askerId', '=', userId),
    requestsReceived: requests.where('payerId', '=', userId),
    mistakesReported: mistakes.select('explanation').where('senderId', '=', userId),
    mistakesAnswered: mistakes.select('objection').where('recipientId', '=', userId),
  };
}

/** An undecided report counts too: its money may yet come back to this wallet. */
async function holdsMoney(db: Db, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select from accounts where id = any(${walletAccounts(userId)}::text[]) and balance > 0
    union all
    select from mistakes where sender_id = ${userId} and status = any(${UNDECIDED_STATUSES}::text[])`.execute(
    db,
  );
  return rows.length > 0;
}

export const walletData = (context: Context): PersonalData => ({
  section: 'wallet',
  tables: {
    accounts: 'kept',
    transactions: 'kept',
    entries: 'kept',
    paymentKeys: 'kept',
    transfers: 'kept',
    mistakes: 'kept',
    paymentRequests: 'erased',
    // The user's own is erased. Other people's repeat the ledger's notes, without the name.
    historyIndex: 'kept',
  },
  export: (db, userId) => exportWallet({ ...context, db }, userId),
  holdsMoney,
  async hide(trx, userId) {
    await forgetTypedPhones(trx, userId);
    await trx
      .updateTable('paymentRequests')
      .set({ status: 'cancelled' })
      .where('status', '=', 'pending')
      .where((eb) => eb('askerId', '=', userId).or('payerId', '=', userId))
      .execute();
    await trx
      .updateTable('paymentRequests')
      .set({ note: null })
      .where('askerId', '=', userId)
      .execute();
  },
  async erase(trx, userId) {
    await trx.deleteFrom('historyIndex').where('userId', '=', userId).execute();
    await trx
      .deleteFrom('paymentRequests')
      .where((eb) => eb('askerId', '=', userId).or('payerId', '=', userId))
      .execute();
  },
});
