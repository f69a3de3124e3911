import { chatRoutes, messageArrived, ROOM_TOPIC, roomChanged } from '@lcs/contracts/api/chats';
import { id } from '@lcs/contracts/fields';
import type { Context } from '../../context';
import {
  markRoomRead,
  messagesSeenBy,
  openPrivateRoom,
  postMessage,
  readableRoom,
  requireRoom,
  takeBack,
  toMessage,
} from '../../core/rooms/public';
import { mapPage, paginate } from '../../platform/database/queries';
import { countUnreadRooms, describeRoom, listMyRooms, listPublicRooms } from './inbox';

const SEND_LIMIT = { max: 60, perSec: 60 };
const OPEN_LIMIT = { max: 120, perSec: 3600 };

export function chats(context: Context): void {
  const { http, db, hub } = context;

  hub.describe(messageArrived, roomChanged);
  hub.allowTopic(
    ROOM_TOPIC,
    async (viewer, roomId) =>
      !viewer.isClosing &&
      id.safeParse(roomId).success &&
      (await readableRoom(db, roomId, viewer.id)) !== undefined,
  );

  http.handle(chatRoutes.mine, ({ viewer, query }) => listMyRooms(context, viewer.id, query));
  http.handle(chatRoutes.public, ({ viewer, query }) => listPublicRooms(context, viewer.id, query));
  http.handle(chatRoutes.unread, ({ viewer }) => countUnreadRooms(db, viewer.id));

  http.handle(
    chatRoutes.openPrivate,
    async ({ viewer, body }) => {
      const roomId = await db
        .transaction()
        .execute((trx) => openPrivateRoom(trx, viewer.id, body.userId));
      return describeRoom(context, viewer.id, roomId);
    },
    { limit: OPEN_LIMIT },
  );

  http.handle(chatRoutes.room, async ({ viewer, params }) => {
    await requireRoom(db, params.id, viewer.id);
    return describeRoom(context, viewer.id, params.id);
  });

  http.handle(chatRoutes.messages, async ({ viewer, params, query }) => {
    await requireRoom(db, params.id, viewer.id);
    const history = messagesSeenBy(db, viewer.id).where('roomId', '=', params.id);
    return mapPage(await paginate(history, query), (row) => toMessage(context, row));
  });

  http.handle(
    chatRoutes.send,
    ({ viewer, params, body }) =>
      db
        .transaction()
        .execute((trx) =>
          postMessage(context, trx, { ...body, roomId: params.id, senderId: viewer.id }),
        ),
    { limit: SEND_LIMIT },
  );

  http.handle(
    chatRoutes.takeBack,
    async ({ viewer, params }) => {
      await db.transaction().execute((trx) => takeBack(context, trx, viewer.id, params.id));
      return {};
    },
    { limit: SEND_LIMIT },
  );

  http.handle(chatRoutes.markRead, async ({ viewer, params, body }) => {
    await markRoomRead(db, params.id, viewer.id, body.upTo);
    return {};
  });
}
