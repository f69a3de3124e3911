import {
  ambulanceRoutes,
  isAwaited,
  isOpenRequest,
  OPEN_AMBULANCE_STATUSES,
} from '@lcs/contracts/api/ambulance';
import { links } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { Refusal } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { audit, auditRead } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { emergencyNumbers, ended, lockRequest, save } from './requests';
import type { RequestRow } from './tables';

type Status = RequestRow['status'];

const STAGES: Status[] = [...OPEN_AMBULANCE_STATUSES, 'closed'];

function cases(db: Db, isOnBoard: boolean) {
  const phone = sql<string | null>`coalesce(users.phone, case when is_on_board then r.phone end)`;
  return db
    .selectFrom('ambulanceRequests as r')
    .innerJoin('users', 'users.id', 'userId')
    .select(['r.id', 'userId', 'name', 'lat', 'lng', 'accuracyM', 'address', 'note', 'r.status'])
    .select(['endedFrom', 'endedAt', 'calledAgainAt', 'r.createdAt', phone.as('phone')])
    .where('isOnBoard', '=', sql.lit(isOnBoard));
}

function advanced(context: Context, row: RequestRow, status: Status): RequestRow {
  if (!isOpenRequest(row)) throw new Refusal('closed');
  // Refusing a repeat keeps two operators from each sending an ambulance.
  if (STAGES.indexOf(status) <= STAGES.indexOf(row.status)) throw new Refusal('conflict');
  return status === 'closed' ? ended(context, row, status) : { ...row, status };
}

/** The step is named, so that a second click or a colleague's does not take back two. */
function takenBack(row: RequestRow, step: Status): RequestRow {
  const status = step === 'closed' ? row.endedFrom : STAGES[STAGES.indexOf(step) - 1];
  if (row.status !== step || !status) throw new Refusal('conflict');
  return { ...row, status, endedFrom: null, endedAt: null, isOnBoard: true };
}

function acknowledged(row: RequestRow): RequestRow {
  if (row.status !== 'cancelled' || !row.isOnBoard) throw new Refusal('conflict');
  return { ...row, isOnBoard: false };
}

/** The caller hears of every change in whether help is coming. */
function noticeOf(before: RequestRow, { status }: RequestRow): NoticeKind | undefined {
  if (status === 'sent') return 'ambulance_waiting';
  if (status === 'dispatched') return 'ambulance_dispatched';
  return status === 'closed' && isAwaited(before) ? 'ambulance_not_coming' : undefined;
}

export function addDispatch(context: Context): void {
  const { http, db, clock } = context;

  const act = (
    deed: { operatorId: string; action: string; targetId: string },
    change: (row: RequestRow) => RequestRow,
  ): Promise<RequestRow> =>
    db.transaction().execute(async (trx) => {
      const before = await lockRequest(trx, { id: deed.targetId });
      const after = change(before);
      const { userId } = after;
      await audit(clock, trx, { ...deed, subjectIds: [userId] });
      const kind = noticeOf(before, after);
      const params = { number: emergencyNumbers(context)[0] ?? '' };
      if (kind) await notify(context, trx, { userId, kind, params, link: links.ambulance() });
      return save(context, trx, after);
    });

  http.handle(ambulanceRoutes.board, ({ query }) =>
    paginate(cases(db, true), query, 'r.id', 'asc'),
  );
  http.handle(ambulanceRoutes.ended, async ({ viewer, query }) => {
    await auditRead(context, { operatorId: viewer.id, action: 'lookup.calls', targetId: 'calls' });
    return paginate(cases(db, false), query, 'r.id');
  });

  http.handle(ambulanceRoutes.advance, ({ viewer, params, body: { status } }) =>
    act({ operatorId: viewer.id, action: `ambulance.${status}`, targetId: params.id }, (row) =>
      advanced(context, row, status),
    ),
  );
  http.handle(ambulanceRoutes.takeBack, ({ viewer, params, body: { status } }) =>
    act({ operatorId: viewer.id, action: 'ambulance.take_back', targetId: params.id }, (row) =>
      takenBack(row, status),
    ),
  );
  http.handle(ambulanceRoutes.acknowledge, ({ viewer, params }) =>
    act(
      { operatorId: viewer.id, action: 'ambulance.acknowledge', targetId: params.id },
      acknowledged,
    ),
  );
}
