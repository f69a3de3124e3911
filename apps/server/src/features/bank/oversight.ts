import type { Phrase } from '@lcs/contracts/messages/phrase';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { FoundRecord, TimelineSource, WantedRecords } from '../../core/oversight/public';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { fact } from './facts';

const MAX_FOUND = 50;

const TITLES = {
  topups: { en: 'Top-up request', ar: 'طلب شحن' },
  cashouts: { en: 'Cash-out request', ar: 'طلب سحب' },
  payouts: { en: 'Payout file', ar: 'ملف حوالات' },
  agents: { en: 'Agent', ar: 'وكيل' },
  statements: { en: 'Bank statement', ar: 'كشف حساب مصرفي' },
  lines: { en: 'Statement line in suspense', ar: 'سطر معلّق في كشف حساب' },
} satisfies Record<string, Phrase>;

type Found = Omit<FoundRecord, 'title'> & { kind: keyof typeof TITLES };

/** The bank desk's records, by their ids, our references or the bank's. */
async function findRecords(db: Db, { ref, typed, ids }: WantedRecords): Promise<FoundRecord[]> {
  const key = bankRefKey(typed) || null;
  const hasId = sql`id = any(${ids}::uuid[])`;
  const isSlip: RawBuilder<boolean> = sql`ref = ${ref} or id = any(${ids}::uuid[]
    || array(select record_id from bank_entries where ref_key = ${key} limit ${MAX_FOUND}))`;
  const { rows } = await sql<Found>`
    select 'topups' as kind, '/topups' as page, id, ref, coalesce(arrived_amount, amount) as amount,
      status, created_at, array[user_id] as user_ids from topups where ${isSlip}
    union all select 'cashouts', '/cashouts', id, ref, amount, status, created_at, array[user_id]
      from cashouts where ${isSlip}
    union all select 'payouts', '/bank/payouts', id, ref, amount, null, created_at, '{}'
      from payouts where ref = ${ref} or ${hasId}
    union all select 'agents', '/agents', id, ref, null, status, created_at, array[user_id]
      from agents where ref = ${ref} or ${hasId}
    union all select 'statements', '/bank', id, file_name, credits, null, created_at, '{}'
      from bank_statements where ${hasId}
    union all select 'lines', '/bank/suspense', id, bank_ref, amount, null, day, array[payee_id]
      from bank_lines where (ref_key = ${key} and unassigned <> 0) or ${hasId}`.execute(db);
  return rows.map(({ kind, amount, status, ...row }) => ({
    ...row,
    title: TITLES[kind],
    amount: amount ?? undefined,
    status: status ?? undefined,
  }));
}

function requestsIn(table: 'topups' | 'cashouts'): TimelineSource {
  return {
    section: 'money',
    async read(db, userId, page) {
      const theirs = db
        .selectFrom(table)
        .select(['id', 'ref', 'amount', 'status', 'bankRef', 'reason', 'createdAt'])
        .where('userId', '=', userId);
      return (await paginate(theirs, page)).items.map(
        ({ ref, amount, bankRef, reason, ...row }) => ({
          ...row,
          title: TITLES[table],
          facts: [
            fact.amount('asked', amount),
            fact.text('reference', ref),
            ...(bankRef ? [fact.text('bankRef', bankRef)] : []),
            ...(reason ? [fact.text('reason', reason)] : []),
          ],
        }),
      );
    },
  };
}

/** What the search box and a user's file show of the bank desk. */
export function addToOversight({ recordFinders, timelines }: Context): void {
  recordFinders.push({ desks: ['finance', 'support', 'audit'], find: findRecords });
  timelines.push(requestsIn('topups'), requestsIn('cashouts'));
}
