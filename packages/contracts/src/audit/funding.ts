import type { AuditNames } from './names';

export const fundingAudit: AuditNames = {
  desks: ['finance'],
  actions: {
    'topup.credit': { en: 'Credited a top-up', ar: 'إضافة مبلغ شحن' },
    'topup.enter': { en: 'Entered a top-up for approval', ar: 'إدخال شحن لموافقة ثانية' },
    'topup.approve': { en: 'Approved a top-up', ar: 'موافقة ثانية على شحن' },
    'topup.send_back': { en: 'Sent a top-up back', ar: 'إرجاع شحن للمراجعة' },
    'cashout.approve': { en: 'Approved a cash-out', ar: 'موافقة على سحب' },
    'cashout.reject': { en: 'Rejected a cash-out', ar: 'رفض سحب' },
    'cashout.pay': { en: 'Paid a cash-out', ar: 'صرف سحب' },
    'cashout.bounce': { en: 'Recorded a bounced cash-out', ar: 'تسجيل سحب أعاده المصرف' },
    'cashout.wrong_code': { en: 'Entered a wrong pickup code', ar: 'إدخال رمز استلام خاطئ' },
    'partner.add': { en: 'Added a bank or agent', ar: 'إضافة مصرف أو وكيل' },
    'partner.change': { en: 'Changed a bank or agent', ar: 'تعديل مصرف أو وكيل' },
    'partner.remove': { en: 'Removed a bank or agent', ar: 'حذف مصرف أو وكيل' },
    'project.approve': { en: 'Approved a project', ar: 'موافقة على مشروع' },
    'project.reject': { en: 'Rejected a project', ar: 'رفض مشروع' },
    'project.release': { en: "Released a project's funds", ar: 'صرف تمويل مشروع' },
    'project.cancel': { en: 'Cancelled a project', ar: 'إلغاء مشروع' },
  },
  details: {
    bankRef: { en: 'Bank reference', ar: 'مرجع المصرف' },
    directions: { en: 'Address and hours', ar: 'العنوان والمواعيد' },
    iban: { en: 'IBAN', ar: 'رقم الآيبان' },
  },
};
