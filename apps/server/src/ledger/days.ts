import { DAY_MS, SECOND_MS, TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/database/tables';
import type { AccountDay, AccountRow } from './tables';

const NEW_DAY = {
  spent: 0,
  countedPayments: 0,
  moneyIn: 0,
  moneyOut: 0,
  takings: 0,
  takingsCount: 0,
};

const clockFace = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, timeStyle: 'medium' });

export interface PeriodTotals {
  opening: number;
  moneyIn: number;
  moneyOut: number;
  closing: number;
}

/** A process whose clock lags another's across midnight counts toward the newer day. */
export function isCounting(day: string, account: Pick<AccountRow, 'day'>): boolean {
  return account.day !== null && account.day >= day;
}

export function spentOn(day: string, account: Pick<AccountRow, 'day' | 'spent'>): number {
  return isCounting(day, account) ? account.spent : 0;
}

/** Until midnight in Libya. */
export function secondsLeftIn(now: Date): number {
  return (DAY_MS - Date.parse(`1970-01-01T${clockFace.format(now)}Z`)) / SECOND_MS;
}

/** Makes a locked account count `day`, and returns the earlier day that must then be filed. */
export function turnTo(day: string, account: AccountRow): AccountDay | undefined {
  if (isCounting(day, account)) return undefined;
  const { id: accountId, day: ended, moneyIn, moneyOut, balance: closing } = account;
  Object.assign(account, NEW_DAY, { day });
  return ended === null ? undefined : { accountId, day: ended, moneyIn, moneyOut, closing };
}

/** Selects every day on which an account moved, as rows of `account_days`. */
export function daysOf(accountId: string): RawBuilder<AccountDay> {
  return sql`(select * from account_days where account_id = ${accountId}
    union all select id, day, money_in, money_out, balance from accounts where id = ${accountId})`;
}

/** Both ends are included. It reads one row for each day, however many transactions those days hold. */
export async function periodTotals(
  db: Db,
  accountId: string,
  from: string,
  to: string,
): Promise<PeriodTotals> {
  const { rows } = await sql<Omit<PeriodTotals, 'opening'>>`
    select coalesce(sum(money_in), 0) as money_in, coalesce(sum(money_out), 0) as money_out,
      coalesce((select closing from ${daysOf(accountId)} latest
        where day <= ${to} order by day desc limit 1), 0) as closing
    from ${daysOf(accountId)} days where day between ${from} and ${to}`.execute(db);
  const { moneyIn = 0, moneyOut = 0, closing = 0 } = rows[0] ?? {};
  return { opening: closing - moneyIn + moneyOut, moneyIn, moneyOut, closing };
}
