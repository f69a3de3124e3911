import type { VerificationStatus } from '@lcs/contracts/api/verification';
import type { Context } from '../../context';
import { dropVerifications, nationalNumberOf, type PersonalData } from '../../core/identity/public';
import { deleteMedia } from '../../core/media/public';
import type { Db } from '../../platform/database/tables';

export function verificationData({ clock, config }: Context): PersonalData {
  async function remove(trx: Db, userId: string, status?: VerificationStatus): Promise<void> {
    await deleteMedia(clock, trx, await dropVerifications(trx, userId, status));
  }

  return {
    section: 'verification',
    isNeededToCashOut: true,
    tables: { verifications: 'erased' },
    async export(db, userId) {
      const requests = await db
        .selectFrom('verifications')
        .select(['sealedNumber', 'status', 'reason', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('id')
        .execute();
      return requests.map(({ sealedNumber, ...request }) => ({
        nationalNumber: nationalNumberOf(config, { sealedNumber }),
        ...request,
      }));
    },
    // An approval stays until the erasure: a closing account needs it to reset its PIN safely.
    hide: (trx, userId) => remove(trx, userId, 'pending'),
    erase: (trx, userId) => remove(trx, userId),
  };
}
