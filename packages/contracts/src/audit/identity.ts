import type { AuditNames } from './names';

export const identityAudit: AuditNames = {
  desks: ['support'],
  actions: {
    'verification.approve': { en: 'Verified an account', ar: 'توثيق حساب' },
    'verification.reject': { en: 'Refused a verification', ar: 'رفض توثيق' },
    'wallet.freeze': { en: 'Froze a wallet', ar: 'تجميد محفظة' },
    'wallet.unfreeze': { en: 'Lifted a freeze', ar: 'رفع تجميد محفظة' },
    'user.move_number': { en: 'Moved a user to a new number', ar: 'نقل حساب إلى رقم جديد' },
    'operator.sign_in': { en: 'Signed in', ar: 'تسجيل دخول' },
    'verification.read': { en: 'Viewed identity documents', ar: 'اطّلاع على مستندات الهوية' },
  },
  details: {
    phoneEnding: { en: 'New number ends in', ar: 'نهاية الرقم الجديد' },
  },
};
