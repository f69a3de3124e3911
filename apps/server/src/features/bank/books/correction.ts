import type { Fact } from '@lcs/contracts/api/staff';
import type { Correction, CorrectionKind } from '@lcs/contracts/api/books';
import type { Context } from '../../../context';
import type { ApprovalKind } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';

export interface Prepared<Details> {
  targetId: string;
  subjectIds: string[];
  details: Details;
  facts: Fact[];
}

/** One kind of correction: what the first operator's request comes to, and how it is carried out. */
export interface Corrector<Kind extends CorrectionKind, Details> extends ApprovalKind<Details> {
  prepare(
    context: Context,
    trx: Db,
    request: Extract<Correction, { kind: Kind }>,
    operatorId: string,
  ): Promise<Prepared<Details>>;
}
