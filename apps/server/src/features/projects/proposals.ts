import { projectRoutes } from '@lcs/contracts/api/projects';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { areBlocked } from '../../core/identity/public';
import { liveFor, PUBLISHING_LIMIT, withDate, type Posts } from '../../core/moderation/public';
import { matchesSearch, paginate } from '../../platform/database/queries';
import { findProject, selectProjects, wasApproved } from './records';

export function addProposals(context: Context, posts: Posts<'projects'>): void {
  const { http, db } = context;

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
      const id = await posts.publish({ ...withDate(body, 'closesAt'), ownerId: viewer.id });
      return findProject(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(
    projectRoutes.edit,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, withDate(body, 'closesAt'));
      return findProject(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(projectRoutes.remove, ({ viewer, params }) => posts.withdraw(viewer.id, params.id));
}
