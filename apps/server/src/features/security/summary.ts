import type { Wallet } from '@lcs/contracts/api/security';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { dailyLimitFor } from '@lcs/contracts/rules/money';
import { PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { spentOn } from '../../ledger/book';
import { secondsUntil } from '../../platform/clock';
import type { WithDates } from '../../platform/http/handler';
import { finishResets, freezesOf, isResetDue, pinLockOf } from './freezes';

export async function walletSummary(context: Context, userId: string): Promise<WithDates<Wallet>> {
  const { db, clock } = context;
  const row = await db
    .selectFrom(['wallets', 'users', 'accounts as main', 'accounts as gifts'])
    .selectAll('wallets')
    .select([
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
  if (isResetDue(row, clock)) {
    await finishResets(context, userId);
    return walletSummary(context, userId);
  }
  const freezes = freezesOf(row, clock);
  const lock = pinLockOf(row, clock);
  return {
    balance: row.balance,
    giftBalance: row.giftBalance,
    frozen: freezes.length > 0,
    frozenUntil: freezes[0]?.until ?? null,
    freezes: freezes.map(({ reason }) => reason),
    pinLockSec: lock?.until ? secondsUntil(clock, lock.until) : null,
    triesLeft: lock ? 0 : PIN_MAX_TRIES - row.wrongTries,
    dailyLimit: dailyLimitFor(row.kycStatus),
    spentToday: spentOn(libyanDay(clock.now()), row),
    hasPin: row.pinHash !== null,
  };
}
