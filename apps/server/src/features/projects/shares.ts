import { projectRoutes } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import { isOpenForSubscription, sharesLeft } from '@lcs/contracts/rules/shares';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { assertNotBlocked } from '../../core/identity/public';
import { pay } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { announce, findProject, lockProject, type ProjectRow, type ProjectView } from './records';

function assertOnSale(project: ProjectRow | ProjectView, shares: number, now: Date): void {
  if (!isOpenForSubscription(project, now)) throw new Refusal('closed');
  const left = sharesLeft(project);
  if (shares > left) throw new Refusal('not_enough_shares', { sharesLeft: left });
}

async function allotShares(
  context: Context,
  trx: Db,
  holding: {
    id: string;
    projectId: string;
    userId: string;
    shares: number;
    paid: number;
    createdAt: Date;
  },
): Promise<void> {
  const project = await lockProject(trx, holding.projectId);
  // Checked again under the lock: other buyers, or an ending, may have come first.
  assertOnSale(project, holding.shares, holding.createdAt);
  const isFunded = holding.shares === sharesLeft(project);
  await trx
    .updateTable('projects')
    .set({
      soldShares: project.soldShares + holding.shares,
      status: isFunded ? 'funded' : 'funding',
    })
    .where('id', '=', project.id)
    .execute();
  await trx.insertInto('holdings').values(holding).execute();
  if (isFunded) await announce(context, trx, project, { kind: 'project_funded' });
}

export function addShares(context: Context): void {
  const { http, db, clock } = context;
  const holdings = db
    .selectFrom('holdings')
    .innerJoin('projects', 'projects.id', 'holdings.projectId')
    .selectAll('holdings')
    .select(
      sql<string>`case when visibility = 'removed' then '' else title end`.as('projectTitle'),
    );

  http.handle(projectRoutes.holdings, ({ viewer, query }) =>
    paginate(holdings.where('userId', '=', viewer.id), query, 'holdings.id'),
  );

  http.handle(projectRoutes.subscribe, async (call) => {
    const { shares } = call.body;
    const projectId = call.params.id;
    const payment = await pay(context, call, async ({ id: userId }) => {
      const project = await findProject(db, userId, projectId);
      if (project.ownerId === userId) throw new Refusal('forbidden');
      await assertNotBlocked(db, userId, project.ownerId);
      assertOnSale(project, shares, clock.now());
      const paid = shares * project.sharePrice;
      return {
        type: 'share_buy',
        amount: paid,
        link: links.project(projectId),
        legs: move(paid, account.balance(userId), account.escrow(projectId)),
        alongside: (trx, { id, createdAt }) =>
          allotShares(context, trx, { id, projectId, userId, shares, paid, createdAt }),
      };
    });
    return holdings.where('holdings.id', '=', payment.id).executeTakeFirstOrThrow();
  });
}
