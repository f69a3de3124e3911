import { DAILY_UPLOAD_BYTES, type MediaPurpose } from '@lcs/contracts/api/media';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import type { Clock } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';

export const UPLOADS_PER_MINUTE = 60;

export interface NewUpload {
  id: string;
  ownerId: string;
  purpose: MediaPurpose;
}

function accountOf(
  clock: Clock,
  { ownerId, purpose }: NewUpload,
): Pick<Tables['uploads'], 'ownerId' | 'share' | 'day'> {
  return { ownerId, share: purpose === 'video' ? 'video' : 'other', day: libyanDay(clock.now()) };
}

/** How many more bytes of this kind the owner may upload today. */
export async function roomToday(clock: Clock, db: Db, upload: NewUpload): Promise<number> {
  const account = accountOf(clock, upload);
  const { used } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.sum<number | null>('bytes').as('used'))
    .where((eb) => eb.and(account))
    .executeTakeFirstOrThrow();
  return DAILY_UPLOAD_BYTES[account.share] - (used ?? 0);
}

export function chargeQuota(
  { db, clock }: Context,
  upload: NewUpload,
  bytes: number,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockName(trx, `uploads:${upload.ownerId}`);
    if (bytes > (await roomToday(clock, trx, upload))) throw new Refusal('upload_quota');
    await trx
      .insertInto('uploads')
      .values({ ...accountOf(clock, upload), id: upload.id, bytes, createdAt: clock.now() })
      .execute();
  });
}
