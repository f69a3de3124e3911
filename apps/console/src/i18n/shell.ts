import type { Strings } from '@lcs/client/translations';

export const shell = {
  title: { en: 'Staff console', ar: 'لوحة الموظفين' },
  sendCode: { en: 'Send the code', ar: 'أرسل الرمز' },
  code: { en: 'Code', ar: 'رمز التحقق' },
  codeHint: {
    en: 'Sent to {{phone}}. If it does not come, go back and send another.',
    ar: 'أُرسل إلى {{phone}}. إن لم يصلك فارجع واطلب رمزًا آخر.',
  },
  authenticatorCode: { en: 'Authenticator code', ar: 'رمز تطبيق المصادقة' },
  authenticatorHint: {
    en: 'The six digits that your authenticator app shows now.',
    ar: 'الأرقام الستة التي يعرضها تطبيق المصادقة الآن.',
  },
  typingKept: {
    en: 'Whatever you were typing is still here when you sign in.',
    ar: 'ستجد ما كنت تكتبه كما تركته بعد الدخول.',
  },
  notOperator: {
    en: 'You cannot sign in here: this is not an operator’s number.',
    ar: 'لا تملك صلاحية الدخول: هذا الرقم ليس لموظف.',
  },
  sessionEnded: {
    en: 'Your session has ended. This desk hears no ambulance request until you sign in again.',
    ar: 'انتهت جلستك. لن تصل طلبات الإسعاف إلى هذه اللوحة حتى تدخل من جديد.',
  },
  shiftEnded: {
    en: 'Your shift has ended, and this desk no longer hears ambulance requests.',
    ar: 'انتهت مناوبتك، ولم تعد طلبات الإسعاف تصل إلى هذه اللوحة.',
  },
  signIn: { en: 'Sign in', ar: 'دخول' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  standIn: {
    en: 'Local demo: no code is sent. Enter 000000.',
    ar: 'نسخة تجريبية محلية: لا يُرسل أي رمز. أدخل 000000.',
  },
  menu: { en: 'Pages', ar: 'الصفحات' },
  skip: { en: 'Skip to the page', ar: 'انتقل إلى المحتوى' },
  refresh: { en: 'Refresh', ar: 'تحديث' },
  pageBroke: {
    en: 'This page could not open. Check your connection and try again.',
    ar: 'تعذّر فتح هذه الصفحة. تحقّق من اتصالك وأعد المحاولة.',
  },
  link: {
    polling: {
      en: 'Live updates have stopped. Ambulance requests are still checked every {{seconds, wait}}; other lists wait for Refresh.',
      ar: 'توقف التحديث الفوري. نتفقّد طلبات الإسعاف كل {{seconds, wait}}، أما بقية القوائم فحدّثها بنفسك.',
    },
    cutOff: {
      en: 'No answer from the server. New ambulance requests will not show or sound.',
      ar: 'الخادم لا يجيب. لن تظهر طلبات الإسعاف الجديدة ولن يُسمع تنبيهها.',
    },
    lastHeard: { en: 'Last heard: {{heardAt, when}}.', ar: 'آخر اتصال: {{heardAt, when}}.' },
  },
  otherLanguage: { en: 'العربية', ar: 'English' },
  theme: { en: 'Dark or light theme', ar: 'المظهر الداكن أو الفاتح' },
} satisfies Strings;
