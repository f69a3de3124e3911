import { verificationRoutes } from '@lcs/contracts/api/verification';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { announce, audit, closeVerification } from '../../core/identity/public';
import { deleteMedia, PHOTO_FILE, signedUrl } from '../../core/media/public';
import { mapPage, paginate } from '../../platform/database/queries';
import { staffRefresh } from '../../platform/realtime/frames';

/** Refuses when there is a reason, and approves when there is none. */
function decide(context: Context, operatorId: string, id: string, reason?: string): Promise<void> {
  const { db, clock, bus } = context;
  return db.transaction().execute(async (trx) => {
    const request = await trx
      .selectFrom('verifications')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    const { userId, status, documentId, selfieId } = request;
    if (status !== 'pending') throw new Refusal('conflict');
    await audit(clock, trx, {
      operatorId,
      action: reason ? 'verification.reject' : 'verification.approve',
      targetId: userId,
      subjectIds: [userId],
      details: { reason },
    });
    await closeVerification(trx, request, reason);
    if (reason) {
      await deleteMedia(clock, trx, [documentId, selfieId]);
      await announce(context, trx, userId, 'verification_rejected', {
        params: { reason },
        link: links.verification(),
      });
    } else {
      await announce(context, trx, userId, 'verification_approved', {
        params: { limit: DAILY_LIMIT.verified },
        link: links.verification(),
      });
    }
    await bus.send(trx, [staffRefresh(verificationRoutes.queue)]);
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
