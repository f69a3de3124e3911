import { searchText } from '@lcs/contracts/rules/search';
import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';

const ROWS_A_STATEMENT = 1000;
/** An index entry of `videos` holds its search text. */
const MAX_VIDEO_SEARCH_LENGTH = 800;

const STATEMENTS = /* sql */ `
-- It fills again as people search.
truncate history_index;

-- The word list folds only one more letter, which can make two of its entries one.
delete from listed_words later using listed_words earlier
where earlier.id < later.id and translate(earlier.folded, 'ک', 'ك') = translate(later.folded, 'ک', 'ك');
update listed_words set folded = translate(folded, 'ک', 'ك'), first_word = translate(first_word, 'ک', 'ك');
`;

async function refold(
  trx: Db,
  table: string,
  column: string,
  source: string,
  maxLength?: number,
): Promise<void> {
  let after = '00000000-0000-0000-0000-000000000000';
  for (;;) {
    const { rows } = await sql<{ id: string; text: string }>`
      select id, ${sql.raw(source)} as text from ${sql.table(table)}
      where id > ${after} order by id limit ${ROWS_A_STATEMENT}`.execute(trx);
    const last = rows.at(-1);
    if (!last) return;
    const ids = rows.map(({ id }) => id);
    const texts = rows.map(({ text }) => searchText(text).slice(0, maxLength));
    await sql`update ${sql.table(table)} stored set ${sql.ref(column)} = fresh.text
      from unnest(${ids}::uuid[], ${texts}::text[]) as fresh (id, text)
      where stored.id = fresh.id and ${sql.ref(column)} <> fresh.text`.execute(trx);
    after = last.id;
  }
}

export default async function sections(trx: Db): Promise<void> {
  await sql.raw(STATEMENTS).execute(trx);
  await refold(trx, 'users', 'search_name', 'name');
  await refold(trx, 'videos', 'search', 'caption', MAX_VIDEO_SEARCH_LENGTH);
  for (const table of ['job_posts', 'listings', 'projects'])
    await refold(trx, table, 'search', `title || ' ' || description`);
}
