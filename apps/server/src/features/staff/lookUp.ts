import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { nationalNumber } from '@lcs/contracts/api/security';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { email, id } from '@lcs/contracts/fields';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { mapPage, matchesSearch, paginate } from '../../platform/database/queries';
import { findUser, toAccount } from '../accounts/users';
import { readWallet } from '../security/pin';
import { walletSummary } from '../security/summary';
import { readHistory } from '../wallet/history';

/** Reads what was typed as an identifier if it can be one, and otherwise as part of a name. */
function matchesUser(typed: string | undefined): RawBuilder<SqlBool> {
  const address = recipientAddress.safeParse(typed).data;
  const national = nationalNumber.safeParse(typed).data;
  const [emailAddress, userId] = [email, id].map((field) => field.safeParse(typed).data);
  if (!(address ?? national ?? emailAddress ?? userId))
    return matchesSearch('users', 'searchName', typed);
  // Not one or the other: `218…` with twelve digits could be a phone or a national number.
  return sql<SqlBool>`(phone = ${address ?? null} or wallet_number = ${address ?? null}
    or email = ${emailAddress ?? null} or id = ${userId ?? null}
    or id = (select user_id from verifications
      where status = 'verified' and national_number = ${national ?? null}))`;
}

export function addLookUp(context: Context): void {
  const { http, db } = context;

  http.handle(oversightRoutes.users, async ({ query }) => {
    const found = db.selectFrom('users').selectAll().where(matchesUser(query.q));
    return mapPage(await paginate(found, query), toAccount);
  });

  http.handle(oversightRoutes.user, async ({ params }) => ({
    user: toAccount(await findUser(db, params.id)),
    wallet: await walletSummary(context, params.id),
    staffFreezeReason: (await readWallet(context, params.id)).staffFreezeReason,
  }));

  http.handle(oversightRoutes.history, ({ params, query }) => readHistory(db, params.id, query));
}
