import { creatorRoutes, MAX_FOLLOWED, type Creator } from '@lcs/contracts/api/creators';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { findUser, lockPair, notBlocked } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { lockName, matchesSearch, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { count } from './counts';
import { isFollowedBy, isMutedBy } from './reading';
import { holdStanding } from './standing';

const FOLLOWS = { max: 60, perSec: 60 };

function stored(column: keyof Tables['creators']): RawBuilder<number> {
  return sql`coalesce((select ${sql.ref(column)} from creators where user_id = users.id), 0)`;
}

const FOLLOWERS = sql<number>`${stored('followers')}
  + (select coalesce(sum(followers), 0)::int from count_changes where creator_id = users.id)`;
const LIKES = sql<number>`${stored('likes')} + (select coalesce(sum(likes), 0)::int from count_changes
  where creator_id = users.id and likes <> 0 and (select is_listed from videos where id = video_id))`;

function creatorsSeenBy(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'users', Creator> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'name',
      'photoUrl',
      'city',
      FOLLOWERS.as('followers'),
      stored('videos').as('videos'),
      LIKES.as('likes'),
      isFollowedBy(viewerId, 'users.id').as('isFollowing'),
      isMutedBy(viewerId, 'users.id').as('isMuted'),
    ])
    .where('status', '=', 'active')
    .where(notBlocked(viewerId, 'users.id'));
}

function postersNamed(typed: string | undefined): RawBuilder<{ id: string }> {
  return sql`(select id from (select user_id as id, search_name from creators where videos > 0) named
    where ${matchesSearch('users', 'searchName', typed)})`;
}

export function findCreator(db: Db, viewerId: string, creatorId: string): Promise<Creator> {
  return creatorsSeenBy(db, viewerId).where('id', '=', creatorId).executeTakeFirstOrThrow(notFound);
}

export async function endFollows(trx: Db, which: RawBuilder<SqlBool>): Promise<void> {
  await sql`with ended as (delete from follows where ${which} returning creator_id, is_counted)
    insert into count_changes (creator_id, followers)
    select creator_id, -count(*) from ended where is_counted group by creator_id`.execute(trx);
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

/** Following again and again tells the creator once. */
async function tellOfFollower(
  context: Context,
  trx: Db,
  personId: string,
  creatorId: string,
): Promise<void> {
  const told = await trx
    .selectFrom('notices')
    .select('id')
    .where(sql`(params ->> 'personId') collate "C"`, '=', personId)
    .where('userId', '=', creatorId)
    .where('kind', 'in', ['follower_new', 'followers_new'])
    .executeTakeFirst();
  if (told) return;
  await notify(context, trx, {
    userId: creatorId,
    kind: 'follower_new',
    params: { name: (await findUser(trx, personId)).name, personId },
    link: links.creator(creatorId),
    merge: { key: 'followers', kind: 'followers_new' },
  });
}

async function follow(
  context: Context,
  trx: Db,
  followerId: string,
  creatorId: string,
): Promise<void> {
  await assertRoomToFollow(trx, followerId);
  const { isBanned } = await holdStanding(trx, followerId);
  await trx
    .insertInto('follows')
    .values({ followerId, creatorId, isCounted: !isBanned, createdAt: context.clock.now() })
    .execute();
  if (isBanned) return;
  await count(trx, { creatorId, followers: 1 });
  await tellOfFollower(context, trx, followerId, creatorId);
}

export function addCreators(context: Context): void {
  const { http, db } = context;
  http.handle(creatorRoutes.one, ({ viewer, params }) => findCreator(db, viewer.id, params.id));

  // Only people who have put themselves before the public can be looked up by name.
  http.handle(creatorRoutes.search, ({ viewer, query }) =>
    paginate(
      db
        .selectFrom(postersNamed(query.q).as('posters'))
        .crossJoinLateral(
          // The limit keeps the planner from walking through all users instead.
          creatorsSeenBy(db, viewer.id)
            .where(sql<boolean>`users.id = posters.id`)
            .limit(1)
            .as('seen'),
        )
        .selectAll('seen'),
      query,
      'posters.id',
    ),
  );

  http.handle(
    creatorRoutes.follow,
    ({ viewer, params, body: { isFollowing } }) =>
      db.transaction().execute(async (trx) => {
        if (viewer.id === params.id) throw new Refusal('forbidden');
        await lockName(trx, `follows:${viewer.id}`);
        await lockPair(trx, viewer.id, params.id);
        const creator = await findCreator(trx, viewer.id, params.id);
        if (creator.isFollowing === isFollowing) return creator;
        if (isFollowing) await follow(context, trx, viewer.id, creator.id);
        else await endFollows(trx, sql`follower_id = ${viewer.id} and creator_id = ${creator.id}`);
        return findCreator(trx, viewer.id, creator.id);
      }),
    { limit: FOLLOWS },
  );
}
