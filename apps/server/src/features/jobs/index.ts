import type { Context } from '../../context';
import { registerContent } from '../content/content';
import { wordsOf } from '../content/posts';
import { addApplications } from './applications';
import { addJobPosts } from './posts';

export function jobs(context: Context): void {
  addJobPosts(context);
  addApplications(context);

  const posts = registerContent(context, {
    targetType: 'job',
    table: 'jobPosts',
    author: 'ownerId',
    text: wordsOf,
    link: ({ id }) => `/jobs/${id}`,
  });

  context.personalData.push({
    section: 'jobs',
    tables: { jobPosts: 'erased', applications: 'erased' },
    export: async (db, userId) => ({
      posts: await posts.export(db, userId),
      applications: await db
        .selectFrom('applications')
        .selectAll()
        .where('applicantId', '=', userId)
        .execute(),
    }),
    hide: posts.hide,
    async erase(trx, userId) {
      await trx.deleteFrom('applications').where('applicantId', '=', userId).execute();
      await posts.erase(trx, userId);
    },
  });
}
