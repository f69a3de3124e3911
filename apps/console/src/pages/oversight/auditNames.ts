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
  'mistake.dismiss': { en: 'Dismissed a mistaken transfer', ar: 'رفض بلاغ تحويل خاطئ' },
  'verification.approve': { en: 'Verified an account', ar: 'توثيق حساب' },
  'verification.reject': { en: 'Refused a verification', ar: 'رفض توثيق' },
  'wallet.freeze': { en: 'Froze a wallet', ar: 'تجميد محفظة' },
  'wallet.unfreeze': { en: 'Lifted a freeze', ar: 'رفع تجميد محفظة' },
  'user.move_number': { en: 'Moved a user to a new number', ar: 'نقل حساب إلى رقم جديد' },
  'moderation.remove': { en: 'Removed content', ar: 'إزالة محتوى' },
  'moderation.restore': { en: 'Restored content', ar: 'إعادة نشر محتوى' },
  'moderation.grant_appeal': { en: 'Granted an appeal', ar: 'قبول اعتراض' },
  'moderation.reject_appeal': { en: 'Rejected an appeal', ar: 'رفض اعتراض' },
  'moderation.add_word': { en: 'Added a word to the filter', ar: 'إضافة كلمة إلى قائمة التصفية' },
  'moderation.remove_word': { en: 'Took a word off the filter', ar: 'حذف كلمة من قائمة التصفية' },
  'gift.add': { en: 'Added a gift', ar: 'إضافة هدية' },
  'gift.change': { en: 'Changed a gift', ar: 'تعديل هدية' },
  'partner.add': { en: 'Added a bank or agent', ar: 'إضافة مصرف أو وكيل' },
  'partner.change': { en: 'Changed a bank or agent', ar: 'تعديل مصرف أو وكيل' },
  'partner.remove': { en: 'Removed a bank or agent', ar: 'حذف مصرف أو وكيل' },
  'project.approve': { en: 'Approved a project', ar: 'موافقة على مشروع' },
  'project.reject': { en: 'Rejected a project', ar: 'رفض مشروع' },
  'project.release': { en: "Released a project's funds", ar: 'صرف تمويل مشروع' },
  'project.cancel': { en: 'Cancelled a project', ar: 'إلغاء مشروع' },
  'ambulance.dispatched': { en: 'Dispatched an ambulance', ar: 'إرسال إسعاف' },
  'ambulance.arrived': { en: "Recorded an ambulance's arrival", ar: 'تسجيل وصول إسعاف' },
  'ambulance.closed': { en: 'Closed an ambulance request', ar: 'إغلاق طلب إسعاف' },
  'line.add': { en: 'Added a public line', ar: 'إضافة خط نقل' },
  'line.change': { en: 'Changed a public line', ar: 'تعديل خط نقل' },
  'line.remove': { en: 'Removed a public line', ar: 'حذف خط نقل' },
  'operator.sign_in': { en: 'Signed in', ar: 'تسجيل دخول' },
};

export const ANSWER_NAMES: Record<string, Phrase> = {
  true: { en: 'Yes', ar: 'نعم' },
  false: { en: 'No', ar: 'لا' },
};

/** Kept in the log, but of no use to someone reading it. */
export const UNSHOWN_DETAILS = ['id', 'kind', 'drawing', 'cashable', 'earned'];

export const DETAIL_NAMES: Record<string, Phrase> = {
  amount: { en: 'Amount', ar: 'المبلغ' },
  bankRef: { en: 'Bank reference', ar: 'مرجع المصرف' },
  cashRate: { en: 'Cash rate', ar: 'نسبة المستلم' },
  city: { en: 'City', ar: 'المدينة' },
  directions: { en: 'Address and hours', ar: 'العنوان والمواعيد' },
  iban: { en: 'IBAN', ar: 'رقم الآيبان' },
  isOffered: { en: 'On offer', ar: 'معروضة' },
  name: { en: 'Name', ar: 'الاسم' },
  phoneEnding: { en: 'New number ends in', ar: 'نهاية الرقم الجديد' },
  price: { en: 'Price', ar: 'السعر' },
  reason: { en: 'Reason', ar: 'السبب' },
  targetType: { en: 'Kind', ar: 'النوع' },
  transactionId: { en: 'Transaction', ar: 'العملية' },
  userId: { en: 'User', ar: 'المستخدم' },
  word: { en: 'Word', ar: 'الكلمة' },
};
