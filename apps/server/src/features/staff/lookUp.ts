import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { nationalNumber } from '@lcs/contracts/api/security';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { email, id } from '@lcs/contracts/fields';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import {
  auditRead,
  findUser,
  nationalNumberIndex,
  readWallet,
  toUserRecord,
} from '../../core/identity/public';
import { auditUserRead } from '../../core/oversight/public';
import { walletSummary } from '../../core/payments/public';
import type { Config } from '../../platform/config';
import { mapPage, paginate } from '../../platform/database/queries';
import { findByName } from './nameSearch';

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

export function addLookUp(context: Context): void {
  const { http, db } = context;

  http.handle(oversightRoutes.users, async ({ viewer, query }) => {
    const identified = matchesIdentifier(context.config, query.q);
    const found = identified
      ? paginate(db.selectFrom('users').selectAll().where(identified), query)
      : findByName(db, query.q ?? '', query);
    const page = await found;
    // The log can never be erased, so it keeps whom a search showed, and not what was typed.
    await auditRead(context, {
      operatorId: viewer.id,
      action: 'lookup.users',
      targetId: 'users',
      subjectIds: page.items.map((user) => user.id),
      details: {
        searchedBy: identified ? 'identifier' : query.q ? 'name' : 'nothing',
        found: page.items.length,
      },
    });
    return mapPage(page, toUserRecord);
  });

  http.handle(oversightRoutes.user, async ({ viewer, params }) => {
    await auditUserRead(context, viewer.id, 'lookup.file', params.id);
    return {
      user: toUserRecord(await findUser(db, params.id)),
      wallet: await walletSummary(context, params.id),
      staffFreezeReason: (await readWallet(context, params.id)).staffFreezeReason,
    };
  });
}
