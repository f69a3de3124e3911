import { serverNow } from '@lcs/client/serverClock';
import type { WalletSummary } from '@lcs/contracts/api/wallet';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';

/** A copy that an earlier version of the app cached has neither `held` nor `today`. */
type Figures = Pick<WalletSummary, 'balance' | 'dailyLimit' | 'spentToday'> &
  Partial<Pick<WalletSummary, 'held' | 'today'>>;

export function todayInLibya(): string {
  return libyanDay(new Date(serverNow()));
}

/** What was spent before midnight no longer counts, even if the phone has been offline since. */
export function leftToday({ dailyLimit, spentToday, today }: Figures): number {
  const isStale = today !== undefined && today < todayInLibya();
  return isStale ? dailyLimit : Math.max(0, dailyLimit - spentToday);
}

export function spendable({ balance, held = 0 }: Figures): number {
  return balance - held;
}

/** What the server would say to paying this from the main balance. */
export function refusalToSpend(wallet: Figures, amount: number): Refusal | undefined {
  if (amount > spendable(wallet)) return new Refusal('insufficient_balance');
  const remaining = leftToday(wallet);
  return amount > remaining ? new Refusal('limit_exceeded', { remaining }) : undefined;
}
