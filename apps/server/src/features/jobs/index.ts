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
    export: (db, userId) => ({
      posts: posts.data.export(db, userId),
      applications: db.selectFrom('applications').selectAll().where('applicantId', '=', userId),
    }),
    hide: posts.data.hide,
    async erase(trx, userId) {
      await trx.deleteFrom('applications').where('applicantId', '=', userId).execute();
      await posts.data.erase(trx, userId);
    },
  });
}
