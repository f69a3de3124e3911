import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { chunk, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { TRANSACTION_REFERENCE_LENGTH } from '../../../ledger/batch';
import type { Db } from '../../../platform/database/tables';
import { isReference } from '../../../platform/ids';
import { SLIP_REFERENCE_LENGTH } from '../slips';

/** A record of ours whose reference a line's text holds. */
export interface Quote {
  ref: string;
  kind: 'topup' | 'agent' | 'cashout' | 'payout';
  id: string;
  userId: string | null;
  amount: number;
  /** Null for a cash pickup, which no bank can send back. */
  status: string | null;
}

const LINES_A_QUERY = 500;

/** Tellers split a reference with spaces or hyphens, or run one end of it into the next word. */
function candidatesIn(text: string): string[] {
  const words = text.split(/\s+/).flatMap(
    (word) =>
      cleanTyped(word)
        .toUpperCase()
        .match(/[A-Z0-9]+/g) ?? [],
  );
  const joined = words.join('');
  const edges = [0];
  for (const word of words) edges.push((edges.at(-1) ?? 0) + word.length);
  return [SLIP_REFERENCE_LENGTH, TRANSACTION_REFERENCE_LENGTH].flatMap((length) =>
    edges
      .flatMap((edge) => [
        joined.slice(edge, edge + length),
        joined.slice(Math.max(0, edge - length), edge),
      ])
      .filter((candidate) => candidate.length === length && isReference(candidate)),
  );
}

/** For each text, the records that it quotes. */
export async function findQuotes(db: Db, texts: string[]): Promise<Quote[][]> {
  const quotes: Quote[][] = [];
  for (const some of chunk(texts, LINES_A_QUERY)) {
    const candidates = some.map(candidatesIn);
    const { rows } = await sql<Quote>`
      select asked.ref, found.* from unnest(${[...new Set(candidates.flat())]}::text[]) asked (ref)
      cross join lateral (
        (select 'topup' as kind, id, user_id, amount, status from topups
          where ref = asked.ref and not is_repeat limit 1)
        union all (select 'agent', id, user_id, 0, status from agents
          where ref = asked.ref and status <> 'ended' limit 1)
        union all (select 'cashout', id, user_id, amount, case method when 'bank' then status end
          from cashouts where ref = asked.ref limit 1)
        union all (select 'payout', id, null, amount, status from payouts
          where ref = asked.ref and sent_at is not null limit 1)) found`.execute(db);
    const byRef = new Map(rows.map((row) => [row.ref, row]));
    for (const refs of candidates)
      quotes.push(
        uniqBy(
          refs.flatMap((ref) => byRef.get(ref) ?? []),
          ({ id }) => id,
        ),
      );
  }
  return quotes;
}
