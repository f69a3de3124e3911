import type { AuditNames } from './names';

export const identityAudit: AuditNames = {
  desks: ['support'],
  actions: {
    'verification.approve': { en: 'Verified an account', ar: 'توثيق حساب' },
    'verification.reject': { en: 'Refused a verification', ar: 'رفض توثيق' },
    'wallet.freeze': { en: 'Froze a wallet', ar: 'تجميد محفظة' },
    'wallet.unfreeze': { en: 'Lifted a freeze', ar: 'رفع تجميد محفظة' },
    'user.move_number': { en: 'Moved a user to a new number', ar: 'نقل حساب إلى رقم جديد' },
    'user.end_sessions': { en: "Ended a user's sessions", ar: 'إنهاء جلسات مستخدم' },
    'name.reserve': { en: 'Reserved a name', ar: 'حجز اسم' },
    'name.release': { en: 'Released a reserved name', ar: 'إلغاء حجز اسم' },
    'operator.sign_in': { en: 'Signed in', ar: 'تسجيل دخول' },
    'verification.read': { en: 'Viewed identity documents', ar: 'اطّلاع على مستندات الهوية' },
  },
  details: {
    phrase: { en: 'Phrase', ar: 'العبارة' },
    phoneEnding: { en: 'New number ends in', ar: 'نهاية الرقم الجديد' },
  },
};
