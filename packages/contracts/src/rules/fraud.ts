import type { Phrase } from '../messages/phrase';
import { dinars } from './money';

/** An account counts as new for this long. */
export const NEW_ACCOUNT_HOURS = 48;

/** What flags a cash-out. */
export const RISK = {
  /** How far back its sources of money, resets and disputes are read. */
  days: 14,
  /** A new account is a flag by itself only from this amount. */
  largeAmount: dinars(1_000),
  newSenders: 3,
};

/** A smaller payment counts, but does not by itself make the rules look at an older account. */
export const NOTICED_AMOUNT = dinars(50);

/** What fills the alert queue. Each rule reads the last `days`. */
export const ALERT_RULES = {
  new_senders: { days: 1, toNewAccount: RISK.newSenders, toOlderAccount: 10 },
  passed_through: { days: 1, leastAmount: dinars(2_000), withinMinutes: 60, percent: 90 },
  near_limit: { days: 7, times: 3, percent: 95 },
  float_to_new: { days: 1, customers: 10 },
  float_split: { days: 1, times: 5 },
};
export type AlertRule = keyof typeof ALERT_RULES;

export const ALERT_RULE_NAMES: Record<AlertRule, Phrase> = {
  new_senders: { en: 'Many new senders', ar: 'مرسلون جدد كثيرون' },
  passed_through: { en: 'Money passed straight through', ar: 'أموال دخلت وخرجت فورًا' },
  near_limit: { en: 'Repeated sums just under a limit', ar: 'مبالغ متكررة دون الحد بقليل' },
  float_to_new: {
    en: "An agent's deposits to many new accounts",
    ar: 'إيداعات وكيل في حسابات جديدة كثيرة',
  },
  float_split: {
    en: "An agent's repeated deposits to one customer",
    ar: 'إيداعات متكررة من وكيل لزبون واحد',
  },
};

export const RISK_FLAGS = [
  'new_account',
  'name_mismatch',
  'closing_account',
  'shared_iban',
  'new_senders',
  'recent_reset',
  'recent_dispute',
  'alert',
] as const;
export type RiskFlag = (typeof RISK_FLAGS)[number];

export const RISK_FLAG_NAMES: Record<RiskFlag, Phrase> = {
  new_account: { en: 'Large sum from a new account', ar: 'مبلغ كبير من حساب جديد' },
  name_mismatch: { en: 'IBAN in another name', ar: 'الآيبان باسم آخر' },
  closing_account: {
    en: 'Closing account, with no name to compare',
    ar: 'حساب قيد الإغلاق بلا اسم يُقارَن',
  },
  shared_iban: { en: 'IBAN shared with another user', ar: 'الآيبان مشترك مع مستخدم آخر' },
  new_senders: { en: 'Money from new accounts', ar: 'أموال من حسابات جديدة' },
  recent_reset: { en: 'Recent PIN reset or new number', ar: 'إعادة تعيين رمز أو تغيير رقم مؤخرًا' },
  recent_dispute: { en: 'Recent dispute', ar: 'نزاع حديث' },
  alert: { en: 'Fraud alert', ar: 'تنبيه احتيال' },
};
