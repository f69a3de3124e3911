import { jobRoutes, type JobPost } from '@lcs/contracts/api/jobs';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { liveFor, PUBLISHING_LIMIT, visibleTo, type Posts } from '../../core/moderation/public';
import { matchesSearch, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

type Job = WithDates<JobPost>;

function selectJobs(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'jobPosts', Job> {
  return db
    .selectFrom('jobPosts')
    .selectAll()
    .select((eb) => [
      personIn('jobPosts.ownerId').as('owner'),
      eb
        .selectFrom('applications')
        .select('applications.status')
        .whereRef('jobId', '=', 'jobPosts.id')
        .where('applicantId', '=', viewerId)
        .as('applicationStatus'),
    ]);
}

export function findJob(db: Db, viewerId: string, id: string): Promise<Job> {
  return selectJobs(db, viewerId)
    .where('id', '=', id)
    .where(visibleTo(viewerId, 'jobPosts', 'ownerId'))
    .executeTakeFirstOrThrow(notFound);
}

export async function findOwnJob(db: Db, viewerId: string, id: string): Promise<Job> {
  const job = await findJob(db, viewerId, id);
  if (job.ownerId !== viewerId) throw new Refusal('forbidden');
  return job;
}

export function addJobBoard(context: Context, posts: Posts<'jobPosts'>): void {
  const { http, db } = context;

  http.handle(jobRoutes.list, ({ viewer, query }) => {
    const { city, sector, kind, q } = query;
    const open = selectJobs(db, viewer.id)
      .where((eb) => eb.and({ status: 'open', city, sector, kind }))
      .where(liveFor(viewer.id, 'jobPosts', 'ownerId'))
      .where(matchesSearch('jobPosts', 'search', q));
    return paginate(open, query);
  });

  http.handle(jobRoutes.mine, ({ viewer, query }) =>
    paginate(selectJobs(db, viewer.id).where('ownerId', '=', viewer.id), query),
  );

  http.handle(jobRoutes.one, ({ viewer, params }) => findJob(db, viewer.id, params.id));

  http.handle(
    jobRoutes.create,
    async ({ viewer, body }) =>
      findJob(db, viewer.id, await posts.publish({ ...body, ownerId: viewer.id })),
    PUBLISHING_LIMIT,
  );

  http.handle(
    jobRoutes.edit,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, body);
      return findJob(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(jobRoutes.close, async ({ viewer, params: { id } }) => {
    await posts.end(viewer.id, id, { status: 'closed' });
    return findJob(db, viewer.id, id);
  });

  http.handle(
    jobRoutes.reopen,
    async ({ viewer, params: { id } }) => {
      await posts.edit(viewer.id, id, { status: 'open' });
      return findJob(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(jobRoutes.remove, ({ viewer, params }) => posts.withdraw(viewer.id, params.id));
}
