import { formatWhen } from '@lcs/client/format';
import { WALLET_SOURCES, type CashOut } from '@lcs/contracts/api/cashouts';
import { accountName, iban } from '@lcs/contracts/api/fundingFields';
import type { Wallet } from '@lcs/contracts/api/security';
import { typedAmount } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { cleanIban, formatIban, IBAN_COUNTRY } from '@lcs/contracts/rules/iban';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { TimelineStep } from '../../components/common/Timeline';
import { doneStep } from '../../components/money/funding.model';
import { leftToday } from '../../components/money/spending.model';

type Source = (typeof WALLET_SOURCES)[number];
type Balances = Record<Source, number>;

const shared = { amount: typedAmount, source: z.enum(WALLET_SOURCES) };

export const cashOutForm = z.discriminatedUnion('method', [
  z.object({ ...shared, method: z.literal('cash') }),
  z.object({ ...shared, method: z.literal('bank'), iban, accountName, saveIban: z.boolean() }),
]);

/** Groups an IBAN as it is typed, and adds the `LY` that a number pad cannot type. */
export function maskIban(typed: string): string {
  return formatIban(cleanIban(typed).replace(/^L?Y?(?=\d)/, IBAN_COUNTRY));
}

export function isEnough(balance: number, minimum: number): boolean {
  return balance > 0 && balance >= minimum;
}

/** The gift balance, unless only the main balance has enough to take out. */
export function likelySource(
  balances: Balances,
  { minimum, mayUseBalance }: { minimum: number; mayUseBalance: boolean },
): Source {
  return mayUseBalance &&
    !isEnough(balances.giftBalance, minimum) &&
    isEnough(balances.balance, minimum)
    ? 'balance'
    : 'giftBalance';
}

/** The most that can leave now. Only the main balance counts toward the daily limit. */
export function mostToday(wallet: Wallet, source: Source): number {
  return source === 'balance' ? Math.min(wallet.balance, leftToday(wallet)) : wallet.giftBalance;
}

/** Says beside the field what the server would say after the PIN. */
export function assertCashable(amount: number, minimum: number, available: number): void {
  const field = 'amount';
  if (amount < minimum)
    throw new Refusal('invalid', { field, cause: 'cashout_too_small', minimum });
  if (amount > available)
    throw new Refusal('invalid', { field, cause: 'cashout_too_big', available });
}

export function cashOutSteps(t: TFunction, cashOut: CashOut): TimelineStep[] {
  const { status, method, source, approvedAt, paidAt, refundedAt, reason } = cashOut;
  const past = [doneStep(t('funding.cashOut.steps.requested'), cashOut.createdAt)];
  if (approvedAt) past.push(doneStep(t('funding.cashOut.steps.approved'), approvedAt));
  if (paidAt) past.push(doneStep(t(`funding.cashOut.${method}.paid`), paidAt));

  const payOut = t(`funding.cashOut.${method}.payOut`);
  switch (status) {
    case 'paid':
      return past;
    case 'requested':
      return [
        ...past,
        {
          state: 'current',
          title: t('funding.cashOut.steps.review'),
          caption: t('funding.cashOut.steps.reviewHelp'),
        },
        { state: 'ahead', title: payOut },
      ];
    case 'approved':
      return [
        ...past,
        { state: 'current', title: payOut, caption: t(`funding.cashOut.${method}.payOutHelp`) },
      ];
    default: {
      const when = refundedAt ? formatWhen(refundedAt) : undefined;
      const title =
        status === 'cancelled' ? t('funding.youCancelled') : t(`funding.cashOut.steps.${status}`);
      return [
        ...past,
        { state: 'stopped', title, caption: reason ?? undefined },
        { state: 'done', title: t(`funding.cashOut.refunded.${source}`), caption: when },
      ];
    }
  }
}
