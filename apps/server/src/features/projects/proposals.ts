import { projectRoutes } from '@lcs/contracts/api/projects';
import { invalid, notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { areBlocked } from '../../core/identity/public';
import { liveFor, PUBLISHING_LIMIT, publishPost, sentBefore } from '../../core/moderation/public';
import { account, openAccounts } from '../../ledger/accounts';
import { matchesSearch, paginate } from '../../platform/database/queries';
import { findProject, QUEUE_CHANGED, selectProjects, wasApproved } from './records';
import { PROJECTS } from './tables';

export function addProposals(context: Context): void {
  const { http, db, clock, bus } = context;

  http.handle(projectRoutes.list, ({ viewer, query }) => {
    const listed = selectProjects(db, viewer.id)
      .where('status', 'in', ['funding', 'funded'])
      .where(liveFor(viewer.id, 'projects', 'ownerId'))
      .where(matchesSearch('projects', 'search', query.q));
    return paginate(listed, query);
  });

  http.handle(projectRoutes.mine, ({ viewer, query }) =>
    paginate(selectProjects(db, viewer.id).where('ownerId', '=', viewer.id), query),
  );

  http.handle(projectRoutes.one, async ({ viewer, params }) => {
    const project = await findProject(db, viewer.id, params.id);
    const { ownerId, visibility, myShares } = project;
    if (ownerId === viewer.id || viewer.desks.includes('finance')) return project;
    const isShown =
      wasApproved(project) && visibility === 'live' && !(await areBlocked(db, viewer.id, ownerId));
    if (isShown) return project;
    if (myShares === 0) throw notFound();
    // Shareholders can always follow their money, without the words that were taken down.
    return { ...project, description: '', title: visibility === 'removed' ? '' : project.title };
  });

  http.handle(
    projectRoutes.create,
    async ({ viewer, body }) => {
      const closesAt = new Date(body.closesAt);
      if (closesAt <= clock.now()) throw invalid('closesAt', 'must_be_future');
      const findSent = sentBefore(PROJECTS, viewer.id, body.clientId);
      const draft = { targetType: 'project', authorId: viewer.id, text: body, findSent } as const;
      const id = await publishPost(context, draft, async (trx, post) => {
        await trx
          .insertInto('projects')
          .values({ ...body, ...post, closesAt, ownerId: viewer.id })
          .execute();
        await openAccounts(trx, [account.escrow(post.id)]);
        await bus.send(trx, [QUEUE_CHANGED]);
      });
      return findProject(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );
}
