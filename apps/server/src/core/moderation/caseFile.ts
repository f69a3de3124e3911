import type { CaseFile } from '@lcs/contracts/api/moderation';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import type { Viewer, WithDates } from '../../platform/http/handler';
import { auditRead, findUser, personIn } from '../identity/public';
import { filesForStaff } from '../media/public';
import { describeTarget, type CaseRow } from './cases';
import { selectDecisions } from './decisions';
import { evidenceOf } from './evidence';
import { copiesOf } from './floods/members';
import { reportStatus } from './reports';
import { standingOf } from './standing';
import { selectCases, waitsFor, type ShownCase } from './waiting';

const AUTHOR_HISTORY = 10;
/** A reporter's record is read from this many of their latest reports. */
const REPORTER_HISTORY = 100;

function reporterRecord(outcome: 'upheld' | 'dismissed'): RawBuilder<number> {
  return sql<number>`(select count(*)::int from (
    select outcome from reports past where past.reporter_id = reports.reporter_id
    order by past.id desc limit ${REPORTER_HISTORY}) latest where latest.outcome = ${outcome})`;
}

async function reportsOn(db: Db, caseId: string): Promise<WithDates<CaseFile['reports']>> {
  const reports = await db
    .selectFrom('reports')
    .selectAll()
    .select([
      personIn('reporterId').as('reporter'),
      reporterRecord('upheld').as('upheld'),
      reporterRecord('dismissed').as('dismissed'),
    ])
    .where('caseId', '=', caseId)
    .orderBy('id', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return reports.map((report) => ({ ...report, status: reportStatus(report) }));
}

async function surroundingsOf(
  context: Context,
  viewer: Viewer,
  { targetType, targetId, authorId }: CaseRow,
  isReported: boolean,
): Promise<WithDates<CaseFile>['surroundings']> {
  const found = await context.reportables.get(targetType)?.surroundings?.(context.db, targetId);
  if (!found || (found.isPrivate && !isReported)) return null;
  const { video, lines } = found;
  if (found.isPrivate)
    await auditRead(context, {
      operatorId: viewer.id,
      action: 'moderation.read_chat',
      targetId,
      subjectIds: [authorId],
    });
  return {
    lines,
    video: video ? { ...video, evidence: await evidenceOf(context, [video.mediaId]) } : null,
  };
}

export async function fileOf(
  context: Context,
  viewer: Viewer,
  item: ShownCase,
): Promise<WithDates<CaseFile>> {
  const { db } = context;
  const current = await describeTarget(context, db, item);
  const evidence = await evidenceOf(context, current?.mediaIds ?? []);
  const reports = await reportsOn(db, item.id);
  const copies = item.textKey && item.openedAt ? await copiesOf(db, viewer.id, item.textKey) : [];
  const author = await findUser(db, item.authorId);
  const decisions = selectDecisions(db).orderBy('d.id', 'desc');
  return {
    ...item,
    currentText: current && !current.isDeleted ? current.text : null,
    evidence: await filesForStaff(context, viewer, evidence),
    reports,
    surroundings: await surroundingsOf(context, viewer, item, reports.length > 0),
    copies: { posts: copies.length, authors: uniq(copies.map(({ authorId }) => authorId)).length },
    authorCases: await selectCases(context, viewer.id)
      .where('authorId', '=', author.id)
      .where(waitsFor(context.clock, 'moderationCases', viewer.id))
      .orderBy('queueKey')
      .limit(MAX_PAGE_SIZE)
      .execute(),
    decisions: await decisions.where('d.caseId', '=', item.id).limit(MAX_PAGE_SIZE).execute(),
    authorStanding: {
      ...(await standingOf(context, author.id)),
      joinedAt: author.createdAt,
      isVerified: author.kycStatus === 'verified',
    },
    authorDecisions: await decisions
      .where('d.authorId', '=', author.id)
      .where('d.caseId', '!=', item.id)
      .limit(AUTHOR_HISTORY)
      .execute(),
  };
}
