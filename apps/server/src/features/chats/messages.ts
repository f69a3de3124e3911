import type { Message } from '@lcs/contracts/api/chats';
import type { Person } from '@lcs/contracts/fields';
import { invalid } from '@lcs/contracts/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { assertMayPost, notBlocked, personIn } from '../accounts/users';
import { attachMedia } from '../media/attachments';
import { PHOTO_FILE, signedUrl, THUMBNAIL_FILE } from '../media/files';
import { arrivalSignals } from './delivery';
import { assertReachable, pairOf, requireRoom, type RoomRow } from './rooms';

type MessageRow = Selectable<Tables['messages']> & { sender: Person };

export interface MessageDraft {
  roomId: string;
  senderId: string;
  text: string;
  mediaId?: string;
  clientId?: string;
}

function selectMessages(db: Db): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db.selectFrom('messages').selectAll().select(personIn('messages.senderId').as('sender'));
}

export function messagesSeenBy(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return selectMessages(db)
    .where('messages.visibility', '=', 'live')
    .where(notBlocked(viewerId, 'messages.senderId'));
}

export function toMessage(context: Context, row: MessageRow): WithDates<Message> {
  const { id, roomId, clientId, sender, text, mediaId, giftId, createdAt } = row;
  const image = mediaId
    ? {
        url: signedUrl(context, mediaId, PHOTO_FILE),
        thumbnailUrl: signedUrl(context, mediaId, THUMBNAIL_FILE),
      }
    : null;
  return { id, roomId, clientId, sender, text, image, giftId, createdAt };
}

/** Writers to one room take turns, so that its messages commit in the order of their ids. */
export async function takeTurn(trx: Db, roomId: string): Promise<void> {
  await trx.selectFrom('rooms').select('id').where('id', '=', roomId).forNoKeyUpdate().execute();
}

/** Stores a message that has passed its checks, and tells the room. Call `takeTurn` first. */
export async function appendMessage(
  context: Context,
  trx: Db,
  room: RoomRow,
  content: Omit<MessageDraft, 'roomId'> & { giftId?: string },
): Promise<WithDates<Message>> {
  const row = await trx
    .insertInto('messages')
    .values({ ...content, id: newId(), roomId: room.id, createdAt: context.clock.now() })
    .returningAll()
    .returning(personIn('messages.senderId').as('sender'))
    .executeTakeFirstOrThrow();
  await trx.updateTable('rooms').set({ activityId: row.id }).where('id', '=', room.id).execute();
  const message = toMessage(context, row);
  await context.bus.send(trx, await arrivalSignals(trx, room, message));
  return message;
}

/** Sends a message in the caller's transaction. A `clientId` seen before returns the first message. */
export async function postMessage(
  context: Context,
  trx: Db,
  { roomId, ...content }: MessageDraft,
): Promise<WithDates<Message>> {
  const { senderId, clientId, mediaId } = content;
  const room = await requireRoom(trx, roomId, senderId);
  await takeTurn(trx, roomId);

  const first =
    clientId &&
    (await selectMessages(trx)
      .where((eb) => eb.and({ senderId, roomId, clientId }))
      .executeTakeFirst());
  if (first) return toMessage(context, first);

  const otherId = pairOf(room).find((userId) => userId !== senderId);
  if (otherId) await assertReachable(trx, senderId, otherId);
  else await assertMayPost(context.clock, trx, senderId);

  if (mediaId) {
    if (!otherId) throw invalid('mediaId', 'image_private_only');
    await attachMedia(trx, {
      ownerId: senderId,
      purpose: 'chat',
      ids: [mediaId],
      field: 'mediaId',
    });
  }
  return appendMessage(context, trx, room, content);
}
