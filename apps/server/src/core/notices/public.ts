export { noticeEffects, notify, type NoticeDraft } from './notify';
