import type { Wallet } from '@lcs/contracts/api/security';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { dailyLimitFor } from '@lcs/contracts/rules/money';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { spentOn } from '../../ledger/book';
import type { WithDates } from '../../platform/http/handler';

export async function walletSummary(
  { db, clock }: Context,
  userId: string,
): Promise<WithDates<Wallet>> {
  const row = await db
    .selectFrom(['wallets', 'users', 'accounts as main', 'accounts as gifts'])
    .select([
      'pinHash',
      'frozenUntil',
      'kycStatus',
      'main.balance',
      'main.spent',
      'main.spentDay',
      'gifts.balance as giftBalance',
    ])
    .where('wallets.userId', '=', userId)
    .where('users.id', '=', userId)
    .where('main.id', '=', account.balance(userId))
    .where('gifts.id', '=', account.gifts(userId))
    .executeTakeFirstOrThrow();
  const frozen = row.frozenUntil !== null && row.frozenUntil > clock.now();
  return {
    balance: row.balance,
    giftBalance: row.giftBalance,
    frozen,
    frozenUntil: frozen ? row.frozenUntil : null,
    dailyLimit: dailyLimitFor(row.kycStatus),
    spentToday: spentOn(libyanDay(clock.now()), row),
    hasPin: row.pinHash !== null,
  };
}
