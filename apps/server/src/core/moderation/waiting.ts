import {
  BACKLOG_DAYS,
  type Backlog,
  type ModerationCase,
  type QueueFilter,
} from '@lcs/contracts/api/moderation';
import type { Person } from '@lcs/contracts/fields';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { fromNow, type Clock } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import { personIn } from '../identity/public';
import type { CaseRow } from './cases';
import { notPartyTo } from './decisions';

const GROUP_COLUMNS = { text: 'textKey', author: 'authorId' } as const;
type Grouping = keyof typeof GROUP_COLUMNS;

export type ShownCase = CaseRow &
  Pick<ModerationCase, 'author' | 'reviewer' | 'passedBy' | 'passedTo' | 'sameText' | 'sameAuthor'>;

/** The cases, under that table name, that this operator's queue holds. */
export function waitsFor(
  clock: Clock,
  cases: string,
  operatorId: string,
  { targetType, ground, olderThanHours, passed }: QueueFilter = {},
): RawBuilder<boolean> {
  const of = (column: keyof CaseRow): RawBuilder<unknown> => sql.ref(`${cases}.${column}`);
  const tests = compact([
    sql`${of('openedAt')} is not null`,
    sql`(${of('decidingUntil')} > ${clock.now()}) is not true`,
    notPartyTo(cases, operatorId),
    targetType && sql`${of('targetType')} = ${targetType}`,
    ground && sql`${ground} = any(${of('grounds')})`,
    olderThanHours && sql`${of('openedAt')} <= ${fromNow(clock, -olderThanHours * HOUR_MS)}`,
    passed &&
      sql`${of('passedById')} <> ${operatorId} and coalesce(${of('passedToId')} = ${operatorId}, true)`,
  ]);
  return sql<boolean>`(${sql.join(tests, sql` and `)})`;
}

function peersOf(
  clock: Clock,
  operatorId: string,
  by: Grouping,
  filter?: QueueFilter,
): RawBuilder<unknown> {
  const column = GROUP_COLUMNS[by];
  return sql`from moderation_cases peer
    where ${sql.ref(`peer.${column}`)} = ${sql.ref(`moderationCases.${column}`)}
      and ${waitsFor(clock, 'peer', operatorId, filter)}`;
}

export function leadsGroup(
  clock: Clock,
  operatorId: string,
  by: Grouping,
  filter: QueueFilter,
): RawBuilder<boolean> {
  return sql<boolean>`not exists (select ${peersOf(clock, operatorId, by, filter)}
    and peer.queue_key < moderation_cases.queue_key)`;
}

export function selectCases(
  { db, clock }: Context,
  viewerId: string,
): SelectQueryBuilder<Tables, 'moderationCases', ShownCase> {
  const reviewer = sql<Person | null>`case when reviewer_until > ${clock.now()}
    and reviewer_id <> ${viewerId} then ${personIn('reviewerId')} end`;
  const groupSize = (by: Grouping): RawBuilder<number> =>
    sql<number>`(select greatest(count(*), 1)::int ${peersOf(clock, viewerId, by)})`;
  return db
    .selectFrom('moderationCases')
    .selectAll()
    .select([
      personIn('authorId').as('author'),
      reviewer.as('reviewer'),
      personIn('passedById').as('passedBy'),
      personIn('passedToId').as('passedTo'),
      groupSize('text').as('sameText'),
      groupSize('author').as('sameAuthor'),
    ]);
}

export async function backlogOf({ db, clock }: Context, operatorId: string): Promise<Backlog> {
  const waitAt = (share: number): RawBuilder<number> =>
    sql`extract(epoch from percentile_disc(${sql.lit(share)})
      within group (order by created_at - opened_at))::int`;
  const waiting = sql`(select count(*)::int as cases,
      count(*) filter (where visibility = 'hidden')::int as hidden,
      extract(epoch from ${clock.now()}::timestamptz - min(opened_at))::int as longest_wait_sec
    from moderation_cases c where ${waitsFor(clock, 'c', operatorId)})`;
  const appeals = sql`(select count(*)::int as appeals
    from moderation_decisions d join moderation_cases c on c.id = d.case_id
    where appeal_status = 'open' and ${notPartyTo('c', operatorId)})`;
  const decided = sql`(select count(*)::int as decided,
      ${waitAt(0.5)} as median_wait_sec, ${waitAt(0.9)} as slow_wait_sec
    from moderation_decisions
    where opened_at is not null and created_at > ${fromNow(clock, -BACKLOG_DAYS * DAY_MS)})`;
  return db
    .selectFrom([waiting.as('waiting'), appeals.as('appeals'), decided.as('decided')])
    .selectAll()
    .$castTo<Backlog>()
    .executeTakeFirstOrThrow();
}
