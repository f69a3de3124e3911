import type { Strings } from '@lcs/client/translations';

export const shell = {
  title: { en: 'Staff console', ar: 'لوحة الموظفين' },
  sendCode: { en: 'Send the code', ar: 'أرسل الرمز' },
  code: { en: 'Code', ar: 'رمز التحقق' },
  authenticatorCode: { en: 'Authenticator code', ar: 'رمز تطبيق المصادقة' },
  signIn: { en: 'Sign in', ar: 'دخول' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  standIn: {
    en: 'Local demo: no code is sent. Enter 000000.',
    ar: 'نسخة تجريبية محلية: لا يُرسل أي رمز. أدخل 000000.',
  },
  otherLanguage: { en: 'العربية', ar: 'English' },
  theme: { en: 'Dark or light theme', ar: 'المظهر الداكن أو الفاتح' },
} satisfies Strings;
