export { findCase, lockCase, lockCaseById, refreshConsole, showNewEvidence } from './cases';
export { lastRemovalOf, openCopyCase } from './copies';
export { evidenceOf, needsNoJudging } from './evidence';
export { passCase } from './passing';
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
export type { Reportable, Surroundings } from './reportable';
export { holdIfRemovedBefore, screenText } from './screening';
