import type { AppLink } from '@lcs/contracts/links';
import type { Db } from '../../platform/database/tables';
import type { Effect } from '../../platform/effects';

interface SentGift {
  id: string;
  giftId: string;
  quantity: number;
  fromId: string;
  toId: string;
  /** The recipient's share. */
  earned: number;
  createdAt: Date;
}

/** A place as a receipt names it. */
export interface GiftSubject {
  id: string;
  title: string;
  link: AppLink;
}

/** How gifts reach one kind of place, such as `video:ID`, without knowing its tables. */
export interface GiftContext {
  /** Throws a refusal unless this sender may give to this recipient there. */
  check(db: Db, id: string, parties: Pick<SentGift, 'fromId' | 'toId'>): Promise<void>;
  /** Rows and events that commit with the gift. */
  effects?(gift: SentGift, id: string): Effect[];
  /** Those of these places that are still there to be named. */
  subjects?(db: Db, ids: string[]): Promise<GiftSubject[]>;
  /** Runs once the gift has committed, and not for a repeated request. */
  afterSent?(gift: SentGift, id: string): Promise<void>;
}
