import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent } from '../moderation/public';
import { refetchSignals } from './delivery';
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
    mayRead: async (db, row, userId) => (await readableRoom(db, row.roomId, userId)) !== undefined,
    async announce(trx, { roomId }) {
      const room = await trx
        .selectFrom('rooms')
        .select(['id', 'pair'])
        .where('id', '=', roomId)
        .executeTakeFirstOrThrow();
      await context.bus.send(trx, refetchSignals(room));
    },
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
