import { MAX_VOLUME_DAYS, oversightRoutes, type Volume } from '@lcs/contracts/api/oversight';
import { DAY_MS, HOUR_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { midnightOf } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { checkLedger } from '../../ledger/check';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';

/** The check reads the whole ledger. */
const CHECK_LIMIT = { limit: { max: 60, perSec: 60 }, isHeavy: true } as const;
/** A payment that began before midnight has committed by then. */
const SETTLING_MS = HOUR_MS;

function balanceOf<Name extends string>(name: Name, id: string): AliasedRawBuilder<number, Name> {
  return sql<number>`(select balance from accounts where id = ${id})`.as(name);
}

/** Every account whose id starts like this. */
function totalOf(prefix: string): RawBuilder<number> {
  return sql`(select coalesce(sum(balance), 0) from accounts where id >= ${prefix} and id < ${`${prefix}~`})`;
}

function volumeOn(db: Db, day: string): Promise<Volume['totals']> {
  return (
    db
      .selectFrom('transactions')
      .select([
        sql<string>`${day}::text`.as('day'),
        'type',
        sql<number>`count(*)`.as('count'),
        sql<number>`sum(amount)::bigint`.as('amount'),
      ])
      .where('createdAt', '>=', midnightOf(day))
      .where('createdAt', '<', midnightOf(day, 1))
      // A cash-out counts when it is requested; paying it out is the same money again.
      .where((eb) => eb('type', '!=', 'cashout').or('fromId', 'is not', null))
      .where('type', '!=', 'bank')
      .groupBy('type')
      .execute()
  );
}

export function addFinance({ http, db, clock }: Context): void {
  http.handle(
    oversightRoutes.checkLedger,
    async ({ viewer }) => {
      const check = await checkLedger(db);
      await audit(clock, db, {
        operatorId: viewer.id,
        action: 'ledger.check',
        targetId: 'ledger',
        details: { ...check },
      });
      return check;
    },
    CHECK_LIMIT,
  );

  http.handle(oversightRoutes.holdings, async () => {
    const { bank, ...owed } = await db
      .selectNoFrom([
        totalOf(account.bank).as('bank'),
        sql<number>`${totalOf(account.float(''))} + ${totalOf(account.suspenseCredits)}`.as(
          'floatsAndSuspense',
        ),
        balanceOf('heldCashOuts', account.heldCashOuts),
        balanceOf('revenue', account.revenue),
        sql<number>`(select balance from escrow_total)`.as('escrow'),
      ])
      .executeTakeFirstOrThrow();
    const deposits = 0 - bank;
    // All accounts sum to zero, so the users' need not be added up one by one.
    const wallets =
      deposits - owed.heldCashOuts - owed.revenue - owed.escrow - owed.floatsAndSuspense;
    return { ...owed, deposits, wallets };
  });

  // A day that has ended no longer changes, so only the last day or two are added up each time.
  const endedDays = new LRUCache<string, Volume['totals']>({ max: MAX_VOLUME_DAYS });
  http.handle(oversightRoutes.volume, async ({ query }) => {
    const days = Array.from({ length: query.days }, (_, index) =>
      libyanDay(fromNow(clock, (index + 1 - query.days) * DAY_MS)),
    );
    const firstOpenDay = libyanDay(fromNow(clock, -SETTLING_MS));
    const totals: Volume['totals'] = [];
    for (const day of days) {
      const ofDay = endedDays.get(day) ?? (await volumeOn(db, day));
      if (day < firstOpenDay) endedDays.set(day, ofDay);
      totals.push(...ofDay);
    }
    return { days, totals };
  });
}
