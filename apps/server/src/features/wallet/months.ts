import { CHART_MONTHS, walletRoutes, type MonthTotals } from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { firstIdOf } from './periods';
import { walletAccounts, within } from './receipts';

async function monthlyTotals({ db, clock }: Context, userId: string): Promise<MonthTotals[]> {
  const thisMonth = dayjs(libyanDay(clock.now())).startOf('month');
  const totals: MonthTotals[] = [];
  let before: string | undefined;
  for (let back = 0; back < CHART_MONTHS; back++) {
    const month = thisMonth.subtract(back, 'month').format('YYYY-MM');
    const from = await firstIdOf(db, `${month}-01`);
    const sums = await db
      .selectFrom('entries')
      .select([
        sql<number>`coalesce(sum(amount) filter (where amount > 0), 0)::bigint`.as('moneyIn'),
        sql<number>`coalesce(-sum(amount) filter (where amount < 0), 0)::bigint`.as('moneyOut'),
      ])
      .where('accountId', 'in', walletAccounts(userId))
      .where(within({ from, before }))
      .executeTakeFirstOrThrow();
    totals.unshift({ month, ...sums });
    before = from;
  }
  return totals;
}

export function addMonths(context: Context): void {
  context.http.handle(
    walletRoutes.months,
    async ({ viewer }) => ({ items: await monthlyTotals(context, viewer.id), nextCursor: null }),
    { limit: { max: 60, perSec: 60 } },
  );
}
