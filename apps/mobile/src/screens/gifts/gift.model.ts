import type { GiftSend } from '@lcs/contracts/api/gifts';
import type { TFunction } from 'i18next';

/** What a gift is worth to whoever receives it. */
export function worthOf(t: TFunction, { earned }: { earned: number }): string {
  return earned > 0 ? t('gifts.cashable', { earned }) : t('gifts.keepsake');
}

/** Where a gift was given, for the places that the app can open. */
export function placeOf({
  context,
}: GiftSend): { kind: 'video' | 'chat'; path: string } | undefined {
  const [kind, id] = context.split(':');
  if (kind === 'video') return { kind, path: `/videos/${id}` };
  return kind === 'chat' ? { kind, path: `/chats/${id}` } : undefined;
}
