import { verificationRoutes } from '@lcs/contracts/api/verification';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { birthYearIn } from '@lcs/contracts/rules/age';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { sql } from 'kysely';
import type { Context } from '../../context';
import {
  announce,
  audit,
  auditRead,
  closeVerification,
  nationalNumberOf,
} from '../../core/identity/public';
import { deleteMedia, PHOTO_FILE, signedUrl } from '../../core/media/public';
import { madeWithin, paginateCounted } from '../../platform/database/staffLists';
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

  http.handle(verificationRoutes.queue, async ({ viewer, query }) => {
    const cases = db
      .selectFrom('verifications as v')
      // A left join drops out of the count.
      .leftJoin('users', 'users.id', 'userId')
      .selectAll('v')
      .select([sql<string>`name`.as('name'), 'birthDate'])
      .select(
        sql<boolean>`exists (select from verifications other where other.status = 'verified'
          and other.number_index = v.number_index and other.user_id <> v.user_id)`.as(
          'isNumberTaken',
        ),
      )
      .where('v.status', '=', query.status)
      .where(madeWithin('verifications', query, 'v'));
    const page = await paginateCounted(cases, query, {
      idColumn: 'v.id',
      direction: query.status === 'pending' ? 'asc' : 'desc',
    });
    const subjectIds = page.items.map(({ userId }) => userId).filter((id) => id !== viewer.id);
    const read = { operatorId: viewer.id, action: 'verification.read', targetId: query.status };
    if (subjectIds.length > 0) await auditRead(context, { ...read, subjectIds });
    const urlOf = (mediaId: string): string | null =>
      query.status === 'rejected' ? null : signedUrl(context, mediaId, PHOTO_FILE);
    const items = page.items.map((row) => {
      const nationalNumber = nationalNumberOf(context.config, row);
      return {
        ...row,
        nationalNumber,
        isYearDifferent: !row.birthDate?.startsWith(`${birthYearIn(nationalNumber)}-`),
        user: { id: row.userId, name: row.name, birthDate: row.birthDate },
        documentUrl: urlOf(row.documentId),
        selfieUrl: urlOf(row.selfieId),
      };
    });
    return { ...page, items };
  });

  http.handle(verificationRoutes.waiting, ({ query }) =>
    paginateCounted(
      db.selectFrom('verifications').select('id').where('status', '=', 'pending'),
      query,
    ),
  );

  http.handle(verificationRoutes.approve, async ({ viewer, params }) => {
    await decide(context, viewer.id, params.id);
    return {};
  });

  http.handle(verificationRoutes.reject, async ({ viewer, params, body }) => {
    await decide(context, viewer.id, params.id, body.reason);
    return {};
  });
}
