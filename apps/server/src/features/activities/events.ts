import { activityRoutes, type GroupEvent } from '@lcs/contracts/api/activities';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { paginate } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { assertMayPost, personIn } from '../accounts/users';
import { visibleTo } from '../content/content';
import { delayDeletion, deleteOwnPost } from '../content/deletion';
import { screenText } from '../moderation/screening';
import { fromCursor, toCursor } from './cursors';
import { findGroup } from './groups';

/** Someone who is running late still needs the place. */
const LISTED_AFTER_START_MS = 3 * HOUR_MS;
const CREATE_LIMIT = { max: 20, perSec: 3600 };

export function eventText({ title, place }: Pick<GroupEvent, 'title' | 'place'>): string {
  return `${title}\n${place}`;
}

export function handleEvents(context: Context): void {
  const { http, db, clock } = context;

  http.handle(activityRoutes.events, async ({ viewer, params, query: { cursor, limit } }) => {
    await findGroup(db, viewer.id, params.id);
    const coming = db
      .selectFrom('events')
      .selectAll()
      .select(personIn('events.authorId').as('author'))
      .where('groupId', '=', params.id)
      .where('startsAt', '>', fromNow(clock, -LISTED_AFTER_START_MS))
      .where(visibleTo(viewer.id, 'events', 'authorId'))
      .orderBy('startsAt');
    const after = fromCursor(cursor);
    const rest = after
      ? coming.where(sql<boolean>`(starts_at, id) > (${new Date(after.rank)}, ${after.id})`)
      : coming;
    const { items, nextCursor } = await paginate(rest, { limit }, 'id', 'asc');
    const last = nextCursor ? items.at(-1) : undefined;
    return {
      items,
      nextCursor: last ? toCursor({ rank: last.startsAt.getTime(), id: last.id }) : null,
    };
  });

  http.handle(activityRoutes.removeEvent, ({ viewer, params }) =>
    deleteOwnPost(db, 'events', params.id, viewer.id),
  );

  http.handle(
    activityRoutes.createEvent,
    ({ viewer, params, body }) =>
      db.transaction().execute(async (trx) => {
        await delayDeletion(trx, 'groups', params.id);
        const group = await findGroup(trx, viewer.id, params.id);
        if (!group.isMember) throw new Refusal('members_only');
        if (group.visibility !== 'live') throw new Refusal('closed');
        const startsAt = new Date(body.startsAt);
        if (startsAt <= clock.now()) throw invalid('startsAt', 'must_be_future');
        await assertMayPost(clock, trx, viewer.id);
        const event = await trx
          .insertInto('events')
          .values({
            ...body,
            id: newId(),
            groupId: group.id,
            authorId: viewer.id,
            startsAt,
            createdAt: clock.now(),
          })
          .returningAll()
          .returning(personIn('events.authorId').as('author'))
          .executeTakeFirstOrThrow();
        await screenText(context, trx, {
          targetType: 'event',
          targetId: event.id,
          authorId: viewer.id,
          text: eventText(event),
        });
        return event;
      }),
    { limit: CREATE_LIMIT },
  );
}
