import type { Strings } from '@lcs/client/translations';

export const identity = {
  pin: { en: 'Wallet PIN', ar: 'الرمز السري للمحفظة' },
  pinHint: {
    en: 'This account has a PIN, so a code alone does not open it.',
    ar: 'لهذا الحساب رمز سري، فلا يكفي رمز التحقق لفتحه.',
  },
  pinLocked: {
    en: 'Too many wrong PINs. The app says when you can try again, and can reset the PIN.',
    ar: 'تكرّر إدخال رمز خاطئ. يبيّن التطبيق متى يمكنك المحاولة، ومنه تعيد تعيين الرمز.',
  },
  endSessions: { en: 'End all sessions', ar: 'إنهاء كل الجلسات' },
  endSessionsHelp: {
    en: 'Every device of {{name}} is signed out, and a new PIN that is waiting is cancelled. Check who is asking first.',
    ar: 'يُسجَّل خروج {{name}} من كل الأجهزة، ويُلغى أي رمز سري جديد في الانتظار. تحقّق أولًا من هوية صاحب الطلب.',
  },
  correctName: { en: 'Correct the name', ar: 'تصحيح الاسم' },
  correctNameHelp: {
    en: 'Write the name exactly as the identity document has it.',
    ar: 'اكتب الاسم كما ورد في مستند الهوية تمامًا.',
  },
  secondOperator: {
    en: 'Nothing changes until another operator approves it, under Approvals.',
    ar: 'لا يتغيّر شيء حتى يوافق موظف آخر من صفحة الموافقات.',
  },
  yearDiffers: { en: 'Year of birth differs', ar: 'سنة الميلاد مختلفة' },
  reserved: {
    title: { en: 'Reserved names', ar: 'الأسماء المحجوزة' },
    phrase: { en: 'Phrase', ar: 'العبارة' },
    hint: {
      en: 'No citizen can take a name that holds it, in any spelling. Names already stored stay.',
      ar: 'لا يمكن لمواطن اتخاذ اسم يحتويها، بأي إملاء. تبقى الأسماء المحفوظة كما هي.',
    },
  },
} satisfies Strings;
