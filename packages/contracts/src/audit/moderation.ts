import { TARGET_NAMES } from '../messages/moderation';
import type { AuditNames } from './names';

export const moderationAudit: AuditNames = {
  desks: ['moderation'],
  actions: {
    'moderation.remove': { en: 'Removed content', ar: 'إزالة محتوى' },
    'moderation.restore': { en: 'Restored content', ar: 'إعادة نشر محتوى' },
    'moderation.grant_appeal': { en: 'Granted an appeal', ar: 'قبول اعتراض' },
    'moderation.reject_appeal': { en: 'Rejected an appeal', ar: 'رفض اعتراض' },
    'moderation.add_word': { en: 'Added a word to the filter', ar: 'إضافة كلمة إلى قائمة التصفية' },
    'moderation.remove_word': { en: 'Took a word off the filter', ar: 'حذف كلمة من قائمة التصفية' },
  },
  details: {
    targetType: { en: 'Kind', ar: 'النوع', values: TARGET_NAMES },
    word: { en: 'Word', ar: 'الكلمة' },
  },
};
