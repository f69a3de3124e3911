import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';
import type { Quote } from './quotes';

/** Something that a line could account for: entered by hand and on no statement, or not yet paid. */
export interface OpenRecord {
  id: string;
  /** Negative for money that leaves the bank. */
  amount: number;
  isCredit: boolean;
  isEntered: boolean;
  refKey: string | null;
  partnerId: string | null;
  userId: string | null;
  payoutId: string | null;
  /** Whose float it credited. */
  agentId: string | null;
  enteredDay: string | null;
}

/** The open records that have one of these bank references, are quoted, or are in a partner's files. */
export async function findOpenRecords(
  db: Db,
  partnerId: string,
  refKeys: string[],
  quotes: Quote[],
): Promise<OpenRecord[]> {
  const idsOf = (kind: Quote['kind']): string[] =>
    quotes.filter((quote) => quote.kind === kind).map(({ id }) => id);
  const { rows } = await sql<OpenRecord>`
    with asked as (
      select id, user_id, amount, status, method, payout_id from cashouts
      where id = any(${idsOf('cashout')}::uuid[]) or payout_id = any(${idsOf('payout')}::uuid[]
        || array(select id from payouts where partner_id = ${partnerId} and status = 'out'))
    )
    select id, -amount as amount, false as is_credit, false as is_entered, null as ref_key,
      null::uuid as partner_id, user_id, payout_id, null::uuid as agent_id, null::date as entered_day
    from asked where status = 'approved' and method = 'bank'
    union all
    select record_id, sum(amount)::bigint, is_credit, true, ref_key, partner_id, user_id,
      (select payout_id from asked where asked.id = record_id),
      case when bool_or(kind = 'float') then (select id from agents where user_id = e.user_id) end,
      min(entered_day)
    from bank_entries e
    where line_id is null and kind <> 'opening'
      and (ref_key = any(${refKeys}::text[]) or record_id = any(${idsOf('topup')}::uuid[] || array(
        select id from asked union all
        select record_id from bank_entries where kind = 'float' and line_id is null
          and user_id = any(array(select user_id from agents where id = any(${idsOf('agent')}::uuid[]))))))
    group by record_id, is_credit, ref_key, partner_id, user_id
    having sum(amount) <> 0`.execute(db);
  return rows;
}

/** The credits on approved statements that have these bank references. */
export async function findCreditedRefs(
  db: Db,
  refKeys: string[],
): Promise<{ refKey: string; partnerId: string; amount: number }[]> {
  const { rows } = await sql<{ refKey: string; partnerId: string; amount: number }>`
    select ref_key, partner_id, amount from bank_lines
    where ref_key = any(${refKeys}::text[]) and stage <> 'read' and amount > 0`.execute(db);
  return rows;
}
