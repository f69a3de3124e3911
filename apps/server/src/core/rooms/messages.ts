import type { Message } from '@lcs/contracts/api/chats';
import type { Person } from '@lcs/contracts/fields';
import { invalid } from '@lcs/contracts/refusal';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { assertMayPost, holdAuthor, notBlocked, personIn } from '../identity/public';
import { attachMedia, PHOTO_FILE, signedUrl, THUMBNAIL_FILE } from '../media/public';
import { screenText } from '../moderation/public';
import { arrivalSignals, badgeSignals } from './delivery';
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
    .where('messages.isTakenBack', '=', false)
    .where(
      // A private chat keeps its history after a block, so that it can still be reported.
      sql<boolean>`(${notBlocked(viewerId, 'messages.senderId')} or exists (
        select from rooms home where home.id = messages.room_id and home.type = 'private'))`,
    );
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

/** Moves a stored message's room to the top of its members' inboxes, and tells its listeners. */
export async function announceMessage(
  context: Context,
  db: Db,
  room: RoomRow,
  messageId: string,
): Promise<WithDates<Message>> {
  await db
    .updateTable('rooms')
    .set({ activityId: sql`greatest(activity_id, ${messageId})` })
    .where('id', '=', room.id)
    .execute();
  const row = await selectMessages(db).where('id', '=', messageId).executeTakeFirstOrThrow();
  const message = toMessage(context, row);
  const badges = room.type === 'group' ? await badgeSignals(db, message) : [];
  await context.bus.send(db, [...(await arrivalSignals(db, room, message)), ...badges]);
  return message;
}

/** Sends a message in the caller's transaction. A `clientId` seen before returns the first message. */
export async function postMessage(
  context: Context,
  trx: Db,
  draft: MessageDraft,
): Promise<WithDates<Message>> {
  const { roomId, senderId, text, clientId, mediaId } = draft;
  const room = await requireRoom(trx, roomId, senderId);
  // Writers to one room take turns, so that its messages commit in the order of their ids.
  await trx.selectFrom('rooms').select('id').where('id', '=', roomId).forNoKeyUpdate().execute();

  const first =
    clientId &&
    (await selectMessages(trx)
      .where((eb) => eb.and({ senderId, roomId, clientId }))
      .executeTakeFirst());
  if (first) return toMessage(context, first);

  const otherId = pairOf(room).find((userId) => userId !== senderId);
  if (otherId) {
    await holdAuthor(trx, senderId);
    await assertReachable(trx, senderId, otherId);
  } else await assertMayPost(context.clock, trx, senderId);

  if (mediaId) {
    if (!otherId) throw invalid('mediaId', 'image_private_only');
    await attachMedia(trx, {
      ownerId: senderId,
      purpose: 'chat',
      ids: [mediaId],
      field: 'mediaId',
    });
  }

  const id = newId();
  await trx
    .insertInto('messages')
    .values({ ...draft, id, createdAt: context.clock.now() })
    .execute();
  if (room.type === 'public')
    await trx
      .insertInto('roomMembers')
      .values({ roomId, userId: senderId, lastReadId: id, hasWritten: true })
      .onConflict((conflict) =>
        conflict
          .columns(['roomId', 'userId'])
          .doUpdateSet({ hasWritten: true })
          .where('roomMembers.hasWritten', '=', false),
      )
      .execute();
  if (!otherId)
    await screenText(context, trx, {
      targetType: 'message',
      targetId: id,
      authorId: senderId,
      text,
    });
  return announceMessage(context, trx, room, id);
}
