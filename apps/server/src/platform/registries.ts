import type { Visibility } from '@lcs/contracts/api/content';
import type { Db, Tables } from './database/tables';
import type { Effect } from './effects';

export interface ContentSummary {
  authorId: string;
  /** The words that an operator should read. */
  text: string;
  mediaIds: string[];
  /** The app's path to it. */
  link: string | null;
}

/** How moderation reaches one kind of content without knowing its tables. */
export interface Reportable {
  /** Reports about a person only queue; they never hide by their number. */
  isPerson?: true;
  /** Undefined when there is no such item, or when the reporter has no right to see it. */
  describe(db: Db, id: string, reporterId?: string): Promise<ContentSummary | undefined>;
  /** Applies a decision to the item and its media, in moderation's transaction. */
  setVisibility(trx: Db, id: string, visibility: Visibility): Promise<void>;
}

/** How export and deletion reach one feature's records without knowing its tables. */
export interface PersonalData {
  /** Names the JSON file in the export. */
  section: string;
  /** Every table of the feature that refers to users: `erase` clears it, or the law keeps it. */
  tables: Partial<Record<keyof Tables, 'erased' | 'kept'>>;
  export(db: Db, userId: string): Promise<unknown>;
  /** Takes the user's content out of sight, at the moment they ask for deletion. */
  hide?(trx: Db, userId: string): Promise<void>;
  /** True while money of theirs is tied up here, which keeps the account `closing`. */
  holdsMoney?(db: Db, userId: string): Promise<boolean>;
  erase?(trx: Db, userId: string): Promise<void>;
  /** Holds `erase` back for as long as the account is `closing`. */
  isNeededToCashOut?: true;
}

interface SentGift {
  id: string;
  giftId: string;
  fromId: string;
  toId: string;
  createdAt: Date;
}

/** How gifts reach one kind of place, such as `video:ID`, without knowing its tables. */
export interface GiftContext {
  /** Throws a refusal unless this sender may give to this recipient there. */
  check(db: Db, id: string, parties: Pick<SentGift, 'fromId' | 'toId'>): Promise<void>;
  /** Rows and events that commit with the gift. */
  effects?(gift: SentGift, id: string): Effect[];
  /** Runs once the gift has committed, and not for a repeated request. */
  afterSent?(gift: SentGift, id: string): Promise<void>;
}
