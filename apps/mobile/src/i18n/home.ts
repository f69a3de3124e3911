import type { Strings } from '@lcs/client/translations';

export const home = {
  greeting: { en: 'Hello, {{name}}', ar: 'مرحبًا، {{name}}' },
  services: { en: 'Services', ar: 'الخدمات' },
  notices: { en: 'Notices', ar: 'الإشعارات' },
  noNotices: { en: 'Nothing new', ar: 'لا جديد' },
  noNoticesHelp: {
    en: 'Money and security events will appear here.',
    ar: 'ستظهر هنا حركات أموالك وتنبيهات الأمان.',
  },
  unread: { en: 'New', ar: 'جديد' },
  sections: {
    Home: { en: 'Home', ar: 'الرئيسية' },
    Jobs: { en: 'Jobs', ar: 'الوظائف' },
    Market: { en: 'Market', ar: 'السوق' },
    Wallet: { en: 'Wallet', ar: 'المحفظة' },
    Videos: { en: 'Videos', ar: 'الفيديو' },
    Chats: { en: 'Chats', ar: 'المحادثات' },
    Transport: { en: 'Transport', ar: 'النقل' },
    Projects: { en: 'Projects', ar: 'المشاريع' },
    Activities: { en: 'Activities', ar: 'الأنشطة' },
    Polls: { en: 'Q&A', ar: 'أسئلة وآراء' },
    Quran: { en: "Qur'an", ar: 'القرآن' },
    Adhkar: { en: 'Adhkar', ar: 'الأذكار' },
    Settings: { en: 'Settings', ar: 'الإعدادات' },
  },
} satisfies Strings;
