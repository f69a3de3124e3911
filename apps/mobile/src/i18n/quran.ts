import type { Strings } from '@lcs/client/translations';

export const quran = {
  title: { en: "The Qur'an", ar: 'القرآن الكريم' },
  edition: {
    en: "Qalun from Nafi', in the Madinah edition of the King Fahd Complex. It is not the Libyan Awqaf edition.",
    ar: 'برواية قالون عن نافع، من طبعة مجمع الملك فهد بالمدينة المنورة، وليست طبعة الأوقاف الليبية.',
  },
  search: { en: 'Surah, ayah, page or juz', ar: 'سورة أو آية أو صفحة أو جزء' },
  searchHelp: {
    en: 'Try Al-Baqarah 253, page 50 or juz 30.',
    ar: 'جرّب مثلًا: البقرة 253، أو صفحة 50، أو جزء 30.',
  },
  kursi: { en: 'Ayat al-Kursi', ar: 'آية الكرسي' },
  nameSeparator: { en: ', ', ar: '، ' },
  continue: { en: 'Continue reading', ar: 'تابع القراءة' },
  page: { en: 'Page {{page}}', ar: 'صفحة {{page}}' },
  juz: { en: 'Juz {{juz}}', ar: 'الجزء {{juz}}' },
  ayah: { en: 'Ayah {{ayah}}', ar: 'الآية {{ayah}}' },
  ayahs: {
    en: { one: '1 ayah', other: '{{count}} ayahs' },
    ar: {
      zero: 'لا آيات',
      one: 'آية واحدة',
      two: 'آيتان',
      few: '{{count}} آيات',
      many: '{{count}} آية',
      other: '{{count}} آية',
    },
  },
  next: { en: 'Next page', ar: 'الصفحة التالية' },
  previous: { en: 'Previous page', ar: 'الصفحة السابقة' },
  larger: { en: 'Larger text', ar: 'تكبير الخط' },
  smaller: { en: 'Smaller text', ar: 'تصغير الخط' },
  mark: { en: 'Bookmark this page', ar: 'ضع علامة على الصفحة' },
  markVerse: { en: 'Bookmark this ayah', ar: 'ضع علامة على الآية' },
  chooseVerse: {
    en: 'Tap an ayah, then the bookmark',
    ar: 'المس آية ثم زر العلامة لتحفظ موضعك',
  },
  unmark: { en: 'Remove the bookmark', ar: 'أزل العلامة' },
  missing: { en: "This build has no Qur'an text", ar: 'هذه النسخة لا تتضمن نص المصحف' },
  missingHelp: {
    en: 'Set SCRIPTURE_DIR to the folder with the Qalun files, or connect to the internet, then run npm start again.',
    ar: 'اضبط SCRIPTURE_DIR على مجلد ملفات قالون أو اتصل بالإنترنت، ثم شغّل npm start من جديد.',
  },
} satisfies Strings;
