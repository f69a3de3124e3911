import {
  formatDate,
  formatMoney,
  formatTime,
  labelled,
  metaLine,
  personName,
} from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Transaction } from '@lcs/contracts/api/wallet';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from '@lcs/contracts/messages/transactions';
import type { TFunction } from 'i18next';

export function kindOf(t: TFunction, { type, change }: Transaction): string {
  return type === 'transfer' || type === 'gift'
    ? t(`wallet.kinds.${type}.${change > 0 ? 'in' : 'out'}`)
    : inLanguage(TRANSACTION_NAMES[type]);
}

export function statusOf({ status }: Transaction): string {
  return inLanguage(TRANSACTION_STATUS_NAMES[status]);
}

/** A row leads with the person, where there is one. */
export function rowTexts(t: TFunction, transaction: Transaction): { title: string; meta?: string } {
  const { counterparty, note } = transaction;
  const kind = kindOf(t, transaction);
  if (!counterparty) return { title: kind };
  return { title: personName(counterparty), meta: note?.replace(/\s+/g, ' ') || kind };
}

export function receiptFacts(
  t: TFunction,
  { type, counterparty, change, createdAt, ref, note }: Transaction,
  myName: string,
): { label: string; value: string }[] {
  const me = personName({ name: myName });
  const other = counterparty && personName(counterparty);
  const facts: [string, string | null][] = [
    [t('wallet.from'), other && (change > 0 ? other : me)],
    [t('wallet.to'), other && (change > 0 ? me : other)],
    [t('wallet.addedTo'), type === 'gift' && change > 0 ? t('wallet.giftBalance') : null],
    [t('common.date'), metaLine(formatDate(createdAt), formatTime(createdAt))],
    [t('wallet.reference'), ref],
    [t('wallet.note'), note],
  ];
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** It holds no balance and no phone number, since it is meant to be passed on. */
export function receiptText(t: TFunction, transaction: Transaction, myName: string): string {
  return [
    metaLine(t('common.appName'), inLanguage(TRANSACTION_NAMES[transaction.type])),
    labelled(t('common.amount'), formatMoney(Math.abs(transaction.change))),
    labelled(t('common.status'), statusOf(transaction)),
    ...receiptFacts(t, transaction, myName).map(({ label, value }) => labelled(label, value)),
  ].join('\n');
}
