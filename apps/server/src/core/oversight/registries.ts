import type { Fact } from '@lcs/contracts/api/staff';
import type { TimelineSection } from '@lcs/contracts/api/userFile';
import type { PageQuery } from '@lcs/contracts/fields';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import type { Desk } from '@lcs/contracts/rules/desks';
import type { RiskFlag } from '@lcs/contracts/rules/fraud';
import type { Db } from '../../platform/database/tables';

export interface FoundRecord {
  id: string;
  /** What kind of record it is. */
  title: Phrase;
  ref: string | null;
  /** What the audit log calls a record that has no reference. */
  name?: string;
  amount?: number;
  /** Shown as a pill, if the clients' table of statuses has it. */
  status?: string;
  createdAt: Date;
  userIds: (string | null)[];
  /** The console page that deals with it, such as `/cashouts`. It is opened with `?q=` and the ref. */
  page?: string;
}

export interface WantedRecords {
  /** What a customer quoted, in upper case and without punctuation. Empty when only ids are wanted. */
  ref: string;
  typed: string;
  ids: string[];
}

/** Says what a reference or an id means, for the search box and the audit log. */
export interface RecordFinder {
  desks: readonly Desk[];
  /** The records that have this reference or one of these ids. Both need an index. */
  find(db: Db, wanted: WantedRecords): Promise<FoundRecord[]>;
}

export interface TimelineEvent {
  /** The id of its row. Ids rise with time, so they order the events of every source. */
  id: string;
  title: Phrase;
  status?: string;
  facts: Fact[];
  createdAt: Date;
}

/** Adds one feature's events to a user's timeline. */
export interface TimelineSource {
  section: TimelineSection;
  /** Up to `limit` events with ids below the cursor, newest first. */
  read(db: Db, userId: string, page: PageQuery): Promise<TimelineEvent[]>;
}

/** A reason to flag a cash-out that only one feature can see. */
export interface RiskSign {
  flag: RiskFlag;
  /** Those of the users who have shown it since that moment. */
  among(db: Db, userIds: string[], since: Date): Promise<string[]>;
}
