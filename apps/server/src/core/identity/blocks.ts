import { peopleRoutes } from '@lcs/contracts/api/people';
import { invalid } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { findUser, lockPair } from './users';

export function addBlocks({ http, db, clock, personalData, blockHooks }: Context): void {
  const changeBlock = (
    oneId: string,
    otherId: string,
    change: (trx: Db) => Promise<unknown>,
  ): Promise<void> =>
    db.transaction().execute(async (trx) => {
      await lockPair(trx, oneId, otherId);
      await change(trx);
      for (const hook of blockHooks) await hook(trx, oneId, otherId);
    });

  http.handle(peopleRoutes.blocked, ({ viewer, query }) =>
    paginate(
      db
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blockedId')
        .select(['users.id', 'name', 'photoUrl', 'blocks.createdAt as blockedAt'])
        .where('blockerId', '=', viewer.id),
      query,
      'blockedId',
    ),
  );

  http.handle(
    peopleRoutes.block,
    async ({ viewer, params }) => {
      if (params.id === viewer.id) throw invalid('id', 'block_self');
      const { id: blockedId } = await findUser(db, params.id);
      await changeBlock(viewer.id, blockedId, (trx) =>
        trx
          .insertInto('blocks')
          .values({ blockerId: viewer.id, blockedId, createdAt: clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute(),
      );
      return {};
    },
    { limit: { max: 100, perSec: 3600 } },
  );

  http.handle(peopleRoutes.unblock, async ({ viewer, params }) => {
    await changeBlock(viewer.id, params.id, (trx) =>
      trx
        .deleteFrom('blocks')
        .where((eb) => eb.and({ blockerId: viewer.id, blockedId: params.id }))
        .execute(),
    );
    return {};
  });

  personalData.push({
    section: 'blocks',
    tables: { blocks: 'erased' },
    // Who has blocked this user is those people's data, and is not exported.
    export: (reader, userId) =>
      reader
        .selectFrom('blocks')
        .select(['blockedId', 'createdAt'])
        .where('blockerId', '=', userId),
    async erase(trx, userId) {
      await trx
        .deleteFrom('blocks')
        .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
        .execute();
    },
  });
}
