import { activityRoutes, type GroupEvent } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import {
  assertAhead,
  liveFor,
  registerPosts,
  tellOfPost,
  visibleTo,
  withDate,
  type Posts,
} from '../../core/moderation/public';
import { membersOf } from '../../core/rooms/public';
import { fromNow } from '../../platform/clock';
import { paginateBy } from '../../platform/database/ranked';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { findGroup } from './groups';

/** Someone who is running late still needs the place. */
const LISTED_AFTER_START_MS = 3 * HOUR_MS;
/** Each of these may notify a whole group. */
const WRITE_LIMIT = { max: 20, perSec: 3600 };

type ShownEvent = WithDates<GroupEvent>;

function eventsSeenBy(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'events', ShownEvent> {
  return (
    db
      .selectFrom('events')
      .selectAll()
      .select([
        personIn('events.authorId').as('author'),
        sql<number>`(select count(*)::int from event_guests where event_id = events.id)`.as(
          'goingCount',
        ),
        sql<boolean>`exists (select from event_guests
        where event_id = events.id and user_id = ${viewerId})`.as('isGoing'),
      ])
      // Blocking the founder must not put an event beyond their reach. A ban still hides it.
      .where(
        sql<boolean>`(${visibleTo(viewerId, 'events', 'authorId')}
        or ${liveFor(NIL, 'events', 'authorId')}
        and exists (select from groups where id = group_id and owner_id = ${viewerId}))`,
      )
  );
}

async function findEvent(db: Db, viewerId: string, id: string): Promise<ShownEvent> {
  const event = await eventsSeenBy(db, viewerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await findGroup(db, viewerId, event.groupId);
  return event;
}

async function assertTakesPart(db: Db, userId: string, groupId: string): Promise<void> {
  const group = await findGroup(db, userId, groupId);
  if (!group.isMember) throw new Refusal('members_only');
  if (group.visibility !== 'live') throw new Refusal('closed');
}

export function registerEvents(context: Context, groups: Posts<'groups'>): Posts<'events'> {
  /** The whole group hears of a new event. After that, its organiser and those who are going do. */
  async function tell(
    trx: Db,
    kind: NoticeKind,
    { id, groupId, authorId, title, startsAt, visibility }: Selectable<Tables['events']>,
    actorId = authorId,
  ): Promise<void> {
    if (visibility !== 'live' || startsAt <= context.clock.now()) return;
    const audience =
      kind === 'event_added'
        ? membersOf(trx, groupId)
        : sql`select user_id from event_guests where event_id = ${id} union select ${authorId}::uuid`;
    const params = { startsAt: startsAt.toISOString() };
    const link = links.activityGroup(groupId);
    await tellOfPost(context, trx, audience, { kind, title, authorId, params, link }, actorId);
  }

  return registerPosts(context, {
    targetType: 'event',
    table: 'events',
    author: 'authorId',
    text: ({ title, place }) => `${title}\n${place}`,
    link: ({ groupId }) => links.activityGroup(groupId),
    isNamedInNotices: true,

    async prepare(trx, { groupId, authorId, startsAt }, before) {
      if (before && before.groupId !== groupId) throw new Refusal('conflict');
      await groups.hold(trx, groupId);
      await assertTakesPart(trx, authorId, groupId);
      assertAhead(context.clock, 'startsAt', startsAt, before?.startsAt);
    },

    async onStored(trx, event, before) {
      if (!before) await tell(trx, 'event_added', event);
      else if (event.place !== before.place || +event.startsAt !== +before.startsAt)
        await tell(trx, 'event_changed', event);
    },

    mayWithdraw: async (trx, { groupId }, userId) =>
      (await findGroup(trx, userId, groupId)).owner.id === userId,

    async onWithdrawal(trx, event, userId) {
      await tell(trx, 'event_cancelled', event, userId);
    },
  });
}

export function handleEvents({ http, db, clock }: Context, posts: Posts<'events'>): void {
  http.handle(activityRoutes.events, async ({ viewer, params, query }) => {
    await findGroup(db, viewer.id, params.id);
    const coming = eventsSeenBy(db, viewer.id)
      .where('groupId', '=', params.id)
      .where('startsAt', '>', fromNow(clock, -LISTED_AFTER_START_MS));
    return paginateBy(coming, query, { column: 'startsAt', direction: 'asc', isMoment: true });
  });

  http.handle(activityRoutes.event, ({ viewer, params }) => findEvent(db, viewer.id, params.id));

  http.handle(
    activityRoutes.createEvent,
    async ({ viewer: { id: authorId }, params: { id: groupId }, body }) => {
      const id = await posts.publish({ ...withDate(body, 'startsAt'), groupId, authorId });
      return findEvent(db, authorId, id);
    },
    { limit: WRITE_LIMIT },
  );

  http.handle(
    activityRoutes.editEvent,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, withDate(body, 'startsAt'));
      return findEvent(db, viewer.id, id);
    },
    { limit: WRITE_LIMIT },
  );

  http.handle(activityRoutes.removeEvent, ({ viewer, params }) =>
    posts.withdraw(viewer.id, params.id),
  );

  http.handle(activityRoutes.joinEvent, ({ viewer: { id: userId }, params: { id: eventId } }) =>
    db.transaction().execute(async (trx) => {
      await posts.hold(trx, eventId);
      const { groupId } = await findEvent(trx, userId, eventId);
      await membersOf(trx, groupId).where('userId', '=', userId).forKeyShare().execute();
      await assertTakesPart(trx, userId, groupId);
      await trx
        .insertInto('eventGuests')
        .values({ eventId, groupId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return findEvent(trx, userId, eventId);
    }),
  );

  http.handle(activityRoutes.leaveEvent, async ({ viewer, params }) => {
    await db
      .deleteFrom('eventGuests')
      .where((eb) => eb.and({ eventId: params.id, userId: viewer.id }))
      .execute();
    return findEvent(db, viewer.id, params.id);
  });
}
