import type { Customer } from '@lcs/contracts/api/fundingFields';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { Refusal } from '@lcs/contracts/refusal';
import { parsePhone } from '@lcs/contracts/rules/phone';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { UserRow } from '../../core/identity/public';
import { auditUserRead } from '../../core/oversight/public';
import type { Db } from '../../platform/database/tables';

/** Of a top-up, an agent's float and a payout file: short enough to write on a bank's slip. */
export const SLIP_REFERENCE_LENGTH = 8;

export const customerOfRow = sql<Customer>`(
  select json_build_object('id', c.id, 'name', c.name, 'phone', c.phone, 'kycStatus', c.kyc_status)
  from users c where c.id = user_id)`.as('customer');

/** Matches a row by its reference, its bank reference, or its owner's number, which is logged. */
export async function matchesSlip(
  context: Context,
  operatorId: string,
  table: 'topups' | 'cashouts',
  typed: string,
): Promise<RawBuilder<SqlBool>> {
  const { db } = context;
  const bare = cleanTyped(typed).toUpperCase().replaceAll('-', '');
  const phone = parsePhone(typed);
  const owner = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => (phone.ok ? eb('phone', '=', phone.value) : eb('walletNumber', '=', bare)))
    .executeTakeFirst();
  if (owner) await auditUserRead(context, operatorId, 'lookup.history', owner.id);
  const byReference = sql<SqlBool>`(ref = ${bare} 
    or id = any(array(select record_id from bank_entries where ref_key = ${bankRefKey(typed)})))`;
  const byOwner = sql<SqlBool>`user_id = ${owner?.id ?? null}`;
  const isReference = await db
    .selectFrom(table)
    .select(sql`1`.as('found'))
    .where(byReference)
    .executeTakeFirst();
  // Alone, the owner's rows come from an index in page order. With `or`, all of them are sorted.
  return isReference ? sql<SqlBool>`(${byReference} or ${byOwner})` : byOwner;
}

/** The user behind a phone or wallet number, even one whose account is closing. */
export function findCustomer(db: Db, address: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb('phone', '=', address).or('walletNumber', '=', address))
    .executeTakeFirstOrThrow(() => new Refusal('unknown_recipient'));
}
