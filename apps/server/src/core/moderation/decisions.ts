import { moderationRoutes, type LoggedDecision } from '@lcs/contracts/api/moderation';
import { reportRoutes, type OwnDecision } from '@lcs/contracts/api/reports';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { isPastAppeal } from '@lcs/contracts/rules/moderation';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { audit, personIn } from '../identity/public';
import { caseToDecide, findCase, isDeleted, type CaseRow } from './cases';
import { applyRuling } from './decide';
import { standingOf } from './standing';

type Joined = Tables & { d: Tables['moderationDecisions']; c: Tables['moderationCases'] };

/** Decisions `d` with their cases `c`. The author's reply schema leaves out who decided. */
export function selectDecisions(
  db: Db,
): SelectQueryBuilder<Joined, 'd' | 'c', WithDates<LoggedDecision>> {
  return db
    .selectFrom('moderationDecisions as d')
    .innerJoin('moderationCases as c', 'c.id', 'd.caseId')
    .selectAll('d')
    .select([
      'c.targetType',
      'c.targetId',
      'c.text',
      'c.link',
      'c.suspendedUntil',
      personIn('d.authorId').as('author'),
      personIn('d.operatorId').as('operator'),
      sql<boolean>`d.revision = c.revision`.as('isLatest'),
    ]);
}

/** The people who may not decide a case: its author, and whoever reported it. */
export async function partiesTo(
  trx: Db,
  { id: caseId, authorId }: CaseRow,
  operatorId: string,
): Promise<string[]> {
  const report = await trx
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ caseId, reporterId: operatorId }))
    .executeTakeFirst();
  return report ? [authorId, report.reporterId] : [authorId];
}

/** Keeps from an operator's list the cases, under that table name, that they may not decide. */
export function notPartyTo(cases: string, operatorId: string): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(`${cases}.authorId`)} != ${operatorId} and not exists (
    select from reports where case_id = ${sql.ref(`${cases}.id`)} and reporter_id = ${operatorId}))`;
}

async function toOwnDecision(
  context: Context,
  made: WithDates<LoggedDecision>,
): Promise<WithDates<OwnDecision>> {
  const { decision, targetType, reversedAt, appealStatus, createdAt } = made;
  const isGone = decision === 'restore' && (await isDeleted(context, context.db, made));
  const isOpenToAppeal = decision === 'remove' && !reversedAt && !appealStatus;
  return {
    ...made,
    isDeleted: isGone,
    link: isGone ? null : made.link,
    canAppeal:
      isOpenToAppeal && !isPastAppeal(targetType, new Date(createdAt), context.clock.now()),
  };
}

export function addDecisions(context: Context): void {
  const { http, db, clock } = context;

  http.handle(moderationRoutes.decide, async ({ viewer, params, body }) => {
    const { decision, reason } = body;
    // A caller that names no revision still loses to a decision that lands while it waits.
    const revision = body.revision ?? (await findCase(db, params))?.revision ?? 0;
    return db.transaction().execute(async (trx) => {
      const item = await caseToDecide(context, trx, params);
      if (!item) throw notFound();
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: `moderation.${decision}`,
        targetId: params.targetId,
        subjectIds: await partiesTo(trx, item, viewer.id),
        details: { targetType: params.targetType, reason },
      });
      const isSettled =
        !item.openedAt && item.visibility === (decision === 'remove' ? 'removed' : 'live');
      if (item.revision !== revision || isSettled) throw new Refusal('conflict');
      const id = await applyRuling(context, trx, item, { operatorId: viewer.id, decision, reason });
      return selectDecisions(trx).where('d.id', '=', id).executeTakeFirstOrThrow();
    });
  });

  // Like any author, an operator learns neither who decided about them nor of dismissed reports.
  http.handle(moderationRoutes.log, ({ viewer, query }) =>
    paginate(selectDecisions(db).where('d.authorId', '!=', viewer.id), query, 'd.id'),
  );

  http.handle(reportRoutes.decisions, async ({ viewer, query }) => {
    const page = await paginate(
      selectDecisions(db).where('d.authorId', '=', viewer.id).where('d.isTold', '=', true),
      query,
      'd.id',
    );
    return {
      ...page,
      items: await Promise.all(page.items.map((made) => toOwnDecision(context, made))),
    };
  });

  http.handle(reportRoutes.standing, async ({ viewer }) => ({
    ...(await standingOf(context, viewer.id)),
    inReview: await db
      .selectFrom('moderationCases')
      .select(['id', 'targetType', 'text'])
      .where((eb) => eb.and({ authorId: viewer.id, visibility: 'hidden' }))
      .orderBy('id', 'desc')
      .limit(MAX_PAGE_SIZE)
      .execute(),
  }));
}
