import { messageArrived, roomChanged, roomTopic, type Message } from '@lcs/contracts/api/chats';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import type { Signal } from '../../platform/realtime/bus';
import { toChannel, toUser, userChannel } from '../../platform/realtime/frames';
import { membersOf, pairOf, type RoomRow } from './rooms';

const MAX_SIGNAL_BYTES = 7000;
/** More ids than this cannot fit in a signal, so there is no need to read further. */
const MAX_EXCEPTED = 200;

type Audience = Pick<RoomRow, 'id' | 'pair'>;

/** A shared room is one channel however many listen; a private chat follows its two members. */
function channelsOf(room: Audience): string[] {
  return room.pair ? pairOf(room).map(userChannel) : [roomTopic(room.id)];
}

function refetchSignals(room: Audience): Signal[] {
  return channelsOf(room).map((channel) => toChannel(channel, roomChanged, { roomId: room.id }));
}

/** Has open screens fetch a room's messages again. */
export async function announceChange({ bus }: Context, trx: Db, roomId: string): Promise<void> {
  const room = await trx
    .selectFrom('rooms')
    .select(['id', 'pair'])
    .where('id', '=', roomId)
    .executeTakeFirstOrThrow();
  await bus.send(trx, refetchSignals(room));
}

/** For a group's members who had read it all, or wrote last. The others' badges already count this room. */
export async function badgeSignals(db: Db, message: WithDates<Message>): Promise<Signal[]> {
  const { id, roomId, sender } = message;
  const previous = await db
    .selectFrom('messages')
    .select(['id', 'senderId'])
    .where((eb) => eb.and({ roomId, visibility: 'live', isTakenBack: false }))
    .where('id', '<', id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const others = membersOf(db, roomId).where('userId', '!=', sender.id);
  const caughtUp = await (
    previous
      ? others.where((eb) =>
          eb('lastReadId', '>=', previous.id).or('userId', '=', previous.senderId),
        )
      : others
  ).execute();
  return caughtUp.map(({ userId }) => toUser(userId, roomChanged, { roomId }));
}

async function blockedEitherWay(db: Db, userId: string): Promise<string[]> {
  const blocks = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .limit(MAX_EXCEPTED)
    .execute();
  return blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
}

export async function arrivalSignals(
  db: Db,
  room: Audience,
  message: WithDates<Message>,
): Promise<Signal[]> {
  const except = room.pair ? [] : await blockedEitherWay(db, message.sender.id);
  const signals = channelsOf(room).map((channel) =>
    toChannel(channel, messageArrived, message, except),
  );
  const fits = Buffer.byteLength(JSON.stringify(signals[0])) <= MAX_SIGNAL_BYTES;
  return fits ? signals : refetchSignals(room);
}
