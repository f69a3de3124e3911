import type { Db } from '../platform/database/tables';
import { account } from './accounts';

/**
 * Waits for the postings that are being written to a user's wallet, and holds off later ones until
 * the transaction ends. Call it before locking any other row, or on its own after a commit.
 */
export async function lockWallet(db: Db, userId: string): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', [account.balance(userId), account.gifts(userId)])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
