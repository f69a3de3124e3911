import type { Messages } from './phrase';

export const accountsMessages = {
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
    pin_not_set: {
      status: 409,
      en: 'Set your wallet PIN first.',
      ar: 'أنشئ الرمز السري لمحفظتك أولًا.',
    },
    pin_required: { status: 403, en: 'Enter your wallet PIN.', ar: 'أدخل الرمز السري لمحفظتك.' },
    wrong_code: {
      status: 400,
      en: 'This code is wrong or has expired.',
      ar: 'الرمز غير صحيح أو انتهت صلاحيته.',
    },
  },
  causes: {},
  notices: {
    wallet_frozen: {
      en: 'Your wallet was frozen after too many wrong PINs.',
      ar: 'جُمّدت محفظتك بعد تكرار إدخال رمز سري خاطئ.',
    },
    new_sign_in: {
      en: 'Your account was opened on another device. If it was not you, end that session.',
      ar: 'سُجّل الدخول إلى حسابك من جهاز آخر. إن لم تكن أنت فأنهِ تلك الجلسة.',
    },
  },
} satisfies Messages;
