import type { Strings } from '@lcs/client/translations';

export const risk = {
  identity: { en: 'Identity', ar: 'الهوية' },
  verified: { en: 'Verified', ar: 'موثّقة' },
  unverified: { en: 'Not verified', ar: 'غير موثّقة' },
  sharedIban: { en: 'Other users of this IBAN', ar: 'مستخدمون آخرون لهذا الآيبان' },
  cameIn: { en: 'Money in, over the last {{days}} days', ar: 'الوارد خلال آخر {{days}} يومًا' },
  nothingIn: {
    en: 'No money came in over the last {{days}} days.',
    ar: 'لم يرد أي مبلغ خلال آخر {{days}} يومًا.',
  },
  newAccount: { en: 'New account', ar: 'حساب جديد' },
  sources: {
    topUps: { en: 'Top-ups', ar: 'شحن' },
    transfers: { en: 'Transfers', ar: 'تحويلات' },
    gifts: { en: 'Gifts', ar: 'هدايا' },
    other: { en: 'Other', ar: 'أخرى' },
  },
} satisfies Strings;
