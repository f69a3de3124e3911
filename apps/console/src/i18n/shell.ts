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
  sessionEnded: { en: 'Your session has ended.', ar: 'انتهت جلستك.' },
  shiftEnded: { en: 'Your shift has ended.', ar: 'انتهت مناوبتك.' },
  deaf: {
    en: 'This desk hears no ambulance request until you sign in again.',
    ar: 'لن تصل طلبات الإسعاف إلى هذه اللوحة حتى تدخل من جديد.',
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
      en: 'Live updates have stopped, so lists may lag behind.',
      ar: 'توقف التحديث الفوري، فقد تتأخر القوائم.',
    },
    cutOff: { en: 'No answer from the server.', ar: 'الخادم لا يجيب.' },
    ambulance: {
      polling: {
        en: 'Ambulance requests are still checked every {{seconds, wait}}.',
        ar: 'نتفقّد طلبات الإسعاف كل {{seconds, wait}}.',
      },
      cutOff: {
        en: 'New ambulance requests will not show or sound.',
        ar: 'لن تظهر طلبات الإسعاف الجديدة ولن يُسمع تنبيهها.',
      },
    },
    lastHeard: { en: 'Last heard: {{heardAt, when}}.', ar: 'آخر اتصال: {{heardAt, when}}.' },
  },
  otherLanguage: { en: 'العربية', ar: 'English' },
  theme: { en: 'Dark or light theme', ar: 'المظهر الداكن أو الفاتح' },
} satisfies Strings;
