import { giftRoutes, type GiftSend } from '@lcs/contracts/api/gifts';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { giftShare, RATE_SCALE } from '@lcs/contracts/rules/gifts';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { assertNotBlocked, personIn } from '../../core/identity/public';
import { pay } from '../../core/payments/public';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { findGift } from './catalogue';
import { findGiftPlace } from './contexts';
import { giftPosting } from './posting';
import type { GiftRow } from './tables';

async function assertMayReceive(db: Db, fromId: string, toId: string): Promise<void> {
  if (fromId === toId) throw invalid('toId', 'gift_to_self');
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', toId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(notFound);
  await assertNotBlocked(db, fromId, toId);
}

function assertAsShown(gift: GiftRow, shown: { price?: number; earned?: number }): void {
  if (!gift.isOffered) throw notFound();
  const share = giftShare(gift.price, gift.rate);
  const { price = gift.price, earned = share } = shown;
  if (price !== gift.price || earned !== share) throw new Refusal('gift_changed');
}

export function addGiftSends(context: Context): void {
  const { http, db, log } = context;
  const sends = db
    .selectFrom('giftSends')
    .selectAll('giftSends')
    .select([
      sql<number>`gift_sends.rate::float8 / ${sql.lit(RATE_SCALE)}`.as('cashRate'),
      personIn('fromId').as('from'),
      personIn('toId').as('to'),
    ]);
  const findOwn = (
    userId: string,
    id: string,
  ): Promise<WithDates<GiftSend> & { createdAt: Date }> =>
    sends
      .where('giftSends.id', '=', id)
      .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
      .executeTakeFirstOrThrow(notFound);

  http.handle(giftRoutes.send, async (call) => {
    const { giftId, toId, quantity } = call.body;
    const place = findGiftPlace(context, call.body.context);
    let ownId: string | undefined;
    const { id } = await pay(context, call, async (sender) => {
      await assertMayReceive(db, sender.id, toId);
      await place.hooks?.check(db, place.id, { fromId: sender.id, toId });
      const gift = await findGift(db, giftId);
      assertAsShown(gift, call.body);
      ownId = newId();
      return giftPosting({ id: ownId, gift, quantity, sender, toId, place });
    });
    const sent = await findOwn(call.viewer.id, id);
    // The money has moved, so a failure here must not look like a refused gift.
    if (id === ownId)
      await place.hooks
        ?.afterSent?.(sent, place.id)
        .catch((err: unknown) => log.error({ err }, 'The follow-up of a gift failed'));
    return sent;
  });

  http.handle(giftRoutes.mine, ({ viewer, query }) => {
    const side = query.side === 'sent' ? 'fromId' : 'toId';
    return paginate(sends.where(side, '=', viewer.id), query, 'giftSends.id');
  });

  http.handle(giftRoutes.sent, ({ viewer, params }) => findOwn(viewer.id, params.id));
}
