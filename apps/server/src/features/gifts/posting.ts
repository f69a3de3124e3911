import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { giftShare } from '@lcs/contracts/rules/gifts';
import { noticeEffects } from '../../core/notices/public';
import { account } from '../../ledger/accounts';
import type { Posting } from '../../ledger/posting';
import { newRow } from '../../platform/effects';
import { PROFILE, type GiftPlace } from './contexts';
import type { GiftRow } from './tables';

export interface GiftOrder {
  id: string;
  gift: Pick<GiftRow, 'id' | 'name' | 'price' | 'rate'>;
  sender: Person;
  toId: string;
  place?: GiftPlace;
}

/** A gift's posting. Its rows are all effects, so a crowd gifting one creator shares statements. */
export function giftPosting({ id, gift, sender, toId, place = PROFILE }: GiftOrder): Posting {
  const { id: giftId, price, rate } = gift;
  const fromId = sender.id;
  const earned = giftShare(price, rate);
  const link = links.gift(id);
  return {
    id,
    type: 'gift',
    fromId,
    toId,
    amount: price,
    link,
    legs: {
      [account.balance(fromId)]: -price,
      [account.gifts(toId)]: earned,
      [account.revenue]: price - earned,
    },
    effects({ createdAt }) {
      const sent = { id, giftId, fromId, toId, earned, createdAt };
      const kind = earned > 0 ? 'gift_earned' : 'gift_received';
      const { ar: giftAr, en: giftEn } = gift.name;
      const params = { name: sender.name, personId: fromId, giftAr, giftEn, amount: earned };
      return [
        newRow('giftSends', { ...sent, context: place.name, price, rate }),
        ...noticeEffects({ userId: toId, kind, params, link }, createdAt),
        ...(place.hooks?.effects?.(sent, place.id) ?? []),
      ];
    },
  };
}
