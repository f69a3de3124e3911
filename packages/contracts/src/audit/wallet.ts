import type { AuditNames } from './names';

export const walletAudit: AuditNames = {
  desks: ['finance'],
  actions: {
    'mistake.approve': { en: 'Approved a reversal', ar: 'موافقة أولى على عكس تحويل' },
    'mistake.reverse': { en: 'Reversed a transfer', ar: 'عكس تحويل' },
    'mistake.hold': { en: 'Held a reported transfer', ar: 'حجز مبلغ تحويل مُبلَّغ عنه' },
    'mistake.lift_hold': { en: 'Lifted a hold', ar: 'رفع حجز' },
    'mistake.dismiss': { en: 'Dismissed a mistaken transfer', ar: 'رفض بلاغ تحويل خاطئ' },
    'gift.add': { en: 'Added a gift', ar: 'إضافة هدية' },
    'gift.change': { en: 'Changed a gift', ar: 'تعديل هدية' },
  },
  details: {
    cashRate: { en: 'Cash rate', ar: 'نسبة المستلم' },
    isOffered: { en: 'On offer', ar: 'معروضة' },
    price: { en: 'Price', ar: 'السعر', shownAs: 'money' },
  },
};
