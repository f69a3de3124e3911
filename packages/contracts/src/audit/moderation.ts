import { TARGET_NAMES } from '../messages/moderation';
import type { AuditNames } from './names';

export const moderationAudit: AuditNames = {
  desks: ['moderation'],
  actions: {
    'moderation.remove': { en: 'Removed content', ar: 'إزالة محتوى' },
    'moderation.restore': { en: 'Restored content', ar: 'إعادة نشر محتوى' },
    'moderation.grant_appeal': { en: 'Granted an appeal', ar: 'قبول اعتراض' },
    'moderation.reject_appeal': { en: 'Rejected an appeal', ar: 'رفض اعتراض' },
    'moderation.remove_group': { en: 'Removed a group of items', ar: 'إزالة مجموعة عناصر' },
    'moderation.restore_group': { en: 'Left a group of items up', ar: 'إبقاء مجموعة عناصر' },
    'moderation.remove_everything': {
      en: 'Banned an account and removed its posts',
      ar: 'حظر حساب وإزالة كل منشوراته',
    },
    'moderation.undo_group': { en: 'Undid a group decision', ar: 'التراجع عن قرار جماعي' },
    'moderation.warning': { en: 'Warned a user', ar: 'إنذار مستخدم' },
    'moderation.suspension': { en: "Paused a user's posting", ar: 'إيقاف مستخدم عن النشر مؤقتًا' },
    'moderation.pass': { en: 'Passed a case on', ar: 'إحالة حالة إلى زميل' },
    'moderation.read_chat': {
      en: 'Read the lines before a reported message',
      ar: 'قراءة ما سبق رسالة مُبلَّغًا عنها',
    },
    'moderation.add_word': { en: 'Added a word to the filter', ar: 'إضافة كلمة إلى قائمة التصفية' },
    'moderation.remove_word': { en: 'Took a word off the filter', ar: 'حذف كلمة من قائمة التصفية' },
  },
  details: {
    targetType: { en: 'Kind', ar: 'النوع', values: TARGET_NAMES },
    itemCount: { en: 'Items', ar: 'عدد العناصر' },
    suspensionDays: { en: 'Days', ar: 'عدد الأيام' },
    word: { en: 'Word', ar: 'الكلمة' },
  },
};
