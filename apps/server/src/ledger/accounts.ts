import type { Db } from '../platform/database/tables';

/** Account ids. All balances sum to zero, and only the bank's may be negative. */
export const account = {
  balance: (userId: string): string => `balance:${userId}`,
  gifts: (userId: string): string => `gifts:${userId}`,
  escrow: (projectId: string): string => `escrow:${projectId}`,
  heldCashOuts: 'held',
  revenue: 'revenue',
  /** The other side of all money that enters or leaves the platform. */
  bank: 'bank',
} as const;

const WALLET_FIELDS: Record<string, 'balance' | 'giftBalance' | undefined> = {
  balance: 'balance',
  gifts: 'giftBalance',
};

/** Whose wallet an account is part of, if anyone's. */
export function walletPartOf(
  accountId: string,
): { userId: string; field: 'balance' | 'giftBalance' } | undefined {
  const [kind = '', userId = ''] = accountId.split(':');
  const field = WALLET_FIELDS[kind];
  return field && { userId, field };
}

export async function openAccounts(db: Db, ids: string[]): Promise<void> {
  await db
    .insertInto('accounts')
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
