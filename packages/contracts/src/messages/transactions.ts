import type { Transaction, TransactionType } from '../api/wallet';
import type { Phrase } from './phrase';

export const TRANSACTION_NAMES = {
  topup: { en: 'Top-up', ar: 'شحن الرصيد' },
  transfer: { en: 'Transfer', ar: 'تحويل' },
  share_buy: { en: 'Share purchase', ar: 'شراء أسهم' },
  share_release: { en: 'Project funding', ar: 'تمويل مشروع' },
  share_refund: { en: 'Share refund', ar: 'استرداد قيمة أسهم' },
  gift: { en: 'Gift', ar: 'هدية' },
  cashout: { en: 'Cash-out', ar: 'سحب' },
  reversal: { en: 'Money returned', ar: 'مبلغ مُعاد' },
} satisfies Record<TransactionType, Phrase>;

export const TRANSACTION_STATUS_NAMES = {
  pending: { en: 'Pending', ar: 'قيد الانتظار' },
  done: { en: 'Done', ar: 'تمّت' },
  failed: { en: 'Refunded', ar: 'أُعيد المبلغ' },
} satisfies Record<Transaction['status'], Phrase>;
