import { isSalaryInOrder } from '@lcs/contracts/api/jobs';
import { links, type AppLink } from '@lcs/contracts/links';
import { invalid } from '@lcs/contracts/refusal';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { labelUser } from '../../core/identity/public';
import { registerPosts, tellOfPost, wordsOf, type Posts } from '../../core/moderation/public';
import type { Db, Tables } from '../../platform/database/tables';

export function registerJobPosts(context: Context): Posts<'jobPosts'> {
  async function tellWhoWaits(
    trx: Db,
    { id, title, ownerId, visibility }: Selectable<Tables['jobPosts']>,
    link: AppLink,
  ): Promise<void> {
    if (visibility !== 'live') return;
    const waiting = trx
      .selectFrom('applications')
      .select('applicantId')
      .where('jobId', '=', id)
      .where('status', 'in', ['sent', 'shortlisted']);
    await tellOfPost(context, trx, waiting, { kind: 'job_closed', title, authorId: ownerId, link });
  }

  return registerPosts(context, {
    targetType: 'job',
    table: 'jobPosts',
    author: 'ownerId',
    text: wordsOf,
    isSearched: true,
    link: ({ id }) => links.job(id),
    isNamedInNotices: true,

    async prepare(trx, job, before) {
      if (!isSalaryInOrder(job)) throw invalid('salaryMax', 'salary_order');
      if (job.kind === before?.kind) return;
      if (job.kind === 'need') await labelUser(trx, job.ownerId, 'business');
      const applications = trx.selectFrom('applications').select('id').where('jobId', '=', job.id);
      if (before && (await applications.limit(1).executeTakeFirst()))
        throw invalid('kind', 'job_has_applicants');
    },

    async onStored(trx, job, before) {
      if (before?.status === 'open' && job.status === 'closed')
        await tellWhoWaits(trx, job, links.job(job.id));
    },

    async onWithdrawal(trx, job) {
      if (job.status === 'open') await tellWhoWaits(trx, job, links.jobs());
    },
  });
}
