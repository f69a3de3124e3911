import type { Context } from '../../context';
import { addAnswers } from './answers';
import { handlePolls, registerPolls } from './polls';

export function polls(context: Context): void {
  const asked = registerPolls(context);
  handlePolls(context, asked);
  const answered = addAnswers(context, asked);

  context.personalData.push(
    {
      section: 'polls',
      tables: { polls: 'erased' },
      ...asked.data,
      // Without the counts, which an export would otherwise show before one has voted.
      export: (db, userId) =>
        db
          .selectFrom('polls')
          .select(['id', 'kind', 'question', 'options', 'closesAt', 'visibility', 'createdAt'])
          .where('authorId', '=', userId),
    },
    { section: 'answers', tables: { answers: 'erased' }, ...answered.data },
    {
      section: 'votes',
      tables: { pollVotes: 'erased' },
      export: (db, userId) => db.selectFrom('pollVotes').selectAll().where('userId', '=', userId),
      async erase(trx, userId) {
        await trx.deleteFrom('pollVotes').where('userId', '=', userId).execute();
      },
    },
  );
}
