import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { countedGiftName, giftShare } from '@lcs/contracts/rules/gifts';
import { noticeEffects } from '../../core/notices/public';
import { walletsChanged } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import type { Posting } from '../../ledger/posting';
import { newRow } from '../../platform/effects';
import { PROFILE, type GiftPlace } from './contexts';
import type { GiftRow } from './tables';

export interface GiftOrder {
  id: string;
  gift: Pick<GiftRow, 'id' | 'name' | 'price' | 'rate'>;
  quantity?: number;
  sender: Person;
  toId: string;
  place?: GiftPlace;
}

/** A gift's posting. Its rows are all effects, so a crowd gifting one creator shares statements. */
export function giftPosting(order: GiftOrder): Posting {
  const { id, gift, quantity = 1, sender, toId, place = PROFILE } = order;
  const { id: giftId, name, price, rate } = gift;
  const fromId = sender.id;
  const amount = price * quantity;
  const earned = giftShare(price, rate) * quantity;
  const link = links.gift(id);
  return {
    id,
    type: 'gift',
    fromId,
    toId,
    amount,
    link,
    legs: {
      [account.balance(fromId)]: -amount,
      [account.gifts(toId)]: earned,
      [account.revenue]: amount - earned,
    },
    effects({ createdAt }) {
      const sent = { id, giftId, quantity, fromId, toId, earned, createdAt };
      const kind = earned > 0 ? 'gift_earned' : 'gift_received';
      const { ar: giftAr, en: giftEn } = countedGiftName(name, quantity);
      const params = { name: sender.name, personId: fromId, giftAr, giftEn, amount: earned };
      const merge = { key: kind, kind: `${kind}_many`, link: links.gifts() } as const;
      return [
        newRow('giftSends', { ...sent, context: place.name, name, price, rate }),
        // A keepsake moves none of its recipient's money, so the ledger tells them nothing.
        ...(earned > 0 ? [] : walletsChanged(toId)),
        ...noticeEffects({ userId: toId, kind, params, link, merge }, createdAt),
        ...(place.hooks?.effects?.(sent, place.id) ?? []),
      ];
    },
  };
}
