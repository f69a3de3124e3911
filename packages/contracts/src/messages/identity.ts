import type { Messages } from './phrase';

export const identityMessages = {
  refusals: {
    frozen: {
      status: 423,
      en: 'Your wallet is frozen. You can still receive money.',
      ar: 'محفظتك مجمّدة. ما زال بإمكانك استلام الأموال.',
    },
    wrong_pin: {
      status: 403,
      en: 'Wrong PIN. Tries left: {{triesLeft}}.',
      ar: 'الرمز السري غير صحيح. المحاولات المتبقية: {{triesLeft}}.',
    },
    session_locked: {
      status: 403,
      en: 'Enter your wallet PIN to open this account on this device.',
      ar: 'أدخل الرمز السري لمحفظتك لفتح الحساب على هذا الجهاز.',
    },
    cancel_tries_used: {
      status: 403,
      en: 'Too many wrong PINs. Use your fingerprint, or freeze the wallet and contact support.',
      ar: 'تكرّر إدخال رمز خاطئ. استخدم البصمة، أو جمّد المحفظة واتصل بالدعم.',
    },
    codes_paused: {
      status: 429,
      en: 'We cannot send more codes just now. Try again later, or from a phone that you have signed in on before.',
      ar: 'لا يمكننا إرسال مزيد من الرموز الآن. حاول لاحقًا، أو من هاتف سبق أن دخلت منه.',
    },
    already_done: {
      status: 409,
      en: 'Your earlier try went through, with what you entered then. Nothing was changed now.',
      ar: 'نجحت محاولتك السابقة بما أدخلته حينها، ولم يتغيّر شيء الآن.',
    },
    too_young_to_verify: {
      status: 403,
      en: 'Verification is for people aged {{age}} or over.',
      ar: 'التوثيق متاح لمن بلغ {{age}} عامًا.',
    },
    not_verified: {
      status: 409,
      en: 'This account is not verified.',
      ar: 'هذا الحساب غير موثّق.',
    },
    pin_not_set: {
      status: 409,
      en: 'Set your wallet PIN first.',
      ar: 'أنشئ الرمز السري لمحفظتك أولًا.',
    },
    pin_required: { status: 403, en: 'Enter your wallet PIN.', ar: 'أدخل الرمز السري لمحفظتك.' },
    pin_proof_void: {
      status: 403,
      en: 'Fingerprint or face no longer works here. Type your PIN.',
      ar: 'لم تعد البصمة صالحة هنا. اكتب رمزك السري.',
    },
    phone_taken: {
      status: 409,
      en: 'This number belongs to another account.',
      ar: 'هذا الرقم مرتبط بحساب آخر.',
    },
    email_taken: {
      status: 409,
      en: 'This e-mail belongs to another account.',
      ar: 'هذا البريد مرتبط بحساب آخر.',
    },
    email_link_expired: {
      status: 400,
      en: 'Your e-mail was confirmed too long ago. Go on without it, and link it later in Settings.',
      ar: 'انتهت مهلة ربط بريدك. تابع من دونه، واربطه لاحقًا من الإعدادات.',
    },
    national_number_taken: {
      status: 409,
      en: 'Another account is already verified with this national number.',
      ar: 'يوجد حساب آخر موثّق بهذا الرقم الوطني.',
    },
    wrong_code: {
      status: 400,
      en: 'This code is wrong or has expired.',
      ar: 'الرمز غير صحيح أو انتهت صلاحيته.',
    },
  },
  causes: {
    pins_differ: { en: 'The two PINs are not the same.', ar: 'الرمزان غير متطابقين.' },
    pin_unchanged: {
      en: 'This is your current PIN. Choose another.',
      ar: 'هذا رمزك السري الحالي. اختر رمزًا آخر.',
    },
    name_short: { en: 'A name needs at least two letters.', ar: 'اكتب اسمًا من حرفين على الأقل.' },
    name_symbols: {
      en: 'Write your name in letters, with no symbols, emoji or hidden characters.',
      ar: 'اكتب اسمك بالحروف، دون رموز أو صور تعبيرية أو محارف خفية.',
    },
    name_marks: {
      en: 'A letter has too many marks on it.',
      ar: 'على أحد الحروف علامات تشكيل كثيرة.',
    },
    name_reserved: {
      en: 'This could be mistaken for our service, its staff or a bank. Use your own name.',
      ar: 'قد يُظنّ أن هذا الاسم يمثّل الخدمة أو موظفيها أو مصرفًا. اكتب اسمك أنت.',
    },
    name_unchanged: { en: 'The account already has this name.', ar: 'هذا هو اسم الحساب الحالي.' },
    too_young: {
      en: 'You must be at least {{limit}} years old to have an account.',
      ar: 'يجب ألا يقلّ عمرك عن {{limit}} عامًا لفتح حساب.',
    },
    national_number_impossible: {
      en: 'A national number starts with 1 or 2, then your year of birth.',
      ar: 'يبدأ الرقم الوطني بـ 1 أو 2 ثم سنة ميلادك.',
    },
    identity_locked: {
      en: 'Your name and date of birth cannot change once they are sent for verification.',
      ar: 'لا يمكن تغيير الاسم وتاريخ الميلاد بعد إرسالهما للتوثيق.',
    },
    phone_unchanged: {
      en: 'The account already has this number.',
      ar: 'هذا هو رقم الحساب الحالي.',
    },
    national_number_malformed: {
      en: 'A national number has 12 digits.',
      ar: 'يتكوّن الرقم الوطني من 12 رقمًا.',
    },
    national_number_wrong: {
      en: 'This is not the national number that the account was verified with.',
      ar: 'ليس هذا الرقم الوطني الذي وُثّق به الحساب.',
    },
  },
  notices: {
    wallet_frozen: {
      en: 'Your wallet was frozen after too many wrong PINs.',
      ar: 'جُمّدت محفظتك بعد تكرار إدخال رمز سري خاطئ.',
    },
    pin_needs_reset: {
      en: 'Your PIN was locked after repeated wrong tries. Reset it to pay again.',
      ar: 'أُقفل رمزك السري بعد محاولات خاطئة متكررة. أعد تعيينه لتتمكن من الدفع.',
    },
    pin_changed: { en: 'Your wallet PIN was changed.', ar: 'تم تغيير الرمز السري لمحفظتك.' },
    pin_reset_started: {
      en: 'A reset of your PIN was requested. If it was not you, cancel it now.',
      ar: 'طُلبت إعادة تعيين رمزك السري. إن لم تكن أنت فألغِ الطلب الآن.',
    },
    first_pin_waiting: {
      en: 'A first PIN was chosen for your wallet, and works after a wait. If it was not you, freeze the wallet now.',
      ar: 'اختير رمز سري أول لمحفظتك وسيعمل بعد مهلة. إن لم تكن أنت فجمّد المحفظة الآن.',
    },
    unlock_blocked: {
      en: 'Someone who received your sign-in code kept entering a wrong PIN. They have not got in.',
      ar: 'تكرّر إدخال رمز سري خاطئ على جهاز وصله رمز الدخول إلى حسابك، ولم يُفتح الحساب عليه.',
    },
    wallet_disputed: {
      en: 'Your wallet was frozen while a new PIN was waiting. Contact support to lift the freeze.',
      ar: 'جُمّدت محفظتك أثناء انتظار رمز سري جديد. اتصل بالدعم لرفع التجميد.',
    },
    sessions_ended_by_staff: {
      en: 'Our staff signed your account out on every device.',
      ar: 'أنهى فريقنا جلسات حسابك على كل الأجهزة.',
    },
    name_corrected: { en: 'Our staff corrected your name.', ar: 'صحّح فريقنا اسمك.' },
    pin_reset_cancelled: {
      en: 'The PIN reset was cancelled. Your old PIN stays.',
      ar: 'أُلغيت إعادة التعيين، وبقي رمزك السري القديم.',
    },
    pin_reset_finished: { en: 'Your new PIN now works.', ar: 'أصبح رمزك السري الجديد فعّالًا.' },
    wallet_frozen_by_owner: {
      en: 'Your wallet was frozen at your request.',
      ar: 'جُمّدت محفظتك بناءً على طلبك.',
    },
    wallet_unfrozen: { en: 'You lifted your freeze.', ar: 'رفعتَ التجميد عن محفظتك.' },
    wallet_frozen_by_staff: {
      en: 'Our staff froze your wallet: {{reason}}',
      ar: 'جمّد فريقنا محفظتك: {{reason}}',
    },
    wallet_unfrozen_by_staff: {
      en: 'Our staff lifted their freeze on your wallet.',
      ar: 'رفع فريقنا التجميد الذي وضعه على محفظتك.',
    },
    phone_changed: {
      en: 'The mobile number of your account was changed.',
      ar: 'تم تغيير رقم الهاتف المرتبط بحسابك.',
    },
    email_linked: {
      en: 'An e-mail address was linked to your account.',
      ar: 'رُبط بريد إلكتروني بحسابك.',
    },
    email_removed: {
      en: 'The e-mail address was removed from your account.',
      ar: 'أُزيل البريد الإلكتروني من حسابك.',
    },
    verification_approved: {
      en: 'Your account is verified. Your daily limit is now {{limit, money}}.',
      ar: 'تم توثيق حسابك، وأصبح حدّك اليومي {{limit, money}}.',
    },
    verification_rejected: {
      en: 'We could not verify your account: {{reason}}',
      ar: 'تعذّر توثيق حسابك: {{reason}}',
    },
    account_closing: {
      en: 'Your profile was deleted. The account stays open only for you to cash out.',
      ar: 'حُذف ملفك الشخصي، ويبقى الحساب مفتوحًا لتسحب رصيدك فقط.',
    },
    new_sign_in: {
      en: 'There was a new sign-in to your account. If it was not you, end that session.',
      ar: 'تم تسجيل دخول جديد إلى حسابك. إن لم تكن أنت فأنهِ تلك الجلسة.',
    },
  },
} satisfies Messages;
