import type { Strings } from '@lcs/client/translations';

export const gifts = {
  title: { en: 'Gifts', ar: 'الهدايا' },
  detailTitle: { en: 'Gift', ar: 'هدية' },
  sheetTitle: { en: 'A gift for {{name}}', ar: 'هدية إلى {{name}}' },
  choose: { en: 'Choose a gift', ar: 'اختر هدية' },
  noneOffered: { en: 'No gifts are on offer right now', ar: 'لا توجد هدايا معروضة الآن' },
  quantity: { en: 'Quantity', ar: 'العدد' },
  fewer: { en: 'One fewer', ar: 'أنقص واحدة' },
  more: { en: 'One more', ar: 'زِد واحدة' },
  price: { en: 'Price', ar: 'السعر' },
  to: { en: 'Recipient', ar: 'المستلم' },
  from: { en: 'Sender', ar: 'المُرسل' },
  beforeRecipient: { en: 'To', ar: 'إلى' },
  beforeSender: { en: 'From', ar: 'من' },
  recipientGets: { en: 'They get', ar: 'يصل إلى المستلم' },
  recipientGot: { en: 'They got', ar: 'وصل إلى المستلم' },
  youGot: { en: 'You got', ar: 'وصلك' },
  cashable: { en: '{{earned, money}} in gift balance', ar: '{{earned, money}} في رصيد الهدايا' },
  keepsake: { en: 'A keepsake, with no cash value', ar: 'تذكار بلا قيمة نقدية' },
  keepsakeTag: { en: 'Keepsake', ar: 'تذكار' },
  yourBalance: { en: 'Your balance', ar: 'رصيدك' },
  short: {
    en: 'You need {{missing, money}} more for this gift.',
    ar: 'ينقصك {{missing, money}} لإرسال هذه الهدية.',
  },
  send: { en: 'Send the gift', ar: 'أرسل الهدية' },
  sendFor: { en: 'Send for {{price, money}}', ar: 'أرسلها مقابل {{price, money}}' },
  delivered: { en: 'Your gift has arrived', ar: 'وصلت هديتك' },
  deliveredTo: { en: 'You gave “{{gift}}” to {{name}}.', ar: 'أهديت «{{gift}}» إلى {{name}}.' },
  deliveredCash: {
    en: 'You gave “{{gift}}” to {{name}}, and {{earned, money}} with it.',
    ar: 'أهديت «{{gift}}» إلى {{name}}، ومعها {{earned, money}}.',
  },
  another: { en: 'Send another gift', ar: 'أرسل هدية أخرى' },
  giveBack: { en: 'Send a gift back', ar: 'ردّ بهدية' },
  open: {
    video: { en: 'Open the video', ar: 'افتح الفيديو' },
    chat: { en: 'Open the chat', ar: 'افتح المحادثة' },
    trip: { en: 'Open the trip', ar: 'افتح الرحلة' },
  },
  received: {
    tab: { en: 'Received', ar: 'المستلَمة' },
    none: { en: 'No gifts yet', ar: 'لم تصلك هدايا بعد' },
    noneHelp: {
      en: 'People can send you gifts from your videos, your chats and your profile.',
      ar: 'يمكن للناس أن يهدوك من مقاطعك ومحادثاتك وملفك الشخصي.',
    },
  },
  sent: {
    tab: { en: 'Sent', ar: 'المرسَلة' },
    none: { en: 'You have not sent a gift yet', ar: 'لم ترسل هدية بعد' },
    noneHelp: {
      en: 'Tap the gift button on a video, in a chat or on a profile.',
      ar: 'اضغط زر الهدية في أي مقطع أو محادثة أو ملف شخصي.',
    },
  },
} satisfies Strings;
