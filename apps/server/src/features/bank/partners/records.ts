import type { Phrase } from '@lcs/contracts/messages/phrase';
import { notFound } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Db } from '../../../platform/database/tables';
import type { PartnerRow } from './tables';

export const partnerNameOfRow = sql<Phrase>`(
  select named.name from partners named where named.id = partner_id)`.as('partnerName');

/** One that was removed is found too, since its books go on. */
export function findPartner(db: Db, id: string): Promise<PartnerRow> {
  return db
    .selectFrom('partners')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}
