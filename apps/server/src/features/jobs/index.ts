import type { Context } from '../../context';
import { addApplications } from './applications';
import { addJobBoard } from './board';
import { registerJobPosts } from './posts';

export function jobs(context: Context): void {
  const posts = registerJobPosts(context);
  addJobBoard(context, posts);
  addApplications(context, posts);

  context.personalData.push({
    section: 'jobs',
    tables: { jobPosts: 'erased', applications: 'erased' },
    export: async (db, userId) => ({
      posts: await posts.data.export(db, userId),
      applications: await db
        .selectFrom('applications')
        .selectAll()
        .where('applicantId', '=', userId)
        .execute(),
    }),
    hide: posts.data.hide,
    async erase(trx, userId) {
      await trx.deleteFrom('applications').where('applicantId', '=', userId).execute();
      await posts.data.erase(trx, userId);
    },
  });
}
