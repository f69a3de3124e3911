import type { BankEntry } from '@lcs/contracts/api/books';

/** One movement at a bank. A partner's entries add up to its ledger account, negated. */
export interface EntryRow extends Pick<BankEntry, 'id' | 'kind' | 'day' | 'amount' | 'bankRef'> {
  partnerId: string | null;
  /** The way that its record moved money. A take-back keeps its credit's. */
  isCredit: boolean;
  refKey: string | null;
  recordId: string;
  userId: string | null;
  /** The statement line that shows it. */
  lineId: string | null;
  /** From before statements were kept. The day close adds these up, and does not list them. */
  isCarried: boolean;
  enteredBy: string | null;
  enteredDay: string;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    bankEntries: EntryRow;
  }
}
