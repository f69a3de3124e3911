import type { Visibility } from '@lcs/contracts/api/content';
import type { ContextLine } from '@lcs/contracts/api/moderation';
import type { Person } from '@lcs/contracts/fields';
import type { AppLink } from '@lcs/contracts/links';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

export interface ContentSummary {
  authorId: string;
  /** The words that an operator should read. */
  text: string;
  mediaIds: string[];
  link: AppLink | null;
  /** Deleted by a user and kept only as evidence, so no decision brings it back. */
  isDeleted?: boolean;
}

/** What an item was said in answer to. */
export interface Surroundings {
  video?: { author: Person; caption: string; mediaId: string };
  lines: WithDates<ContextLine>[];
  /** From a private chat: shown only once someone in it has reported the item. */
  isPrivate?: boolean;
}

/** How moderation reaches one kind of content without knowing its tables. */
export interface Reportable {
  /** Undefined when there is no such item, or when the reporter has no right to see it. */
  describe(db: Db, id: string, reporterId?: string): Promise<ContentSummary | undefined>;
  /** Applies a decision to the item and its media, in moderation's transaction. */
  setVisibility(trx: Db, id: string, visibility: Visibility): Promise<void>;
  /** The ids of all that this person has posted in public. */
  postedBy?(db: Db, authorId: string): Promise<string[]>;
  surroundings?(db: Db, id: string): Promise<Surroundings | undefined>;
}
