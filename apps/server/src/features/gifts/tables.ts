import type { GiftDrawing } from '@lcs/contracts/api/gifts';
import type { Phrase } from '@lcs/contracts/messages/phrase';

export interface GiftRow {
  id: string;
  name: Phrase;
  drawing: GiftDrawing;
  price: number;
  /** In parts of `RATE_SCALE`. Zero when the gift is not cashable. */
  rate: number;
  isOffered: boolean;
}

export interface GiftSendRow {
  /** Also its transaction's id. */
  id: string;
  giftId: string;
  fromId: string;
  toId: string;
  context: string;
  /** As the gift was called when it was sent. */
  name: Phrase;
  quantity: number;
  /** Of one gift, while `earned` is for them all. */
  price: number;
  rate: number;
  earned: number;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    gifts: GiftRow;
    giftSends: GiftSendRow;
  }
}
