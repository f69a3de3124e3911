export interface TransferRow {
  /** Its transaction's id. */
  id: string;
  fromId: string;
  toId: string;
  /** For the sender's eyes only, and forgotten when either account is deleted. */
  typedPhone: string | null;
  /** The recipient named the amount, in a request or a code. */
  isAskedFor: boolean;
}

declare module '../../platform/database/tables' {
  interface Tables {
    transfers: TransferRow;
  }
}
