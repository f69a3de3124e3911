import type { MonthTotals } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { parsePhone } from '@lcs/contracts/rules/phone';
import dayjs from 'dayjs';

export const USUAL_AMOUNTS = [10, 20, 50, 100].map(dinars);

/** A contact's Libyan mobiles, once each however they were spelled. */
export function mobilesAmong(numbers: string[]): string[] {
  const parsed = numbers.map(parsePhone);
  return [...new Set(parsed.flatMap((phone) => (phone.ok ? phone.value : [])))];
}

/** The tallest bar of the chart. Never zero, as the others are divided by it. */
export function busiestAmount(months: MonthTotals[]): number {
  return Math.max(1, ...months.flatMap(({ moneyIn, moneyOut }) => [moneyIn, moneyOut]));
}

export type DayRange = { from: string; to: string };

export function statementPeriods(
  today: string,
): Record<'today' | 'thisMonth' | 'lastMonth' | 'threeMonths' | 'thisYear', DayRange> {
  const month = dayjs(today).startOf('month');
  const range = (from: dayjs.Dayjs, to = dayjs(today)): DayRange => ({
    from: from.format('YYYY-MM-DD'),
    to: to.format('YYYY-MM-DD'),
  });
  return {
    today: range(dayjs(today)),
    thisMonth: range(month),
    lastMonth: range(month.subtract(1, 'month'), month.subtract(1, 'day')),
    threeMonths: range(dayjs(today).subtract(3, 'month')),
    thisYear: range(month.startOf('year')),
  };
}
