import type { RankReason, Video } from '@lcs/contracts/api/videos';
import type { Page, PageQuery } from '@lcs/contracts/fields';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { findUser } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import { videosInOrder } from '../reading';
import { chooseFairest, chooseNext, RUN, type Sent } from './arrange';
import { gather, readActs, readSeen, searchUnseen, type Visit } from './candidates';
import { learnTaste, score, type Candidate, type Scored } from './score';

type Choice = { id: string; reason: RankReason };

/** All that the visit has sent up to this cursor, in order. Nothing, for one that has expired. */
async function sentUpTo(db: Db, viewerId: string, cursor: string | undefined): Promise<string[]> {
  if (!cursor) return [];
  const { rows } = await sql<{ id: string }>`with recursive pages as (
      select previous_id, video_ids, 0 depth from feed_pages where id = ${cursor} and user_id = ${viewerId}
      union all select earlier.*, depth + 1 from pages
      cross join lateral (select previous_id, video_ids from feed_pages where id = pages.previous_id limit 1) earlier
    )
    select id from pages, unnest(video_ids) with ordinality sent (id, place) order by depth desc, place`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

async function authorsOf(db: Db, videoIds: string[]): Promise<string[]> {
  if (videoIds.length === 0) return [];
  const videos = await db
    .selectFrom('videos')
    .select(['id', 'authorId'])
    .where('id', 'in', videoIds)
    .execute();
  return videoIds.map((id) => videos.find((video) => video.id === id)?.authorId ?? '');
}

/** Up to `limit` unseen videos. Fewer means that the viewer has no others left. */
async function rankUnseen({ db, clock }: Context, visit: Visit, limit: number): Promise<Scored[]> {
  const { viewerId, excludedIds } = visit;
  const taste = learnTaste(await readActs(db, viewerId), await findUser(db, viewerId));
  const scored = (videos: Candidate[]): Scored[] =>
    videos.map((video) => score(taste, video, clock.now()));
  const sent: Sent = {
    count: excludedIds.length,
    authorIds: await authorsOf(db, excludedIds.slice(-RUN)),
    page: [],
  };
  let pool = scored(await gather(db, visit, taste));
  /** Nobody but these creators has an unseen video that is not in hand. */
  let onlyCreators: string[] | undefined;

  while (sent.page.length < limit) {
    let next = chooseNext(pool, sent);
    const inPool = [...new Set(pool.map(({ authorId }) => authorId))];
    if (!next && !onlyCreators?.every((id) => inPool.includes(id))) {
      const inHand = [...sent.page, ...pool].map(({ id }) => id);
      const more = await searchUnseen(
        db,
        { viewerId, excludedIds: [...excludedIds, ...inHand] },
        inPool,
      );
      if (more.length === 0) onlyCreators = inPool;
      pool.push(...scored(more));
      continue;
    }
    next ??= chooseFairest(pool, sent);
    if (!next) break;
    const { id, authorId } = next;
    pool = pool.filter((video) => video.id !== id);
    sent.page.push(next);
    sent.authorIds.push(authorId);
    sent.count += 1;
  }
  return sent.page;
}

/** Seen videos start on a page of their own, so that no page mixes them with unseen ones. */
async function choosePage(
  context: Context,
  visit: Visit,
  limit: number,
): Promise<{ choices: Choice[]; hasMore: boolean }> {
  const unseen = await rankUnseen(context, visit, limit);
  if (unseen.length === limit) return { choices: unseen, hasMore: true };
  const seen = await readSeen(context.db, visit, limit + 1);
  if (unseen.length > 0) return { choices: unseen, hasMore: seen.length > 0 };
  return {
    choices: seen.slice(0, limit).map((id) => ({ id, reason: 'again' })),
    hasMore: seen.length > limit,
  };
}

/**
 * Each page is ranked afresh from what the viewer has just watched. The cursor names the pages
 * before it, which are left out, so nothing repeats and nothing is skipped however the ranks move.
 */
export async function readForYou(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WithDates<Video>>> {
  const { db, clock } = context;
  const excludedIds = await sentUpTo(db, viewerId, cursor);
  const { choices, hasMore } = await choosePage(context, { viewerId, excludedIds }, limit);
  const videoIds = choices.map(({ id }) => id);
  const nextCursor = hasMore ? newId() : null;
  if (nextCursor) {
    const previousId = excludedIds.length > 0 ? cursor : null;
    await db
      .insertInto('feedPages')
      .values({ id: nextCursor, userId: viewerId, previousId, videoIds, createdAt: clock.now() })
      .execute();
  }
  const videos = await videosInOrder(context, viewerId, videoIds);
  return {
    items: videos.map((video) => ({
      ...video,
      reason: choices.find(({ id }) => id === video.id)?.reason,
    })),
    nextCursor,
  };
}
