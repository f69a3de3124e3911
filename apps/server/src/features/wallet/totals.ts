import {
  CHART_MONTHS,
  MAX_DAYS_TOTALLED,
  walletRoutes,
  type DayTotals,
} from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import dayjs from 'dayjs';
import { rangeRight } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { walletAccounts } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { daysOf, periodTotals } from '../../ledger/days';
import type { Db } from '../../platform/database/tables';

const EVERY_DAY = { from: '2000-01-01', to: '2999-12-31' };
/** How much of `2027-01-31` names its day, and its month. */
const LENGTHS = { day: 10, month: 7 };

/** Money in and out of both balances, for each day or month that had any, newest first. */
async function totalsBy(
  db: Db,
  userId: string,
  unit: keyof typeof LENGTHS,
  { from, to }: typeof EVERY_DAY,
  most: number,
): Promise<DayTotals[]> {
  const { rows } = await sql<DayTotals>`
    select left(day::text, ${LENGTHS[unit]}) as day,
      sum(money_in) as money_in, sum(money_out) as money_out
    from (${sql.join(walletAccounts(userId).map(daysOf), sql` union all `)}) days
    where day between ${from} and ${to} group by 1 order by 1 desc limit ${most}`.execute(db);
  return rows;
}

export function addTotals({ http, db, clock }: Context): void {
  http.handle(walletRoutes.summary, async ({ viewer, query }) => {
    const { from, to } = { ...EVERY_DAY, ...query };
    return {
      balance: await periodTotals(db, account.balance(viewer.id), from, to),
      giftBalance: await periodTotals(db, account.gifts(viewer.id), from, to),
    };
  });

  http.handle(walletRoutes.days, async ({ viewer, query }) => ({
    items: await totalsBy(db, viewer.id, 'day', { ...EVERY_DAY, ...query }, MAX_DAYS_TOTALLED),
    nextCursor: null,
  }));

  http.handle(walletRoutes.months, async ({ viewer }) => {
    const today = dayjs(libyanDay(clock.now()));
    const months = rangeRight(CHART_MONTHS).map((back) =>
      today.subtract(back, 'month').format('YYYY-MM'),
    );
    const period = { from: `${months[0]}-01`, to: today.format('YYYY-MM-DD') };
    const totals = await totalsBy(db, viewer.id, 'month', period, CHART_MONTHS);
    const items = months.map((month) => ({
      month,
      ...(totals.find(({ day }) => day === month) ?? { moneyIn: 0, moneyOut: 0 }),
    }));
    return { items, nextCursor: null };
  });
}
