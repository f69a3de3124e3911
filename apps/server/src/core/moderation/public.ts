export { findCase, lockCase, showNewEvidence } from './cases';
export { lastRemovalOf, openCopyCase } from './copies';
export { evidenceOf } from './evidence';
export { liveFor, registerContent, visibleTo } from './posts/content';
export {
  assertAhead,
  PUBLISHING_LIMIT,
  withDate,
  wordsOf,
  type DraftColumns,
  type PostColumns,
} from './posts/columns';
export { isEvidence } from './posts/evidence';
export { registerPosts, type Posts } from './posts/posts';
export { notifyEach, tellOfPost } from './posts/telling';
export type { Reportable } from './reportable';
export { holdIfRemovedBefore, screenText } from './screening';
