import { DAILY_UPLOAD_BYTES, type MediaPurpose } from '@lcs/contracts/api/media';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { lockName } from '../../platform/database/queries';

export const UPLOADS_PER_MINUTE = 60;

export interface NewUpload {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
}

interface Charge {
  least: number;
  /** Taken if there is room, so that a growing upload need not ask again at once. */
  wanted?: number;
  isResumable: boolean;
}

/**
 * Sets what an upload counts for, before those bytes are stored, and resolves to that figure.
 * Unfinished uploads of earlier days count too, since they still take up room.
 */
export function chargeQuota(
  { db, clock }: Context,
  { id, ownerId, purpose }: NewUpload,
  { least, wanted = least, isResumable }: Charge,
): Promise<number> {
  const share = purpose === 'video' ? 'video' : 'other';
  const day = libyanDay(clock.now());
  return db.transaction().execute(async (trx) => {
    await lockName(trx, `uploads:${ownerId}`);
    const { used } = await trx
      .selectFrom('uploads')
      .select((eb) => eb.fn.sum<number | null>('bytes').as('used'))
      .where((eb) => eb.and({ ownerId, share }))
      .where((eb) => eb.or({ day, isFinished: false }))
      .where('id', '!=', id)
      .executeTakeFirstOrThrow();
    const bytes = Math.min(wanted, DAILY_UPLOAD_BYTES[share] - (used ?? 0));
    if (bytes < least) throw new Refusal('upload_quota');
    await trx
      .insertInto('uploads')
      .values({ id, ownerId, share, day, bytes, isResumable, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ bytes }))
      .execute();
    return bytes;
  });
}

/** Makes the media record of an upload whose files are safely stored. */
export function finishUpload(
  { db, clock }: Context,
  upload: NewUpload,
  file: { name: string; bytes: number; sha256: string },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Without its row, it was swept or its account erased, and the files with it.
    await trx
      .updateTable('uploads')
      .set({ isFinished: true, bytes: file.bytes })
      .where('id', '=', upload.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('unavailable'));
    await trx
      .insertInto('media')
      .values({ ...upload, ...file, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
