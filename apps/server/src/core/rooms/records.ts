import { links } from '@lcs/contracts/links';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { registerContent } from '../moderation/public';
import { announceChange } from './delivery';
import { linesBefore } from './linesBefore';
import { readableRoom } from './rooms';

/** Hands messages to moderation, export and deletion. */
export function registerChatRecords(context: Context): void {
  const messages = registerContent(context, {
    targetType: 'message',
    table: 'messages',
    author: 'senderId',
    text: (row) => row.text,
    link: (row) => links.chat(row.roomId),
    mediaIds: (row) => (row.mediaId ? [row.mediaId] : []),
    hasPrivateMedia: true,
    isWithdrawn: (row) => row.isTakenBack,
    isPublic: sql`gift_id is null and (select pair is null from rooms where id = room_id)`,
    surroundings: linesBefore,
    // A line that was taken back can be reported only while its words are kept.
    mayRead: async (db, row, userId) =>
      !(row.isTakenBack && !row.text && !row.mediaId) &&
      (await readableRoom(db, row.roomId, userId)) !== undefined,
    announce: (trx, { roomId }) => announceChange(context, trx, roomId),
  });

  context.personalData.push({
    section: 'messages',
    tables: { messages: 'erased', roomMembers: 'erased' },
    ...messages,
    async erase(trx, userId) {
      await messages.erase(trx, userId);
      await trx.deleteFrom('roomMembers').where('userId', '=', userId).execute();
    },
  });
}
