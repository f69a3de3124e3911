import type { Context } from '../../context';
import { sweepProjects } from './escrow';
import { projectFinder } from './finder';
import { registerProposals } from './posts';
import { addProposals } from './proposals';
import { nameProjectsOnReceipts } from './receipts';
import { addShares } from './shares';
import { addStaffProjects } from './staff';

const SWEEP_EVERY_SEC = 5;

export function projects(context: Context): void {
  const posts = registerProposals(context);
  addProposals(context, posts);
  addShares(context);
  nameProjectsOnReceipts(context);
  addStaffProjects(context);
  context.recordFinders.push(projectFinder);
  context.tasks.sweep('project endings and refunds', SWEEP_EVERY_SEC, () => sweepProjects(context));

  context.personalData.push({
    section: 'projects',
    // Both explain ledger entries, so only a project's words are erased.
    tables: { projects: 'kept', holdings: 'kept' },
    export: (db, userId) => ({
      projects: posts.data.export(db, userId),
      holdings: db.selectFrom('holdings').selectAll().where('userId', '=', userId),
    }),
    hide: posts.data.hide,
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
