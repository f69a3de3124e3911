import type { Batch } from '@lcs/contracts/api/moderationBatches';
import type { Verdict } from '@lcs/contracts/api/reports';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { isAboutPerson, isSanction } from '@lcs/contracts/rules/moderation';
import { pick } from 'es-toolkit';
import type { Context } from '../../context';
import { asJson } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { notify } from '../notices/public';
import { isDeleted, refreshConsole, writeCase, type CaseRow } from './cases';
import { undoWithBan } from './floods/batchTasks';
import { isBanned, settleSuspension } from './standing';

// Keeps one insert well under PostgreSQL's limit on parameters.
const NOTICES_PER_INSERT = 500;

const UNDONE_COLUMNS = ['visibility', 'grounds', 'matchedWords', 'gravity', 'openReports'] as const;
const OUT_OF_QUEUE = {
  openedAt: null,
  grounds: [],
  matchedWords: [],
  gravity: 0,
  openReports: 0,
  reviewerId: null,
  reviewerUntil: null,
  decidingUntil: null,
  passedById: null,
  passedToId: null,
};

export interface Ruling {
  /** Null for a ban that came with the phone number. */
  operatorId: string | null;
  decision: Verdict;
  reason: string;
  /** The account stays up, but its reports were answered by a warning or a suspension. */
  upholdsReports?: true;
  /** A batch gives each author one strike and one notice. Their other items are `isFurther`. */
  batch?: Pick<Batch, 'id' | 'kind'> & { isFurther: boolean };
}

/** Marks a case's last decision as reversed, which grants any appeal against it. */
export async function markReversed(
  { clock }: Context,
  trx: Db,
  item: CaseRow,
  reason: string,
): Promise<{ id: string; batchId: string | null } | undefined> {
  const last = await trx
    .updateTable('moderationDecisions')
    .set({ reversedAt: clock.now() })
    .where((eb) => eb.and({ caseId: item.id, revision: item.revision }))
    .returning(['id', 'appealStatus', 'batchId'])
    .executeTakeFirst();
  if (last?.appealStatus === 'open')
    await trx
      .updateTable('moderationDecisions')
      .set({ appealStatus: 'granted', appealAnswer: reason })
      .where('id', '=', last.id)
      .execute();
  return last;
}

/** Resolves the open reports, or those of a reversed decision, and tells who sent them. */
async function answerReports(
  context: Context,
  trx: Db,
  made: { id: string; caseId: string },
  outcome: 'upheld' | 'dismissed',
  reversedId: string | null,
): Promise<void> {
  const reports = await trx
    .updateTable('reports')
    .set({ outcome, decisionId: made.id, resolvedAt: context.clock.now() })
    .where((eb) => eb.and({ caseId: made.caseId, decisionId: reversedId }))
    .returning('reporterId')
    .execute();
  const drafts = reports.map(({ reporterId }) => ({
    userId: reporterId,
    kind: `report_${outcome}` as const,
  }));
  while (drafts.length > 0) await notify(context, trx, ...drafts.splice(0, NOTICES_PER_INSERT));
}

async function noticeOf(
  context: Context,
  trx: Db,
  item: CaseRow,
  { operatorId, decision, batch }: Ruling,
): Promise<NoticeKind> {
  const { targetType } = item;
  if (!operatorId) return 'number_banned';
  if (decision === 'restore') {
    if (isSanction(targetType)) return 'decision_withdrawn';
    if (isAboutPerson(targetType)) return 'restriction_lifted';
    if (await isDeleted(context, trx, item)) return 'content_cleared';
    // A ban still keeps it out of sight.
    return (await isBanned(trx, item.authorId)) ? 'decision_withdrawn' : 'content_restored';
  }
  if (batch?.kind === 'everything') return 'account_cleared_out';
  if (targetType === 'warning') return 'account_warned';
  if (targetType === 'suspension') return 'account_suspended';
  return isAboutPerson(targetType) ? 'account_restricted' : 'content_removed';
}

/** Applies a ruling to a locked case, its item, its reports and its author. Answers its id. */
export async function applyRuling(
  context: Context,
  trx: Db,
  item: CaseRow,
  ruling: Ruling,
): Promise<string> {
  const { operatorId, decision, reason, batch } = ruling;
  const { targetType, authorId } = item;
  const visibility = decision === 'remove' ? 'removed' : 'live';
  const isChange = visibility !== item.visibility;
  const isPerson = isAboutPerson(targetType);
  const revision = item.revision + 1;

  // With nothing new in the queue, a decision undoes the one before it. A batch only adds to it.
  const reversed =
    item.openedAt || batch ? undefined : await markReversed(context, trx, item, reason);
  const made = {
    id: newId(),
    caseId: item.id,
    authorId,
    revision,
    operatorId,
    decision,
    reason,
    isStrike: decision === 'remove' && !isPerson && !batch?.isFurther,
    // What goes with a ban is appealed with the ban.
    isTold: isChange && (batch?.kind !== 'everything' || targetType === 'profile'),
    openedAt: item.openedAt,
    batchId: batch?.id,
    caseBefore: batch && asJson(pick(item, UNDONE_COLUMNS)),
    createdAt: context.clock.now(),
  };
  await trx.insertInto('moderationDecisions').values(made).execute();
  await writeCase(trx, item, { ...OUT_OF_QUEUE, visibility, revision });
  if (!batch) await refreshConsole(context, trx);
  const isUpheld = decision === 'remove' || ruling.upholdsReports;
  await answerReports(context, trx, made, isUpheld ? 'upheld' : 'dismissed', reversed?.id ?? null);
  if (!isChange) return made.id;

  await context.reportables.get(targetType)?.setVisibility(trx, item.targetId, visibility);
  if (made.isTold && (isPerson || !batch?.isFurther))
    await notify(context, trx, {
      userId: authorId,
      kind: await noticeOf(context, trx, item, ruling),
      params: { reason, ...(item.suspendedUntil && { until: item.suspendedUntil.toISOString() }) },
      link: links.decisions(),
    });
  await settleSuspension(context, trx, authorId);
  if (targetType === 'profile' && reversed?.batchId)
    await undoWithBan(context, trx, reversed.batchId, reason);
  return made.id;
}
