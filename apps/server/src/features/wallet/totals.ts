import { CHART_MONTHS, walletRoutes } from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import dayjs from 'dayjs';
import { groupBy, rangeRight, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { walletAccounts } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { daysBetween, periodTotals } from '../../ledger/days';
import type { AccountDay } from '../../ledger/tables';
import type { Db } from '../../platform/database/tables';

const EVERY_DAY = { from: '2000-01-01', to: '2999-12-31' };

async function walletDays(db: Db, userId: string, from: string, to: string): Promise<AccountDay[]> {
  const days = walletAccounts(userId).map((id) => daysBetween(db, id, from, to));
  return (await Promise.all(days)).flat();
}

function totalsOf(days: AccountDay[]): Pick<AccountDay, 'moneyIn' | 'moneyOut'> {
  return {
    moneyIn: sumBy(days, ({ moneyIn }) => moneyIn),
    moneyOut: sumBy(days, ({ moneyOut }) => moneyOut),
  };
}

export function addTotals({ http, db, clock }: Context): void {
  http.handle(walletRoutes.summary, async ({ viewer, query }) => {
    const { from, to } = { ...EVERY_DAY, ...query };
    return {
      balance: await periodTotals(db, account.balance(viewer.id), from, to),
      giftBalance: await periodTotals(db, account.gifts(viewer.id), from, to),
    };
  });

  http.handle(walletRoutes.days, async ({ viewer, query }) => {
    const { from, to } = { ...EVERY_DAY, ...query };
    const byDay = groupBy(await walletDays(db, viewer.id, from, to), ({ day }) => day);
    const items = Object.entries(byDay).map(([day, days]) => ({ day, ...totalsOf(days) }));
    return {
      items: items.sort((one, other) => other.day.localeCompare(one.day)),
      nextCursor: null,
    };
  });

  http.handle(walletRoutes.months, async ({ viewer }) => {
    const today = dayjs(libyanDay(clock.now()));
    const months = rangeRight(CHART_MONTHS).map((back) =>
      today.subtract(back, 'month').format('YYYY-MM'),
    );
    const days = await walletDays(db, viewer.id, `${months[0]}-01`, EVERY_DAY.to);
    const items = months.map((month) => ({
      month,
      ...totalsOf(days.filter(({ day }) => day.startsWith(month))),
    }));
    return { items, nextCursor: null };
  });
}
