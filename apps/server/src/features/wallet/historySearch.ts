import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { parseAmount } from '@lcs/contracts/rules/money';
import { searchWords } from '@lcs/contracts/rules/search';
import type { Receipt } from '../../core/payments/public';
import { searchText } from '../../platform/database/queries';

/** A shorter word would match some random reference by chance. */
const SHORTEST_IN_REFERENCE = 5;

/** It matches one of the amounts, or every word among the name, note, kind and reference. */
export interface Search {
  words: string[];
  amounts: number[];
}

function amountsMeant(typed: string): number[] {
  const parsed = parseAmount(typed);
  if (parsed.ok) return [parsed.value];
  return parsed.cause === 'amount_ambiguous' ? parsed.readings : [];
}

export function parseSearch(typed = ''): Search | undefined {
  const words = searchWords(typed);
  return words.length > 0 ? { words, amounts: amountsMeant(typed) } : undefined;
}

/** The part of what is searched that never changes. */
export function noteAndKind({ note, type }: Receipt): string {
  return searchText(note ?? '', ...Object.values(TRANSACTION_NAMES[type]));
}

export function isFound({ words, amounts }: Search, receipt: Receipt): boolean {
  if (amounts.includes(Math.abs(receipt.change))) return true;
  const text = `${searchText(receipt.counterparty?.name ?? '')} ${noteAndKind(receipt)}`;
  const isInReference = (word: string): boolean =>
    word.length >= SHORTEST_IN_REFERENCE && receipt.ref.toLowerCase().includes(word);
  return words.every((word) => text.includes(word) || isInReference(word));
}
