import { peopleRoutes } from '@lcs/contracts/api/people';
import { invalid } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { paginate } from '../../platform/database/queries';
import { findUser } from './users';

export function addBlocks({ http, db, clock, personalData }: Context): void {
  http.handle(peopleRoutes.blocked, ({ viewer, query }) =>
    paginate(
      db
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blockedId')
        .select(['users.id', 'name', 'blocks.createdAt as blockedAt'])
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
      await db
        .insertInto('blocks')
        .values({ blockerId: viewer.id, blockedId, createdAt: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return {};
    },
    { limit: { max: 100, perSec: 3600 } },
  );

  http.handle(peopleRoutes.unblock, async ({ viewer, params }) => {
    await db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId: viewer.id, blockedId: params.id }))
      .execute();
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
        .where('blockerId', '=', userId)
        .execute(),
    async erase(trx, userId) {
      await trx
        .deleteFrom('blocks')
        .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
        .execute();
    },
  });
}
