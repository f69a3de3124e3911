import type { Strings } from '@lcs/client/translations';

export const wallet = {
  title: { en: 'Reported transfers', ar: 'بلاغات التحويل' },
  undecided: { en: 'Undecided', ar: 'لم يُبتّ فيها' },
  decided: { en: 'Decided', ar: 'المنتهية' },
  transfer: { en: 'Transfer', ar: 'التحويل' },
  sender: { en: 'Sender says', ar: 'قول المرسل' },
  recipient: { en: 'Recipient says', ar: 'قول المستلم' },
  noAnswer: { en: 'No answer', ar: 'لم يرد' },
  balance: { en: 'Balance now: {{amount, money}}', ar: 'الرصيد الآن: {{amount, money}}' },
  short: { en: 'Does not cover it', ar: 'لا يغطي المبلغ' },
  until: { en: 'May object until {{until, when}}', ar: 'له الاعتراض حتى {{until, when}}' },
  search: { en: "The transfer's reference", ar: 'الرقم المرجعي للتحويل' },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  askedFor: { en: 'Paid a request or a code', ar: 'دفعٌ لطلب أو لرمز بمبلغ' },
  held: {
    en: '{{held, money}} held until {{until, when}}',
    ar: '{{held, money}} محجوز حتى {{until, when}}',
  },
  returned: { en: '{{returned, money}} has gone back', ar: 'أُعيد {{returned, money}}' },
  proposedBy: {
    en: '{{name}} proposed to return {{amount, money}}',
    ar: 'اقتراح بإعادة {{amount, money}} من {{name}}',
  },
  hold: { en: 'Hold', ar: 'حجز المبلغ' },
  holdHelp: {
    en: '{{recipient}} cannot spend {{amount, money}} until the case ends or {{days}} days pass.',
    ar: 'يُحجز {{amount, money}} في محفظة {{recipient}} حتى ينتهي البلاغ أو تمر {{days}} أيام.',
  },
  lift: { en: 'Lift the hold', ar: 'رفع الحجز' },
  liftHelp: {
    en: '{{recipient}} can spend {{amount, money}} again. The case stays open.',
    ar: 'يعود {{amount, money}} متاحًا في محفظة {{recipient}}، ويبقى البلاغ مفتوحًا.',
  },
  propose: { en: 'Propose a reversal', ar: 'اقتراح العكس' },
  proposeHelp: {
    en: 'Up to {{recoverable, money}} can go back from {{recipient}} to {{sender}}. Nothing moves until a second operator approves.',
    ar: 'يمكن إعادة ما يصل إلى {{recoverable, money}} من {{recipient}} إلى {{sender}}. لن يتحرك المبلغ قبل موافقة موظف ثانٍ.',
  },
  amountBack: { en: 'Amount returned', ar: 'المبلغ المُعاد' },
  staysOpen: { en: 'Keep the case open for the rest', ar: 'أبقِ البلاغ مفتوحًا على الباقي' },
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
