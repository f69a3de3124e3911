import { inLanguage } from '@lcs/client/language';
import type { GiftSend } from '@lcs/contracts/api/gifts';
import { links, type AppLink } from '@lcs/contracts/links';
import { countedGiftName } from '@lcs/contracts/rules/gifts';
import type { TFunction } from 'i18next';

/** What a gift is worth to whoever receives it. */
export function worthOf(t: TFunction, { earned }: { earned: number }): string {
  return earned > 0 ? t('gifts.cashable', { earned }) : t('gifts.keepsake');
}

/** A gift that an earlier version of the app cached has no quantity. */
export function wholeOf({ name, price, quantity }: GiftSend): { name: string; price: number } {
  const count = quantity || 1;
  return { name: inLanguage(countedGiftName(name, count)), price: price * count };
}

const PLACE_LINKS = { video: links.video, chat: links.chat, trip: links.trip };
type PlaceKind = keyof typeof PLACE_LINKS;

/** Where a gift was given, for the places that the app can open. */
export function placeOf({ context }: GiftSend): { kind: PlaceKind; path: AppLink } | undefined {
  const [name = '', id = ''] = context.split(':');
  if (!(name in PLACE_LINKS)) return undefined;
  const kind = name as PlaceKind;
  return { kind, path: PLACE_LINKS[kind](id) };
}
