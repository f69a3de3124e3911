import type { Statement, StatementLine } from '@lcs/contracts/api/statements';
import type { Generated, Selectable } from 'kysely';

export interface StatementRow extends Omit<Statement, 'partnerName' | 'importer' | 'createdAt'> {
  sha256: string;
  importedBy: string;
  createdAt: Date;
}

/** What accounts for a line. */
export type Match =
  | { kind: 'topup'; id: string }
  | { kind: 'customer' | 'float'; userId: string }
  | { kind: 'bounce'; id: string }
  | { kind: 'own_money' | 'repeat' }
  /** Records that were entered by hand and that it confirms, and cash-outs that it pays. */
  | { kind: 'records'; entered: string[]; cashOuts: string[] };

interface LinesTable extends Pick<
  StatementLine,
  'id' | 'statementId' | 'line' | 'day' | 'bankRef' | 'description' | 'amount' | 'outcome' | 'hint'
> {
  partnerId: string;
  refKey: string;
  balance: number | null;
  /** A line stays `read` until its statement is approved, and for good if it is a repeat. */
  stage: 'read' | 'planned' | 'posted';
  match: Match | null;
  /** Our references in its text, which tell apart lines that have none of the bank's. */
  quoted: string;
  payeeId: string | null;
  unassigned: Generated<number>;
  /** How far entries by hand go beyond it. */
  excess: Generated<number>;
}

export type LineRow = Selectable<LinesTable>;

declare module '../../../platform/database/tables' {
  interface Tables {
    bankStatements: StatementRow;
    bankLines: LinesTable;
  }
}
