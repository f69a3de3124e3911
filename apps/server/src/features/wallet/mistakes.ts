import { AUTOMATIC_HOLDS, mistakeRoutes, OBJECTION_HOURS } from '@lcs/contracts/api/mistakes';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { notify } from '../../core/notices/public';
import { findReceipt, type Receipt } from '../../core/payments/public';
import { lockWallet } from '../../ledger/locks';
import { findReturnables } from '../../ledger/returns';
import { fromNow } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import {
  advanceCase,
  announceCase,
  cases,
  findCase,
  holdCase,
  liftEndedHolds,
  mayObject,
  withCaseLocked,
  type Case,
} from './mistakeCases';
import type { MistakeRow } from './tables';

const HOLD_SWEEP_SEC = 60;

function findOwnCase(
  db: Db,
  transactionId: string,
  side: 'senderId' | 'recipientId',
  userId: string,
): Promise<Case> {
  return cases(db)
    .where('transactionId', '=', transactionId)
    .where(side, '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

/** A hold needs no one's word but the sender's, so it must not be a way to take back a fair payment. */
async function deservesHold(
  { clock }: Context,
  trx: Db,
  { transactionId, senderId }: MistakeRow,
  sentAt: Date,
): Promise<boolean> {
  const { withinHours, max, perDays } = AUTOMATIC_HOLDS;
  if (sentAt < fromNow(clock, -withinHours * HOUR_MS)) return false;
  const transfer = trx.selectFrom('transfers').select('isAskedFor').where('id', '=', transactionId);
  if ((await transfer.executeTakeFirst())?.isAskedFor) return false;
  await lockName(trx, `holds:${senderId}`);
  const earlier = await trx
    .selectFrom('mistakes')
    .select('id')
    .where((eb) => eb.and({ senderId, wasHeldBySender: true }))
    .where('createdAt', '>', fromNow(clock, -perDays * DAY_MS))
    .execute();
  return earlier.length < max;
}

async function openCase(
  context: Context,
  trx: Db,
  { id: transactionId, amount, createdAt: sentAt }: Receipt,
  parties: Pick<MistakeRow, 'senderId' | 'recipientId'>,
  { kind, explanation }: BodyOf<typeof mistakeRoutes.report>,
): Promise<Case> {
  const { clock } = context;
  await lockWallet(trx, parties.recipientId);
  const remaining =
    (await findReturnables(trx, [transactionId])).get(transactionId)?.remaining ?? 0;
  const mistake = await trx
    .insertInto('mistakes')
    .values({
      ...parties,
      id: newId(),
      transactionId,
      amount,
      returned: amount - remaining,
      kind,
      explanation: explanation || null,
      status: 'open',
      wasHeldBySender: false,
      objectUntil: fromNow(clock, OBJECTION_HOURS * HOUR_MS),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('transfer_reported'));
  if (remaining === 0) throw new Refusal('transfer_returned');

  if (await deservesHold(context, trx, mistake, sentAt)) {
    await holdCase(context, trx, mistake);
    await advanceCase(context, trx, mistake.id, { to: { wasHeldBySender: true } });
  }
  // It names nobody, since it is the service that speaks, across a block too.
  await notify(context, trx, {
    userId: mistake.recipientId,
    kind: 'mistake_reported',
    params: { amount, until: mistake.objectUntil.toISOString() },
    link: links.receipt(transactionId),
  });
  await announceCase(context, trx, mistake);
  return findCase(trx, mistake.id);
}

export function addMistakes(context: Context): void {
  const { http, db, clock, tasks } = context;
  tasks.sweep('lift ended holds', HOLD_SWEEP_SEC, () => liftEndedHolds(context));

  http.handle(
    mistakeRoutes.report,
    async ({ viewer, params, body }) => {
      const transfer = await findReceipt(context, viewer.id, params.id);
      const { type, fromId, toId } = transfer;
      if (type !== 'transfer' || fromId !== viewer.id || !toId) throw new Refusal('forbidden');
      const parties = { senderId: fromId, recipientId: toId };
      return db.transaction().execute((trx) => openCase(context, trx, transfer, parties, body));
    },
    { limit: { max: 10, perSec: 3600 } },
  );

  http.handle(mistakeRoutes.withdraw, async ({ viewer, params }) =>
    withCaseLocked(
      context,
      await findOwnCase(db, params.id, 'senderId', viewer.id),
      (trx, { id }) =>
        advanceCase(context, trx, id, {
          to: { status: 'cancelled' },
          tell: { recipientId: 'mistake_withdrawn' },
        }),
    ),
  );

  http.handle(mistakeRoutes.object, async ({ viewer, params, body }) => {
    const mistake = await findOwnCase(db, params.id, 'recipientId', viewer.id);
    if (mistake.status === 'open' && !mayObject(clock, mistake))
      throw new Refusal('objection_late');
    return withCaseLocked(context, mistake, (trx) =>
      advanceCase(context, trx, mistake.id, {
        from: ['open'],
        to: { status: 'contested', objection: body.reason },
        tell: { senderId: 'mistake_contested' },
      }),
    );
  });

  http.handle(mistakeRoutes.find, async ({ viewer, params }) => {
    const mistake = await cases(db)
      .where('transactionId', '=', params.id)
      .where((eb) => eb('senderId', '=', viewer.id).or('recipientId', '=', viewer.id))
      .executeTakeFirst();
    return {
      mistake: mistake ?? null,
      mayObject: mistake?.recipientId === viewer.id && mayObject(clock, mistake),
    };
  });
}
