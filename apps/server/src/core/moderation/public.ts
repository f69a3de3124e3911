export { findCase, showNewEvidence } from './cases';
export { liveFor, registerContent, visibleTo } from './posts/content';
export { delayDeletion, deleteOwnPost } from './posts/deletion';
export {
  publish,
  PUBLISHING_LIMIT,
  publishPost,
  sentBefore,
  wordsOf,
  type PostColumns,
} from './posts/posts';
export type { Reportable } from './reportable';
export { holdIfRemovedBefore, screenText } from './screening';
