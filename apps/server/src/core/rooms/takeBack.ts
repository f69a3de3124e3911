import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { deleteMedia } from '../media/public';
import { isEvidence, lockCase } from '../moderation/public';
import { announceChange } from './delivery';

/** Its words and image are erased, unless its sender stands reported in this room. */
export async function takeBack(
  context: Context,
  trx: Db,
  senderId: string,
  id: string,
): Promise<void> {
  await lockCase(trx, { targetType: 'message', targetId: id });
  const { roomId, mediaId, giftId } = await trx
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ id, senderId }))
    .executeTakeFirstOrThrow(notFound);
  if (giftId) throw new Refusal('forbidden');

  const isKept = await isEvidence(trx, senderId, links.chat(roomId));
  await trx
    .updateTable('messages')
    .set({ isTakenBack: true, ...(!isKept && { text: '', mediaId: null }) })
    .where((eb) => eb.and({ roomId, id }))
    .execute();
  if (mediaId && !isKept) await deleteMedia(context.clock, trx, [mediaId]);
  await announceChange(context, trx, roomId);
}
