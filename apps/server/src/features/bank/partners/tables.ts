import type { StatementFormat } from '@lcs/contracts/api/statements';
import type { Partner } from '@lcs/contracts/api/topups';
import type { Generated, Selectable } from 'kysely';

interface PartnersTable extends Omit<Partner, 'hasAgent'> {
  /** `chosenOver` is what the headings suggested when staff chose `columns`. */
  statementFormat: Generated<StatementFormat & { chosenOver?: StatementFormat['columns'] }>;
  /** Until a second operator has approved it once, users do not see it. */
  isApproved: Generated<boolean>;
  removedAt: Date | null;
}

export type PartnerRow = Selectable<PartnersTable>;

declare module '../../../platform/database/tables' {
  interface Tables {
    partners: PartnersTable;
  }
}
