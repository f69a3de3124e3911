import type { Strings } from '@lcs/client/translations';

export const wallet = {
  title: { en: 'Mistaken transfers', ar: 'التحويلات الخاطئة' },
  undecided: { en: 'Undecided', ar: 'لم يُبتّ فيها' },
  decided: { en: 'Decided', ar: 'المنتهية' },
  transfer: { en: 'Transfer', ar: 'التحويل' },
  sender: { en: 'Sender says', ar: 'قول المرسل' },
  recipient: { en: 'Recipient says', ar: 'قول المستلم' },
  noAnswer: { en: 'No answer', ar: 'لم يرد' },
  balance: { en: 'Balance now: {{amount, money}}', ar: 'الرصيد الآن: {{amount, money}}' },
  short: { en: 'Does not cover it', ar: 'لا يغطي المبلغ' },
  until: { en: 'May object until {{until, when}}', ar: 'له الاعتراض حتى {{until, when}}' },
  approvedBy: { en: 'First approval: {{name}}', ar: 'الموافقة الأولى: {{name}}' },
  approve: { en: 'Approve reversal', ar: 'الموافقة على العكس' },
  approveHelp: {
    en: 'This report is contested, so a second operator must also agree before {{amount, money}} goes back to {{sender}}.',
    ar: 'هذا البلاغ معترَض عليه، فلن يعود مبلغ {{amount, money}} إلى {{sender}} قبل موافقة موظف ثانٍ.',
  },
  reverse: { en: 'Reverse', ar: 'عكس التحويل' },
  reverseHelp: {
    en: '{{amount, money}} moves from {{recipient}} back to {{sender}}. This cannot be undone.',
    ar: 'سيُعاد {{amount, money}} من {{recipient}} إلى {{sender}}. لا يمكن التراجع عن ذلك.',
  },
  dismiss: { en: 'Dismiss', ar: 'رفض البلاغ' },
  dismissHelp: {
    en: '{{amount, money}} stays with {{recipient}}. Both sides will read your reason.',
    ar: 'يبقى مبلغ {{amount, money}} لدى {{recipient}}، وسيقرأ الطرفان السبب الذي تكتبه.',
  },
} satisfies Strings;
