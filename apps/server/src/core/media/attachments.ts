import type { MediaPurpose } from '@lcs/contracts/api/media';
import { invalid } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Selectable } from 'kysely';
import type { Clock } from '../../platform/clock';
import type { Db, Tables } from '../../platform/database/tables';

export const UNATTACHED_LIFE_MS = 2 * DAY_MS;

export type MediaRow = Selectable<Tables['media']>;

export interface Attachment {
  ownerId: string;
  purpose: MediaPurpose;
  ids: string[];
  /** The body field to blame. */
  field: string;
  isPublic?: boolean;
}

/** Claims uploads for a record, in its transaction. Only their uploader can, and only once. */
export async function attachMedia(
  trx: Db,
  { ownerId, purpose, ids, field, isPublic = false }: Attachment,
): Promise<MediaRow[]> {
  if (ids.length === 0) return [];
  const rows = await trx
    .updateTable('media')
    .set({ isAttached: true, isPublic })
    .where('id', 'in', ids)
    .where((eb) => eb.and({ ownerId, purpose, isAttached: false, deletedAt: null }))
    .returningAll()
    .execute();
  if (rows.length !== ids.length) throw invalid(field, 'upload_missing');
  return rows;
}

export async function setMediaPublic(db: Db, ids: string[], isPublic: boolean): Promise<void> {
  if (ids.length > 0)
    await db.updateTable('media').set({ isPublic }).where('id', 'in', ids).execute();
}

/** The files are refused from the next request; a sweep then removes them from the store. */
export async function deleteMedia(clock: Clock, db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await db.updateTable('media').set({ deletedAt: clock.now() }).where('id', 'in', ids).execute();
}

/** Deletes an upload of the owner's that no record has claimed. */
export async function discardUpload(
  clock: Clock,
  db: Db,
  upload: Pick<MediaRow, 'id' | 'ownerId' | 'purpose'>,
): Promise<void> {
  await db
    .updateTable('media')
    .set({ deletedAt: clock.now() })
    .where((eb) => eb.and({ ...upload, isAttached: false }))
    .execute();
}
