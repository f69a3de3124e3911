import type { Strings } from '@lcs/client/translations';

export const adhkar = {
  morning: { en: 'Morning', ar: 'أذكار الصباح' },
  evening: { en: 'Evening', ar: 'أذكار المساء' },
  tapToCount: { en: 'Tap a card to count.', ar: 'المس البطاقة للعدّ.' },
  startsAgain: {
    morning: { en: 'The counts start again before dawn.', ar: 'يبدأ العدّ من جديد قبل الفجر.' },
    evening: { en: 'The counts start again at midday.', ar: 'يبدأ العدّ من جديد عند منتصف النهار.' },
  },
  undo: { en: 'Take back one count', ar: 'تراجع عن عدّة واحدة' },
  progress: { en: '{{done}} of {{total}}', ar: '{{done}} من {{total}}' },
  reminder: {
    morning: { en: 'Morning reminder', ar: 'تذكير الصباح' },
    evening: { en: 'Evening reminder', ar: 'تذكير المساء' },
  },
  due: {
    morning: { en: 'It is time for the morning adhkar.', ar: 'حان وقت أذكار الصباح.' },
    evening: { en: 'It is time for the evening adhkar.', ar: 'حان وقت أذكار المساء.' },
  },
  reminderTime: { en: 'Reminder time', ar: 'وقت التذكير' },
  notAllowed: {
    en: 'Allow notifications in your phone settings to get reminders.',
    ar: 'اسمح بالإشعارات من إعدادات الهاتف لتصلك التذكيرات.',
  },
} satisfies Strings;
