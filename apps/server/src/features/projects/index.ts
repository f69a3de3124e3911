import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent, wordsOf } from '../../core/moderation/public';
import { sweepProjects } from './escrow';
import { addProposals } from './proposals';
import { nameProjectsOnReceipts } from './receipts';
import { wasApproved } from './records';
import { addShares } from './shares';
import { addStaffProjects } from './staff';
import { PROJECTS } from './tables';

const SWEEP_EVERY_SEC = 5;

export function projects(context: Context): void {
  addProposals(context);
  addShares(context);
  nameProjectsOnReceipts(context);
  addStaffProjects(context);
  context.tasks.sweep('project endings and refunds', SWEEP_EVERY_SEC, () => sweepProjects(context));

  const proposed = registerContent(context, {
    targetType: 'project',
    ...PROJECTS,
    text: wordsOf,
    link: ({ id }) => links.project(id),
    mayRead: async (_db, project) => wasApproved(project),
  });

  context.personalData.push({
    section: 'projects',
    // Both explain ledger entries, so only a project's words are erased.
    tables: { projects: 'kept', holdings: 'kept' },
    export: async (db, userId) => ({
      projects: await proposed.export(db, userId),
      holdings: await db.selectFrom('holdings').selectAll().where('userId', '=', userId).execute(),
    }),
    hide: proposed.hide,
    async holdsMoney(db, userId) {
      const inEscrow = await db
        .selectFrom('holdings')
        .select('id')
        .where('userId', '=', userId)
        .where('status', 'in', ['held', 'refunding'])
        .limit(1)
        .executeTakeFirst();
      return inEscrow !== undefined;
    },
    async erase(trx, userId) {
      await trx
        .updateTable('projects')
        .set({ title: '', description: '', search: '', reason: null })
        .where('ownerId', '=', userId)
        .execute();
    },
  });
}
