import type { Room } from '@lcs/contracts/api/chats';
import type { Page, PageQuery } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import type { CityId } from '@lcs/contracts/rules/cities';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { messagesSeenBy, toMessage } from '../../core/rooms/public';
import { badgeCount } from '../../platform/database/counts';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

const inThisRoom = sql<boolean>`messages.room_id = rooms.id`;

function unreadMessages(db: Db, viewerId: string): ReturnType<typeof messagesSeenBy> {
  return messagesSeenBy(db, viewerId)
    .where(inThisRoom)
    .where('senderId', '!=', viewerId)
    .where(
      sql<boolean>`messages.id > (select last_read_id from room_members
        where room_id = rooms.id and user_id = ${viewerId})`,
    );
}

function myRooms(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'rooms', object> {
  return db
    .selectFrom('rooms')
    .where(
      sql<boolean>`exists (select from room_members where room_id = rooms.id
        and user_id = ${viewerId} and (has_written or rooms.type != 'public'))`,
    )
    .where('isOpen', '=', true)
    .where('activityId', 'is not', null);
}

/** These rooms as one viewer sees them, in the order given. */
async function describeRooms(
  context: Context,
  viewerId: string,
  ids: string[],
): Promise<WithDates<Room>[]> {
  if (ids.length === 0) return [];
  const { db } = context;
  const newest = messagesSeenBy(db, viewerId).where(inThisRoom).orderBy('id', 'desc').limit(1);
  // From the pair, which outlasts the membership of someone whose account was erased.
  const peer = sql`unnest(string_to_array(pair, ' ')::uuid[]) as peer_id where peer_id != ${viewerId}`;
  const rooms = await db
    .selectFrom('rooms')
    .selectAll()
    .select([
      badgeCount(unreadMessages(db, viewerId)).as('unread'),
      newest.clearSelect().select('id').as('lastMessageId'),
      sql<Room['other']>`(select ${personIn('peerId')} from ${peer})`.as('other'),
      sql<boolean>`not exists (select from ${peer}
        and ((select status from users where id = peer_id) != 'active' or exists (select from blocks
          where (blocker_id, blocked_id) in ((peer_id, ${viewerId}), (${viewerId}, peer_id)))))`.as(
        'isReachable',
      ),
    ])
    .where('id', 'in', ids)
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
  const lastIds = rooms.map((room) => room.lastMessageId);
  const lastMessages = await messagesSeenBy(db, viewerId)
    .where(sql<boolean>`id = any(${lastIds}::uuid[])`)
    .execute();
  return rooms.map((room) => {
    const last = lastMessages.find((message) => message.roomId === room.id);
    return { ...room, lastMessage: last ? toMessage(context, last) : null };
  });
}

export async function describeRoom(
  context: Context,
  viewerId: string,
  roomId: string,
): Promise<WithDates<Room>> {
  const [room] = await describeRooms(context, viewerId, [roomId]);
  if (!room) throw notFound();
  return room;
}

export async function listMyRooms(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<WithDates<Room>>> {
  const byActivity = myRooms(context.db, viewerId).select([
    'rooms.id as roomId',
    sql<string>`activity_id`.as('id'),
  ]);
  const { items, nextCursor } = await paginate(byActivity, query, 'activityId');
  const ids = items.map(({ roomId }) => roomId);
  return { items: await describeRooms(context, viewerId, ids), nextCursor };
}

export async function listPublicRooms(
  context: Context,
  viewerId: string,
  { city, ...query }: PageQuery & { city?: CityId },
): Promise<Page<WithDates<Room>>> {
  const all = context.db.selectFrom('rooms').select('id').where('type', '=', 'public');
  const wanted = city ? all.where(sql<boolean>`(city = ${city} or city is null)`) : all;
  const { items, nextCursor } = await paginate(wanted, query, 'id', 'asc');
  const ids = items.map(({ id }) => id);
  return { items: await describeRooms(context, viewerId, ids), nextCursor };
}

/** A public room is rarely quiet, so it would keep the badge lit for good. */
export function countUnreadRooms(db: Db, viewerId: string): Promise<{ count: number }> {
  const withUnread = myRooms(db, viewerId)
    .select('id')
    .where('type', '!=', 'public')
    .where(badgeCount(unreadMessages(db, viewerId).limit(1)), '>', 0);
  return db.selectNoFrom(badgeCount(withUnread).as('count')).executeTakeFirstOrThrow();
}
