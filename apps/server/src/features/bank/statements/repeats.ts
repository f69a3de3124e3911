import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';
import type { LineRow } from './tables';

export type Seen = Pick<LineRow, 'day' | 'amount' | 'refKey' | 'quoted'>;

type Key = (line: Seen) => string | undefined;

const withReference: Key = ({ day, amount, refKey }) => refKey && `${day} ${amount} ${refKey}`;
const byWhatItQuotes: Key = ({ day, amount, quoted }) => `${day} ${amount} ${quoted}`;
const whenItHasNoReference: Key = (line) => (line.refKey ? undefined : byWhatItQuotes(line));

/** Lines are one if the bank's references agree, or, where either has none, if ours do. */
const LIKENESSES: [ofNew: Key, ofEarlier: Key][] = [
  [withReference, withReference],
  [byWhatItQuotes, whenItHasNoReference],
  [whenItHasNoReference, byWhatItQuotes],
];

/** The lines that an approved statement already holds. Each earlier line stands for one at most. */
export async function findRepeats<Line extends Seen>(
  db: Db,
  partnerId: string,
  lines: Line[],
): Promise<Set<Line>> {
  const days = [...new Set(lines.map(({ day }) => day))];
  const { rows } = await sql<Seen>`select day, amount, ref_key, quoted from bank_lines
    where partner_id = ${partnerId} and day = any(${days}::date[]) and stage <> 'read'`.execute(db);
  const earlier = new Set(rows);
  const repeats = new Set<Line>();
  for (const [ofNew, ofEarlier] of LIKENESSES) {
    const alike = groupBy([...earlier], (line) => ofEarlier(line) ?? '');
    for (const line of lines) {
      const key = !repeats.has(line) && ofNew(line);
      const twin = key ? alike[key]?.pop() : undefined;
      if (!twin) continue;
      earlier.delete(twin);
      repeats.add(line);
    }
  }
  return repeats;
}
