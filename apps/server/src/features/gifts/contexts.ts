import { id as idField } from '@lcs/contracts/fields';
import { invalid } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import type { GiftContext } from '../../core/payments/public';

/** One place where a gift is given. */
export interface GiftPlace {
  /** As it is stored, such as `video:ID`. */
  name: string;
  id: string;
  hooks?: GiftContext;
}

export const PROFILE: GiftPlace = { name: 'profile', id: '' };

export function findGiftPlace({ giftContexts }: Context, name: string): GiftPlace {
  if (name === PROFILE.name) return PROFILE;
  const [kind = '', typedId] = name.split(':');
  const hooks = giftContexts.get(kind);
  const id = idField.safeParse(typedId).data;
  if (!hooks || !id) throw invalid('context', 'bad_value');
  return { name: `${kind}:${id}`, id, hooks };
}
