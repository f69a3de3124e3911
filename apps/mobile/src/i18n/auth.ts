import type { Strings } from '@lcs/client/translations';

export const auth = {
  welcome: { en: 'Welcome', ar: 'أهلًا بك' },
  tagline: {
    en: 'Your wallet, work, market and community in one app.',
    ar: 'محفظتك وعملك وسوق مدينتك ومجتمعك في تطبيق واحد.',
  },
  phone: { en: 'Mobile number', ar: 'رقم الهاتف النقّال' },
  email: { en: 'E-mail', ar: 'البريد الإلكتروني' },
  useEmail: { en: 'Use e-mail instead', ar: 'الدخول بالبريد الإلكتروني' },
  usePhone: { en: 'Use a mobile number instead', ar: 'الدخول برقم الهاتف' },
  sendCode: { en: 'Send the code', ar: 'أرسل الرمز' },
  linkPhone: {
    en: 'Your e-mail is confirmed. Every account also needs a Libyan mobile number.',
    ar: 'تم تأكيد بريدك. يحتاج كل حساب إلى رقم نقّال ليبي أيضًا.',
  },
  codeTitle: { en: 'Enter the code', ar: 'أدخل رمز التحقق' },
  codeSent: {
    en: 'We sent 6 digits to {{destination}}. Never share them with anyone.',
    ar: 'أرسلنا 6 أرقام إلى {{destination}}. لا تشاركها مع أحد.',
  },
  code: { en: 'Code', ar: 'رمز التحقق' },
  pin: { en: 'Wallet PIN', ar: 'الرمز السري للمحفظة' },
  pinToLink: {
    en: 'Linking an e-mail to this account needs its PIN.',
    ar: 'ربط البريد بهذا الحساب يحتاج إلى رمزه السري.',
  },
  withoutEmail: { en: 'Sign in without linking the e-mail', ar: 'الدخول دون ربط البريد' },
  signIn: { en: 'Sign in', ar: 'دخول' },
  resend: { en: 'Send a new code', ar: 'أرسل رمزًا جديدًا' },
  resendIn: { en: 'You can ask for a new code in {{time}}', ar: 'يمكنك طلب رمز جديد بعد {{time}}' },
  resent: {
    en: 'A new code is on its way. Enter the newest one.',
    ar: 'أرسلنا رمزًا جديدًا. أدخل أحدث رمز يصلك.',
  },
  standIn: {
    en: 'Local demo: no code is sent. Enter 000000.',
    ar: 'نسخة تجريبية محلية: لا يُرسل أي رمز. أدخل 000000.',
  },
  profileTitle: { en: 'Tell us about you', ar: 'عرّفنا بنفسك' },
  profileHelp: {
    en: 'Others see only your name and city.',
    ar: 'لا يرى الآخرون إلا اسمك ومدينتك.',
  },
  name: { en: 'Full name', ar: 'الاسم الكامل' },
  birthDate: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  interestsLabel: { en: 'Interests', ar: 'الاهتمامات' },
  otherAccount: { en: 'Use another account', ar: 'الدخول بحساب آخر' },
  interests: {
    sports: { en: 'Sports', ar: 'رياضة' },
    reading: { en: 'Reading', ar: 'قراءة' },
    technology: { en: 'Technology', ar: 'تقنية' },
    business: { en: 'Business', ar: 'ريادة أعمال' },
    volunteering: { en: 'Volunteering', ar: 'تطوّع' },
    arts: { en: 'Arts', ar: 'فنون' },
    cooking: { en: 'Cooking', ar: 'طبخ' },
    farming: { en: 'Farming', ar: 'زراعة' },
    health: { en: 'Health', ar: 'صحة' },
    travel: { en: 'Travel', ar: 'رحلات' },
    religion: { en: 'Religious studies', ar: 'علوم شرعية' },
    education: { en: 'Education', ar: 'تعليم' },
  },
} satisfies Strings;
