import { id as idField } from '@lcs/contracts/fields';
import { invalid } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import type { Effect } from '../../platform/effects';
import type { GiftSendRow } from './tables';

export type SentGift = Pick<
  GiftSendRow,
  'id' | 'giftId' | 'fromId' | 'toId' | 'earned' | 'createdAt'
>;
type Parties = Pick<SentGift, 'fromId' | 'toId'>;

/** How gifts reach one kind of place, such as `video:ID`, without knowing its tables. */
export interface GiftContext {
  /** Throws a refusal unless this sender may give to this recipient there. */
  check(db: Db, id: string, parties: Parties): Promise<void>;
  /** Rows and events that commit with the gift. */
  effects?(gift: SentGift, id: string): Effect[];
  /** Runs once the gift has committed, and not for a repeated request. */
  afterSent?(gift: SentGift, id: string): Promise<void>;
}

/** One place where a gift is given. */
export interface GiftPlace {
  /** As it is stored, such as `video:ID`. */
  name: string;
  id: string;
  hooks?: GiftContext;
}

export const PROFILE: GiftPlace = { name: 'profile', id: '' };

const kindsByServer = new WeakMap<Context, Map<string, GiftContext>>();

export function registerGiftContext(context: Context, kind: string, hooks: GiftContext): void {
  const kinds = kindsByServer.get(context) ?? new Map<string, GiftContext>();
  kindsByServer.set(context, kinds.set(kind, hooks));
}

export function findGiftPlace(context: Context, name: string): GiftPlace {
  if (name === PROFILE.name) return PROFILE;
  const [kind = '', typedId] = name.split(':');
  const hooks = kindsByServer.get(context)?.get(kind);
  const id = idField.safeParse(typedId).data;
  if (!hooks || !id) throw invalid('context', 'bad_value');
  return { name: `${kind}:${id}`, id, hooks };
}
