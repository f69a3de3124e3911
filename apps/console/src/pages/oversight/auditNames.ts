import type { Phrase } from '@lcs/contracts/messages/phrase';

/** The log shows an action that is missing here by its code. */
export const ACTION_NAMES: Record<string, Phrase> = {
  'topup.credit': { en: 'Credited a top-up', ar: 'إضافة مبلغ شحن' },
  'topup.enter': { en: 'Entered a top-up for approval', ar: 'إدخال شحن لموافقة ثانية' },
  'topup.approve': { en: 'Approved a top-up', ar: 'موافقة ثانية على شحن' },
  'topup.send_back': { en: 'Sent a top-up back', ar: 'إرجاع شحن للمراجعة' },
  'cashout.approve': { en: 'Approved a cash-out', ar: 'موافقة على سحب' },
  'cashout.reject': { en: 'Rejected a cash-out', ar: 'رفض سحب' },
  'cashout.pay': { en: 'Paid a cash-out', ar: 'صرف سحب' },
  'cashout.bounce': { en: 'Recorded a bounced cash-out', ar: 'تسجيل سحب أعاده المصرف' },
  'cashout.wrong_code': { en: 'Entered a wrong pickup code', ar: 'إدخال رمز استلام خاطئ' },
  'mistake.approve': { en: 'Approved a reversal', ar: 'موافقة أولى على عكس تحويل' },
  'mistake.reverse': { en: 'Reversed a transfer', ar: 'عكس تحويل' },
  'mistake.dismiss': { en: 'Dismissed a mistaken transfer', ar: 'حفظ بلاغ تحويل خاطئ' },
  'verification.approve': { en: 'Verified an account', ar: 'توثيق حساب' },
  'verification.reject': { en: 'Refused a verification', ar: 'رفض توثيق' },
  'wallet.freeze': { en: 'Froze a wallet', ar: 'تجميد محفظة' },
  'wallet.unfreeze': { en: 'Lifted a freeze', ar: 'رفع تجميد محفظة' },
  'user.move_number': { en: 'Moved a user to a new number', ar: 'نقل حساب إلى رقم جديد' },
  'moderation.remove': { en: 'Removed content', ar: 'إزالة محتوى' },
  'moderation.restore': { en: 'Restored content', ar: 'إعادة نشر محتوى' },
  'moderation.grant_appeal': { en: 'Granted an appeal', ar: 'قبول اعتراض' },
  'moderation.reject_appeal': { en: 'Rejected an appeal', ar: 'رفض اعتراض' },
};

export const DETAIL_NAMES: Record<string, Phrase> = {
  amount: { en: 'Amount', ar: 'المبلغ' },
  bankRef: { en: 'Bank reference', ar: 'مرجع المصرف' },
  cashRate: { en: 'Cash rate', ar: 'نسبة التحويل إلى نقد' },
  name: { en: 'Name', ar: 'الاسم' },
  phoneEnding: { en: 'New number ends in', ar: 'نهاية الرقم الجديد' },
  price: { en: 'Price', ar: 'السعر' },
  reason: { en: 'Reason', ar: 'السبب' },
  targetType: { en: 'Kind', ar: 'النوع' },
  transactionId: { en: 'Transaction', ar: 'العملية' },
  userId: { en: 'User', ar: 'المستخدم' },
  word: { en: 'Word', ar: 'الكلمة' },
};
