import {
  formatDate,
  formatMoney,
  formatTime,
  labelled,
  metaLine,
  personName,
} from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { DayTotals, Transaction } from '@lcs/contracts/api/wallet';
import { kindName, STANDING_NAMES, standingOf } from '@lcs/contracts/messages/receipts';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { countedGiftName } from '@lcs/contracts/rules/gifts';
import type { TFunction } from 'i18next';
import { formatAddress } from '../../components/money/walletCode.model';

export function kindOf(transaction: Transaction): string {
  return inLanguage(kindName(transaction));
}

export function statusOf(transaction: Transaction): string {
  return inLanguage(STANDING_NAMES[standingOf(transaction)]);
}

/** A row that an earlier version of the app cached has no `returned`. */
export function leftToReturn({ amount, returned }: Transaction): number {
  return amount - (returned || 0);
}

function giftOf({ gift }: Transaction): string | undefined {
  return gift && inLanguage(countedGiftName(gift.name, gift.quantity));
}

/** A row leads with the person, where there is one. */
export function rowTexts(transaction: Transaction): { title: string; meta?: string } {
  const { counterparty, note } = transaction;
  const kind = kindOf(transaction);
  if (!counterparty) return { title: kind };
  const meta = note?.replace(/\s+/g, ' ') || metaLine(kind, giftOf(transaction));
  return { title: personName(counterparty), meta };
}

export function receiptFacts(
  t: TFunction,
  transaction: Transaction,
  myName: string,
): { label: string; value: string }[] {
  const { type, counterparty, change, createdAt, ref, note, paidTo, subject } = transaction;
  const me = personName({ name: myName });
  const other = counterparty && personName(counterparty);
  const isPartlyBack = standingOf(transaction) === 'partly_returned';
  const facts: [string, string | null | undefined][] = [
    [t('wallet.returned'), isPartlyBack ? formatMoney(transaction.returned) : null],
    [t('wallet.from'), other && (change > 0 ? other : me)],
    [t('wallet.to'), other && (change > 0 ? me : other)],
    [
      t(paidTo?.startsWith('+') ? 'wallet.phone' : 'wallet.receive.number'),
      paidTo && formatAddress(paidTo),
    ],
    [t('gifts.detailTitle'), giftOf(transaction)],
    [t(type === 'gift' ? 'wallet.video' : 'wallet.project'), subject?.title],
    [t('wallet.addedTo'), type === 'gift' && change > 0 ? t('wallet.giftBalance') : null],
    [t('common.date'), metaLine(formatDate(createdAt), formatTime(createdAt))],
    [t('wallet.reference'), ref],
    [t('wallet.note'), note],
  ];
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** It holds no balance and no phone number, since it is meant to be passed on. */
export function receiptText(t: TFunction, transaction: Transaction, myName: string): string {
  const paidTo = transaction.paidTo?.startsWith('+') ? undefined : transaction.paidTo;
  const facts = receiptFacts(t, { ...transaction, paidTo }, myName);
  return [
    metaLine(t('common.appName'), inLanguage(TRANSACTION_NAMES[transaction.type])),
    labelled(t('common.amount'), formatMoney(Math.abs(transaction.change))),
    labelled(t('common.status'), statusOf(transaction)),
    ...facts.map(({ label, value }) => labelled(label, value)),
  ].join('\n');
}

export interface HistoryDay {
  day: string;
  totals?: Omit<DayTotals, 'day'>;
}

export function dayOf({ createdAt }: Transaction): string {
  return libyanDay(new Date(createdAt));
}

/**
 * The heading above each day's first row, by that row's id. Totals are of the rows themselves.
 * A day that may go on in the next page has those that `unfinished` gives, or none.
 */
export function dayHeadings(rows: Transaction[], unfinished?: HistoryDay): Map<string, HistoryDay> {
  const headings = new Map<string, HistoryDay>();
  let current: Required<HistoryDay> | undefined;
  for (const row of rows) {
    const day = dayOf(row);
    if (current?.day !== day) {
      current = { day, totals: { moneyIn: 0, moneyOut: 0 } };
      headings.set(row.id, day === unfinished?.day ? unfinished : current);
    }
    current.totals[row.change > 0 ? 'moneyIn' : 'moneyOut'] += Math.abs(row.change);
  }
  return headings;
}
