import { isDeepStrictEqual } from 'node:util';
import { approvalRoutes, type ApprovalFact } from '@lcs/contracts/api/approvals';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import { Refusal } from '@lcs/contracts/refusal';
import type { Desk } from '@lcs/contracts/rules/desks';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import { asJson, lockName } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import { staffRefresh } from '../../../platform/realtime/frames';
import { audit } from './audit';

export type ApprovalRow = Selectable<Tables['approvals']>;

/** What the first operator asked for. `details` is plain JSON, and stays for good: keep it impersonal. */
export interface Proposal<Details> {
  proposerId: string;
  /** The record that it is about. One proposal of a kind can wait for each. */
  targetId: string;
  /** Whose case it is. None of them may propose or decide it. */
  subjectIds: string[];
  details: Details;
}

export interface Approved<Details> extends Proposal<Details> {
  id: string;
  approverId: string;
  /** Call it in the transaction that does the work. It throws if someone else decided first. */
  record(trx: Db): Promise<void>;
}

/** Something that takes two operators. Its feature adds it to `context.approvalKinds`. */
export interface ApprovalKind<Details = unknown> {
  /** Such as `project.release`. The audit log adds `.propose`, `.approve` or `.reject`. */
  name: string;
  title: Phrase;
  desk: Desk;
  /** Does exactly what `details` says, or throws a refusal and leaves the proposal waiting. */
  carryOut(context: Context, approved: Approved<Details>): Promise<void>;
  /** Undoes whatever proposing began, when the proposal is sent back or withdrawn. */
  onRejected?(
    context: Context,
    trx: Db,
    proposal: Proposal<Details>,
    reason: string,
  ): Promise<void>;
}

type NamedKind = Pick<ApprovalKind, 'name' | 'desk'>;

function announceChange({ bus }: Context, db: Db, { desk }: NamedKind): Promise<void> {
  return bus.send(db, [staffRefresh({ path: approvalRoutes.list.path, desks: [desk] })]);
}

export function findPendingApproval(
  db: Db,
  { name }: NamedKind,
  targetId: string,
): Promise<ApprovalRow | undefined> {
  return db
    .selectFrom('approvals')
    .selectAll()
    .where((eb) => eb.and({ kind: name, targetId, status: 'pending' }))
    .executeTakeFirst();
}

/** Queues it for a second operator, and answers its id. The same proposal again finds the first. */
export async function propose<Details>(
  context: Context,
  trx: Db,
  kind: ApprovalKind<Details>,
  { facts, ...proposal }: Proposal<Details> & { facts: ApprovalFact[] },
): Promise<string> {
  const { proposerId, targetId, subjectIds } = proposal;
  const details: unknown = JSON.parse(JSON.stringify(proposal.details));
  await lockName(trx, `approval:${kind.name}:${targetId}`);
  const waiting = await findPendingApproval(trx, kind, targetId);
  if (waiting?.proposerId === proposerId && isDeepStrictEqual(waiting.details, details))
    return waiting.id;
  if (waiting) throw new Refusal('approval_waiting');

  const id = newId();
  await audit(context.clock, trx, {
    operatorId: proposerId,
    action: `${kind.name}.propose`,
    targetId,
    subjectIds,
    details: { approvalId: id },
  });
  await trx
    .insertInto('approvals')
    .values({
      ...proposal,
      id,
      kind: kind.name,
      details: asJson(details),
      facts: asJson(facts),
      createdAt: context.clock.now(),
    })
    .execute();
  await announceChange(context, trx, kind);
  return id;
}

/** Drops a waiting proposal whose record has moved on without it. */
export async function cancelApproval(
  context: Context,
  trx: Db,
  kind: NamedKind,
  targetId: string,
): Promise<void> {
  const cancelled = await trx
    .updateTable('approvals')
    .set({ status: 'cancelled', decidedAt: context.clock.now() })
    .where((eb) => eb.and({ kind: kind.name, targetId, status: 'pending' }))
    .returning('id')
    .executeTakeFirst();
  if (cancelled) await announceChange(context, trx, kind);
}

function kindFor({ approvalKinds }: Context, viewer: Viewer, row: ApprovalRow): ApprovalKind {
  const kind = approvalKinds.find(({ name }) => name === row.kind);
  if (!kind || !viewer.desks.includes(kind.desk)) throw new Refusal('forbidden');
  if (row.subjectIds.includes(viewer.id)) throw new Refusal('own_case');
  return kind;
}

async function recordDecision(
  context: Context,
  trx: Db,
  kind: NamedKind,
  { id, targetId, subjectIds }: ApprovalRow,
  decision: { status: 'approved' | 'rejected'; deciderId: string; reason?: string },
): Promise<void> {
  await trx
    .updateTable('approvals')
    .set({ ...decision, decidedAt: context.clock.now() })
    .where((eb) => eb.and({ id, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
  await audit(context.clock, trx, {
    operatorId: decision.deciderId,
    action: `${kind.name}.${decision.status === 'approved' ? 'approve' : 'reject'}`,
    targetId,
    subjectIds,
    details: { approvalId: id, reason: decision.reason },
  });
  await announceChange(context, trx, kind);
}

/** The second operator's yes. Their own repeat, after a lost reply, succeeds and does nothing. */
export async function approve(context: Context, viewer: Viewer, row: ApprovalRow): Promise<void> {
  const kind = kindFor(context, viewer, row);
  if (row.proposerId === viewer.id) throw new Refusal('own_case');
  if (row.status === 'approved' && row.deciderId === viewer.id) return;
  if (row.status !== 'pending') throw new Refusal('conflict');
  await kind.carryOut(context, {
    ...row,
    approverId: viewer.id,
    record: (trx) =>
      recordDecision(context, trx, kind, row, { status: 'approved', deciderId: viewer.id }),
  });
}

export async function reject(
  context: Context,
  viewer: Viewer,
  row: ApprovalRow,
  reason: string,
): Promise<void> {
  const kind = kindFor(context, viewer, row);
  if (row.status === 'rejected' && row.deciderId === viewer.id) return;
  await context.db.transaction().execute(async (trx) => {
    const decision = { status: 'rejected', deciderId: viewer.id, reason } as const;
    await recordDecision(context, trx, kind, row, decision);
    await kind.onRejected?.(context, trx, row, reason);
  });
}
