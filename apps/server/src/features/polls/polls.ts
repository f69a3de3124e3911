import { pollRoutes, type Poll } from '@lcs/contracts/api/polls';
import { links } from '@lcs/contracts/links';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import {
  assertAhead,
  registerPosts,
  visibleTo,
  withDate,
  type Posts,
} from '../../core/moderation/public';
import type { Clock } from '../../platform/clock';
import { badgeCount } from '../../platform/database/counts';
import { mapPage, matchesSearch, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

const CREATE_LIMIT = { max: 20, perSec: 3600 };
const EDIT_LIMIT = { max: 60, perSec: 3600 };
const VOTE_LIMIT = { max: 120, perSec: 60 };

type PollRow = Omit<WithDates<Poll>, 'isClosed' | 'hasVotes' | 'closesAt' | 'votes'> & {
  closesAt: Date | null;
  votes: number[];
};

function hasVotes({ votes }: { votes: number[] }): boolean {
  return votes.some((count) => count > 0);
}

function pollsSeenBy(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'polls', PollRow> {
  return db
    .selectFrom('polls')
    .selectAll()
    .select((eb) => [
      personIn('polls.authorId').as('author'),
      eb
        .selectFrom('pollVotes')
        .select('optionIndex')
        .whereRef('pollId', '=', 'polls.id')
        .where('userId', '=', viewerId)
        .as('myVote'),
      badgeCount(
        eb
          .selectFrom('answers')
          .select('answers.id')
          .whereRef('pollId', '=', 'polls.id')
          .where(visibleTo(viewerId, 'answers', 'authorId')),
      ).as('answerCount'),
    ])
    .where(visibleTo(viewerId, 'polls', 'authorId'));
}

function toPoll(clock: Clock, row: PollRow): WithDates<Poll> {
  const isClosed = row.closesAt !== null && row.closesAt <= clock.now();
  const votes = isClosed || row.myVote !== null ? row.votes : null;
  return { ...row, isClosed, hasVotes: hasVotes(row), votes };
}

export async function findPoll(
  clock: Clock,
  db: Db,
  viewerId: string,
  id: string,
): Promise<WithDates<Poll>> {
  const query = pollsSeenBy(db, viewerId).where('id', '=', id);
  return toPoll(clock, await query.executeTakeFirstOrThrow(notFound));
}

export function assertOpen(poll: WithDates<Poll>): void {
  if (poll.isClosed || poll.visibility !== 'live') throw new Refusal('closed');
}

export function registerPolls(context: Context): Posts<'polls'> {
  return registerPosts(context, {
    targetType: 'poll',
    table: 'polls',
    author: 'authorId',
    text: ({ question, options }) => [question, ...options].join('\n'),
    isSearched: true,
    link: ({ id }) => links.poll(id),

    async prepare(trx, { id, kind, options, closesAt }, before) {
      if (before && hasVotes(before)) throw new Refusal('poll_has_votes');
      if (before?.kind === 'question' && kind === 'poll') {
        const answers = trx.selectFrom('answers').select('id').where('pollId', '=', id).limit(1);
        if (await answers.executeTakeFirst()) throw new Refusal('conflict');
      }
      if (kind === 'question' && options.length > 0) throw invalid('options', 'bad_value');
      if (kind === 'poll' && !closesAt) throw invalid('closesAt', 'required');
      assertAhead(context.clock, 'closesAt', closesAt, before?.closesAt);
      return { votes: options.map(() => 0) };
    },

    async onWithdrawal(_trx, poll) {
      if (hasVotes(poll)) throw new Refusal('poll_has_votes');
    },
  });
}

export function handlePolls(context: Context, posts: Posts<'polls'>): void {
  const { http, db, clock } = context;

  http.handle(pollRoutes.list, async ({ viewer, query }) => {
    const { kind, mine, q } = query;
    const wanted = pollsSeenBy(db, viewer.id)
      .where((eb) => eb.and({ kind, authorId: mine ? viewer.id : undefined }))
      .where(matchesSearch('polls', 'search', q));
    return mapPage(await paginate(wanted, query), (row) => toPoll(clock, row));
  });

  http.handle(pollRoutes.poll, ({ viewer, params }) => findPoll(clock, db, viewer.id, params.id));

  http.handle(
    pollRoutes.create,
    async ({ viewer: { id: authorId }, body }) => {
      const poll = { options: [], ...body, closesAt: body.closesAt ?? null, authorId };
      return findPoll(clock, db, authorId, await posts.publish(withDate(poll, 'closesAt')));
    },
    { limit: CREATE_LIMIT },
  );

  http.handle(
    pollRoutes.edit,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, withDate(body, 'closesAt'));
      return findPoll(clock, db, viewer.id, id);
    },
    { limit: EDIT_LIMIT },
  );

  http.handle(pollRoutes.remove, ({ viewer, params }) => posts.withdraw(viewer.id, params.id));

  http.handle(
    pollRoutes.vote,
    ({ viewer, params: { id }, body: { optionIndex, revision } }) =>
      db.transaction().execute(async (trx) => {
        await posts.hold(trx, id);
        const poll = await findPoll(clock, trx, viewer.id, id);
        assertOpen(poll);
        if ((revision ?? poll.revision) !== poll.revision) throw new Refusal('conflict');
        if (optionIndex >= poll.options.length) throw invalid('optionIndex', 'bad_value');
        await trx
          .insertInto('pollVotes')
          .values({ pollId: id, userId: viewer.id, optionIndex })
          .onConflict((conflict) => conflict.doNothing())
          .returning('pollId')
          .executeTakeFirstOrThrow(() => new Refusal('already_voted'));
        // PostgreSQL's arrays count from 1.
        const count = sql`votes[${sql.lit(optionIndex + 1)}]`;
        await sql`update polls set ${count} = ${count} + 1 where id = ${id}`.execute(trx);
        return findPoll(clock, trx, viewer.id, id);
      }),
    { limit: VOTE_LIMIT },
  );
}
