import { pollRoutes, type Answer } from '@lcs/contracts/api/polls';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { findUser, personIn } from '../../core/identity/public';
import { registerPosts, visibleTo, type Posts } from '../../core/moderation/public';
import { notify } from '../../core/notices/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { assertOpen, findPoll } from './polls';

const ANSWER_LIMIT = { max: 20, perSec: 600 };

function selectAnswers(db: Db): SelectQueryBuilder<Tables, 'answers', WithDates<Answer>> {
  return db.selectFrom('answers').selectAll().select(personIn('answers.authorId').as('author'));
}

export function addAnswers(context: Context, polls: Posts<'polls'>): Posts<'answers'> {
  const { http, db, clock } = context;
  const posts = registerPosts(context, {
    targetType: 'answer',
    table: 'answers',
    author: 'authorId',
    text: ({ text }) => text,
    link: ({ pollId }) => links.poll(pollId),

    async prepare(trx, { pollId, authorId }, before) {
      if (before && before.pollId !== pollId) throw new Refusal('conflict');
      await polls.hold(trx, pollId);
      const question = await findPoll(clock, trx, authorId, pollId);
      if (question.kind !== 'question') throw notFound();
      assertOpen(question);
      if (before || question.authorId === authorId) return;
      await notify(context, trx, {
        userId: question.authorId,
        kind: 'question_answered',
        params: { name: (await findUser(trx, authorId)).name, personId: authorId },
        link: links.poll(pollId),
      });
    },
  });

  http.handle(pollRoutes.answers, async ({ viewer, params, query }) => {
    await findPoll(clock, db, viewer.id, params.id);
    const answers = selectAnswers(db)
      .where('pollId', '=', params.id)
      .where(visibleTo(viewer.id, 'answers', 'authorId'));
    return paginate(answers, query);
  });

  http.handle(pollRoutes.removeAnswer, ({ viewer, params }) =>
    posts.withdraw(viewer.id, params.id),
  );

  http.handle(
    pollRoutes.answer,
    async ({ viewer: { id: authorId }, params: { id: pollId }, body }) => {
      const id = await posts.publish({ ...body, pollId, authorId });
      return selectAnswers(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
    },
    { limit: ANSWER_LIMIT },
  );
  return posts;
}
