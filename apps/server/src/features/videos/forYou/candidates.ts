import { randomInt } from 'node:crypto';
import { VIDEO_TOPIC_IDS, type VideoTopic } from '@lcs/contracts/api/videos';
import { sum } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { notBlocked } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import { isMutedBy } from '../reading';
import { FEW_SHOWINGS } from './arrange';
import { liking, topicTerms, type Act, type Candidate, type Taste } from './score';

/** How many videos each source reads from its index, seen or not, so that a page's cost is fixed. */
const READS = {
  newest: 40,
  city: 20,
  littleSeen: 30,
  perCreator: 5,
  bestOfLiked: 40,
  bestOfOther: 8,
  drawn: 15,
};
const LIKED_TOPICS = 3;
const LIKED_CREATORS = 5;
/** The followed creators who posted last. */
const FOLLOWED_CREATORS = 10;
const REMEMBERED = { views: 150, likes: 30 };
const HASH_RANGE = 2 ** 31;

export interface Visit {
  viewerId: string;
  /** Sent in this visit, or already in hand. */
  excludedIds: string[];
}

/** What the viewer did last, newest first. A like whose watching was forgotten still counts. */
export async function readActs(db: Db, viewerId: string): Promise<Act[]> {
  const { rows } = await sql<Act>`
    with watched as materialized (select * from video_views where user_id = ${viewerId} order by shown_at desc limit ${sql.lit(REMEMBERED.views)}),
    acts as (
      select video_id, shown_at, percent, is_dismissed,
        coalesce((select true from video_likes where user_id = ${viewerId} and video_id = watched.video_id), false) is_liked
      from watched
      union all select video_id, created_at, 100, false, true
      from (select * from video_likes where user_id = ${viewerId} order by id desc limit ${sql.lit(REMEMBERED.likes)}) liked
      where video_id not in (select video_id from watched)
    )
    select topic, author_id, percent, is_dismissed, is_liked
    from acts cross join lateral (select topic, author_id from videos where id = video_id limit 1) video
    where author_id <> ${viewerId} order by shown_at desc`.execute(db);
  return rows;
}

function columns(viewerId: string): RawBuilder<unknown> {
  return sql`id, author_id, topic, city, appeal, exposure, live_at,
    author_id in (select creator_id from follows where follower_id = ${viewerId}) is_following`;
}

function mayBeSent({ viewerId, excludedIds }: Visit): RawBuilder<SqlBool> {
  return sql`${notBlocked(viewerId, 'authorId')} and not ${isMutedBy(viewerId, 'authorId')}
    and id not in (select unnest(${excludedIds}::uuid[]))`;
}

/** One's own videos count as seen. `offset 0` keeps this a probe, however long the history is. */
function isUnseen(viewerId: string): RawBuilder<SqlBool> {
  return sql`author_id <> ${viewerId}
    and not exists (select from video_views where user_id = ${viewerId} and video_id = videos.id offset 0)`;
}

function source(where: RawBuilder<unknown>, order: string, limit: number): RawBuilder<unknown> {
  return sql`(select id, author_id, topic, city, appeal, exposure, live_at, live_id from videos
    where is_listed and ${where} order by ${sql.raw(order)} limit ${sql.lit(limit)})`;
}

function favourites(taste: Taste): { topics: VideoTopic[]; creatorIds: string[] } {
  const worth = (topic: VideoTopic): number => sum(Object.values(topicTerms(taste, topic)));
  const creators = [...taste.creators.keys()].map((id) => ({
    id,
    liking: liking(taste.creators, id),
  }));
  return {
    topics: VIDEO_TOPIC_IDS.toSorted((one, other) => worth(other) - worth(one)),
    creatorIds: creators
      .filter((creator) => creator.liking > 0)
      .toSorted((one, other) => other.liking - one.liking)
      .slice(0, LIKED_CREATORS)
      .map(({ id }) => id),
  };
}

/** Unseen videos from a few short reads of the indexes. */
export async function gather(db: Db, visit: Visit, taste: Taste): Promise<Candidate[]> {
  const { viewerId } = visit;
  const { topics, creatorIds } = favourites(taste);
  const [liked, others] = [topics.slice(0, LIKED_TOPICS), topics.slice(LIKED_TOPICS)];
  const eachTopic = (some: VideoTopic[], read: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select found.* from unnest(${some}::text[]) wanted cross join lateral ${read} found)`;
  const ofTopic = sql`topic = wanted`;
  const sources = [
    source(sql`true`, 'live_id desc', READS.newest),
    source(sql`city = ${taste.city}`, 'live_id desc', READS.city),
    source(sql`exposure < ${sql.lit(FEW_SHOWINGS)}`, 'exposure, live_id desc', READS.littleSeen),
    eachTopic(liked, source(ofTopic, 'appeal desc, live_id desc', READS.bestOfLiked)),
    eachTopic(others, source(ofTopic, 'appeal desc, live_id desc', READS.bestOfOther)),
    // A draw from the whole catalogue, for a viewer who has seen all that the other sources hold.
    eachTopic(
      liked,
      source(
        sql`${ofTopic} and uuid_hash(id) >= ${randomInt(-HASH_RANGE, HASH_RANGE)}`,
        'uuid_hash(id)',
        READS.drawn,
      ),
    ),
    sql`(select found.* from (
        select unnest(${creatorIds}::uuid[]) wanted
        union (select creator_id from follows
          cross join lateral (select live_id from videos where is_listed and author_id = creator_id order by live_id desc limit 1) last
          where follower_id = ${viewerId} order by live_id desc limit ${sql.lit(FOLLOWED_CREATORS)})
      ) creator cross join lateral ${source(sql`author_id = wanted`, 'live_id desc', READS.perCreator)} found)`,
  ];
  const { rows } = await sql<Candidate>`select ${columns(viewerId)}
    from (select distinct on (id) * from (${sql.join(sources, sql` union all `)}) found offset 0) videos
    where ${mayBeSent(visit)} and ${isUnseen(viewerId)}`.execute(db);
  return rows;
}

/** The newest unseen videos by anyone else, however far back they are. For when the sources run dry. */
export async function searchUnseen(db: Db, visit: Visit, notBy: string[]): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`select ${columns(visit.viewerId)} from videos
    where is_listed and author_id <> all(${notBy}::uuid[]) and ${mayBeSent(visit)} and ${isUnseen(visit.viewerId)}
    order by live_id desc limit ${sql.lit(READS.newest)}`.execute(db);
  return rows;
}

/** The viewer's own unwatched videos, then those seen longest ago. Never a dismissed one. */
export async function readSeen(db: Db, visit: Visit, limit: number): Promise<string[]> {
  const { viewerId } = visit;
  const { rows } = await sql<{ id: string }>`
    (select id from videos where is_listed and author_id = ${viewerId} and ${mayBeSent(visit)}
      and not exists (select from video_views where user_id = ${viewerId} and video_id = videos.id)
      order by live_id desc limit ${limit})
    union all (select id from video_views join videos on id = video_id
      where user_id = ${viewerId} and not is_dismissed and is_listed and ${mayBeSent(visit)}
      order by shown_at, id limit ${limit})
    limit ${limit}`.execute(db);
  return rows.map(({ id }) => id);
}
