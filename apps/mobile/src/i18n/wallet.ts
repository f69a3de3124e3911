import type { Strings } from '@lcs/client/translations';

export const wallet = {
  dinars: {
    en: { one: '1 dinar', other: '{{digits}} dinars' },
    ar: {
      zero: 'صفر دينار',
      one: 'دينار واحد',
      two: 'ديناران',
      few: '{{digits}} دنانير',
      many: '{{digits}} دينارًا',
      other: '{{digits}} دينار',
    },
  },
  dirhams: {
    en: { one: '1 dirham', other: '{{count}} dirhams' },
    ar: {
      zero: 'صفر درهم',
      one: 'درهم واحد',
      two: 'درهمان',
      few: '{{count}} دراهم',
      many: '{{count}} درهمًا',
      other: '{{count}} درهم',
    },
  },
  both: { en: '{{whole}} and {{fraction}}', ar: '{{whole}} و{{fraction}}' },
  viewReceipt: { en: 'View receipt', ar: 'عرض الإيصال' },
  payment: {
    offline: {
      en: 'You are offline. Payments need a connection.',
      ar: 'أنت غير متصل. تحتاج العمليات المالية إلى اتصال بالإنترنت.',
    },
    checking: { en: 'Checking your payment', ar: 'نتحقق من عمليتك' },
    checkingHelp: {
      en: 'The reply did not arrive. Do not pay again: we will tell you what happened as soon as we reach the server.',
      ar: 'لم يصلنا الرد. لا تُعِد الدفع، وسنخبرك بالنتيجة فور وصولنا إلى الخادم.',
    },
    landed: { en: 'Your payment went through', ar: 'تمّت عمليتك بنجاح' },
    landedHelp: {
      en: 'It was paid once. Reference: {{ref}}',
      ar: 'خُصم المبلغ مرة واحدة. الرقم المرجعي: {{ref}}',
    },
    voided: { en: 'Your payment did not go through', ar: 'لم تتم العملية' },
    voidedHelp: {
      en: 'No money moved. You can safely pay again.',
      ar: 'لم يُخصم أي مبلغ، ويمكنك إعادة الدفع بأمان.',
    },
    voidedRetry: {
      en: 'The payment did not go through and no money moved. You can try again.',
      ar: 'لم تتم العملية ولم يُخصم أي مبلغ. يمكنك المحاولة من جديد.',
    },
  },
} satisfies Strings;
