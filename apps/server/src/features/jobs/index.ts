import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent, wordsOf } from '../../core/moderation/public';
import { addApplications } from './applications';
import { addJobPosts } from './posts';
import { JOB_POSTS } from './tables';

export function jobs(context: Context): void {
  addJobPosts(context);
  addApplications(context);

  const posts = registerContent(context, {
    targetType: 'job',
    ...JOB_POSTS,
    text: wordsOf,
    link: ({ id }) => links.job(id),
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
