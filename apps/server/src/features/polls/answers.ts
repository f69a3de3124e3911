import { pollRoutes } from '@lcs/contracts/api/polls';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { assertMayPost, personIn } from '../accounts/users';
import { visibleTo } from '../content/content';
import { delayDeletion, deleteOwnPost } from '../content/deletion';
import { screenText } from '../moderation/screening';
import { notify } from '../notices/notify';
import { assertOpen, findPoll } from './polls';

const ANSWER_LIMIT = { max: 20, perSec: 600 };

export function handleAnswers(context: Context): void {
  const { http, db, clock } = context;

  http.handle(pollRoutes.answers, async ({ viewer, params, query }) => {
    await findPoll(clock, db, viewer.id, params.id);
    const answers = db
      .selectFrom('answers')
      .selectAll()
      .select(personIn('answers.authorId').as('author'))
      .where('pollId', '=', params.id)
      .where(visibleTo(viewer.id, 'answers', 'authorId'));
    return paginate(answers, query);
  });

  http.handle(pollRoutes.removeAnswer, ({ viewer, params }) =>
    deleteOwnPost(db, 'answers', params.id, viewer.id),
  );

  http.handle(
    pollRoutes.answer,
    ({ viewer: { id: authorId }, params, body: { text } }) =>
      db.transaction().execute(async (trx) => {
        await delayDeletion(trx, 'polls', params.id);
        const question = await findPoll(clock, trx, authorId, params.id);
        if (question.kind !== 'question') throw notFound();
        assertOpen(question);
        await assertMayPost(clock, trx, authorId);
        const answer = await trx
          .insertInto('answers')
          .values({ id: newId(), pollId: question.id, authorId, text, createdAt: clock.now() })
          .returningAll()
          .returning(personIn('answers.authorId').as('author'))
          .executeTakeFirstOrThrow();
        await screenText(context, trx, {
          targetType: 'answer',
          targetId: answer.id,
          authorId,
          text,
        });
        if (question.authorId !== authorId)
          await notify(context, trx, {
            userId: question.authorId,
            kind: 'question_answered',
            params: { name: answer.author.name, personId: authorId },
            link: `/polls/${question.id}`,
          });
        return answer;
      }),
    { limit: ANSWER_LIMIT },
  );
}
