import { recipientAddress, type MonthTotals } from '@lcs/contracts/api/wallet';
import { LINK_ROOT, links } from '@lcs/contracts/links';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { formatWalletNumber } from '@lcs/contracts/rules/walletNumber';
import dayjs from 'dayjs';

/** A link, so that the phone's own camera opens the app too. */
export function walletCode(walletNumber: string): string {
  return `lcs://${LINK_ROOT}${links.transfer({ to: walletNumber })}`;
}

/** The wallet that a scanned code names. Any other code, such as a web address, names none. */
export function addressInCode(code: string): string | undefined {
  return recipientAddress.safeParse(code.replace(walletCode(''), '')).data;
}

export function formatAddress(address: string): string {
  const grouped = address.startsWith('+') ? formatPhone(address) : formatWalletNumber(address);
  return isolateLtr(grouped.replaceAll(' ', '\u00A0'));
}

/** The tallest bar of the chart. Never zero, as the others are divided by it. */
export function busiestAmount(months: MonthTotals[]): number {
  return Math.max(1, ...months.flatMap(({ moneyIn, moneyOut }) => [moneyIn, moneyOut]));
}

type DayRange = { from: string; to: string };

export function statementPeriods(
  today: string,
): Record<'thisMonth' | 'lastMonth' | 'threeMonths' | 'thisYear', DayRange> {
  const month = dayjs(today).startOf('month');
  const range = (from: dayjs.Dayjs, to = dayjs(today)): DayRange => ({
    from: from.format('YYYY-MM-DD'),
    to: to.format('YYYY-MM-DD'),
  });
  return {
    thisMonth: range(month),
    lastMonth: range(month.subtract(1, 'month'), month.subtract(1, 'day')),
    threeMonths: range(dayjs(today).subtract(3, 'month')),
    thisYear: range(month.startOf('year')),
  };
}
