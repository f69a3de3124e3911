import { links } from '@lcs/contracts/links';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { MAX_AMOUNT } from '@lcs/contracts/rules/money';
import { fundingGoal, isProposal } from '@lcs/contracts/rules/shares';
import type { Context } from '../../context';
import { assertAhead, registerPosts, wordsOf, type Posts } from '../../core/moderation/public';
import { account, openAccounts } from '../../ledger/accounts';
import { QUEUE_CHANGED, wasApproved, type ProjectRow } from './records';

function assertProposal(project: ProjectRow): void {
  if (!isProposal(project)) throw new Refusal('project_funding');
}

export function registerProposals(context: Context): Posts<'projects'> {
  const { clock, bus } = context;
  return registerPosts(context, {
    targetType: 'project',
    table: 'projects',
    author: 'ownerId',
    text: wordsOf,
    isSearched: true,
    link: ({ id }) => links.project(id),
    mayRead: async (_db, project) => wasApproved(project),

    async prepare(trx, project, before) {
      if (before) assertProposal(before);
      else await openAccounts(trx, [account.escrow(project.id)]);
      assertAhead(clock, 'closesAt', project.closesAt);
      if (fundingGoal(project) > MAX_AMOUNT) throw invalid('totalShares', 'goal_too_big');
      await bus.send(trx, [QUEUE_CHANGED]);
      return { status: 'draft', outcome: null, reason: null };
    },

    async onWithdrawal(trx, project) {
      assertProposal(project);
      await bus.send(trx, [QUEUE_CHANGED]);
    },
  });
}
