import type { WalletSummary } from '@lcs/contracts/api/wallet';
import { notFound } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { dailyLimitFor } from '@lcs/contracts/rules/money';
import { PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { isCounting, spentOn } from '../../ledger/days';
import type { AccountRow } from '../../ledger/tables';
import { secondsUntil } from '../../platform/clock';
import { gathered } from '../../platform/database/gathered';
import type { WithDates } from '../../platform/http/handler';
import {
  finishResets,
  freezesOf,
  isResetDue,
  pinLockOf,
  type UserRow,
  type WalletRow,
} from '../identity/public';

type SummaryRow = WalletRow &
  Pick<UserRow, 'kycStatus'> &
  Pick<AccountRow, 'balance' | 'held' | 'spent' | 'day' | 'takings' | 'takingsCount'> & {
    giftBalance: number;
  };

const loadSummary = gathered(
  (userIds) => sql<SummaryRow>`
    select w.*, u.kyc_status, main.balance, main.held, main.spent, main.day, main.takings, main.takings_count, gifts.balance as gift_balance
    from unnest(${userIds}::uuid[], ${userIds.map(account.balance)}::text[], ${userIds.map(account.gifts)}::text[])
      as asked (id, main, gifts)
    cross join lateral (select * from wallets where user_id = asked.id limit 1) w
    cross join lateral (select * from users where id = asked.id limit 1) u
    cross join lateral (select * from accounts where id = asked.main limit 1) main
    cross join lateral (select * from accounts where id = asked.gifts limit 1) gifts`,
  ({ userId }) => userId,
);

export async function walletSummary(
  context: Context,
  userId: string,
): Promise<WithDates<WalletSummary>> {
  const { db, clock } = context;
  const row = await loadSummary(db, userId);
  if (!row) throw notFound();
  if (isResetDue(row, clock)) {
    await finishResets(context, userId);
    return walletSummary(context, userId);
  }
  const freezes = freezesOf(row, clock);
  const lock = pinLockOf(row, clock);
  const today = libyanDay(clock.now());
  return {
    balance: row.balance,
    held: row.held,
    today,
    giftBalance: row.giftBalance,
    frozen: freezes.length > 0,
    frozenUntil: freezes[0]?.until ?? null,
    freezes: freezes.map(({ reason }) => reason),
    pinLockSec: lock?.until ? secondsUntil(clock, lock.until) : null,
    triesLeft: lock ? 0 : PIN_MAX_TRIES - row.wrongTries,
    dailyLimit: dailyLimitFor(row.kycStatus),
    spentToday: spentOn(today, row),
    takings: isCounting(today, row)
      ? { count: row.takingsCount, total: row.takings }
      : { count: 0, total: 0 },
    hasPin: row.pinHash !== null,
  };
}
