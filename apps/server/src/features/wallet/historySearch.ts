import { addressKind, recipientAddress } from '@lcs/contracts/api/wallet';
import { kindName, STANDING_NAMES, standingOf } from '@lcs/contracts/messages/receipts';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { DIRHAMS_PER_DINAR, parseAmount } from '@lcs/contracts/rules/money';
import { searchText, searchWords } from '@lcs/contracts/rules/search';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import type { Receipt } from '../../core/payments/public';

/** A shorter word would match some random reference by chance. */
const SHORTEST_IN_REFERENCE = 5;
const SHORTEST_IN_STATUS = 3;
/** What rows print around an amount, and people type after one. */
const SIGN_OR_CURRENCY = /^[-+−]|lyd|د\.?ل\.?|دينار/gi;

/** It matches an amount, the number that was paid, or every word among those that a row prints. */
export interface Search {
  words: string[];
  amounts: [least: number, most: number][];
  address?: string;
}

function amountsMeant(typed: string): Search['amounts'] {
  const figures = cleanTyped(typed).replace(SIGN_OR_CURRENCY, '');
  const parsed = parseAmount(figures);
  if (!parsed.ok)
    return parsed.cause === 'amount_ambiguous' ? parsed.readings.map((one) => [one, one]) : [];
  // People remember the dinars, and forget the dirhams.
  const slack = /^\d+$/.test(figures) ? DIRHAMS_PER_DINAR - 1 : 0;
  return [[parsed.value, parsed.value + slack]];
}

export function parseSearch(typed = ''): Search | undefined {
  const address = recipientAddress.safeParse(typed).data;
  if (address && addressKind(address) !== 'id') return { words: [], amounts: [], address };
  const words = searchWords(typed);
  return words.length > 0 ? { words, amounts: amountsMeant(typed) } : undefined;
}

/** The part of what is searched that never changes. */
export function lastingWords(receipt: Receipt): string {
  const names = [TRANSACTION_NAMES[receipt.type], kindName(receipt), receipt.gift?.name ?? {}];
  return searchText(receipt.note ?? '', ...names.flatMap((name) => Object.values<string>(name)));
}

const STANDING_WORDS = searchText(
  ...Object.entries(STANDING_NAMES).flatMap(([standing, { ar, en }]) =>
    standing === 'done' ? [] : [ar, en],
  ),
).split(' ');

/** A status can change after a transaction was indexed. */
export function mayNameStanding({ words }: Search): boolean {
  return words.some((word) =>
    STANDING_WORDS.some((name) => word.length >= SHORTEST_IN_STATUS && name.startsWith(word)),
  );
}

export function isFound({ words, amounts, address }: Search, receipt: Receipt): boolean {
  // A search for a number reads only the transfers that went to it.
  if (address) return true;
  const size = Math.abs(receipt.change);
  if (amounts.some(([least, most]) => least <= size && size <= most)) return true;
  const standing = standingOf(receipt);
  const status = standing === 'done' ? [] : Object.values(STANDING_NAMES[standing]);
  const text = `${searchText(receipt.counterparty?.name ?? '', ...status)} ${lastingWords(receipt)}`;
  const isInReference = (word: string): boolean =>
    word.length >= SHORTEST_IN_REFERENCE && receipt.ref.toLowerCase().includes(word);
  return words.every((word) => text.includes(word) || isInReference(word));
}
