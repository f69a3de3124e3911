import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';

export interface LedgerCheck {
  balanced: boolean;
  unbalancedTransactions: number;
  mismatchedAccounts: number;
}

/** Recomputes everything from the entries, in one statement and so one snapshot. */
export async function checkLedger(db: Db): Promise<LedgerCheck> {
  const counts = await db
    .selectNoFrom([
      sql<number>`(
        select count(*) from transactions t
        full join (select transaction_id, sum(amount) as total from entries group by 1) e on e.transaction_id = t.id
        where t.id is null or e.total is distinct from 0)`.as('unbalancedTransactions'),
      sql<number>`(
        select count(*) from accounts a
        full join (select account_id, sum(amount) as total from entries group by 1) e on e.account_id = a.id
        left join (select account_id, sum(amount) as total from holds group by 1) h on h.account_id = a.id
        where a.balance is distinct from coalesce(e.total, 0) or a.held <> coalesce(h.total, 0))`.as(
        'mismatchedAccounts',
      ),
    ])
    .executeTakeFirstOrThrow();
  return { balanced: counts.unbalancedTransactions + counts.mismatchedAccounts === 0, ...counts };
}
