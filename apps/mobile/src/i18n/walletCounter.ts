import type { Strings } from '@lcs/client/translations';

export const receive = {
  title: { en: 'Receive money', ar: 'استلام أموال' },
  code: { en: "Your wallet's QR code", ar: 'رمز QR لمحفظتك' },
  number: { en: 'Wallet number', ar: 'رقم المحفظة' },
  help: {
    en: 'Neither the code nor the number reveals your phone. Keep this screen open to see and hear each payment arrive.',
    ar: 'الرمز والرقم لا يكشفان رقم هاتفك. أبقِ هذه الشاشة مفتوحة لترى كل دفعة وتسمعها فور وصولها.',
  },
  offline: {
    en: 'You are offline. The code still works, but payments will show only once you are connected.',
    ar: 'أنت غير متصل. الرمز يعمل، لكن الدفعات لن تظهر حتى يعود الاتصال.',
  },
  message: {
    en: 'To pay {{name}} in Citizen Services, send to wallet {{number}}',
    ar: 'للتحويل إلى {{name}} في تطبيق خدمات المواطن، استخدم رقم المحفظة {{number}}',
  },
  amountMessage: {
    en: 'To pay {{name}} in Citizen Services, send {{amount, money}} to wallet {{number}}',
    ar: 'للدفع إلى {{name}} في تطبيق خدمات المواطن، حوّل {{amount, money}} إلى رقم المحفظة {{number}}',
  },
  setAmount: { en: 'Set an amount', ar: 'تحديد المبلغ' },
  newAmount: { en: 'New amount', ar: 'مبلغ جديد' },
  noAmount: { en: 'No amount', ar: 'بلا مبلغ' },
  showCode: { en: 'Show the code', ar: 'اعرض الرمز' },
  arrived: { en: 'You have been paid', ar: 'وصلتك دفعة' },
  today: { en: 'Received today', ar: 'مقبوضات اليوم' },
  payments: {
    en: { one: '1 payment', other: '{{count}} payments' },
    ar: {
      zero: 'لا دفعات',
      one: 'دفعة واحدة',
      two: 'دفعتان',
      few: '{{count}} دفعات',
      many: '{{count}} دفعة',
      other: '{{count}} دفعة',
    },
  },
  poster: { en: 'Print a poster', ar: 'طباعة ملصق' },
  posterTitle: { en: 'Pay here', ar: 'ادفع هنا' },
  posterHelp: {
    en: 'Open Citizen Services, scan this code and enter your PIN.',
    ar: 'افتح تطبيق خدمات المواطن، وامسح الرمز، ثم أدخل رمزك السري.',
  },
} satisfies Strings;

export const refund = {
  open: { en: 'Refund all or part', ar: 'إعادة المبلغ أو جزء منه' },
  title: { en: 'Refund', ar: 'إعادة مبلغ' },
  to: { en: 'Refund to {{name}}', ar: 'إعادة مبلغ إلى {{name}}' },
  upTo: { en: 'Up to {{remaining, money}}', ar: 'حتى {{remaining, money}}' },
  help: {
    en: 'A refund shows on the original receipt for you both, and does not count toward your daily limit.',
    ar: 'يظهر المبلغ المُعاد في الإيصال الأصلي لدى الطرفين، ولا يُحتسب من حدّك اليومي.',
  },
  action: { en: 'Refund', ar: 'أعد المبلغ' },
  done: { en: 'Refund sent', ar: 'أُعيد المبلغ بنجاح' },
} satisfies Strings;
