export { noticeEffects, notify, type NoticeDraft } from './notify';
export { alertFormerAddress } from './alerts/queue';
export { alertSettingsOf } from './alerts/settings';
export { dropTitle } from './inbox';
