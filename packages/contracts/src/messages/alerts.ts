import type { NoticeKind } from './index';
import type { Phrase } from './phrase';

// Each text fits one SMS, and holds no link, balance, pickup code, name or note.

export const CODE_SUBJECT: Phrase = { en: 'Your code', ar: 'رمز التحقق' };
export const CODE_TEXT: Phrase = {
  en: 'Your Citizen Services code: {{code}}\nNever share it with anyone.',
  ar: 'رمزك في خدمات المواطن: {{code}}\nلا تشاركه مع أحد.',
};

export const ALERT_SUBJECT: Phrase = { en: 'Citizen Services alert', ar: 'تنبيه من خدمات المواطن' };

type Alerts = Partial<Record<NoticeKind, Phrase>>;

const FROZEN: Phrase = {
  en: 'Your wallet is frozen, so no money can leave it. Open the app to see why.',
  ar: 'جُمّدت محفظتك ولن يخرج منها أي مبلغ. افتح التطبيق لمعرفة السبب.',
};

/** These always go out, by SMS and to a linked e-mail address. */
export const SECURITY_ALERTS: Alerts = {
  new_sign_in: {
    en: 'There was a new sign-in to your account. If it was not you, freeze your wallet in the app.',
    ar: 'دخول جديد إلى حسابك. إن لم تكن أنت فجمّد محفظتك من التطبيق.',
  },
  unlock_blocked: {
    en: 'Someone with your sign-in code kept entering a wrong PIN. If it was not you, call support.',
    ar: 'تكرّر رمز سري خاطئ على جهاز جديد. إن لم تكن أنت فاتصل بالدعم.',
  },
  pin_changed: {
    en: 'Your wallet PIN was changed. If it was not you, freeze your wallet in the app.',
    ar: 'تغيّر رمزك السري. إن لم تكن أنت فجمّد محفظتك من التطبيق.',
  },
  pin_reset_started: {
    en: 'A reset of your wallet PIN was requested. If it was not you, cancel it in the app today.',
    ar: 'طُلبت إعادة تعيين رمزك السري. إن لم تكن أنت فألغها من التطبيق اليوم.',
  },
  first_pin_waiting: {
    en: 'A first PIN was chosen for your wallet. If it was not you, freeze it in the app today.',
    ar: 'اختير رمز سري لمحفظتك. إن لم تكن أنت فجمّدها من التطبيق اليوم.',
  },
  pin_reset_cancelled: {
    en: 'The new PIN that was waiting for your wallet was cancelled.',
    ar: 'أُلغي الرمز السري الجديد الذي كان ينتظر التفعيل لمحفظتك.',
  },
  pin_reset_finished: {
    en: 'The new PIN of your wallet now works. If you did not ask for it, call support.',
    ar: 'أصبح الرمز الجديد لمحفظتك فعّالًا. إن لم تطلبه فاتصل بالدعم.',
  },
  phone_changed: {
    en: 'The mobile number of your account was changed. If it was not you, call support.',
    ar: 'تغيّر رقم الهاتف المرتبط بحسابك. إن لم تكن أنت فاتصل بالدعم.',
  },
  email_linked: {
    en: 'An e-mail address was linked to your account. If it was not you, call support.',
    ar: 'رُبط بريد إلكتروني بحسابك. إن لم تكن أنت فاتصل بالدعم.',
  },
  email_removed: {
    en: 'The e-mail address was removed from your account. If it was not you, call support.',
    ar: 'أُزيل البريد الإلكتروني من حسابك. إن لم تكن أنت فاتصل بالدعم.',
  },
  sessions_ended_by_staff: {
    en: 'Our staff signed your account out on every device.',
    ar: 'أنهى فريقنا جلسات حسابك على كل الأجهزة.',
  },
  wallet_frozen: FROZEN,
  pin_needs_reset: FROZEN,
  wallet_frozen_by_owner: FROZEN,
  wallet_frozen_by_staff: FROZEN,
  wallet_disputed: FROZEN,
  mistake_reported: {
    en: 'A transfer that you received was reported by its sender. Open the app to answer.',
    ar: 'أبلغ المرسل عن تحويل وصلك. افتح التطبيق للرد.',
  },
};

const CASH_OUT_APPROVED: Phrase = {
  en: 'Your cash-out was approved. The details are in the app.',
  ar: 'تمت الموافقة على طلب السحب. التفاصيل في التطبيق.',
};

/** These go out only while the app is closed, a few a day, and can be turned off. */
export const MONEY_ALERTS: Alerts = {
  money_received: {
    en: 'You received {{amount}} LYD. Check it in the app before you rely on it.',
    ar: 'وصلك تحويل بقيمة {{amount}} د.ل. تحقّق منه في التطبيق.',
  },
  topup_credited: {
    en: 'Your wallet was topped up with {{amount}} LYD.',
    ar: 'شُحنت محفظتك بمبلغ {{amount}} د.ل.',
  },
  cashout_approved: CASH_OUT_APPROVED,
  cashout_ready: CASH_OUT_APPROVED,
  cashout_rejected: {
    en: 'Your cash-out was refused, and the money is back in your wallet.',
    ar: 'رُفض طلب السحب وعاد المبلغ إلى محفظتك.',
  },
};
