import type { Db } from '../platform/database/tables';

/** Account ids. All balances sum to zero. */
export const account = {
  balance: (userId: string): string => `balance:${userId}`,
  gifts: (userId: string): string => `gifts:${userId}`,
  /** An agent's working money, which is no part of their wallet. */
  float: (userId: string): string => `float:${userId}`,
  escrow: (projectId: string): string => `escrow:${projectId}`,
  heldCashOuts: 'held',
  revenue: 'revenue',
  /** The other side of money that enters or leaves through a partner. It is what they hold, negated. */
  partner: (partnerId: string | null): string => (partnerId ? `bank:${partnerId}` : 'bank'),
  /** The same, until a statement shows which partner it went through. */
  bank: 'bank',
  /** Statement lines that staff have yet to explain. */
  suspenseCredits: 'suspense',
  suspenseDebits: 'bank:unexplained',
  /** What the service itself put into its banks, less their charges. */
  ownMoney: 'bank:own',
} as const;

/** Only the banks' side of the books may be. The database holds the same rule. */
export function mayBeNegative(accountId: string): boolean {
  return accountId.startsWith(account.bank);
}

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
