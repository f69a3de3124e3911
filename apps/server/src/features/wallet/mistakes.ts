import { isUndecided, mistakeRoutes, OBJECTION_HOURS } from '@lcs/contracts/api/mistakes';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { findUser } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { findReceipt, pay } from '../../core/payments/public';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { advanceCase, caseChanged, mayObject, reversalPosting } from './mistakeCases';
import type { MistakeRow } from './tables';

function findMistake(
  db: Db,
  transactionId: string,
  side: 'senderId' | 'recipientId',
  userId: string,
): Promise<MistakeRow> {
  return db
    .selectFrom('mistakes')
    .selectAll()
    .where('transactionId', '=', transactionId)
    .where(side, '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

function addReporting(context: Context): void {
  const { http, db, clock, bus } = context;

  http.handle(
    mistakeRoutes.report,
    async ({ viewer, params, body }) => {
      const { id, type, fromId, toId, amount } = await findReceipt(context, viewer.id, params.id);
      if (type !== 'transfer' || fromId !== viewer.id || !toId) throw new Refusal('forbidden');
      const { name } = await findUser(db, viewer.id);
      return db.transaction().execute(async (trx) => {
        const mistake = await trx
          .insertInto('mistakes')
          .values({
            id: newId(),
            transactionId: id,
            senderId: fromId,
            recipientId: toId,
            amount,
            kind: body.kind,
            explanation: body.explanation || null,
            status: 'open',
            objectUntil: fromNow(clock, OBJECTION_HOURS * HOUR_MS),
            createdAt: clock.now(),
          })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirstOrThrow(() => new Refusal('transfer_reported'));
        await notify(context, trx, {
          userId: toId,
          kind: 'mistake_reported',
          params: { amount, name, personId: fromId, until: mistake.objectUntil.toISOString() },
          link: links.receipt(id),
        });
        await bus.send(trx, caseChanged(mistake));
        return mistake;
      });
    },
    { limit: { max: 10, perSec: 3600 } },
  );

  http.handle(mistakeRoutes.withdraw, async ({ viewer, params }) => {
    const { id } = await findMistake(db, params.id, 'senderId', viewer.id);
    return db.transaction().execute((trx) =>
      advanceCase(context, trx, id, {
        to: { status: 'cancelled' },
        tell: { recipientId: 'mistake_withdrawn' },
      }),
    );
  });
}

function addAnswering(context: Context): void {
  const { http, db, clock } = context;

  http.handle(mistakeRoutes.object, async ({ viewer, params, body }) => {
    const mistake = await findMistake(db, params.id, 'recipientId', viewer.id);
    if (mistake.status === 'open' && !mayObject(clock, mistake))
      throw new Refusal('objection_late');
    return db.transaction().execute((trx) =>
      advanceCase(context, trx, mistake.id, {
        from: ['open'],
        to: { status: 'contested', objection: body.reason },
        tell: { senderId: 'mistake_contested' },
      }),
    );
  });

  http.handle(mistakeRoutes.giveBack, async (call) => {
    const { id } = await pay(
      context,
      call,
      async (payer) => {
        const mistake = await findMistake(db, call.params.id, 'recipientId', payer.id);
        if (!isUndecided(mistake)) throw new Refusal('conflict');
        return {
          ...reversalPosting(mistake),
          async alongside(trx, reversal) {
            await advanceCase(context, trx, mistake.id, {
              to: { status: 'returned', reversalId: reversal.id },
              tell: { senderId: 'mistake_refunded' },
            });
          },
        };
      },
      // It can only go back where it came from, and may be more than the recipient's own limit.
      { isOutsideLimit: true },
    );
    return findReceipt(context, call.viewer.id, id);
  });
}

export function addMistakes(context: Context): void {
  const { http, db, clock } = context;
  addReporting(context);
  addAnswering(context);

  http.handle(mistakeRoutes.find, async ({ viewer, params }) => {
    const mistake = await db
      .selectFrom('mistakes')
      .selectAll()
      .where('transactionId', '=', params.id)
      .where((eb) => eb('senderId', '=', viewer.id).or('recipientId', '=', viewer.id))
      .executeTakeFirst();
    return {
      mistake: mistake ?? null,
      mayObject: mistake?.recipientId === viewer.id && mayObject(clock, mistake),
    };
  });
}
