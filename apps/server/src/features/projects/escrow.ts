import type { ProjectOutcome } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { moneyRaised } from '@lcs/contracts/rules/shares';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { cancelApproval } from '../../core/identity/public';
import { noticeEffects } from '../../core/notices/public';
import { account } from '../../ledger/accounts';
import { move, type Posting } from '../../ledger/posting';
import type { Db, Tables } from '../../platform/database/tables';
import { announce, lockProject, refundNotice, type ProjectRow } from './records';

const REFUND_BATCH = 200;
/** The approval that a release waits for. */
export const RELEASE = { name: 'project.release', desk: 'finance' } as const;

/**
 * Gives a locked project its one outcome. Unless that is a release, its holdings become
 * `refunding` in the same transaction, so what is owed survives a crash.
 */
export async function endProject(
  context: Context,
  trx: Db,
  project: ProjectRow,
  outcome: ProjectOutcome,
  reason?: string,
): Promise<void> {
  if (project.outcome) throw new Refusal('conflict');
  await cancelApproval(context, trx, RELEASE, project.id);
  const isReleased = outcome === 'released';
  await trx
    .updateTable('projects')
    .set({ status: isReleased ? 'funded' : 'closed', outcome, reason })
    .where('id', '=', project.id)
    .execute();
  await trx
    .updateTable('holdings')
    .set({ status: isReleased ? 'released' : 'refunding' })
    .where('projectId', '=', project.id)
    .execute();
  await announce(context, trx, project, {
    kind: `project_${outcome}`,
    params: { amount: moneyRaised(project), reason: reason ?? '' },
  });
}

/** Pays out of escrow. The ledger checks the balance first, and an empty one means we came second. */
export async function payFromEscrow(
  { ledger }: Context,
  projectId: string,
  posting: Omit<Posting, 'legs' | 'link'> & { toId: string },
): Promise<void> {
  const legs = move(posting.amount, account.escrow(projectId), account.balance(posting.toId));
  await ledger
    .post({ ...posting, legs, link: links.project(projectId) })
    .catch((error: unknown) => {
      throw isRefusal(error, 'insufficient_balance') ? new Refusal('conflict') : error;
    });
}

async function refund(context: Context, holding: Selectable<Tables['holdings']>): Promise<boolean> {
  const { id, projectId, userId, paid: amount } = holding;
  const notice = await refundNotice(context.db, projectId, amount);
  try {
    await payFromEscrow(context, projectId, {
      type: 'share_refund',
      reversesId: id,
      toId: userId,
      amount,
      async alongside(trx) {
        await trx
          .updateTable('holdings')
          .set({ status: 'refunded' })
          .where((eb) => eb.and({ id, status: 'refunding' }))
          .returning('id')
          .executeTakeFirstOrThrow(() => new Refusal('conflict'));
      },
      effects: (transaction) =>
        noticeEffects(
          {
            userId,
            ...notice,
            link: links.receipt(transaction.id),
          },
          transaction.createdAt,
        ),
    });
    return true;
  } catch (error) {
    // Another server process paid this one.
    if (isRefusal(error, 'conflict')) return false;
    throw error;
  }
}

/** Pays one batch of the refunds that are owed. False once it has found none to pay. */
export async function payRefunds(context: Context): Promise<boolean> {
  const owed = await context.db
    .selectFrom('holdings')
    .selectAll()
    .where('status', '=', 'refunding')
    .orderBy('id')
    .limit(REFUND_BATCH)
    .execute();
  return (await Promise.all(owed.map((holding) => refund(context, holding)))).includes(true);
}

/** Ends projects that ran out of time or were removed, then pays every refund that is owed. */
export async function sweepProjects(context: Context): Promise<void> {
  const { db, clock } = context;
  // An owner's deletion marks their projects as removed, too.
  const due = (reader: Db, id?: string): Promise<{ id: string }[]> =>
    reader
      .selectFrom('projects')
      .select('id')
      .where((eb) => eb.and({ id, outcome: null }))
      .where((eb) =>
        eb('visibility', '=', 'removed').or(
          eb('status', 'in', ['draft', 'funding']).and('closesAt', '<=', clock.now()),
        ),
      )
      .execute();

  for (const { id } of await due(db)) {
    await db.transaction().execute(async (trx) => {
      const project = await lockProject(trx, id);
      if ((await due(trx, id)).length === 0) return;
      await endProject(
        context,
        trx,
        project,
        project.visibility === 'removed' ? 'removed' : 'expired',
      );
    });
  }
  while (await payRefunds(context));
}
