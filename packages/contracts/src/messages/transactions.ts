import type { Phrase } from './phrase';

/** What a wallet's history can hold. */
export const WALLET_TRANSACTION_TYPES = [
  'topup',
  'transfer',
  'share_buy',
  'share_release',
  'share_refund',
  'gift',
  'cashout',
  'reversal',
  'correction',
] as const;
export const TRANSACTION_TYPES = [...WALLET_TRANSACTION_TYPES, 'float', 'pickup', 'bank'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_NAMES = {
  topup: { en: 'Top-up', ar: 'شحن الرصيد' },
  transfer: { en: 'Transfer', ar: 'تحويل' },
  share_buy: { en: 'Share purchase', ar: 'شراء أسهم' },
  share_release: { en: 'Project funding', ar: 'تمويل مشروع' },
  share_refund: { en: 'Share refund', ar: 'استرداد قيمة أسهم' },
  gift: { en: 'Gift', ar: 'هدية' },
  cashout: { en: 'Cash-out', ar: 'سحب' },
  reversal: { en: 'Money returned', ar: 'مبلغ مُعاد' },
  correction: { en: 'Correction', ar: 'تصحيح' },
  float: { en: "Agent's float", ar: 'عهدة وكيل' },
  pickup: { en: 'Cash pickup', ar: 'استلام نقدي' },
  bank: { en: 'Bank entry', ar: 'قيد مصرفي' },
} satisfies Record<TransactionType, Phrase>;

export const TRANSACTION_STATUS_NAMES = {
  pending: { en: 'Pending', ar: 'قيد الانتظار' },
  done: { en: 'Done', ar: 'تمّت' },
  failed: { en: 'Refunded', ar: 'أُعيد المبلغ' },
} satisfies Record<string, Phrase>;
