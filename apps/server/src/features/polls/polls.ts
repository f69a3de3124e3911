import { pollRoutes, type Poll } from '@lcs/contracts/api/polls';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import {
  delayDeletion,
  deleteOwnPost,
  publish,
  sentBefore,
  visibleTo,
} from '../../core/moderation/public';
import type { Clock } from '../../platform/clock';
import { badgeCount } from '../../platform/database/counts';
import { mapPage, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { POLLS } from './tables';

const CREATE_LIMIT = { max: 20, perSec: 3600 };
const VOTE_LIMIT = { max: 120, perSec: 60 };

type PollRow = Omit<WithDates<Poll>, 'isClosed' | 'closesAt'> & { closesAt: Date | null };

export function pollText({ question, options }: Pick<Poll, 'question' | 'options'>): string {
  return [question, ...options].join('\n');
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
  return { ...row, isClosed, votes: isClosed || row.myVote !== null ? row.votes : null };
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

export function handlePolls(context: Context): void {
  const { http, db, clock } = context;

  http.handle(pollRoutes.list, async ({ viewer, query }) => {
    const all = pollsSeenBy(db, viewer.id);
    const page = await paginate(query.kind ? all.where('kind', '=', query.kind) : all, query);
    return mapPage(page, (row) => toPoll(clock, row));
  });

  http.handle(pollRoutes.poll, ({ viewer, params }) => findPoll(clock, db, viewer.id, params.id));

  http.handle(
    pollRoutes.create,
    async ({ viewer: { id: authorId }, body }) => {
      const closesAt = body.closesAt ? new Date(body.closesAt) : null;
      const options = body.kind === 'poll' ? body.options : [];
      const poll = { ...body, authorId, options, closesAt, votes: options.map(() => 0) };
      const findSent = sentBefore(POLLS, authorId, body.clientId);
      const draft = { targetType: 'poll', authorId, text: pollText(poll), findSent } as const;
      const id = await publish(context, draft, async (trx, row) => {
        if (closesAt && closesAt <= clock.now()) throw invalid('closesAt', 'must_be_future');
        await trx
          .insertInto('polls')
          .values({ ...poll, ...row })
          .execute();
      });
      return findPoll(clock, db, authorId, id);
    },
    { limit: CREATE_LIMIT },
  );

  http.handle(pollRoutes.remove, ({ viewer, params }) =>
    deleteOwnPost(db, POLLS, params.id, viewer.id),
  );

  http.handle(
    pollRoutes.vote,
    ({ viewer, params: { id }, body: { optionIndex } }) =>
      db.transaction().execute(async (trx) => {
        await delayDeletion(trx, POLLS, id);
        const poll = await findPoll(clock, trx, viewer.id, id);
        assertOpen(poll);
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
