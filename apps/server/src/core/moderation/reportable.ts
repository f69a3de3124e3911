import type { Visibility } from '@lcs/contracts/api/content';
import type { AppLink } from '@lcs/contracts/links';
import type { Db } from '../../platform/database/tables';

export interface ContentSummary {
  authorId: string;
  /** The words that an operator should read. */
  text: string;
  mediaIds: string[];
  link: AppLink | null;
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
