import type { Customer } from '@lcs/contracts/api/fundingFields';
import { Refusal } from '@lcs/contracts/refusal';
import { parsePhone } from '@lcs/contracts/rules/phone';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isUniqueViolation } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';

// What the staff queues of top-ups and cash-outs share. Both tables have `user_id` and `ref`.

export const customerOfRow = sql<Customer>`(
  select json_build_object('id', c.id, 'name', c.name, 'phone', c.phone, 'kycStatus', c.kyc_status)
  from users c where c.id = user_id)`.as('customer');

/** Matches a row by its reference, its bank reference, or its owner's phone or wallet number. */
export async function matchesSlip(
  db: Db,
  table: keyof Tables,
  typed: string,
): Promise<RawBuilder<SqlBool>> {
  const exact = cleanTyped(typed).toUpperCase();
  const bare = exact.replaceAll('-', '');
  const phone = parsePhone(typed);
  const owner = phone.ok ? sql`phone = ${phone.value}` : sql`wallet_number = ${bare}`;
  const byReference = sql<SqlBool>`(ref = ${bare} or bank_ref = ${exact})`;
  const byOwner = sql<SqlBool>`user_id = (select id from users where ${owner})`;
  const isReference = await db
    .selectFrom(table)
    .select(sql`1`.as('found'))
    .where(byReference)
    .executeTakeFirst();
  // Alone, the owner's rows come from an index in page order. With `or`, all of them are sorted.
  return isReference ? sql<SqlBool>`(${byReference} or ${byOwner})` : byOwner;
}

export function refuseUsedBankRef(error: unknown): never {
  throw isUniqueViolation(error) ? new Refusal('bank_ref_used') : error;
}
