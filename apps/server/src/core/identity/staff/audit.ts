import { Refusal } from '@lcs/contracts/refusal';
import type { Clock } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';

export interface StaffAction {
  operatorId: string;
  /** Such as `cashout.reject`. */
  action: string;
  targetId: string;
  /** Whose case it is. No operator decides their own. */
  subjectIds?: (string | null)[];
  details?: Record<string, unknown>;
}

/** Every staff action calls this inside its own transaction, so neither exists without the other. */
export async function audit(
  clock: Clock,
  trx: Db,
  { subjectIds, ...entry }: StaffAction,
): Promise<void> {
  if (subjectIds?.includes(entry.operatorId)) throw new Refusal('own_case');
  await trx
    .insertInto('auditLog')
    .values({ id: newId(), ...entry, createdAt: clock.now() })
    .execute();
}
