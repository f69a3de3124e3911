import { formatWhen } from '@lcs/client/format';
import { WALLET_SOURCES, type CashOut } from '@lcs/contracts/api/cashouts';
import { accountName, iban } from '@lcs/contracts/api/fundingFields';
import type { WalletSummary } from '@lcs/contracts/api/wallet';
import { typedAmount } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { cleanIban, formatIban, IBAN_COUNTRY } from '@lcs/contracts/rules/iban';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { TimelineStep } from '../../components/common/Timeline';
import { doneStep } from '../../components/money/funding.model';
import { leftToday, spendable } from '../../components/money/spending.model';

type Source = (typeof WALLET_SOURCES)[number];
type Balances = Record<Source, number>;

const shared = { amount: typedAmount, source: z.enum(WALLET_SOURCES) };

export const cashOutForm = z.discriminatedUnion('method', [
  z.object({ ...shared, method: z.literal('cash') }),
  z.object({ ...shared, method: z.literal('bank'), iban, accountName, saveIban: z.boolean() }),
]);

/**
 * Groups an IBAN as it is typed, and adds the `LY` that a number pad cannot type. An edit in the
 * middle is left as it is, since a changed text would send the caret to the end.
 */
export function maskIban(typed: string, before = ''): string {
  const isAtEnd = typed.startsWith(before) || before.startsWith(typed);
  const masked = formatIban(cleanIban(typed).replace(/^L?Y?(?=\d)/, IBAN_COUNTRY));
  const isPasted = typed.length > before.length + 1 || !typed.startsWith(IBAN_COUNTRY);
  return isAtEnd || isPasted ? masked : typed;
}

export function isEnough(balance: number, minimum: number): boolean {
  return balance > 0 && balance >= minimum;
}

export function availableIn(wallet: WalletSummary, source: Source): number {
  return source === 'balance' ? spendable(wallet) : wallet.giftBalance;
}

/** The gift balance if it has enough to take out, and otherwise whichever has more. */
export function likelySource({ giftBalance, balance }: Balances, minimum: number): Source {
  return isEnough(giftBalance, minimum) || giftBalance >= balance ? 'giftBalance' : 'balance';
}

/** The most that can leave now. Both balances share the daily limit. */
export function mostToday(wallet: WalletSummary, source: Source): number {
  return Math.min(availableIn(wallet, source), leftToday(wallet));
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
        {
          state: 'current',
          title: payOut,
          caption: t(
            cashOut.sentAt ? 'funding.cashOut.withBank' : `funding.cashOut.${method}.payOutHelp`,
          ),
        },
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
