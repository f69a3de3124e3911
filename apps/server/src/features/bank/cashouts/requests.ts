import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { links } from '@lcs/contracts/links';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { cashOutTerms } from '@lcs/contracts/rules/funding';
import type { Context } from '../../../context';
import { findUser, type UserRow } from '../../../core/identity/public';
import { pay } from '../../../core/payments/public';
import { account } from '../../../ledger/accounts';
import { move, type Posting } from '../../../ledger/posting';
import { mapPage, paginate } from '../../../platform/database/queries';
import { newRow } from '../../../platform/effects';
import { newId } from '../../../platform/ids';
import { cashOutSignals, refundCashOut, sourceAccount } from './lifecycle';
import { forOwner, type OwnCashOut } from './pickup';
import { saveIban } from './savedIbans';
import type { CashOutRow } from './tables';

type Request = BodyOf<typeof cashOutRoutes.request>;

const REQUEST_LIMIT = { max: 60, perSec: 3600 };

function bankAccountOf(
  owner: UserRow,
  request: Request,
): { iban: string; accountName: string } | undefined {
  const { method, iban, accountName = owner.name } = request;
  if (method !== 'bank' || !iban) return undefined;
  // A closing account has already lost its name.
  if (!accountName) throw invalid('accountName', 'required');
  return { iban, accountName };
}

function holdPosting(owner: UserRow, request: Request): Posting {
  const { amount, method, source } = request;
  const { minimum, mayUseBalance } = cashOutTerms(owner);
  if (source === 'balance' && !mayUseBalance) throw new Refusal('balance_needs_verification');
  if (amount < minimum) throw new Refusal('below_minimum', { minimum });

  const bankAccount = bankAccountOf(owner, request);
  const id = newId();
  const cashOut = { id, userId: owner.id, amount, method, source, ...bankAccount };
  return {
    id,
    type: 'cashout',
    amount,
    link: links.cashOut(id),
    legs: move(amount, sourceAccount(cashOut), account.heldCashOuts),
    effects: ({ ref, createdAt }) => [
      newRow('cashouts', { ...cashOut, ref, createdAt, status: 'requested' }),
      ...cashOutSignals(cashOut),
    ],
    alongside:
      bankAccount && request.saveIban
        ? (trx) => saveIban(trx, owner.id, { id, ...bankAccount })
        : undefined,
  };
}

export function addCashOutRequests(context: Context): void {
  const { http, db } = context;
  const cashOuts = db.selectFrom('cashouts').selectAll();
  const withCode = (row: CashOutRow): OwnCashOut => forOwner(context, row);
  const findOwn = (userId: string, id: string): Promise<OwnCashOut> =>
    cashOuts
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(notFound)
      .then(withCode);

  http.handle(
    cashOutRoutes.request,
    async (call) => {
      const { id } = await pay(context, call, async (payer) =>
        holdPosting(await findUser(db, payer.id), call.body),
      );
      return findOwn(call.viewer.id, id);
    },
    { limit: REQUEST_LIMIT },
  );

  http.handle(cashOutRoutes.list, async ({ viewer, query }) =>
    mapPage(await paginate(cashOuts.where('userId', '=', viewer.id), query), withCode),
  );

  http.handle(cashOutRoutes.one, ({ viewer, params }) => findOwn(viewer.id, params.id));

  http.handle(cashOutRoutes.cancel, async ({ viewer, params }) => {
    const seen = await findOwn(viewer.id, params.id);
    if (seen.status !== 'requested') throw new Refusal('conflict');
    await refundCashOut(context, seen, { status: 'cancelled' });
    return findOwn(viewer.id, params.id);
  });
}
