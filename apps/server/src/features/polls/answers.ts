import { pollRoutes, type Answer } from '@lcs/contracts/api/polls';
import { links } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { findUser, personIn } from '../../core/identity/public';
import {
  delayDeletion,
  deleteOwnPost,
  publish,
  sentBefore,
  visibleTo,
} from '../../core/moderation/public';
import { notify } from '../../core/notices/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { assertOpen, findPoll } from './polls';
import { ANSWERS, POLLS } from './tables';

const ANSWER_LIMIT = { max: 20, perSec: 600 };

function selectAnswers(db: Db): SelectQueryBuilder<Tables, 'answers', WithDates<Answer>> {
  return db.selectFrom('answers').selectAll().select(personIn('answers.authorId').as('author'));
}

export function handleAnswers(context: Context): void {
  const { http, db, clock } = context;

  http.handle(pollRoutes.answers, async ({ viewer, params, query }) => {
    await findPoll(clock, db, viewer.id, params.id);
    const answers = selectAnswers(db)
      .where('pollId', '=', params.id)
      .where(visibleTo(viewer.id, 'answers', 'authorId'));
    return paginate(answers, query);
  });

  http.handle(pollRoutes.removeAnswer, ({ viewer, params }) =>
    deleteOwnPost(db, ANSWERS, params.id, viewer.id),
  );

  http.handle(
    pollRoutes.answer,
    async ({ viewer: { id: authorId }, params: { id: pollId }, body }) => {
      const findSent = sentBefore(ANSWERS, authorId, body.clientId);
      const draft = { targetType: 'answer', authorId, text: body.text, findSent } as const;
      const id = await publish(context, draft, async (trx, row) => {
        await delayDeletion(trx, POLLS, pollId);
        const question = await findPoll(clock, trx, authorId, pollId);
        if (question.kind !== 'question') throw notFound();
        assertOpen(question);
        await trx
          .insertInto('answers')
          .values({ ...body, ...row, pollId, authorId })
          .execute();
        if (question.authorId === authorId) return;
        await notify(context, trx, {
          userId: question.authorId,
          kind: 'question_answered',
          params: { name: (await findUser(trx, authorId)).name, personId: authorId },
          link: links.poll(pollId),
        });
      });
      return selectAnswers(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
    },
    { limit: ANSWER_LIMIT },
  );
}
