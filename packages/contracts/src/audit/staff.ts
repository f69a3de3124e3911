import { CITY_BY_ID } from '../rules/cities';
import { ALERT_RULE_NAMES } from '../rules/fraud';
import type { AuditNames } from './names';

export const staffAudit: AuditNames = {
  desks: ['finance', 'support'],
  actions: {
    'payments.pause': { en: 'Paused all payments', ar: 'إيقاف كل المدفوعات مؤقتًا' },
    'payments.resume': { en: 'Resumed payments', ar: 'استئناف المدفوعات' },
    'lookup.users': { en: 'Searched for a user', ar: 'بحث عن مستخدم' },
    'lookup.reference': { en: 'Searched for a reference', ar: 'بحث عن رقم مرجعي' },
    'lookup.file': { en: "Opened a user's file", ar: 'فتح ملف مستخدم' },
    'lookup.history': { en: "Read a user's transactions", ar: 'اطّلاع على عمليات مستخدم' },
    'lookup.timeline': { en: "Read a user's timeline", ar: 'اطّلاع على تسلسل أحداث مستخدم' },
    'lookup.private_file': {
      en: 'Viewed a licence or a chat image',
      ar: 'اطّلاع على رخصة أو صورة من محادثة',
    },
    'ledger.check': { en: 'Checked the ledger', ar: 'فحص الدفتر' },
    'note.add': { en: 'Wrote a private note', ar: 'كتابة ملاحظة داخلية' },
    'note.remove': { en: 'Withdrew a private note', ar: 'سحب ملاحظة داخلية' },
    'alert.cleared': { en: 'Cleared a fraud alert', ar: 'إغلاق تنبيه احتيال لانتفاء الشبهة' },
    'alert.confirmed': { en: 'Confirmed a fraud alert', ar: 'تأكيد تنبيه احتيال' },
    'alert.reopen': { en: 'Reopened a fraud alert', ar: 'إعادة فتح تنبيه احتيال' },
  },
  details: {
    amount: { en: 'Amount', ar: 'المبلغ', shownAs: 'money' },
    city: { en: 'City', ar: 'المدينة', values: CITY_BY_ID },
    name: { en: 'Name', ar: 'الاسم' },
    reason: { en: 'Reason', ar: 'السبب' },
    userId: { en: 'User', ar: 'المستخدم', shownAs: 'person' },
    searchedBy: {
      en: 'Searched by',
      ar: 'البحث بواسطة',
      values: {
        name: { en: 'Name', ar: 'الاسم' },
        identifier: { en: 'Number or e-mail', ar: 'رقم أو بريد إلكتروني' },
        nothing: { en: 'Newest accounts', ar: 'أحدث الحسابات' },
      },
    },
    found: { en: 'Results', ar: 'عدد النتائج' },
    balanced: { en: 'Balanced', ar: 'متوازن' },
    rule: { en: 'Rule', ar: 'القاعدة', values: ALERT_RULE_NAMES },
  },
};
