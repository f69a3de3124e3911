import type { Fact } from '@lcs/contracts/api/staff';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { account } from '../../../ledger/accounts';
import type { Db } from '../../../platform/database/tables';
import { postApproved, type Arrival } from '../byHand';
import { fact } from '../facts';
import { claimBankRef, postMovement, type Movement } from '../movement';
import { findPartner } from '../partners/records';
import { findCustomer } from '../slips';
import { depositCredit } from '../topups/credit';
import type { Corrector, Prepared } from './correction';
import { unrecordedOpening } from './statementBalance';

// Corrections that record what happened at a bank and has no other record.

/** The amount is negative when money left the bank. */
async function prepareEntry(
  trx: Db,
  { amount, bankRef, partnerId }: Required<Arrival>,
  ...more: Fact[]
): Promise<Prepared<Arrival>> {
  const refKey = bankRefKey(bankRef);
  const partner = await findPartner(trx, partnerId);
  await claimBankRef(trx, bankRef, amount > 0, refKey);
  const details = { amount, bankRef, partnerId, refKey };
  const figures = [fact.amount('amount', Math.abs(amount)), fact.text('bankRef', bankRef)];
  return {
    targetId: refKey,
    subjectIds: [],
    details,
    facts: [...more, fact.partner(partner), ...figures],
  };
}

export const deposit: Corrector<'deposit', Arrival & { userId: string }> = {
  name: 'correction.deposit',
  title: { en: 'Credit a deposit that has no request', ar: 'إضافة إيداع بلا طلب' },
  desk: 'finance',
  async prepare(_context, trx, request) {
    const user = await findCustomer(trx, request.to);
    const entry = await prepareEntry(trx, request, fact.person('customer', user));
    return { ...entry, subjectIds: [user.id], details: { ...entry.details, userId: user.id } };
  },
  carryOut: (context, approved) =>
    postApproved(
      context,
      depositCredit(context, approved.details, approved.details),
      approved.details,
      approved,
    ),
};

export const charge: Corrector<'charge', Arrival> = {
  name: 'correction.charge',
  title: { en: 'Record a bank charge', ar: 'قيد عمولة مصرفية' },
  desk: 'finance',
  prepare: (_context, trx, request) => prepareEntry(trx, { ...request, amount: -request.amount }),
  carryOut(context, approved) {
    const { amount } = approved.details;
    const movement: Movement = {
      legs: [[account.ownMoney, amount]],
      entries: [{ kind: 'charge', amount }],
    };
    return postApproved(context, movement, approved.details, approved);
  },
};

/** Charges that the service's own money does not cover come out of revenue first. */
async function revenueTerms(db: Db): Promise<{ available: number; charges: number }> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'balance'])
    .where('id', 'in', [account.revenue, account.ownMoney])
    .execute();
  const balanceOf = (id: string): number => accounts.find((row) => row.id === id)?.balance ?? 0;
  const charges = Math.max(0, -balanceOf(account.ownMoney));
  return { available: Math.max(0, balanceOf(account.revenue) - charges), charges };
}

export const revenue: Corrector<'revenue', Arrival> = {
  name: 'correction.revenue',
  title: { en: 'Withdraw revenue', ar: 'سحب من الإيرادات' },
  desk: 'finance',
  async prepare(_context, trx, request) {
    const { available } = await revenueTerms(trx);
    if (request.amount > available) throw new Refusal('revenue_short', { available });
    return prepareEntry(trx, { ...request, amount: -request.amount });
  },
  async carryOut(context, approved) {
    const { amount } = approved.details;
    const { available, charges } = await revenueTerms(context.db);
    const movement: Movement = {
      legs: [
        [account.revenue, amount - charges],
        [account.ownMoney, charges],
      ],
      entries: [{ kind: 'revenue', amount }],
    };
    await postApproved(context, movement, approved.details, approved).catch((error: unknown) => {
      throw isRefusal(error, 'insufficient_balance')
        ? new Refusal('revenue_short', { available })
        : error;
    });
  },
};

export const opening: Corrector<'opening', { amount: number; customersPart: number; day: string }> =
  {
    name: 'correction.opening',
    title: { en: "Record a bank's opening balance", ar: 'قيد الرصيد الافتتاحي لمصرف' },
    desk: 'finance',
    async prepare(_context, trx, { partnerId, amount: customersPart }) {
      const partner = await findPartner(trx, partnerId);
      const unrecorded = await unrecordedOpening(trx, partnerId);
      if (!unrecorded?.amount) throw new Refusal('conflict');
      if (customersPart > Math.max(0, unrecorded.amount)) throw invalid('amount', 'amount_too_big');
      return {
        targetId: partnerId,
        subjectIds: [],
        details: { ...unrecorded, customersPart },
        facts: [
          fact.partner(partner),
          fact.amount('opening', unrecorded.amount),
          fact.amount('customersPart', customersPart),
          fact.amount('ownMoney', unrecorded.amount - customersPart),
        ],
      };
    },
    carryOut(context, { targetId: partnerId, details: { amount, customersPart, day }, record }) {
      const entry = { kind: 'opening', day, isCarried: true } as const;
      const movement: Movement = {
        legs: [
          [account.bank, customersPart],
          [account.ownMoney, amount - customersPart],
        ],
        entries: [
          { ...entry, amount },
          ...(customersPart > 0 ? [{ ...entry, amount: -customersPart, partnerId: null }] : []),
        ],
      };
      return postMovement(
        context,
        movement,
        { partnerId },
        {
          async before(trx) {
            await record(trx);
            if ((await unrecordedOpening(trx, partnerId))?.amount !== amount)
              throw new Refusal('conflict');
          },
        },
      );
    },
  };
