import { jobRoutes, type Application } from '@lcs/contracts/api/jobs';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { assertMayPost, notBlocked, personIn } from '../../core/identity/public';
import { liveFor, PUBLISHING_LIMIT, type Posts } from '../../core/moderation/public';
import { notify } from '../../core/notices/public';
import { openPrivateRoom, postMessage } from '../../core/rooms/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { findJob, findOwnJob } from './board';

type Applications = SelectQueryBuilder<Tables, 'applications' | 'jobPosts', WithDates<Application>>;

function selectApplications(db: Db): Applications {
  return db
    .selectFrom('applications')
    .innerJoin('jobPosts', 'jobPosts.id', 'applications.jobId')
    .selectAll('applications')
    .select(['jobPosts.title as jobTitle', personIn('applications.applicantId').as('applicant')]);
}

/** What an owner may read: not from someone blocked, or who has asked to be deleted. */
function receivedBy(db: Db, ownerId: string): Applications {
  return selectApplications(db)
    .where('ownerId', '=', ownerId)
    .where(notBlocked(ownerId, 'applicantId'))
    .where(sql`(select status from users where users.id = applicant_id)`, '=', 'active');
}

export function addApplications(context: Context, posts: Posts<'jobPosts'>): void {
  const { http, db, clock } = context;

  http.handle(
    jobRoutes.apply,
    ({ viewer, params, body: { message } }) =>
      db.transaction().execute(async (trx) => {
        await posts.hold(trx, params.id);
        const job = await findJob(trx, viewer.id, params.id);
        if (job.kind !== 'need' || job.ownerId === viewer.id) throw new Refusal('forbidden');
        if (job.status === 'closed' && !job.applicationStatus) throw new Refusal('closed');
        await assertMayPost(clock, trx, viewer.id);

        const pair = { jobId: job.id, applicantId: viewer.id };
        const isFirst = await trx
          .insertInto('applications')
          .values({ id: newId(), ...pair, message, createdAt: clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        const sent = await selectApplications(trx)
          .where((eb) => eb.and(pair))
          .executeTakeFirstOrThrow();
        const roomId = await openPrivateRoom(trx, viewer.id, job.ownerId);
        if (isFirst) {
          await postMessage(context, trx, { roomId, senderId: viewer.id, text: message });
          await notify(context, trx, {
            userId: job.ownerId,
            kind: 'application_sent',
            params: { name: sent.applicant.name, personId: viewer.id, title: job.title },
            link: links.jobApplicants(job.id),
          });
        }
        return { ...sent, roomId };
      }),
    PUBLISHING_LIMIT,
  );

  http.handle(jobRoutes.applicants, async ({ viewer, params, query }) => {
    const job = await findOwnJob(db, viewer.id, params.id);
    const received = receivedBy(db, viewer.id).where('jobId', '=', job.id);
    return paginate(received, query, 'applications.id');
  });

  http.handle(jobRoutes.myApplications, ({ viewer, query }) => {
    const sent = selectApplications(db)
      .where('applicantId', '=', viewer.id)
      .where(liveFor(viewer.id, 'jobPosts', 'ownerId'));
    return paginate(sent, query, 'applications.id');
  });

  http.handle(
    jobRoutes.decide,
    ({ viewer, params: { id }, body: { status } }) =>
      db.transaction().execute(async (trx) => {
        const received = await receivedBy(trx, viewer.id)
          .select([personIn('jobPosts.ownerId').as('owner'), 'jobPosts.visibility'])
          .where('applications.id', '=', id)
          .forUpdate('applications')
          .executeTakeFirstOrThrow(notFound);
        if (received.status === status) return received;
        await trx.updateTable('applications').set({ status }).where('id', '=', id).execute();
        const post = received.visibility === 'live' ? received.jobTitle : '…';
        await notify(context, trx, {
          userId: received.applicantId,
          kind: `application_${status}`,
          params: { name: received.owner.name, personId: viewer.id, post },
          link: links.job(received.jobId),
        });
        return { ...received, status };
      }),
    PUBLISHING_LIMIT,
  );
}
