import type { Context } from '../../context';
import { registerContent } from '../content/content';
import { refetchSignals } from './delivery';
import { readableRoom } from './rooms';

/** Takes a hidden message off the screens that show it, and brings a restored one back. */
function refetchAfterDecisions({ reportables, bus }: Context): void {
  const plain = reportables.get('message');
  if (!plain) return;
  reportables.set('message', {
    ...plain,
    async setVisibility(trx, id, visibility) {
      await plain.setVisibility(trx, id, visibility);
      const room = await trx
        .selectFrom('messages')
        .innerJoin('rooms', 'rooms.id', 'roomId')
        .select(['rooms.id', 'pair'])
        .where('messages.id', '=', id)
        .executeTakeFirst();
      if (room) await bus.send(trx, refetchSignals(room));
    },
  });
}

/** Hands messages to moderation, export and deletion. */
export function registerChatRecords(context: Context): void {
  const messages = registerContent(context, {
    targetType: 'message',
    table: 'messages',
    author: 'senderId',
    text: (row) => row.text,
    link: (row) => `/chats/${row.roomId}`,
    mediaIds: (row) => (row.mediaId ? [row.mediaId] : []),
    hasPrivateMedia: true,
    mayRead: async (db, row, userId) => (await readableRoom(db, row.roomId, userId)) !== undefined,
  });
  refetchAfterDecisions(context);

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
