import { Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { fromNow, type Clock } from '../../../platform/clock';
import { asJson } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';

/** An open page reads itself again and again. The same read is logged once in this time. */
const SAME_READ_MS = 10 * MINUTE_MS;

export interface StaffAction {
  operatorId: string;
  /** Such as `cashout.reject`. Name it in the contracts' `audit` folder. */
  action: string;
  targetId: string;
  /** Whose case it is. It joins their timelines, and no operator decides their own. */
  subjectIds?: (string | null)[];
  details?: Record<string, unknown>;
}

function subjectsOf({ subjectIds = [], details }: StaffAction): string[] {
  const named = typeof details?.userId === 'string' ? details.userId : null;
  return uniq(compact([...subjectIds, named])).sort();
}

async function append(clock: Clock, db: Db, entry: StaffAction, isRead: boolean): Promise<void> {
  const { operatorId, action, targetId, details } = entry;
  const row = { id: newId(), operatorId, action, targetId, details, isRead };
  await db
    .with('entry', (log) => log.insertInto('auditLog').values({ ...row, createdAt: clock.now() }))
    .insertInto('auditSubjects')
    .columns(['userId', 'entryId'])
    .expression(sql`select unnest(${subjectsOf(entry)}::uuid[]), ${row.id}::uuid`)
    .execute();
}

/** Every staff action calls this inside its own transaction, so neither exists without the other. */
export async function audit(clock: Clock, trx: Db, entry: StaffAction): Promise<void> {
  if (entry.subjectIds?.includes(entry.operatorId)) throw new Refusal('own_case');
  await append(clock, trx, entry, false);
}

/** Call it before answering a search for people, or showing their file, history or documents. */
export async function auditRead(
  { clock, db }: Pick<Context, 'clock' | 'db'>,
  entry: StaffAction,
): Promise<void> {
  const { operatorId, action, targetId, details = {} } = entry;
  const logged = await db
    .selectFrom('auditLog')
    .select('id')
    .where((eb) => eb.and({ operatorId, action, targetId }))
    .where('createdAt', '>', fromNow(clock, -SAME_READ_MS))
    .where('details', '=', asJson(details))
    .where(
      sql<boolean>`array(select user_id from audit_subjects where entry_id = audit_log.id
        order by user_id) = ${subjectsOf(entry)}::uuid[]`,
    )
    .limit(1)
    .executeTakeFirst();
  if (!logged) await append(clock, db, entry, true);
}
