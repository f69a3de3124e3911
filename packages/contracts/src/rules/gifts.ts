import type { Phrase } from '../messages/phrase';

/** Rates are kept in parts of ten thousand, so that no float touches money: 0.7 is 7,000. */
export const RATE_SCALE = 10_000;

export function rateToParts(cashRate: number): number {
  return Math.round(cashRate * RATE_SCALE);
}

export function partsToRate(parts: number): number {
  return parts / RATE_SCALE;
}

/** The recipient's share of a price, rounded down to a dirham. */
export function giftShare(price: number, parts: number): number {
  return Number((BigInt(price) * BigInt(parts)) / BigInt(RATE_SCALE));
}

export const MAX_GIFT_QUANTITY = 99;

/** `Rose × 10`, or the name alone for one. */
export function countedGiftName(name: Phrase, quantity: number): Phrase {
  return quantity > 1 ? { ar: `${name.ar} × ${quantity}`, en: `${name.en} × ${quantity}` } : name;
}
