import { worshipRoutes } from '@lcs/contracts/api/worship';
import { difference, mergeWith, union } from 'es-toolkit';
import type { Context } from '../../context';
import { asJson, lockName } from '../../platform/database/queries';

const SYNC_LIMIT = { limit: { max: 60, perSec: 60 } };

export function worship({ http, db, clock, personalData }: Context): void {
  http.handle(
    worshipRoutes.syncQuran,
    ({ viewer: { id: userId }, body: { read, marked, unmarked } }) =>
      db.transaction().execute(async (trx) => {
        await lockName(trx, `worship:${userId}`);
        const stored = await trx
          .selectFrom('quranProgress')
          .selectAll()
          .where('userId', '=', userId)
          .executeTakeFirst();
        // A phone whose clock runs ahead must not outrank every later reading.
        const readAt = read && new Date(Math.min(Date.parse(read.at), clock.now().getTime()));
        const isLater = readAt && (!stored?.readAt || readAt >= stored.readAt);
        const next = {
          bookmarks: difference(union(stored?.bookmarks ?? [], marked), unmarked).sort(
            (a, b) => a - b,
          ),
          ...(isLater && { lastPage: read?.page, readAt }),
        };
        return trx
          .insertInto('quranProgress')
          .values({ userId, ...next })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(next))
          .returningAll()
          .executeTakeFirstOrThrow();
      }),
    SYNC_LIMIT,
  );

  http.handle(
    worshipRoutes.syncAdhkar,
    ({ viewer: { id: userId }, body }) =>
      db.transaction().execute(async (trx) => {
        await lockName(trx, `worship:${userId}`);
        const stored = await trx
          .selectFrom('adhkarStates')
          .select('counts')
          .where('userId', '=', userId)
          .where('date', '=', body.date)
          .executeTakeFirst();
        const counts = mergeWith(
          body.counts,
          stored?.counts ?? {},
          (sent: number | undefined, kept: number) =>
            sent === undefined ? kept : Math.max(sent, kept),
        );
        const next = { date: body.date, counts: asJson(counts) };
        await trx
          .insertInto('adhkarStates')
          .values({ userId, ...next })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(next))
          .execute();
        return { date: body.date, counts };
      }),
    SYNC_LIMIT,
  );

  personalData.push({
    section: 'worship',
    tables: { quranProgress: 'erased', adhkarStates: 'erased' },
    export: async (reader, userId) => ({
      quran: await reader
        .selectFrom('quranProgress')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst(),
      adhkar: await reader
        .selectFrom('adhkarStates')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst(),
    }),
    async erase(trx, userId) {
      await trx.deleteFrom('quranProgress').where('userId', '=', userId).execute();
      await trx.deleteFrom('adhkarStates').where('userId', '=', userId).execute();
    },
  });
}
