import { roomChanged, roomTopic } from '@lcs/contracts/api/chats';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { isBan } from '@lcs/contracts/rules/moderation';
import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { toUser } from '../../platform/realtime/frames';
import { assertNotBlocked, findUser } from '../identity/public';

export type RoomRow = Selectable<Tables['rooms']>;

export function isMember(userId: string, roomColumn: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`exists (select from room_members membership
    where membership.room_id = ${sql.ref(roomColumn)} and membership.user_id = ${userId})`;
}

/** Undefined for a room that this user may not read, exactly as for one that does not exist. */
export function readableRoom(db: Db, roomId: string, userId: string): Promise<RoomRow | undefined> {
  return db
    .selectFrom('rooms')
    .selectAll()
    .where((eb) => eb.and({ id: roomId, isOpen: true }))
    .where((eb) => eb.or([eb('type', '=', 'public'), isMember(userId, 'rooms.id')]))
    .executeTakeFirst();
}

export async function requireRoom(db: Db, roomId: string, userId: string): Promise<RoomRow> {
  const room = await readableRoom(db, roomId, userId);
  if (!room) throw notFound();
  return room;
}

/** A private chat's two members, and nobody for any other room. */
export function pairOf(room: Pick<RoomRow, 'pair'>): string[] {
  return room.pair?.split(' ') ?? [];
}

/** What was said before someone joined does not count as unread. */
export async function joinRoom(trx: Db, roomId: string, userId: string): Promise<void> {
  await trx
    .insertInto('roomMembers')
    .values({ roomId, userId, lastReadId: newId() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function membersOf(
  db: Db,
  roomId: string,
): SelectQueryBuilder<Tables, 'roomMembers', { userId: string }> {
  return db.selectFrom('roomMembers').select('userId').where('roomId', '=', roomId);
}

export async function leaveRoom(
  { bus }: Context,
  trx: Db,
  roomId: string,
  userId: string,
): Promise<void> {
  await trx
    .deleteFrom('roomMembers')
    .where((eb) => eb.and({ roomId, userId }))
    .execute();
  await bus.send(trx, [
    { kind: 'unsubscribe', userId, topic: roomTopic(roomId) },
    toUser(userId, roomChanged, { roomId }),
  ]);
}

export async function createGroupRoom(trx: Db, id: string, name: string): Promise<void> {
  await trx.insertInto('rooms').values({ id, type: 'group', name, activityId: id }).execute();
}

export async function assertReachable(db: Db, senderId: string, otherId: string): Promise<void> {
  if (isBan((await findUser(db, senderId)).suspendedUntil)) throw new Refusal('banned');
  if ((await findUser(db, otherId)).status !== 'active') throw new Refusal('blocked');
  await assertNotBlocked(db, senderId, otherId);
}

/** The id of two people's private chat, the same one every time. */
export async function openPrivateRoom(trx: Db, oneId: string, otherId: string): Promise<string> {
  if (oneId === otherId) throw new Refusal('chat_with_self');
  await assertReachable(trx, oneId, otherId);
  const pair = [oneId, otherId].sort().join(' ');
  const { id } = await trx
    .insertInto('rooms')
    .values({ id: newId(), type: 'private', pair })
    // An update that changes nothing, so that the existing row is returned.
    .onConflict((conflict) => conflict.column('pair').doUpdateSet({ pair }))
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const userId of pairOf({ pair })) await joinRoom(trx, id, userId);
  return id;
}

export async function markRoomRead(
  db: Db,
  roomId: string,
  userId: string,
  upTo: string,
): Promise<void> {
  const { type } = await requireRoom(db, roomId, userId);
  const reader = { roomId, userId };
  if (type === 'public')
    await db
      .insertInto('roomMembers')
      .values({ ...reader, lastReadId: upTo })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  await db
    .updateTable('roomMembers')
    .set({ lastReadId: sql`greatest(last_read_id, ${upTo})` })
    .where((eb) => eb.and(reader))
    .execute();
}
