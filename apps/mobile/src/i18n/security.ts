import type { Strings } from '@lcs/client/translations';

export const security = {
  title: { en: 'Security', ar: 'الأمان' },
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
  forgotPin: { en: 'Forgot your PIN?', ar: 'نسيت رمزك السري؟' },
  useFingerprint: { en: 'Use fingerprint or face', ar: 'استخدم بصمة الإصبع أو الوجه' },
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
    owner: {
      en: 'Your wallet is frozen at your request. You can still receive money.',
      ar: 'محفظتك مجمّدة بطلب منك. ما زال بإمكانك استلام الأموال.',
    },
    staff: {
      en: 'Your wallet is frozen by our staff, and only they can lift it. You can still receive money.',
      ar: 'محفظتك مجمّدة من فريقنا، ولا يرفع التجميد غيره. ما زال بإمكانك استلام الأموال.',
    },
  },
} satisfies Strings;
