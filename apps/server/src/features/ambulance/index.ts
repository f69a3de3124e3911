import {
  ambulanceRoutes,
  ambulanceUpdated,
  BUNDLED_EMERGENCY_NUMBERS,
  isOpenRequest,
  OPEN_AMBULANCE_STATUSES,
} from '@lcs/contracts/api/ambulance';
import { links } from '@lcs/contracts/links';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { assertInLibya } from '@lcs/contracts/rules/border';
import { sql, type Selectable, type SqlBool, type Updateable } from 'kysely';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { lockName, paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh, toUser } from '../../platform/realtime/frames';

type Row = Selectable<Tables['ambulanceRequests']>;
type Change = Updateable<Tables['ambulanceRequests']>;

const IS_OPEN = sql<SqlBool>`ambulance_requests.status in ('sent', 'dispatched', 'arrived')`;
const STAGES: Row['status'][] = [...OPEN_AMBULANCE_STATUSES, 'closed'];

function checked({ lat, lng, ...words }: BodyOf<typeof ambulanceRoutes.request>): Change {
  if (lat === undefined || lng === undefined) return words;
  assertInLibya('lat', { lat, lng });
  return { lat, lng, ...words };
}

async function lockOpen(trx: Db, match: { id: string; userId?: string }): Promise<Row> {
  const row = await trx
    .selectFrom('ambulanceRequests')
    .selectAll()
    .where((eb) => eb.and(match))
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (!isOpenRequest(row)) throw new Refusal('closed');
  return row;
}

async function save({ bus }: Context, trx: Db, row: Row, change: Change): Promise<Row> {
  const next = { ...row, ...change };
  await trx
    .insertInto('ambulanceRequests')
    .values(next)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(next))
    .execute();
  await bus.send(trx, [
    toUser(row.userId, ambulanceUpdated, next),
    staffRefresh(ambulanceRoutes.board),
  ]);
  return next;
}

/** Free, and never refused for a wallet's state, a suspension or a rate limit. */
function addCalls(context: Context): void {
  const { http, db, clock, config } = context;
  const changeMine = (id: string, userId: string, change: Change): Promise<Row> =>
    db
      .transaction()
      .execute(async (trx) => save(context, trx, await lockOpen(trx, { id, userId }), change));

  http.handle(ambulanceRoutes.numbers, () =>
    Promise.resolve({ numbers: config.emergencyNumbers ?? BUNDLED_EMERGENCY_NUMBERS }),
  );

  http.handle(ambulanceRoutes.request, ({ viewer: { id: userId, isLocked }, body }) => {
    const details = checked(body);
    if (details.lat === undefined && !details.address) throw invalid('address', 'required');
    return db.transaction().execute(async (trx) => {
      await lockName(trx, `ambulance:${userId}`);
      const open = await trx
        .selectFrom('ambulanceRequests')
        .selectAll()
        .where('userId', '=', userId)
        .where(IS_OPEN)
        .forUpdate()
        .executeTakeFirst();
      const fresh: Row = {
        id: newId(),
        userId,
        lat: null,
        lng: null,
        address: null,
        note: '',
        status: 'sent',
        createdAt: clock.now(),
      };
      const row = open ?? fresh;
      // Asking again with the note left empty must not wipe what the dispatcher has.
      const saved = await save(context, trx, row, { ...details, note: details.note || row.note });
      // A locked session is told only what it said itself.
      return isLocked ? { ...fresh, ...details, id: saved.id, status: saved.status } : saved;
    });
  });

  http.handle(ambulanceRoutes.list, ({ viewer, query }) =>
    paginate(db.selectFrom('ambulanceRequests').selectAll().where('userId', '=', viewer.id), query),
  );
  http.handle(ambulanceRoutes.amend, ({ viewer, params, body }) =>
    changeMine(params.id, viewer.id, checked(body)),
  );
  http.handle(ambulanceRoutes.cancel, ({ viewer, params }) =>
    changeMine(params.id, viewer.id, { status: 'cancelled' }),
  );
}

function addDispatch(context: Context): void {
  const { http, db, clock } = context;

  http.handle(ambulanceRoutes.board, ({ query }) => {
    const open = db
      .selectFrom('ambulanceRequests')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('ambulanceRequests')
      .select(['name', 'phone'])
      .where(IS_OPEN);
    return paginate(open, query, 'ambulanceRequests.id', 'asc');
  });

  http.handle(ambulanceRoutes.advance, ({ viewer, params, body: { status } }) =>
    db.transaction().execute(async (trx) => {
      const row = await lockOpen(trx, params);
      // Refusing a repeat keeps two operators from each sending an ambulance.
      if (STAGES.indexOf(status) <= STAGES.indexOf(row.status)) throw new Refusal('conflict');
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: `ambulance.${status}`,
        targetId: row.id,
        subjectIds: [row.userId],
      });
      if (status === 'dispatched')
        await notify(context, trx, {
          userId: row.userId,
          kind: 'ambulance_dispatched',
          link: links.ambulance(),
        });
      return save(context, trx, row, { status });
    }),
  );
}

export function ambulance(context: Context): void {
  context.hub.describe(ambulanceUpdated);
  addCalls(context);
  addDispatch(context);
  context.personalData.push({
    section: 'ambulance',
    tables: { ambulanceRequests: 'erased' },
    export: (db, userId) =>
      db.selectFrom('ambulanceRequests').selectAll().where('userId', '=', userId).execute(),
    erase: async (trx, userId) =>
      void (await trx.deleteFrom('ambulanceRequests').where('userId', '=', userId).execute()),
  });
}
