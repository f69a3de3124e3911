import type { Target } from '@lcs/contracts/api/reports';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { caseFor, describeTarget, enqueue, tellHidden } from './cases';

/** Puts a copy of removed content before an operator. With `hold`, the caller hides it meanwhile. */
export async function openCopyCase(
  context: Context,
  trx: Db,
  target: Target,
  action: 'hold' | 'queue',
): Promise<void> {
  const summary = await describeTarget(context, trx, target);
  const item = summary && (await caseFor(trx, target, summary));
  if (!item || item.visibility === 'removed') return;
  const isHiding = action === 'hold' && item.visibility === 'live';
  await enqueue(context, trx, item, 'same_file', isHiding ? { visibility: 'hidden' } : {});
  if (isHiding) await tellHidden(context, trx, item);
}

export async function lastRemovalOf(
  db: Db,
  { targetType, targetId }: Target,
): Promise<{ reason: string; createdAt: Date } | null> {
  const removal = await db
    .selectFrom('moderationDecisions as d')
    .innerJoin('moderationCases as c', 'c.id', 'd.caseId')
    .select(['d.reason', 'd.createdAt'])
    .where((eb) => eb.and({ targetType, targetId, decision: 'remove' }))
    .orderBy('d.id', 'desc')
    .executeTakeFirst();
  return removal ?? null;
}
