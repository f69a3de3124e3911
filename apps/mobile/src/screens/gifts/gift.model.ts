import type { GiftSend } from '@lcs/contracts/api/gifts';
import type { TFunction } from 'i18next';

/** What a gift is worth to whoever receives it. */
export function worthOf(t: TFunction, { earned }: { earned: number }): string {
  return earned > 0 ? t('gifts.cashable', { earned }) : t('gifts.keepsake');
}

const PLACE_PATHS = { video: '/videos', chat: '/chats', trip: '/transport/trips' };
type PlaceKind = keyof typeof PLACE_PATHS;

/** Where a gift was given, for the places that the app can open. */
export function placeOf({ context }: GiftSend): { kind: PlaceKind; path: string } | undefined {
  const [name = '', id] = context.split(':');
  if (!(name in PLACE_PATHS)) return undefined;
  const kind = name as PlaceKind;
  return { kind, path: `${PLACE_PATHS[kind]}/${id}` };
}
