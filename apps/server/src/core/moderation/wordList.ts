import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { invalid, notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { matchesSearch, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { audit } from '../identity/public';
import { refreshConsole } from './cases';
import { wordsOf } from './wordMatching';

export function addWordList(context: Context): void {
  const { http, db, clock } = context;

  async function record(
    trx: Db,
    operatorId: string,
    action: string,
    { id, word }: { id: string; word: string },
  ): Promise<void> {
    await audit(clock, trx, { operatorId, action, targetId: id, details: { word } });
    await refreshConsole(context, trx);
  }

  http.handle(moderationRoutes.words, ({ query }) =>
    paginate(
      db
        .selectFrom('listedWords')
        .selectAll()
        .where(matchesSearch('listedWords', 'folded', query.q)),
      query,
    ),
  );

  http.handle(moderationRoutes.addWord, ({ viewer, body: { word } }) =>
    db.transaction().execute(async (trx) => {
      const words = wordsOf(word);
      const [firstWord] = words;
      if (!firstWord) throw invalid('word', 'word_empty');
      const added = await trx
        .insertInto('listedWords')
        .values({ id: newId(), word, folded: words.join(' '), firstWord, createdAt: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => invalid('word', 'word_listed'));
      await record(trx, viewer.id, 'moderation.add_word', added);
      return added;
    }),
  );

  http.handle(moderationRoutes.removeWord, ({ viewer, params }) =>
    db.transaction().execute(async (trx) => {
      const removed = await trx
        .deleteFrom('listedWords')
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      await record(trx, viewer.id, 'moderation.remove_word', removed);
      return {};
    }),
  );
}
