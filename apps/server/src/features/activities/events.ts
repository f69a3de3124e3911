import { activityRoutes, type GroupEvent } from '@lcs/contracts/api/activities';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import {
  delayDeletion,
  deleteOwnPost,
  publish,
  sentBefore,
  visibleTo,
} from '../../core/moderation/public';
import { fromNow } from '../../platform/clock';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { fromCursor, toCursor } from './cursors';
import { findGroup } from './groups';
import { EVENTS, GROUPS } from './tables';

/** Someone who is running late still needs the place. */
const LISTED_AFTER_START_MS = 3 * HOUR_MS;
const CREATE_LIMIT = { max: 20, perSec: 3600 };

export function eventText({ title, place }: Pick<GroupEvent, 'title' | 'place'>): string {
  return `${title}\n${place}`;
}

function selectEvents(db: Db): SelectQueryBuilder<Tables, 'events', WithDates<GroupEvent>> {
  return db.selectFrom('events').selectAll().select(personIn('events.authorId').as('author'));
}

export function handleEvents(context: Context): void {
  const { http, db, clock } = context;

  http.handle(activityRoutes.events, async ({ viewer, params, query: { cursor, limit } }) => {
    await findGroup(db, viewer.id, params.id);
    const coming = selectEvents(db)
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
      nextCursor: last ? toCursor({ rank: new Date(last.startsAt).getTime(), id: last.id }) : null,
    };
  });

  http.handle(activityRoutes.removeEvent, ({ viewer, params }) =>
    deleteOwnPost(db, EVENTS, params.id, viewer.id),
  );

  http.handle(
    activityRoutes.createEvent,
    async ({ viewer: { id: authorId }, params: { id: groupId }, body }) => {
      const findSent = sentBefore(EVENTS, authorId, body.clientId);
      const draft = { targetType: 'event', authorId, text: eventText(body), findSent } as const;
      const id = await publish(context, draft, async (trx, row) => {
        await delayDeletion(trx, GROUPS, groupId);
        const group = await findGroup(trx, authorId, groupId);
        if (!group.isMember) throw new Refusal('members_only');
        if (group.visibility !== 'live') throw new Refusal('closed');
        const startsAt = new Date(body.startsAt);
        if (startsAt <= clock.now()) throw invalid('startsAt', 'must_be_future');
        await trx
          .insertInto('events')
          .values({ ...body, ...row, groupId, authorId, startsAt })
          .execute();
      });
      return selectEvents(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
    },
    { limit: CREATE_LIMIT },
  );
}
