import type { VerificationStatus } from '@lcs/contracts/api/verification';
import { Refusal } from '@lcs/contracts/refusal';
import type { Insertable, Selectable } from 'kysely';
import { isUniqueViolation } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';

type VerificationRow = Selectable<Tables['verifications']>;

/** Refuses unless the user is neither verified nor waiting to be. */
export async function openVerification(
  trx: Db,
  request: Insertable<Tables['verifications']>,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ kycStatus: 'pending' })
    .where((eb) => eb.and({ id: request.userId, kycStatus: 'none' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  await trx.insertInto('verifications').values(request).execute();
}

/** Refuses when there is a reason, and approves when there is none. */
export async function closeVerification(
  trx: Db,
  { id, userId }: VerificationRow,
  reason?: string,
): Promise<void> {
  await trx
    .updateTable('verifications')
    .set({ status: reason ? 'rejected' : 'verified', reason })
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? new Refusal('national_number_taken') : error;
    });
  await trx
    .updateTable('users')
    .set({ kycStatus: reason ? 'none' : 'verified' })
    .where('id', '=', userId)
    .execute();
}

/** Deletes a user's requests, or those in one status, and answers the media ids of their photos. */
export async function dropVerifications(
  trx: Db,
  userId: string,
  status?: VerificationStatus,
): Promise<string[]> {
  const dropped = await trx
    .deleteFrom('verifications')
    .where((eb) => eb.and({ userId, status }))
    .returning(['documentId', 'selfieId'])
    .execute();
  await trx
    .updateTable('users')
    .set({ kycStatus: 'none' })
    .where((eb) => eb.and({ id: userId, kycStatus: 'pending' }))
    .execute();
  return dropped.flatMap(({ documentId, selfieId }) => [documentId, selfieId]);
}
