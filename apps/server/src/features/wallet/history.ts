import { walletRoutes, type Transaction } from '@lcs/contracts/api/wallet';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

type Receipts = SelectQueryBuilder<Tables, 'transactions' | 'entries', WithDates<Transaction>>;

/** The transactions that moved one of a user's two balances, as that user sees them. */
function receiptsOf(db: Db, userId: string): Receipts {
  return db
    .selectFrom('transactions')
    .innerJoin('entries', 'transactionId', 'id')
    .where('accountId', 'in', [account.balance(userId), account.gifts(userId)])
    .selectAll('transactions')
    .select([
      'entries.amount as change',
      sql.lit('done' as const).as('status'),
      sql<Person | null>`(
        select json_build_object('id', p.id, 'name', p.name) from users p
        where p.id = case when from_id = ${userId} then to_id else from_id end)`.as('counterparty'),
    ]);
}

export function findReceipt(db: Db, userId: string, id: string): Promise<WithDates<Transaction>> {
  return receiptsOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function addHistory({ http, db }: Context): void {
  http.handle(walletRoutes.history, ({ viewer, query }) =>
    paginate(receiptsOf(db, viewer.id), query, 'transactionId'),
  );
  http.handle(walletRoutes.receipt, ({ viewer, params }) => findReceipt(db, viewer.id, params.id));
}
