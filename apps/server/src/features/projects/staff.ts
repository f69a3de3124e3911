import { staffProjectRoutes, type ProjectStatus } from '@lcs/contracts/api/projects';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { moneyRaised } from '@lcs/contracts/rules/shares';
import type { Context } from '../../context';
import {
  approve,
  audit,
  findPendingApproval,
  propose,
  type ApprovalKind,
} from '../../core/identity/public';
import { paginateCounted } from '../../platform/database/staffLists';
import type { Db } from '../../platform/database/tables';
import { endProject, payFromEscrow, payRefunds, RELEASE } from './escrow';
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

/** Locks the project, and checks that this operator may decide it now. */
async function openCase(
  { clock }: Context,
  trx: Db,
  { action, operatorId, id }: Decision,
): Promise<ProjectRow> {
  const project = await lockProject(trx, id);
  const { myShares, isOwnerVerified } = await findProject(trx, operatorId, id);
  if (project.ownerId === operatorId || myShares > 0) throw new Refusal('own_case');
  const statuses: ProjectStatus[] = DECIDABLE_WHILE[action];
  if (project.outcome || project.visibility === 'removed' || !statuses.includes(project.status))
    throw new Refusal('conflict');
  if (action === 'approve' && project.closesAt <= clock.now()) throw new Refusal('closed');
  if (action === 'approve' && project.sharePrice > DAILY_LIMIT.verified)
    throw invalid('sharePrice', 'share_over_limit');
  if (action === 'release' && project.visibility === 'hidden')
    throw new Refusal('project_in_review');
  if (action === 'release' && !isOwnerVerified) throw new Refusal('owner_unverified');
  return project;
}

async function takeCase(context: Context, trx: Db, decision: Decision): Promise<ProjectRow> {
  const { action, operatorId, id, reason } = decision;
  const project = await openCase(context, trx, decision);
  await audit(context.clock, trx, {
    operatorId,
    action: `project.${action}`,
    targetId: id,
    subjectIds: [project.ownerId],
    details: { reason },
  });
  return project;
}

const releaseApproval: ApprovalKind<{ amount: number; ownerId: string }> = {
  ...RELEASE,
  title: { en: "Release a project's funds", ar: 'صرف تمويل مشروع' },
  carryOut: (context, { targetId: id, details, approverId, record }) =>
    payFromEscrow(context, id, {
      type: 'share_release',
      toId: details.ownerId,
      amount: details.amount,
      async alongside(trx) {
        const project = await openCase(context, trx, {
          action: 'release',
          operatorId: approverId,
          id,
        });
        await record(trx);
        await endProject(context, trx, project, 'released');
      },
    }),
};

function proposeRelease(context: Context, id: string, operatorId: string): Promise<string> {
  return context.db.transaction().execute(async (trx) => {
    const project = await openCase(context, trx, { action: 'release', operatorId, id });
    const { owner } = await findProject(trx, operatorId, id);
    const amount = moneyRaised(project);
    return propose(context, trx, releaseApproval, {
      proposerId: operatorId,
      targetId: id,
      subjectIds: [project.ownerId],
      details: { amount, ownerId: project.ownerId },
      facts: [
        { label: { en: 'Project', ar: 'المشروع' }, text: project.title },
        { label: { en: 'Owner', ar: 'صاحب المشروع' }, person: owner },
        { label: { en: 'Amount', ar: 'المبلغ' }, amount },
      ],
    });
  });
}

export function addStaffProjects(context: Context): void {
  const { http, db, log } = context;
  context.approvalKinds.push(releaseApproval);

  http.handle(staffProjectRoutes.list, ({ viewer, query }) => {
    const { queue } = query;
    const projects = selectProjects(db, viewer.id);
    if (queue === 'ended') return paginateCounted(projects.where('outcome', 'is not', null), query);
    const waiting = projects.where((eb) => eb.and({ status: queue, outcome: null }));
    return paginateCounted(waiting, query, { direction: 'asc' });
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

  // The first operator's call proposes it, and another's is the approval.
  http.handle(staffProjectRoutes.release, async ({ viewer, params: { id } }) => {
    const waiting = await findPendingApproval(db, releaseApproval, id);
    if (waiting && waiting.proposerId !== viewer.id) await approve(context, viewer, waiting);
    else await proposeRelease(context, id, viewer.id);
    return findProject(db, viewer.id, id);
  });
}
