import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { DAY_MS, libyanDay, TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { checkLedger } from '../../ledger/check';
import { fromNow } from '../../platform/clock';

/** The check reads the whole ledger. */
const CHECK_LIMIT = { limit: { max: 60, perSec: 60 } };

function balanceOf<Name extends string>(
  name: Name,
  idPattern: string,
): AliasedRawBuilder<number, Name> {
  return sql<number>`(select coalesce(sum(balance), 0)::bigint from accounts
    where id like ${idPattern})`.as(name);
}

export function addFinance({ http, db, clock }: Context): void {
  http.handle(oversightRoutes.checkLedger, () => checkLedger(db), CHECK_LIMIT);

  http.handle(oversightRoutes.holdings, async () => {
    const { bank, ...owed } = await db
      .selectNoFrom([
        balanceOf('bank', account.bank),
        balanceOf('heldCashOuts', account.heldCashOuts),
        balanceOf('revenue', account.revenue),
        balanceOf('escrow', account.escrow('%')),
      ])
      .executeTakeFirstOrThrow();
    const deposits = 0 - bank;
    // All accounts sum to zero, so the users' need not be added up one by one.
    const wallets = deposits - owed.heldCashOuts - owed.revenue - owed.escrow;
    return { ...owed, deposits, wallets };
  });

  http.handle(oversightRoutes.volume, async ({ query }) => {
    const days = Array.from({ length: query.days }, (_, index) =>
      libyanDay(fromNow(clock, (index + 1 - query.days) * DAY_MS)),
    );
    const totals = await db
      .selectFrom('transactions')
      .select([
        sql<string>`(created_at at time zone ${sql.lit(TIME_ZONE)})::date`.as('day'),
        'type',
        sql<number>`count(*)`.as('count'),
        sql<number>`sum(amount)::bigint`.as('amount'),
      ])
      .where('createdAt', '>=', sql<Date>`${days[0]}::text::timestamp at time zone ${TIME_ZONE}`)
      // A cash-out counts when it is requested; paying it out is the same money again.
      .where((eb) => eb('type', '!=', 'cashout').or('fromId', 'is not', null))
      .groupBy(['day', 'type'])
      .orderBy('day')
      .execute();
    return { days, totals };
  });
}
