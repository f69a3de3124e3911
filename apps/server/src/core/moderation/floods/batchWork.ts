import { links } from '@lcs/contracts/links';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { notify } from '../../notices/public';
import {
  caseToDecide,
  findCase,
  lockCase,
  lockCaseById,
  refreshConsole,
  writeCase,
} from '../cases';
import { applyRuling, markReversed } from '../decide';
import { settleSuspension } from '../standing';
import { DECIDING, UNDOING, type BatchRow, type Member } from './batchTasks';

/** A batch's items take turns, and an undoing waits for the one in hand. */
function lockBatch(trx: Db, id: string): Promise<BatchRow> {
  return trx
    .selectFrom('moderationBatches')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Whether the batch has told this author of a decision that still stands, or of one now undone. */
async function hasTold(
  trx: Db,
  batchId: string,
  authorId: string,
  of: 'standing' | 'undone',
): Promise<boolean> {
  const told = await trx
    .selectFrom('moderationDecisions')
    .select('id')
    .where((eb) => eb.and({ batchId, authorId, isTold: true }))
    .where('reversedAt', of === 'standing' ? 'is' : 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return told !== undefined;
}

/** Safe to repeat: deciding a case raises its revision. */
export async function decideMember(
  context: Context,
  trx: Db,
  batchId: string,
  member: Member,
): Promise<void> {
  await lockCase(trx, member);
  const { kind, operatorId, decision, reason, textKey, undoneAt } = await lockBatch(trx, batchId);
  const item = await (undoneAt ? findCase(trx, member) : caseToDecide(context, trx, member));
  if (item?.revision !== member.revision) return;
  // A copy that has files, or was reworded meanwhile, is not what the operator judged.
  const isOther = textKey !== null && item.targetType !== 'profile' && item.textKey !== textKey;
  if (undoneAt || isOther) return writeCase(trx, item, { decidingUntil: null });
  if (decision === 'restore' && !item.openedAt) return;
  const isFurther =
    kind === 'everything' || (await hasTold(trx, batchId, item.authorId, 'standing'));
  await applyRuling(context, trx, item, {
    operatorId,
    decision,
    reason,
    batch: { id: batchId, kind, isFurther },
  });
}

/** Puts a case back as the batch found it, unless it has been decided or reported since. */
async function undoMember(
  context: Context,
  trx: Db,
  batchId: string,
  caseId: string,
): Promise<void> {
  const item = await lockCaseById(trx, caseId);
  const reason = (await lockBatch(trx, batchId)).undoReason ?? '';
  const { authorId, revision } = item;
  const made = await trx
    .selectFrom('moderationDecisions')
    .selectAll()
    .where((eb) => eb.and({ caseId, revision, batchId }))
    .executeTakeFirst();
  if (!made?.caseBefore || item.openedAt) return;

  if (made.isTold && !(await hasTold(trx, batchId, authorId, 'undone')))
    await notify(context, trx, {
      userId: authorId,
      kind: 'decision_withdrawn',
      params: { reason },
      link: links.decisions(),
    });
  await markReversed(context, trx, item, reason);
  await trx
    .updateTable('reports')
    .set({ outcome: null, decisionId: null, resolvedAt: null })
    .where((eb) => eb.and({ caseId, decisionId: made.id }))
    .execute();
  const { visibility } = made.caseBefore;
  await writeCase(trx, item, {
    ...made.caseBefore,
    openedAt: made.openedAt,
    revision: revision + 1,
  });
  if (visibility === item.visibility) return;
  const reportable = context.reportables.get(item.targetType);
  // Only a restoration clears a video from those whose copies are held.
  await reportable?.setVisibility(trx, item.targetId, 'live');
  if (visibility === 'hidden') await reportable?.setVisibility(trx, item.targetId, 'hidden');
  await settleSuspension(context, trx, authorId);
}

export function addBatchWork(context: Context): void {
  const { db, tasks } = context;

  tasks.work(DECIDING, async ({ batchId, members }) => {
    for (const member of members)
      await db.transaction().execute((trx) => decideMember(context, trx, batchId, member));
    await refreshConsole(context, db);
  });

  tasks.work(UNDOING, async ({ batchId }) => {
    const made = await db
      .selectFrom('moderationDecisions')
      .select('caseId')
      .where((eb) => eb.and({ batchId, reversedAt: null }))
      .orderBy('id')
      .execute();
    for (const { caseId } of made)
      await db.transaction().execute((trx) => undoMember(context, trx, batchId, caseId));
    await refreshConsole(context, db);
  });
}
