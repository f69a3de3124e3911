import { CHART_MONTHS, walletRoutes, type MonthTotals } from '@lcs/contracts/api/wallet';
import { HOUR_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import dayjs, { type Dayjs } from 'dayjs';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { firstIdOf, walletAccounts, within } from '../../core/payments/public';
import type { Db } from '../../platform/database/tables';

const MAX_KEPT_USERS = 10_000;

async function totalsOf(db: Db, userId: string, month: Dayjs): Promise<MonthTotals> {
  const firstDay = month.format('YYYY-MM-DD');
  const from = await firstIdOf(db, firstDay);
  const before = await firstIdOf(db, firstDay, month.daysInMonth());
  const sums = await db
    .selectFrom('entries')
    .select([
      sql<number>`coalesce(sum(amount) filter (where amount > 0), 0)::bigint`.as('moneyIn'),
      sql<number>`coalesce(-sum(amount) filter (where amount < 0), 0)::bigint`.as('moneyOut'),
    ])
    .where('accountId', 'in', walletAccounts(userId))
    .where(within({ from, before }))
    .executeTakeFirstOrThrow();
  return { month: month.format('YYYY-MM'), ...sums };
}

async function totalsBefore(db: Db, userId: string, month: Dayjs): Promise<MonthTotals[]> {
  const totals: MonthTotals[] = [];
  for (let back = CHART_MONTHS - 1; back > 0; back--)
    totals.push(await totalsOf(db, userId, month.subtract(back, 'month')));
  return totals;
}

export function addMonths({ http, db, clock }: Context): void {
  // The app asks after every payment, and a month that has ended no longer changes.
  const endedMonths = new LRUCache<string, MonthTotals[]>({ max: MAX_KEPT_USERS, ttl: HOUR_MS });

  http.handle(
    walletRoutes.months,
    async ({ viewer }) => {
      const month = dayjs(libyanDay(clock.now())).startOf('month');
      const key = `${viewer.id}/${month.format('YYYY-MM')}`;
      const ended = endedMonths.get(key) ?? (await totalsBefore(db, viewer.id, month));
      endedMonths.set(key, ended, { noUpdateTTL: true });
      return { items: [...ended, await totalsOf(db, viewer.id, month)], nextCursor: null };
    },
    { limit: { max: 60, perSec: 60 } },
  );
}
