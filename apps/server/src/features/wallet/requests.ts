import {
  paymentRequestRoutes,
  REQUEST_LIFE_DAYS,
  type PaymentRequest,
} from '@lcs/contracts/api/paymentRequests';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { areBlocked, assertNotBlocked, findUser, notBlocked } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import {
  findReceipt,
  findRecipient,
  maskName,
  pay,
  transferPosting,
  walletsChanged,
} from '../../core/payments/public';
import { fromNow } from '../../platform/clock';
import { mapPage, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import type { PaymentRequestRow } from './tables';

function toRequest(
  row: PaymentRequestRow & { name: string },
  viewerId: string,
): WithDates<PaymentRequest> {
  const isMine = row.askerId === viewerId;
  // Otherwise asking for a dirham would reveal who owns any number.
  const name = isMine && row.status !== 'paid' ? maskName(row.name) : row.name;
  return { ...row, isMine, name };
}

function findRequest(
  db: Db,
  id: string,
  side: 'askerId' | 'payerId',
  userId: string,
): Promise<PaymentRequestRow> {
  return db
    .selectFrom('paymentRequests')
    .selectAll()
    .where('id', '=', id)
    .where(side, '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

/** Of a payment, a decline and a cancellation that race, one wins. */
async function closeRequest(
  { clock, bus }: Context,
  trx: Db,
  request: PaymentRequestRow,
  outcome: Pick<PaymentRequestRow, 'status'> & { transactionId?: string },
): Promise<void> {
  await trx
    .updateTable('paymentRequests')
    .set(outcome)
    .where('id', '=', request.id)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', clock.now())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('request_closed'));
  await bus.send(trx, walletsChanged(request.askerId, request.payerId));
}

function addAsking(context: Context): void {
  const { http, db, clock, bus } = context;

  http.handle(
    paymentRequestRoutes.create,
    async ({ viewer, body: { to, amount, note } }) => {
      const payer = await findRecipient(context, viewer.id, to);
      if (payer.isBlocked) throw new Refusal('blocked');
      const asker = await findUser(db, viewer.id);
      return db.transaction().execute(async (trx) => {
        const request = await trx
          .insertInto('paymentRequests')
          .values({
            id: newId(),
            askerId: asker.id,
            payerId: payer.id,
            amount,
            note: note || null,
            status: 'pending',
            createdAt: clock.now(),
            expiresAt: fromNow(clock, REQUEST_LIFE_DAYS * DAY_MS),
          })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirstOrThrow(() => new Refusal('request_waiting'));
        await notify(context, trx, {
          userId: payer.id,
          kind: 'payment_requested',
          params: { amount, name: asker.name, personId: asker.id },
          link: links.paymentRequests(),
        });
        await bus.send(trx, walletsChanged(asker.id, payer.id));
        return toRequest({ ...request, name: payer.name }, viewer.id);
      });
    },
    { limit: { max: 20, perSec: 3600 } },
  );

  http.handle(paymentRequestRoutes.cancel, async ({ viewer, params }) => {
    const request = await findRequest(db, params.id, 'askerId', viewer.id);
    await db
      .transaction()
      .execute((trx) => closeRequest(context, trx, request, { status: 'cancelled' }));
    return {};
  });
}

function addAnswering(context: Context): void {
  const { http, db } = context;

  http.handle(paymentRequestRoutes.pay, async (call) => {
    const { id } = await pay(context, call, async (payer) => {
      const request = await findRequest(db, call.params.id, 'payerId', payer.id);
      if (request.status !== 'pending') throw new Refusal('request_closed');
      await assertNotBlocked(db, payer.id, request.askerId);
      const recipient = { ...(await findUser(db, request.askerId)), isBlocked: false };
      return {
        ...transferPosting({
          ...request,
          sender: payer,
          recipient,
          typedPhone: null,
          isAskedFor: true,
        }),
        alongside: (trx, transaction) =>
          closeRequest(context, trx, request, { status: 'paid', transactionId: transaction.id }),
      };
    });
    return findReceipt(context, call.viewer.id, id);
  });

  http.handle(paymentRequestRoutes.decline, async ({ viewer, params }) => {
    const request = await findRequest(db, params.id, 'payerId', viewer.id);
    const name = maskName((await findUser(db, viewer.id)).name);
    await db.transaction().execute(async (trx) => {
      await closeRequest(context, trx, request, { status: 'declined' });
      if (await areBlocked(trx, viewer.id, request.askerId)) return;
      await notify(context, trx, {
        userId: request.askerId,
        kind: 'payment_request_declined_by',
        params: { amount: request.amount, name, personId: viewer.id },
        link: links.paymentRequests({ box: 'sent' }),
      });
    });
    return {};
  });
}

export function addPaymentRequests(context: Context): void {
  const { http, db, clock, tasks } = context;
  addAsking(context);
  addAnswering(context);

  http.handle(paymentRequestRoutes.list, async ({ viewer, query }) => {
    const isSent = query.box === 'sent';
    const requests = db
      .selectFrom('paymentRequests')
      .innerJoin('users', 'users.id', isSent ? 'payerId' : 'askerId')
      .selectAll('paymentRequests')
      .select('users.name')
      .where(isSent ? 'askerId' : 'payerId', '=', viewer.id)
      .where(notBlocked(viewer.id, 'users.id'));
    const page = await paginate(requests, query, 'paymentRequests.id');
    return mapPage(page, (row) => toRequest(row, viewer.id));
  });

  tasks.sweep('expire payment requests', 60, async () => {
    await db
      .updateTable('paymentRequests')
      .set({ status: 'expired' })
      .where('status', '=', 'pending')
      .where('expiresAt', '<=', clock.now())
      .execute();
  });
}
