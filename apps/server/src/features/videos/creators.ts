import { creatorRoutes, MAX_FOLLOWED, type Creator } from '@lcs/contracts/api/creators';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notBlocked } from '../../core/identity/public';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { isFollowedBy } from './reading';

const FOLLOWS = { max: 60, perSec: 60 };

function findCreator(db: Db, viewerId: string, creatorId: string): Promise<Creator> {
  return db
    .selectFrom('users')
    .leftJoin('creators', 'creators.userId', 'users.id')
    .select([
      'id',
      'name',
      'city',
      sql<number>`coalesce(followers, 0)`.as('followers'),
      sql<number>`coalesce(videos, 0)`.as('videos'),
      sql<number>`coalesce(likes, 0)`.as('likes'),
      isFollowedBy(viewerId, 'users.id').as('isFollowing'),
    ])
    .where('id', '=', creatorId)
    .where('status', '=', 'active')
    .where(notBlocked(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(notFound);
}

export async function addToFollowers(trx: Db, userId: string, change: 1 | -1): Promise<void> {
  await trx
    .insertInto('creators')
    .values({ userId, followers: Math.max(0, change) })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ followers: sql`creators.followers + ${change}` }),
    )
    .execute();
}

async function assertRoomToFollow(trx: Db, followerId: string): Promise<void> {
  const lastAllowed = await trx
    .selectFrom('follows')
    .select('creatorId')
    .where('followerId', '=', followerId)
    .offset(MAX_FOLLOWED - 1)
    .limit(1)
    .executeTakeFirst();
  if (lastAllowed) throw new Refusal('following_full');
}

export function addCreators({ http, db, clock }: Context): void {
  http.handle(creatorRoutes.one, ({ viewer, params }) => findCreator(db, viewer.id, params.id));

  http.handle(
    creatorRoutes.follow,
    ({ viewer, params, body: { isFollowing } }) =>
      db.transaction().execute(async (trx) => {
        const follow = { followerId: viewer.id, creatorId: params.id };
        if (viewer.id === params.id) throw new Refusal('forbidden');
        await lockName(trx, `follows:${viewer.id}`);
        const creator = await findCreator(trx, viewer.id, params.id);
        if (creator.isFollowing === isFollowing) return creator;
        if (isFollowing) {
          await assertRoomToFollow(trx, viewer.id);
          await trx
            .insertInto('follows')
            .values({ ...follow, createdAt: clock.now() })
            .execute();
        } else {
          await trx
            .deleteFrom('follows')
            .where((eb) => eb.and(follow))
            .execute();
        }
        await addToFollowers(trx, creator.id, isFollowing ? 1 : -1);
        return findCreator(trx, viewer.id, creator.id);
      }),
    { limit: FOLLOWS },
  );
}
