import { addressKind } from '@lcs/contracts/api/wallet';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { secondsUntil } from '../../platform/clock';
import { gathered } from '../../platform/database/gathered';
import { unnest } from '../../platform/database/queries';
import { countHotCall } from '../../platform/http/rateWindows';
import type { UserRow } from '../identity/public';

/** How many strangers' numbers one user may try, by look-up, transfer or request. */
export const LOOK_UP_LIMIT = { max: 30, perSec: 600 };
const MAX_REMEMBERED = 50_000;

export type Recipient = Pick<UserRow, 'id' | 'name' | 'kycStatus' | 'walletNumber'> & {
  /** Money passes between people who have blocked each other; words and notices do not. */
  isBlocked: boolean;
};

type Found = Recipient & { key: string; wasPaid: boolean };

const keyOf = (senderId: string, address: string): string => `${senderId} ${address}`;

const loadRecipient = gathered(
  (keys) => {
    const asked = keys.map((key) => {
      const [senderId, address = ''] = key.split(' ');
      return { key, senderId, [addressKind(address)]: address };
    });
    return sql<Found>`
      select asked.key, u.id, u.name, u.kyc_status, u.wallet_number,
        (select true from blocks where (blocker_id = sender_id and blocked_id = u.id)
          or (blocker_id = u.id and blocked_id = sender_id) limit 1) is not null as is_blocked,
        (select true from transfers where from_id = sender_id and to_id = u.id limit 1) is not null as was_paid
      from ${unnest(asked, { key: 'text', senderId: 'uuid', phone: 'text', walletNumber: 'text', id: 'uuid' })}
        as asked (key, sender_id, phone, wallet_number, id)
      cross join lateral (select * from users
        where phone = asked.phone or wallet_number = asked.wallet_number or id = asked.id limit 1) u
      where u.status = 'active'`;
  },
  ({ key }) => key,
  { isPlannedEachTime: true },
);

/** So that looking someone up and then paying them counts once. Another process counts again. */
const countedUntil = new LRUCache<string, Date>({ max: MAX_REMEMBERED });

async function countStranger(
  { db, clock }: Context,
  senderId: string,
  key: string,
  { max, perSec }: typeof LOOK_UP_LIMIT,
): Promise<void> {
  const until = countedUntil.get(key);
  if (until && until > clock.now()) return;
  const { calls, endsAt } = await countHotCall(
    db,
    clock,
    `strangers ${senderId}`,
    perSec * SECOND_MS,
  );
  if (calls > max)
    throw new Refusal('rate_limited', { retryAfterSec: secondsUntil(clock, endsAt) });
  countedUntil.set(key, endsAt);
}

/**
 * The wallet behind a phone, a wallet number or a person's id. Past the limit, every stranger gets
 * the same refusal, so that it tells nothing. People whom the sender has paid are never limited.
 */
export async function findRecipient(
  context: Context,
  senderId: string,
  address: string,
  limit = LOOK_UP_LIMIT,
): Promise<Recipient> {
  const key = keyOf(senderId, address);
  const recipient = await loadRecipient(context.db, key);
  if (recipient?.id === senderId) throw invalid('to', 'recipient_is_self');
  if (!recipient?.wasPaid) await countStranger(context, senderId, key, limit);
  if (!recipient) throw new Refusal('unknown_recipient');
  return recipient;
}
