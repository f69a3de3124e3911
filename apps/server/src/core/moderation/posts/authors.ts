import type { ContentTable } from './content';

/** A feature's table of posts, with the column that says whose each row is. */
export interface Authored {
  table: ContentTable;
  author: string;
}
