import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';
import type { LineRow } from './tables';

export type Seen = Pick<LineRow, 'day' | 'amount' | 'balance' | 'refKey' | 'quoted'>;
export type Likeness = 'sure' | 'doubtful';

type Key = (line: Seen) => string | false;

const byReference: Key = ({ amount, refKey }) => refKey !== '' && `${amount} ${refKey}`;
const byBalance: Key = ({ amount, balance, quoted }) =>
  balance !== null && `${amount} ${balance} ${quoted}`;
const byWhatItQuotes: Key = ({ amount, quoted }) => `${amount} ${quoted}`;

/** The lines that have a twin among the earlier ones, each of which is then used up. */
function pair(lines: Seen[], earlier: Set<Seen>, keyOf: Key): Seen[] {
  const alike = groupBy([...earlier], (line) => keyOf(line) || '');
  return lines.filter((line) => {
    const key = keyOf(line);
    const twin = key ? alike[key]?.pop() : undefined;
    return twin !== undefined && earlier.delete(twin);
  });
}

/** One day's lines, oldest first, against those that are posted for it. */
function compareDay(lines: Seen[], posted: Seen[], hasDayBefore: boolean): Map<Seen, Likeness> {
  const earlier = new Set(posted);
  const found = new Map<Seen, Likeness>();
  function mark(among: Seen[], keyOf: Key, likeness: Likeness): void {
    const unpaired = among.filter((line) => !found.has(line));
    for (const line of pair(unpaired, earlier, keyOf)) found.set(line, likeness);
  }

  // Lines that go on from the last posted balance are new, unless the day has been there before.
  const closing = posted.at(-1)?.balance;
  const end = lines.findIndex(
    ({ amount, balance }) => balance !== null && balance - amount === closing,
  );
  const [overlap, onward] = end < 0 ? [lines, []] : [lines.slice(0, end), lines.slice(end)];
  mark(lines, byReference, 'sure');
  mark(overlap, byBalance, 'sure');
  mark(onward, byBalance, 'doubtful');
  // If no posted line leads up to that balance, the bank may have put the day in another order.
  const leadsUp = overlap.slice(-1).every((line) => found.has(line));
  mark(leadsUp ? overlap : lines, byWhatItQuotes, 'doubtful');

  // A file that holds all of a day's posted lines is that day again. One line alone proves too little.
  const isWholeDay = earlier.size === 0 && (posted.length > 1 || hasDayBefore);
  if (isWholeDay) for (const line of found.keys()) found.set(line, 'sure');
  return found;
}

/** The lines that an approved statement holds, or may hold. Each earlier line stands for one at most. */
export async function findRepeats(
  db: Db,
  partnerId: string,
  lines: Seen[],
): Promise<Map<Seen, Likeness>> {
  const byDay = groupBy(lines, ({ day }) => day);
  const days = Object.keys(byDay).sort();
  const { rows } = await sql<Seen>`select day, amount, balance, ref_key, quoted from bank_lines
    where partner_id = ${partnerId} and day = any(${days}::date[]) and stage <> 'read'
    order by day, id`.execute(db);
  const posted = groupBy(rows, ({ day }) => day);
  return new Map(
    days.flatMap((day, index) => [...compareDay(byDay[day] ?? [], posted[day] ?? [], index > 0)]),
  );
}
