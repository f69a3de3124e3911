import type { Transaction } from '../api/wallet';
import type { Phrase } from './phrase';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from './transactions';

// What rows, receipts and statements print of a transaction, and so what a search finds it by.

const DIRECTED_NAMES: Partial<Record<Transaction['type'], Record<'in' | 'out', Phrase>>> = {
  transfer: {
    in: { en: 'Transfer received', ar: 'تحويل وارد' },
    out: { en: 'Transfer sent', ar: 'تحويل صادر' },
  },
  gift: {
    in: { en: 'Gift received', ar: 'هدية واردة' },
    out: { en: 'Gift sent', ar: 'هدية مرسلة' },
  },
};

export function kindName({ type, change }: Pick<Transaction, 'type' | 'change'>): Phrase {
  return DIRECTED_NAMES[type]?.[change > 0 ? 'in' : 'out'] ?? TRANSACTION_NAMES[type];
}

export const STANDING_NAMES = {
  ...TRANSACTION_STATUS_NAMES,
  returned: { en: 'Returned', ar: 'أُعيد كاملًا' },
  partly_returned: { en: 'Partly returned', ar: 'أُعيد جزء منه' },
} satisfies Record<string, Phrase>;
export type Standing = keyof typeof STANDING_NAMES;

/** A transaction's status, counting what has gone back of it since. */
export function standingOf({
  status,
  amount,
  returned,
}: Pick<Transaction, 'status' | 'amount' | 'returned'>): Standing {
  if (status !== 'done' || !returned) return status;
  return returned < amount ? 'partly_returned' : 'returned';
}

export const BALANCE_NAMES = {
  balance: { en: 'Main balance', ar: 'الرصيد الأساسي' },
  giftBalance: { en: 'Gift balance', ar: 'رصيد الهدايا' },
} satisfies Record<string, Phrase>;
