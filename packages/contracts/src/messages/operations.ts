import type { Messages } from './phrase';

export const operationsMessages = {
  refusals: {
    authenticator_required: {
      status: 403,
      en: 'Enter the code from your authenticator.',
      ar: 'أدخل الرمز من تطبيق المصادقة.',
    },
    code_not_sent: {
      status: 503,
      en: 'We could not send the code. Try again in a moment.',
      ar: 'تعذّر إرسال الرمز. حاول بعد قليل.',
    },
    update_required: {
      status: 426,
      en: 'Update the app to go on. The ambulance call still works.',
      ar: 'حدّث التطبيق للمتابعة. طلب الإسعاف ما زال يعمل.',
    },
    payments_paused: {
      status: 409,
      en: 'Payments are paused for now, and your money has not moved. {{reasonEn}}',
      ar: 'المدفوعات متوقفة مؤقتًا، ولم يُخصم شيء من رصيدك. {{reasonAr}}',
    },
    email_unavailable: {
      status: 409,
      en: 'E-mail codes are not available. Use your mobile number.',
      ar: 'الرموز عبر البريد غير متاحة. استخدم رقم هاتفك.',
    },
  },
  causes: {},
  notices: {},
} satisfies Messages;
