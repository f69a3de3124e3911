import { CLAIM_SEC, moderationRoutes, type CaseFile } from '@lcs/contracts/api/moderation';
import { MAX_PAGE_SIZE, type Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { Viewer, WithDates } from '../../platform/http/handler';
import { findUser, personIn } from '../identity/public';
import { filesForStaff } from '../media/public';
import { describeTarget, refreshConsole, type CaseRow } from './cases';
import { notPartyTo, selectDecisions } from './decisions';
import { evidenceOf } from './evidence';
import { reportStatus } from './reports';
import { standingOf } from './standing';

const AUTHOR_HISTORY = 10;
/** A reporter's record is read from this many of their latest reports. */
const REPORTER_HISTORY = 100;

type ShownCase = CaseRow & { author: Person; reviewer: Person | null };

function selectCases(
  { db, clock }: Context,
  viewerId: string,
): SelectQueryBuilder<Tables, 'moderationCases', ShownCase> {
  const reviewer = sql<Person | null>`case when reviewer_until > ${clock.now()}
    and reviewer_id <> ${viewerId} then ${personIn('reviewerId')} end`;
  return db
    .selectFrom('moderationCases')
    .selectAll()
    .select([personIn('authorId').as('author'), reviewer.as('reviewer')]);
}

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

async function fileOf(
  context: Context,
  viewer: Viewer,
  item: ShownCase,
): Promise<WithDates<CaseFile>> {
  const { db } = context;
  const current = await describeTarget(context, db, item);
  const evidence = await evidenceOf(context, current?.mediaIds ?? []);
  // A deleted video keeps its row, but not its files.
  const hasLostFiles = item.checksums.length > 0 && evidence.length === 0;
  const author = await findUser(db, item.authorId);
  const decisions = selectDecisions(db).orderBy('d.id', 'desc');
  return {
    ...item,
    currentText: current && !hasLostFiles ? current.text : null,
    evidence: await filesForStaff(context, viewer, evidence),
    reports: await reportsOn(db, item.id),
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

export function addQueue(context: Context): void {
  const { http, db, clock } = context;

  http.handle(moderationRoutes.queue, async ({ viewer, query }) => {
    let open = selectCases(context, viewer.id)
      .where('openedAt', 'is not', null)
      .where(notPartyTo('moderationCases', viewer.id));
    if (query.targetType) open = open.where('targetType', '=', query.targetType);
    const { items, nextCursor } = await paginate(open, query, 'queueKey', 'asc');
    return { items, nextCursor: nextCursor && (items.at(-1)?.queueKey ?? null) };
  });

  // An operator never sees who reported them.
  http.handle(moderationRoutes.case, async ({ viewer, params }) =>
    fileOf(
      context,
      viewer,
      await selectCases(context, viewer.id)
        .where('id', '=', params.id)
        .where('authorId', '!=', viewer.id)
        .executeTakeFirstOrThrow(notFound),
    ),
  );

  http.handle(moderationRoutes.claim, async ({ viewer, params }) => {
    const now = clock.now();
    const cases = db.updateTable('moderationCases').where('openedAt', 'is not', null);
    // An operator reads one case at a time.
    await cases
      .set({ reviewerId: null, reviewerUntil: null })
      .where('reviewerId', '=', viewer.id)
      .where('id', '!=', params.id)
      .execute();
    await cases
      .set({ reviewerId: viewer.id, reviewerUntil: fromNow(clock, CLAIM_SEC * SECOND_MS) })
      .where('id', '=', params.id)
      .where('authorId', '!=', viewer.id)
      .where((eb) =>
        eb.or([
          eb('reviewerId', 'is', null),
          eb('reviewerId', '=', viewer.id),
          eb('reviewerUntil', '<=', now),
        ]),
      )
      .execute();
    await refreshConsole(context, db);
    return {};
  });
}
