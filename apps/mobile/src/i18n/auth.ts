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
  otherEmail: { en: 'Use another e-mail', ar: 'الدخول ببريد آخر' },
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
  accountPhone: { en: "the account's mobile number", ar: 'رقم الهاتف المسجّل في الحساب' },
  accountsOnly: {
    en: 'New accounts are paused for a short while. A code is on its way only if you already have an account.',
    ar: 'فتح الحسابات الجديدة متوقف لفترة قصيرة. سيصلك الرمز فقط إن كان لديك حساب من قبل.',
  },
  signedOut: {
    unknown: {
      en: 'Your session has ended. Sign in again.',
      ar: 'انتهت جلستك. سجّل الدخول من جديد.',
    },
    expired: {
      en: 'You were signed out because the app went unused for a long time.',
      ar: 'سُجّل خروجك لأن التطبيق لم يُستخدم مدة طويلة.',
    },
    other_device: {
      en: 'This device was signed out from another one. If that was not you, sign in and freeze your wallet.',
      ar: 'أُنهيت جلسة هذا الجهاز من جهاز آخر. إن لم تكن أنت فادخل وجمّد محفظتك.',
    },
    pin_reset: {
      en: 'You were signed out because a new PIN was set on another device. If that was not you, call support now.',
      ar: 'سُجّل خروجك لأن رمزًا سريًا جديدًا عُيّن من جهاز آخر. إن لم تكن أنت فاتصل بالدعم الآن.',
    },
    staff: {
      en: 'Our staff signed your account out to protect it.',
      ar: 'أنهى فريقنا جلسات حسابك لحمايته.',
    },
    closed: { en: 'Your account is now closed.', ar: 'أُغلق حسابك.' },
  },
  locked: {
    title: { en: 'Enter your PIN', ar: 'أدخل رمزك السري' },
    help: {
      en: 'A code alone does not open your account, so nobody who takes your SIM can either.',
      ar: 'رمز التحقق وحده لا يفتح حسابك، فلا يفتحه من يأخذ شريحتك.',
    },
    open: { en: 'Open my account', ar: 'افتح حسابي' },
    oldPin: { en: 'Old PIN', ar: 'الرمز السري القديم' },
    cancelAndOpen: { en: 'Cancel the reset and open', ar: 'ألغِ إعادة التعيين وافتح' },
    ownReset: {
      en: 'Your new PIN works in {{time}}. Come back then, or enter the old one if you remember it.',
      ar: 'يعمل رمزك الجديد بعد {{time}}. عُد حينها، أو أدخل الرمز القديم إن تذكرته.',
    },
    otherReset: {
      en: 'A new PIN was requested from another device, and works in {{time}}. Your old PIN cancels it.',
      ar: 'طُلب رمز سري جديد من جهاز آخر، وسيعمل بعد {{time}}. إدخال رمزك القديم يلغيه.',
    },
    wrong_pins: {
      en: 'Too many wrong PINs. Try again in {{time}}.',
      ar: 'تكرّر إدخال رمز خاطئ. حاول مجددًا بعد {{time}}.',
    },
    needs_reset: {
      en: 'Too many wrong PINs. Reset your PIN, or change it on a phone that is already signed in.',
      ar: 'تكرّر إدخال رمز خاطئ. أعد تعيين رمزك، أو غيّره من هاتف حسابك مفتوح عليه.',
    },
    freezeHelp: { en: 'If your phone was lost or stolen', ar: 'إن ضاع هاتفك أو سُرق' },
    leaveReset: {
      en: 'Your new PIN goes on waiting. Sign in again once it works.',
      ar: 'يبقى رمزك الجديد في الانتظار. سجّل الدخول من جديد حين يصبح فعّالًا.',
    },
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
