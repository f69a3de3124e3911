/** The column that says whose post a row is. */
export const AUTHOR_COLUMNS = {
  polls: 'authorId',
  answers: 'authorId',
  groups: 'ownerId',
  events: 'authorId',
  jobPosts: 'ownerId',
  listings: 'sellerId',
  projects: 'ownerId',
} as const;

export type Authored = keyof typeof AUTHOR_COLUMNS;
