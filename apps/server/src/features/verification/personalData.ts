import type { VerificationStatus } from '@lcs/contracts/api/verification';
import type { Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { PersonalData } from '../../platform/registries';
import { deleteMedia } from '../media/attachments';

export function verificationData(clock: Clock): PersonalData {
  async function remove(trx: Db, userId: string, status?: VerificationStatus): Promise<void> {
    const removed = await trx
      .deleteFrom('verifications')
      .where((eb) => eb.and({ userId, status }))
      .returning(['documentId', 'selfieId'])
      .execute();
    const mediaIds = removed.flatMap(({ documentId, selfieId }) => [documentId, selfieId]);
    await deleteMedia(clock, trx, mediaIds);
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
    async hide(trx, userId) {
      await remove(trx, userId, 'pending');
      await trx
        .updateTable('users')
        .set({ kycStatus: 'none' })
        .where((eb) => eb.and({ id: userId, kycStatus: 'pending' }))
        .execute();
    },
    erase: (trx, userId) => remove(trx, userId),
  };
}
