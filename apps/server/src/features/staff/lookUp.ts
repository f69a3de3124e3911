import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { nationalNumber } from '@lcs/contracts/api/security';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { email, id, type Page, type PageQuery } from '@lcs/contracts/fields';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import {
  findUser,
  nationalNumberIndex,
  readWallet,
  toUserRecord,
  type UserRow,
} from '../../core/identity/public';
import { walletSummary } from '../../core/payments/public';
import type { Config } from '../../platform/config';
import { mapPage, matchesSearch, paginate, searchText } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';

/** Nothing when what was typed cannot be a phone, a number, an address or an id. */
function matchesIdentifier(
  config: Config,
  typed: string | undefined,
): RawBuilder<SqlBool> | undefined {
  const address = recipientAddress.safeParse(typed).data;
  const national = nationalNumber.safeParse(typed).data;
  const [emailAddress, userId] = [email, id].map((field) => field.safeParse(typed).data);
  if (!(address ?? national ?? emailAddress ?? userId)) return undefined;
  // Not one or the other: `218…` with twelve digits could be a phone or a national number.
  return sql<SqlBool>`(phone = ${address ?? null} or wallet_number = ${address ?? null}
    or email = ${emailAddress ?? null} or id = ${userId ?? null}
    or id = (select user_id from verifications
      where status = 'verified' and number_index = ${national ? nationalNumberIndex(config, national) : null}))`;
}

/**
 * People with exactly this name, then those whose name holds its words. A name of common words is
 * the slowest for the trigram index, and is the very one whose namesakes fill a page without it.
 */
async function findByName(db: Db, typed: string, page: PageQuery): Promise<Page<UserRow>> {
  const name = searchText(typed);
  const users = db.selectFrom('users').selectAll();
  if (!name) return paginate(users, page);
  const similar = users
    .where(matchesSearch('users', 'searchName', typed))
    .where('searchName', '!=', name);
  const last = page.cursor && (await users.where('id', '=', page.cursor).executeTakeFirst());
  if (last && last.searchName !== name) return paginate(similar, page);

  const exact = await paginate(users.where('searchName', '=', name), page);
  if (exact.nextCursor) return exact;
  const room = page.limit - exact.items.length;
  const rest = await similar
    .orderBy('id', 'desc')
    .limit(room + 1)
    .execute();
  const items = [...exact.items, ...rest.slice(0, room)];
  return { items, nextCursor: rest.length > room ? (items.at(-1)?.id ?? null) : null };
}

export function addLookUp(context: Context): void {
  const { http, db } = context;

  http.handle(oversightRoutes.users, async ({ query }) => {
    const identified = matchesIdentifier(context.config, query.q);
    const found = identified
      ? paginate(db.selectFrom('users').selectAll().where(identified), query)
      : findByName(db, query.q ?? '', query);
    return mapPage(await found, toUserRecord);
  });

  http.handle(oversightRoutes.user, async ({ params }) => ({
    user: toUserRecord(await findUser(db, params.id)),
    wallet: await walletSummary(context, params.id),
    staffFreezeReason: (await readWallet(context, params.id)).staffFreezeReason,
  }));
}
