export function leftToday(wallet: { dailyLimit: number; spentToday: number }): number {
  return Math.max(0, wallet.dailyLimit - wallet.spentToday);
}
