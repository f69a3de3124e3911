import { staffProjectRoutes, type ProjectStatus } from '@lcs/contracts/api/projects';
import { Refusal } from '@lcs/contracts/refusal';
import { moneyRaised } from '@lcs/contracts/rules/shares';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { endProject, payFromEscrow, payRefunds } from './escrow';
import { announce, findProject, lockProject, selectProjects, type ProjectRow } from './records';

const DECIDABLE_WHILE = {
  approve: ['draft'],
  reject: ['draft'],
  release: ['funded'],
  cancel: ['funding', 'funded'],
} satisfies Record<string, ProjectStatus[]>;

interface Decision {
  action: keyof typeof DECIDABLE_WHILE;
  operatorId: string;
  id: string;
  reason?: string;
}

/** Locks the project, checks that this operator may decide it now, and records that they did. */
async function takeCase(
  { clock }: Context,
  trx: Db,
  { action, operatorId, id, reason }: Decision,
): Promise<ProjectRow> {
  const project = await lockProject(trx, id);
  const { myShares, isOwnerVerified } = await findProject(trx, operatorId, id);
  await audit(clock, trx, {
    operatorId,
    action: `project.${action}`,
    targetId: id,
    subjectIds: [project.ownerId, myShares > 0 ? operatorId : null],
    details: { reason },
  });
  const statuses: ProjectStatus[] = DECIDABLE_WHILE[action];
  if (project.outcome || project.visibility === 'removed' || !statuses.includes(project.status))
    throw new Refusal('conflict');
  if (action === 'approve' && project.closesAt <= clock.now()) throw new Refusal('closed');
  if (action === 'release' && project.visibility === 'hidden')
    throw new Refusal('project_in_review');
  if (action === 'release' && !isOwnerVerified) throw new Refusal('owner_unverified');
  return project;
}

export function addStaffProjects(context: Context): void {
  const { http, db, log } = context;

  http.handle(staffProjectRoutes.list, ({ viewer, query }) => {
    const { queue } = query;
    const projects = selectProjects(db, viewer.id);
    if (queue === 'ended') return paginate(projects.where('outcome', 'is not', null), query);
    const waiting = projects.where((eb) => eb.and({ status: queue, outcome: null }));
    return paginate(waiting, query, 'id', 'asc');
  });

  http.handle(staffProjectRoutes.approve, ({ viewer, params: { id }, query }) =>
    db.transaction().execute(async (trx) => {
      const project = await takeCase(context, trx, {
        action: 'approve',
        operatorId: viewer.id,
        id,
      });
      if ((query.revision ?? project.revision) !== project.revision) throw new Refusal('conflict');
      await trx.updateTable('projects').set({ status: 'funding' }).where('id', '=', id).execute();
      await announce(context, trx, project, { kind: 'project_approved' });
      return findProject(trx, viewer.id, id);
    }),
  );

  for (const [action, outcome] of [
    ['reject', 'rejected'],
    ['cancel', 'cancelled'],
  ] as const) {
    http.handle(
      staffProjectRoutes[action],
      async ({ viewer, params: { id }, body: { reason } }) => {
        await db.transaction().execute(async (trx) => {
          const project = await takeCase(context, trx, {
            action,
            operatorId: viewer.id,
            id,
            reason,
          });
          await endProject(context, trx, project, outcome, reason);
        });
        // Only a head start: the decision stands, and the sweep pays whatever this leaves.
        await payRefunds(context).catch((err: unknown) => log.error({ err }, 'A refund failed'));
        return findProject(db, viewer.id, id);
      },
    );
  }

  http.handle(staffProjectRoutes.release, async ({ viewer, params: { id } }) => {
    const funded = await findProject(db, viewer.id, id);
    if (funded.status !== 'funded') throw new Refusal('conflict');
    await payFromEscrow(context, id, {
      type: 'share_release',
      toId: funded.ownerId,
      amount: moneyRaised(funded),
      async alongside(trx) {
        const project = await takeCase(context, trx, {
          action: 'release',
          operatorId: viewer.id,
          id,
        });
        await endProject(context, trx, project, 'released');
      },
    });
    return findProject(db, viewer.id, id);
  });
}
