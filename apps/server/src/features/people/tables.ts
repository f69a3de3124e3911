import type { Visibility } from '@lcs/contracts/api/content';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A profile photo or a bio. A change makes a new row, so that a report keeps its subject. */
    introductions: {
      id: string;
      userId: string;
      part: 'photo' | 'bio';
      text: Generated<string>;
      mediaId: string | null;
      visibility: Generated<Visibility>;
      createdAt: Date;
      replacedAt: Date | null;
    };
  }
}
