import {
  MAX_ADHKAR,
  QURAN_VERSES,
  worshipRoutes,
  type AdhkarDay,
  type QuranProgress,
} from '@lcs/contracts/api/worship';
import type { BodyOf } from '@lcs/contracts/route';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { difference, union } from 'es-toolkit';
import type { Context } from '../../context';
import { asJson, lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';

const SYNC_LIMIT = { limit: { max: 60, perSec: 60 } };

type Counts = Record<string, number>;

async function mergeReading(
  { clock }: Context,
  trx: Db,
  userId: string,
  { read, marked, unmarked, markedVerses, unmarkedVerses }: BodyOf<typeof worshipRoutes.syncQuran>,
): Promise<QuranProgress> {
  const stored = await trx
    .selectFrom('quranProgress')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  // A phone whose clock runs ahead must not outrank every later reading.
  const readAt = read && new Date(Math.min(Date.parse(read.at), clock.now().getTime()));
  const isLater = readAt && (!stored?.readAt || readAt >= stored.readAt);
  const next = {
    bookmarks: difference(union(stored?.bookmarks ?? [], marked), unmarked).sort((a, b) => a - b),
    verses: difference(union(stored?.verses ?? [], markedVerses), unmarkedVerses).slice(
      0,
      QURAN_VERSES,
    ),
    ...(isLater && { lastPage: read?.page, lastVerse: read?.verse ?? null, readAt }),
  };
  return trx
    .insertInto('quranProgress')
    .values({ userId, ...next })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(next))
    .returningAll()
    .executeTakeFirstOrThrow();
}

function higherOfEach(kept: Counts, sent: Counts): Counts {
  const merged = new Map(Object.entries(kept));
  for (const [id, count] of Object.entries(sent))
    merged.set(id, Math.max(count, merged.get(id) ?? 0));
  return Object.fromEntries([...merged].slice(0, MAX_ADHKAR));
}

async function mergeCounters(
  { clock }: Context,
  trx: Db,
  userId: string,
  sent: AdhkarDay,
): Promise<AdhkarDay> {
  const { date } = sent;
  const now = clock.now();
  const yesterday = libyanDay(new Date(now.getTime() - DAY_MS));
  // A phone with the wrong date keeps its own counts.
  if (date !== libyanDay(now) && date !== yesterday) return sent;
  await trx
    .deleteFrom('adhkarStates')
    .where('userId', '=', userId)
    .where('date', '<', yesterday)
    .execute();
  const stored = await trx
    .selectFrom('adhkarStates')
    .select(['counts', 'undone'])
    .where((eb) => eb.and({ userId, date }))
    .executeTakeFirst();
  const counts = higherOfEach(stored?.counts ?? {}, sent.counts);
  const undone = higherOfEach(stored?.undone ?? {}, sent.undone);
  const next = { counts: asJson(counts), undone: asJson(undone) };
  await trx
    .insertInto('adhkarStates')
    .values({ userId, date, ...next })
    .onConflict((conflict) => conflict.columns(['userId', 'date']).doUpdateSet(next))
    .execute();
  return { date, counts, undone };
}

export function worship(context: Context): void {
  const { http, db, personalData } = context;
  const inTurn = <Merged>(userId: string, merge: (trx: Db) => Promise<Merged>): Promise<Merged> =>
    db.transaction().execute(async (trx) => {
      await lockName(trx, `worship:${userId}`);
      return merge(trx);
    });

  http.handle(
    worshipRoutes.syncQuran,
    ({ viewer: { id }, body }) => inTurn(id, (trx) => mergeReading(context, trx, id, body)),
    SYNC_LIMIT,
  );
  http.handle(
    worshipRoutes.syncAdhkar,
    ({ viewer: { id }, body }) => inTurn(id, (trx) => mergeCounters(context, trx, id, body)),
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
        .orderBy('date')
        .execute(),
    }),
    async erase(trx, userId) {
      await trx.deleteFrom('quranProgress').where('userId', '=', userId).execute();
      await trx.deleteFrom('adhkarStates').where('userId', '=', userId).execute();
    },
  });
}
