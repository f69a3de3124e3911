import type { BankEntry } from '@lcs/contracts/api/books';
import type { DayRange } from '@lcs/contracts/api/staff';
import type { Person } from '@lcs/contracts/fields';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { personIn } from '../../../core/identity/public';
import type { Db, Tables } from '../../../platform/database/tables';
import { partnerNameOfRow } from '../partners/records';
import type { EntryRow } from './tables';

export function selectEntries(
  db: Db,
): SelectQueryBuilder<Tables, 'bankEntries', EntryRow & BankEntry> {
  return db
    .selectFrom('bankEntries')
    .selectAll()
    .select([
      partnerNameOfRow,
      personIn('userId').$castTo<Person | null>().as('customer'),
      personIn('enteredBy').$castTo<Person | null>().as('operator'),
      sql<boolean>`line_id is not null or kind = 'opening'`.as('isBacked'),
    ]);
}

/** Keeps to the days that the bank gives. */
export function onBankDays({ from = '-infinity', to = 'infinity' }: DayRange): RawBuilder<boolean> {
  return sql`day between ${from} and ${to}`;
}
