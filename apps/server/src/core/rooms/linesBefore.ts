import { LINES_OF_CONTEXT } from '@lcs/contracts/rules/moderation';
import type { Db } from '../../platform/database/tables';
import { personIn } from '../identity/public';
import type { Surroundings } from '../moderation/public';

/** A message with the few before it: all of a chat that staff can read. */
export async function linesBefore(db: Db, id: string): Promise<Surroundings | undefined> {
  const room = await db
    .selectFrom('messages')
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select(['roomId', 'type'])
    .where('messages.id', '=', id)
    .executeTakeFirst();
  if (!room) return undefined;
  const latest = await db
    .selectFrom('messages')
    .selectAll()
    .select(personIn('senderId').as('author'))
    .where((eb) => eb.and({ roomId: room.roomId, giftId: null }))
    .where('id', '<=', id)
    .orderBy('id', 'desc')
    .limit(LINES_OF_CONTEXT + 1)
    .execute();
  const lines = latest.reverse().map((line) => ({
    author: line.author,
    text: line.text,
    hasImage: line.mediaId !== null,
    isGone: line.isTakenBack || line.visibility !== 'live',
    isSubject: line.id === id,
    createdAt: line.createdAt,
  }));
  return { lines, isPrivate: room.type !== 'public' };
}
