import { verificationRoutes } from '@lcs/contracts/api/verification';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { audit } from '../../platform/audit';
import { isUniqueViolation, mapPage, paginate } from '../../platform/database/queries';
import { staffRefresh } from '../../platform/realtime/frames';
import { deleteMedia } from '../media/attachments';
import { PHOTO_FILE, signedUrl } from '../media/files';
import { announce } from '../security/freezes';

const LINK = '/wallet/verification';

/** Refuses when there is a reason, and approves when there is none. */
function decide(context: Context, operatorId: string, id: string, reason?: string): Promise<void> {
  const { db, clock, bus } = context;
  return db.transaction().execute(async (trx) => {
    const { userId, status, documentId, selfieId } = await trx
      .selectFrom('verifications')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (status !== 'pending') throw new Refusal('conflict');
    await audit(clock, trx, {
      operatorId,
      action: reason ? 'verification.reject' : 'verification.approve',
      targetId: userId,
      subjectIds: [userId],
      details: { reason },
    });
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
    if (reason) {
      await deleteMedia(clock, trx, [documentId, selfieId]);
      await announce(context, trx, userId, 'verification_rejected', {
        params: { reason },
        link: LINK,
      });
    } else {
      await announce(context, trx, userId, 'verification_approved', {
        params: { limit: DAILY_LIMIT.verified },
        link: LINK,
      });
    }
    await bus.send(trx, [staffRefresh(verificationRoutes.queue.path)]);
  });
}

export function addReview(context: Context): void {
  const { http, db } = context;

  http.handle(verificationRoutes.queue, async ({ query }) => {
    const cases = db
      .selectFrom('verifications as v')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('v')
      .select(['name', 'birthDate'])
      .select(
        sql<boolean>`exists (select from verifications other where other.status = 'verified'
          and other.national_number = v.national_number and other.user_id <> v.user_id)`.as(
          'isNumberTaken',
        ),
      )
      .where('v.status', '=', query.status);
    const page = await paginate(cases, query, 'v.id', query.status === 'pending' ? 'asc' : 'desc');
    const urlOf = (mediaId: string): string | null =>
      query.status === 'rejected' ? null : signedUrl(context, mediaId, PHOTO_FILE);
    return mapPage(page, (row) => ({
      ...row,
      user: { id: row.userId, name: row.name, birthDate: row.birthDate },
      documentUrl: urlOf(row.documentId),
      selfieUrl: urlOf(row.selfieId),
    }));
  });

  http.handle(verificationRoutes.approve, async ({ viewer, params }) => {
    await decide(context, viewer.id, params.id);
    return {};
  });

  http.handle(verificationRoutes.reject, async ({ viewer, params, body }) => {
    await decide(context, viewer.id, params.id, body.reason);
    return {};
  });
}
