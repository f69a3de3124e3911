import type { Page, PageQuery } from '@lcs/contracts/fields';
import { sql, type SqlBool } from 'kysely';
import type { UserRow } from '../../core/identity/public';
import { matchesSearch, paginate, searchText } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';

/**
 * People with exactly this name, then with its words in another order, then with its words among
 * others. A name of common words is the slowest for the trigram index, and is the very one whose
 * namesakes fill a page without it.
 */
export async function findByName(db: Db, typed: string, page: PageQuery): Promise<Page<UserRow>> {
  const name = searchText(typed);
  const users = db.selectFrom('users').selectAll();
  if (!typed) return paginate(users, page);
  if (!name) return { items: [], nextCursor: null };
  const isExact = sql<SqlBool>`search_name = ${name}`;
  const hasSameWords = sql<SqlBool>`sorted_words(search_name) = sorted_words(${name})`;
  const tiers = [
    isExact,
    sql<SqlBool>`${hasSameWords} and not ${isExact}`,
    sql<SqlBool>`${matchesSearch('users', 'searchName', typed)} and not ${hasSameWords}`,
  ];
  const last = page.cursor
    ? await db
        .selectFrom('users')
        .select(
          sql<number>`case when ${isExact} then 0 when ${hasSameWords} then 1 else 2 end`.as(
            'tier',
          ),
        )
        .where('id', '=', page.cursor)
        .executeTakeFirst()
    : undefined;

  const found: UserRow[] = [];
  for (const [step, tier] of tiers.slice(last?.tier).entries()) {
    if (found.length > page.limit) break;
    const rest = step === 0 && page.cursor ? users.where('id', '<', page.cursor) : users;
    const room = page.limit + 1 - found.length;
    found.push(...(await rest.where(tier).orderBy('id', 'desc').limit(room).execute()));
  }
  const items = found.slice(0, page.limit);
  return { items, nextCursor: found.length > page.limit ? (items.at(-1)?.id ?? null) : null };
}
