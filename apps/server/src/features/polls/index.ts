import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent } from '../../core/moderation/public';
import { handleAnswers } from './answers';
import { handlePolls, pollText } from './polls';
import { ANSWERS, POLLS } from './tables';

export function polls(context: Context): void {
  handlePolls(context);
  handleAnswers(context);

  const asked = registerContent(context, {
    targetType: 'poll',
    ...POLLS,
    text: pollText,
    link: (row) => links.poll(row.id),
  });
  const answered = registerContent(context, {
    targetType: 'answer',
    ...ANSWERS,
    text: (row) => row.text,
    link: (row) => links.poll(row.pollId),
  });

  context.personalData.push(
    {
      section: 'polls',
      tables: { polls: 'erased' },
      ...asked,
      // Without the counts, which an export would otherwise show before one has voted.
      export: (db, userId) =>
        db
          .selectFrom('polls')
          .select(['id', 'kind', 'question', 'options', 'closesAt', 'visibility', 'createdAt'])
          .where('authorId', '=', userId)
          .execute(),
    },
    { section: 'answers', tables: { answers: 'erased' }, ...answered },
    {
      section: 'votes',
      tables: { pollVotes: 'erased' },
      export: (db, userId) =>
        db.selectFrom('pollVotes').selectAll().where('userId', '=', userId).execute(),
      async erase(trx, userId) {
        await trx.deleteFrom('pollVotes').where('userId', '=', userId).execute();
      },
    },
  );
}
