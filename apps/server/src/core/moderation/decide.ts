import type { Verdict } from '@lcs/contracts/api/reports';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { notify } from '../notices/public';
import { changeCase, type CaseRow } from './cases';
import { settleSuspension } from './standing';

// Keeps one insert well under PostgreSQL's limit on parameters.
const NOTICES_PER_INSERT = 500;

const AUTHOR_NOTICES = {
  content: { remove: 'content_removed', restore: 'content_restored' },
  person: { remove: 'account_restricted', restore: 'restriction_lifted' },
} satisfies Record<string, Record<Verdict, NoticeKind>>;

export interface Ruling {
  /** Null for a ban that came with the phone number. */
  operatorId: string | null;
  decision: Verdict;
  reason: string;
}

/** With nothing new in the queue, a decision undoes the one before it. Answers that one's id. */
async function reverseLast(
  { clock }: Context,
  trx: Db,
  item: CaseRow,
  { reason }: Ruling,
): Promise<string | undefined> {
  if (item.openedAt) return undefined;
  const last = await trx
    .updateTable('moderationDecisions')
    .set({ reversedAt: clock.now() })
    .where((eb) => eb.and({ caseId: item.id, revision: item.revision }))
    .returning(['id', 'appealStatus'])
    .executeTakeFirst();
  if (last?.appealStatus === 'open')
    await trx
      .updateTable('moderationDecisions')
      .set({ appealStatus: 'granted', appealAnswer: reason })
      .where('id', '=', last.id)
      .execute();
  return last?.id;
}

/** Resolves the open reports, or those of a reversed decision, and tells who sent them. */
async function answerReports(
  context: Context,
  trx: Db,
  made: { id: string; caseId: string; decision: Verdict },
  reversedId: string | null,
): Promise<void> {
  const outcome = made.decision === 'remove' ? 'upheld' : 'dismissed';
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

/** Applies a ruling to a locked case, its item, its reports and its author. Answers its id. */
export async function applyRuling(
  context: Context,
  trx: Db,
  item: CaseRow,
  ruling: Ruling,
): Promise<string> {
  const { operatorId, decision, reason } = ruling;
  const reportable = context.reportables.get(item.targetType);
  const visibility = decision === 'remove' ? 'removed' : 'live';
  const isChange = visibility !== item.visibility;
  const revision = item.revision + 1;

  const reversedId = await reverseLast(context, trx, item, ruling);
  const made = {
    id: newId(),
    caseId: item.id,
    authorId: item.authorId,
    revision,
    ...ruling,
    isStrike: decision === 'remove' && !reportable?.isPerson,
    isTold: isChange,
    createdAt: context.clock.now(),
  };
  await trx.insertInto('moderationDecisions').values(made).execute();
  await changeCase(context, trx, item, {
    visibility,
    revision,
    openedAt: null,
    grounds: [],
    matchedWords: [],
    gravity: 0,
    openReports: 0,
    reviewerId: null,
    reviewerUntil: null,
  });
  await answerReports(context, trx, made, reversedId ?? null);
  if (!isChange) return made.id;

  await reportable?.setVisibility(trx, item.targetId, visibility);
  await notify(context, trx, {
    userId: item.authorId,
    kind: operatorId
      ? AUTHOR_NOTICES[reportable?.isPerson ? 'person' : 'content'][decision]
      : 'number_banned',
    params: { reason },
    link: links.decisions(),
  });
  await settleSuspension(context, trx, item.authorId);
  return made.id;
}
