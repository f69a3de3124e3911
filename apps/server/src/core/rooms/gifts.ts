import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { newRow } from '../../platform/effects';
import { announceMessage } from './messages';
import { pairOf, requireRoom } from './rooms';

/** A gift given in a private chat is also a message there, stored with the payment. */
export function showGiftsInChats(context: Context): void {
  context.giftContexts.set('chat', {
    async check(db, roomId, { fromId, toId }) {
      if (!pairOf(await requireRoom(db, roomId, fromId)).includes(toId)) throw notFound();
    },
    effects: ({ id, giftId, fromId, createdAt }, roomId) => [
      newRow('messages', { id, roomId, senderId: fromId, text: '', giftId, createdAt }),
    ],
    async afterSent({ id, fromId }, roomId) {
      const { db } = context;
      await announceMessage(context, db, await requireRoom(db, roomId, fromId), id);
    },
  });
}
