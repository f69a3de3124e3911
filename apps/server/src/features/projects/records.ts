import { staffProjectRoutes, type StaffProject } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { notifyEach } from '../../core/moderation/public';
import { notify, type NoticeDraft } from '../../core/notices/public';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { staffRefresh } from '../../platform/realtime/frames';

export type ProjectRow = Selectable<Tables['projects']>;
export type ProjectView = WithDates<StaffProject>;

export const QUEUE_CHANGED = staffRefresh(staffProjectRoutes.list);

/** A proposal is between its owner and staff, and stays so if it is never approved. */
export function wasApproved({
  status,
  soldShares,
}: Pick<ProjectRow, 'status' | 'soldShares'>): boolean {
  return status === 'funding' || soldShares > 0;
}

export function selectProjects(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'projects', ProjectView> {
  return db
    .selectFrom('projects')
    .selectAll()
    .select([
      personIn('projects.ownerId').as('owner'),
      sql<boolean>`(select kyc_status = 'verified' from users where users.id = projects.owner_id)`.as(
        'isOwnerVerified',
      ),
      sql<number>`(select coalesce(sum(shares), 0)::int from holdings
        where project_id = projects.id and user_id = ${viewerId})`.as('myShares'),
    ]);
}

export function findProject(db: Db, viewerId: string, id: string): Promise<ProjectView> {
  return selectProjects(db, viewerId).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Every change to a project or its escrow starts here, so purchases and endings take turns. */
export function lockProject(trx: Db, id: string): Promise<ProjectRow> {
  return trx
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Tells the owner, the console and, of good news, the shareholders that a project has moved on. */
export async function announce(
  context: Context,
  trx: Db,
  { id, ownerId, title }: ProjectRow,
  { kind, params }: Pick<NoticeDraft, 'kind' | 'params'>,
): Promise<void> {
  await notify(context, trx, {
    userId: ownerId,
    kind,
    params: { title, ...params },
    link: links.project(id),
  });
  await context.bus.send(trx, [QUEUE_CHANGED]);
  if (kind !== 'project_funded' && kind !== 'project_released') return;

  // Not `tellOfPost`: a block does not keep people from news of their own money.
  const holders = await trx
    .selectFrom('holdings')
    .select('userId')
    .distinct()
    .where('projectId', '=', id)
    .execute();
  await notifyEach(
    context,
    trx,
    holders.map(({ userId }) => userId),
    { kind: `backed_${kind}`, title, authorId: ownerId, link: links.project(id) },
  );
}

/** What a refund's notice says. It does not repeat words that were taken down. */
export async function refundNotice(
  db: Db,
  projectId: string,
  amount: number,
): Promise<Pick<NoticeDraft, 'kind' | 'params'>> {
  const { title, ownerId, visibility } = await db
    .selectFrom('projects')
    .select(['title', 'ownerId', 'visibility'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  return visibility === 'live'
    ? { kind: 'backed_project_refunded', params: { amount, post: title, personId: ownerId } }
    : { kind: 'shares_refunded', params: { amount } };
}
