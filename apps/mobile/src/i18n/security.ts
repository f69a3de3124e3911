import type { Strings } from '@lcs/client/translations';

export const security = {
  title: { en: 'PIN and security', ar: 'الرمز السري والأمان' },
  openSecurity: { en: 'Open security settings', ar: 'افتح إعدادات الأمان' },
  setPinHelp: {
    en: 'Choose 6 digits to protect your wallet. Our staff will never ask you for them.',
    ar: 'اختر 6 أرقام تحمي بها محفظتك. لن يطلبها منك موظفونا أبدًا.',
  },
  newPin: { en: 'New PIN', ar: 'الرمز السري الجديد' },
  newPinHint: {
    en: 'Avoid your birth date, one repeated digit and runs like 123456.',
    ar: 'تجنّب تاريخ ميلادك والرقم المكرر والأرقام المتتالية.',
  },
  repeatPin: { en: 'Repeat the PIN', ar: 'أعد كتابة الرمز' },
  savePin: { en: 'Save PIN', ar: 'احفظ الرمز' },
  pinSaved: { en: 'Your PIN is set.', ar: 'تم حفظ رمزك السري.' },
  pinWaits: {
    en: 'Your PIN is saved, and works after a wait.',
    ar: 'حُفظ رمزك السري، وسيعمل بعد مهلة.',
  },
  forgotPin: { en: 'Forgot your PIN?', ar: 'نسيت رمزك السري؟' },
  useFingerprint: { en: 'Use fingerprint or face', ar: 'استخدم بصمة الإصبع أو الوجه' },
  fingerprintStaysOff: {
    en: 'Fingerprint or face is off. Type your PIN to pay.',
    ar: 'لم تُفعَّل البصمة. اكتب رمزك السري عند الدفع.',
  },
  fingerprintPrompt: { en: 'Confirm that it is you', ar: 'أكّد هويتك' },
  frozen: {
    wrong_pins: {
      en: 'Your wallet is frozen after too many wrong PINs. Try again in {{time}}.',
      ar: 'محفظتك مجمّدة بعد تكرار رمز سري خاطئ. حاول مجددًا بعد {{time}}.',
    },
    needs_reset: {
      en: 'Your wallet is frozen after repeated wrong PINs. Reset your PIN to pay again.',
      ar: 'محفظتك مجمّدة بعد محاولات خاطئة متكررة. أعد تعيين رمزك السري لتتمكن من الدفع.',
    },
    reset_hold: {
      en: 'Your wallet is frozen while its PIN is reset. The new PIN works in {{time}}.',
      ar: 'محفظتك مجمّدة أثناء إعادة تعيين رمزها. يعمل الرمز الجديد بعد {{time}}.',
    },
    first_pin: {
      en: 'Your wallet held money before its first PIN was chosen, so the PIN works in {{time}}. If you did not choose it, freeze the wallet.',
      ar: 'كان في محفظتك رصيد قبل اختيار رمزها الأول، لذلك يعمل الرمز بعد {{time}}. إن لم تختره أنت فجمّد المحفظة.',
    },
    disputed: {
      en: 'Your wallet was frozen while a new PIN was waiting. Only support can lift this. You can still receive money.',
      ar: 'جُمّدت محفظتك أثناء انتظار رمز سري جديد، ولا يرفع التجميد إلا الدعم. ما زال بإمكانك استلام الأموال.',
    },
    owner: {
      en: 'Your wallet is frozen at your request. You can still receive money.',
      ar: 'محفظتك مجمّدة بطلب منك. ما زال بإمكانك استلام الأموال.',
    },
    staff: {
      en: 'Your wallet is frozen by our staff, and only they can lift it. You can still receive money.',
      ar: 'محفظتك مجمّدة من فريقنا، ولا يرفع التجميد غيره. ما زال بإمكانك استلام الأموال.',
    },
  },
  wallet: { en: 'Wallet', ar: 'المحفظة' },
  account: { en: 'Account', ar: 'الحساب' },
  protected: { en: 'Your PIN protects your wallet', ar: 'محفظتك محمية برمزك السري' },
  unprotected: { en: 'Your wallet has no PIN yet', ar: 'محفظتك بلا رمز سري بعد' },
  neverShare: {
    en: 'Never give your PIN or a code to anyone, even if they say they work for us.',
    ar: 'لا تعطِ رمزك السري ولا رمز التحقق لأحد، حتى لو قال إنه من موظفينا.',
  },
  triesLeft: {
    en: 'A wrong PIN was entered. Tries left: {{triesLeft}}.',
    ar: 'أُدخل رمز سري خاطئ. المحاولات المتبقية: {{triesLeft}}.',
  },
  setPin: { en: 'Set a PIN', ar: 'إنشاء رمز سري' },
  changePin: { en: 'Change PIN', ar: 'تغيير الرمز السري' },
  currentPin: { en: 'Current PIN', ar: 'الرمز السري الحالي' },
  fingerprint: { en: 'Fingerprint or face', ar: 'بصمة الإصبع أو الوجه' },
  fingerprintHelp: {
    en: 'Instead of typing the PIN on this phone',
    ar: 'بدل كتابة الرمز السري على هذا الهاتف',
  },
  fingerprintWarning: {
    en: 'Anyone whose fingerprint or face is saved on this phone will be able to pay.',
    ar: 'سيتمكن من الدفع كل من حُفظت بصمته أو وجهه على هذا الهاتف.',
  },
  reset: {
    title: { en: 'Reset the PIN', ar: 'إعادة تعيين الرمز السري' },
    help: {
      en: 'We send a code to your phone, then you choose a new PIN. To protect you, it works only after {{seconds, wait}}, and no money can leave until then. Every other device is then signed out.',
      ar: 'نرسل رمز تحقق إلى هاتفك ثم تختار رمزًا سريًا جديدًا. لحمايتك لا يعمل إلا بعد {{seconds, wait}}، ولا يخرج أي مبلغ من محفظتك حتى ذلك الحين. ثم تنتهي جلسات الأجهزة الأخرى.',
    },
    cancel: { en: 'Cancel the reset', ar: 'إلغاء إعادة التعيين' },
    cancelled: { en: 'Your old PIN stays.', ar: 'بقي رمزك السري القديم.' },
    cancelHelp: {
      en: 'Enter your old PIN to keep it. If you did not ask for this reset, end the sessions that you do not know as well.',
      ar: 'أدخل رمزك القديم ليبقى هو رمزك. إن لم تطلب إعادة التعيين فأنهِ أيضًا الجلسات التي لا تعرفها.',
    },
  },
  freeze: {
    title: { en: 'Freeze my wallet', ar: 'تجميد محفظتي' },
    help: { en: 'If you think someone else can get in', ar: 'إن شككت أن غيرك يصل إلى حسابك' },
    question: {
      en: 'All payments stop at once, and money still comes in. To lift the freeze you need your PIN and a code sent to your phone.',
      ar: 'تتوقف كل المدفوعات فورًا ويستمر استلام الأموال. لرفع التجميد تحتاج إلى رمزك السري ورمز تحقق يصل إلى هاتفك.',
    },
    disputeQuestion: {
      en: 'If you did not ask for the new PIN, freeze now: whoever did will not be able to pay. You may then need to call support to lift the freeze.',
      ar: 'إن لم تطلب الرمز الجديد فجمّد الآن، ولن يستطيع من طلبه الدفع. قد تحتاج بعدها إلى الاتصال بالدعم لرفع التجميد.',
    },
    done: { en: 'No money can leave now.', ar: 'لن يخرج أي مبلغ الآن.' },
    action: { en: 'Freeze now', ar: 'جمّد الآن' },
    lift: { en: 'Lift the freeze', ar: 'رفع التجميد' },
    liftQuestion: { en: 'Is your account safe again?', ar: 'هل عاد حسابك آمنًا؟' },
    liftHelp: {
      en: 'Lift the freeze once you are sure that nobody else can get in. We send a code to your phone first.',
      ar: 'ارفع التجميد حين تتأكد أن لا أحد غيرك يصل إلى حسابك. نرسل أولًا رمز تحقق إلى هاتفك.',
    },
  },
  phone: {
    title: { en: 'Change my number', ar: 'تغيير رقم الهاتف' },
    current: { en: 'Current number', ar: 'الرقم الحالي' },
    edit: { en: 'Correct the number', ar: 'تعديل الرقم' },
    label: { en: 'New mobile number', ar: 'رقم الهاتف الجديد' },
    help: {
      en: 'Your balance, wallet number and everything else stay. The old number will no longer open this account or receive its transfers.',
      ar: 'يبقى رصيدك ورقم محفظتك وكل بياناتك. لن يفتح الرقم القديم هذا الحساب ولن تصلك عليه التحويلات.',
    },
  },
  email: {
    title: { en: 'Link an e-mail', ar: 'ربط بريد إلكتروني' },
    help: {
      en: 'A second way to sign in, for when texts do not arrive. Security alerts go there too.',
      ar: 'طريقة ثانية للدخول حين لا تصلك الرسائل النصية، وتصلك عليه تنبيهات الأمان.',
    },
    none: { en: 'Not linked', ar: 'غير مربوط' },
    current: { en: 'Linked now', ar: 'البريد الحالي' },
    label: { en: 'Another e-mail in its place', ar: 'بريد جديد يحلّ محلّه' },
    edit: { en: 'Correct the address', ar: 'تعديل البريد' },
    removeHelp: {
      en: 'You will sign in with your mobile number only.',
      ar: 'سيكون دخولك برقم هاتفك فقط.',
    },
    remove: { en: 'Remove the e-mail', ar: 'إزالة البريد' },
  },
  sessions: {
    title: { en: 'Signed-in devices', ar: 'الأجهزة والجلسات' },
    help: {
      en: 'End any session that you do not know, then change your PIN.',
      ar: 'أنهِ أي جلسة لا تعرفها، ثم غيّر رمزك السري.',
    },
    unnamed: { en: 'Unknown device', ar: 'جهاز غير معروف' },
    browser: { en: 'Web browser', ar: 'متصفح ويب' },
    current: { en: 'This device', ar: 'هذا الجهاز' },
    since: { en: 'Signed in: {{time, when}}', ar: 'الدخول: {{time, when}}' },
    seen: { en: 'Last active: {{time, when}}', ar: 'آخر نشاط: {{time, when}}' },
    locked: {
      en: 'The PIN has not been entered on this device, so it sees nothing.',
      ar: 'لم يُدخل الرمز السري على هذا الجهاز، فهو لا يرى شيئًا.',
    },
    frozeWallet: {
      en: 'Wrong PINs from this device froze your wallet.',
      ar: 'جُمّدت محفظتك بسبب رموز خاطئة من هذا الجهاز.',
    },
    end: { en: 'End session', ar: 'إنهاء الجلسة' },
    endHelp: {
      en: '{{device}} will be signed out at once.',
      ar: 'سيُسجَّل الخروج فورًا من: {{device}}.',
    },
    endOthers: { en: 'End all other sessions', ar: 'إنهاء كل الجلسات الأخرى' },
    endOthersHelp: {
      en: 'Every device but this one will be signed out at once.',
      ar: 'سيُسجَّل الخروج فورًا من كل الأجهزة إلا هذا الجهاز.',
    },
    ended: { en: 'The session has ended.', ar: 'أُنهيت الجلسة.' },
    othersEnded: {
      en: 'Only this device is signed in now.',
      ar: 'حسابك مفتوح الآن على هذا الجهاز فقط.',
    },
  },
  verification: {
    title: { en: 'Verification', ar: 'توثيق الحساب' },
    why: { en: 'Raise your daily limit', ar: 'ارفع حدّك اليومي' },
    limitNow: { en: 'Now', ar: 'الآن' },
    limitAfter: { en: 'Once verified', ar: 'بعد التوثيق' },
    nationalNumber: { en: 'National number', ar: 'الرقم الوطني' },
    nationalNumberHint: { en: '12 digits', ar: '12 رقمًا' },
    mustMatch: {
      en: 'These must match your document. They cannot change once you send it.',
      ar: 'يجب أن يطابق الاسم وتاريخ الميلاد مستندك، ولا يمكن تغييرهما بعد الإرسال.',
    },
    editProfile: { en: 'Correct them', ar: 'تعديل البيانات' },
    document: { en: 'ID card or passport', ar: 'البطاقة الشخصية أو جواز السفر' },
    documentHint: {
      en: 'The whole page, with no glare.',
      ar: 'الصفحة كاملة وبلا انعكاس ضوء.',
    },
    selfie: { en: 'Selfie', ar: 'صورة لوجهك' },
    selfieHint: { en: 'Your whole face, in good light.', ar: 'الوجه كاملًا وفي إضاءة جيدة.' },
    privacy: {
      en: 'Only our staff see your number and photos.',
      ar: 'لا يرى رقمك الوطني وصورك إلا موظفونا.',
    },
    send: { en: 'Send for review', ar: 'أرسل للمراجعة' },
    pending: { en: 'In review', ar: 'قيد المراجعة' },
    pendingHelp: {
      en: 'We have your documents, and will tell you as soon as they are checked.',
      ar: 'وصلتنا مستنداتك، وسنخبرك فور مراجعتها.',
    },
    verified: { en: 'Your account is verified', ar: 'حسابك موثّق' },
    verifiedHelp: {
      en: 'Your daily limit is {{limit, money}}.',
      ar: 'حدّك اليومي {{limit, money}}.',
    },
    rejected: {
      en: 'Your last request was refused:\n{{reason}}',
      ar: 'رُفض طلبك السابق:\n{{reason}}',
    },
  },
} satisfies Strings;
