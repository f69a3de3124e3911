import type { Context } from '../../context';
import { registerContent } from '../content/content';
import { wordsOf } from '../content/posts';
import { sweepProjects } from './escrow';
import { addProposals } from './proposals';
import { projectLink, wasApproved } from './records';
import { addShares } from './shares';
import { addStaffProjects } from './staff';

const SWEEP_EVERY_SEC = 5;

export function projects(context: Context): void {
  addProposals(context);
  addShares(context);
  addStaffProjects(context);
  context.jobs.sweep('project endings and refunds', SWEEP_EVERY_SEC, () => sweepProjects(context));

  const proposed = registerContent(context, {
    targetType: 'project',
    table: 'projects',
    author: 'ownerId',
    text: wordsOf,
    link: ({ id }) => projectLink(id),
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
