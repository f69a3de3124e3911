import type { Strings } from '@lcs/client/translations';

export const posts = {
  edit: { en: 'Edit', ar: 'تعديل' },
  restored: {
    draft: { en: 'Your draft was kept.', ar: 'احتفظنا بمسودتك.' },
    edit: { en: 'These changes are not saved yet.', ar: 'لم تُحفظ هذه التعديلات بعد.' },
    sent: {
      en: 'You sent this and no reply came, so it may be live. Sending it again updates that same post.',
      ar: 'أرسلت هذه المسودة ولم يصل رد، فقد تكون منشورة. إرسالها مرة أخرى يعدّل المنشور نفسه.',
    },
  },
  startAgain: { en: 'Start a new one', ar: 'ابدأ من جديد' },
  dropChanges: { en: 'Drop changes', ar: 'تجاهل التعديلات' },
  startAgainWarning: {
    en: 'What you typed in this form is cleared. Nothing that is published changes.',
    ar: 'يُمسح ما كتبته في هذا النموذج، ولا يتغيّر شيء مما نُشر.',
  },
  zoom: { en: 'Zoom in or out', ar: 'تكبير أو تصغير' },
  barred: { en: 'You cannot post now', ar: 'لا يمكنك النشر الآن' },
  seeWhy: { en: 'See why', ar: 'اعرف السبب' },
  photosUnreadable: {
    en: {
      one: '1 photo could not be read, and was left out.',
      other: '{{count}} photos could not be read, and were left out.',
    },
    ar: {
      zero: 'أُضيفت كل الصور.',
      one: 'تعذّرت قراءة صورة واحدة فلم تُضف.',
      two: 'تعذّرت قراءة صورتين فلم تُضافا.',
      few: 'تعذّرت قراءة {{count}} صور فلم تُضف.',
      many: 'تعذّرت قراءة {{count}} صورة فلم تُضف.',
      other: 'تعذّرت قراءة {{count}} صورة فلم تُضف.',
    },
  },
} satisfies Strings;
