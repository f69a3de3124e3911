import type { VerificationStatus } from '@lcs/contracts/api/verification';
import { dropVerifications, type PersonalData } from '../../core/identity/public';
import { deleteMedia } from '../../core/media/public';
import type { Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';

export function verificationData(clock: Clock): PersonalData {
  async function remove(trx: Db, userId: string, status?: VerificationStatus): Promise<void> {
    await deleteMedia(clock, trx, await dropVerifications(trx, userId, status));
  }

  return {
    section: 'verification',
    isNeededToCashOut: true,
    tables: { verifications: 'erased' },
    export: (db, userId) =>
      db
        .selectFrom('verifications')
        .select(['nationalNumber', 'status', 'reason', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('id')
        .execute(),
    // An approval stays until the erasure: a closing account needs it to reset its PIN safely.
    hide: (trx, userId) => remove(trx, userId, 'pending'),
    erase: (trx, userId) => remove(trx, userId),
  };
}
