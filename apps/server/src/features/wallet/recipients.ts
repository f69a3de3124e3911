import { walletRoutes, type RecentRecipient } from '@lcs/contracts/api/wallet';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { notBlocked, type UserRow } from '../../core/identity/public';
import { account } from '../../ledger/accounts';
import { secondsUntil } from '../../platform/clock';
import { gathered } from '../../platform/database/gathered';
import type { Db } from '../../platform/database/tables';
import { countCall } from '../../platform/http/rateWindows';

export const LOOK_UP_LIMIT = { max: 20, perSec: 600 };
const MAX_PAUSED_SENDERS = 10_000;
const MAX_RECENT = 8;
const RECENT_ENTRIES = 200;
const MASK = '•••';

export type Recipient = Pick<UserRow, 'id' | 'name' | 'kycStatus'>;

/** Enough to know a friend by, and too little to learn who owns a number. */
export function maskName(name: string): string {
  const words = name.split(/\s+/).filter(Boolean);
  // Most family names begin with the article, which alone would tell nothing.
  const initial = /^(?:ال(?=..))?./u.exec(words.pop() ?? '')?.[0];
  if (!initial) return '';
  const givenName = words.slice(0, words[0] === 'عبد' ? 2 : 1);
  return [...givenName, `${initial}${MASK}`].join(' ');
}

const loadRecipient = gathered(
  (addresses) => sql<Recipient & { address: string }>`
    select asked.address, u.id, u.name, u.kyc_status
    from unnest(${addresses}::text[]) as asked (address)
    cross join lateral (select * from users
      where phone = asked.address or wallet_number = asked.address limit 1) u
    where u.status = 'active'`,
  ({ address }) => address,
);

/** The wallet behind a phone or wallet number. */
export async function findRecipient(db: Db, senderId: string, address: string): Promise<Recipient> {
  const recipient = await loadRecipient(db, address);
  if (!recipient) throw new Refusal('unknown_recipient');
  if (recipient.id === senderId) throw invalid('to', 'recipient_is_self');
  return recipient;
}

/**
 * `findRecipient` for transfers, which would otherwise be look-ups with no limit. Too many misses
 * pause the sender for every address, so the refusal tells nothing. The count is shared and the
 * pause is kept in memory, so a transfer that finds its recipient costs no further query.
 */
export function limitedRecipientFinder({
  db,
  clock,
}: Context): (senderId: string, address: string) => Promise<Recipient> {
  const pauses = new LRUCache<string, Date>({ max: MAX_PAUSED_SENDERS });
  const windowMs = LOOK_UP_LIMIT.perSec * SECOND_MS;
  return async (senderId, address) => {
    const pausedUntil = pauses.get(senderId);
    if (pausedUntil && pausedUntil > clock.now())
      throw new Refusal('rate_limited', { retryAfterSec: secondsUntil(clock, pausedUntil) });
    try {
      return await findRecipient(db, senderId, address);
    } catch (error) {
      if (isRefusal(error, 'unknown_recipient')) {
        const misses = await countCall(db, clock, `unknown recipients ${senderId}`, windowMs);
        if (misses.calls >= LOOK_UP_LIMIT.max) pauses.set(senderId, misses.endsAt);
      }
      throw error;
    }
  };
}

/** Leaves out whoever got money by mistake, so that the mistake is not one tap away again. */
async function recentRecipients(db: Db, userId: string): Promise<RecentRecipient[]> {
  const { rows } = await sql<RecentRecipient>`
    select u.id, u.name, u.wallet_number
    from (select transaction_id from entries where account_id = ${account.balance(userId)}
      order by transaction_id desc limit ${RECENT_ENTRIES}) e
    join transactions t on t.id = e.transaction_id and t.type = 'transfer' and t.from_id = ${userId}
    join users u on u.id = t.to_id and u.status = 'active' and ${notBlocked(userId, 'u.id')}
    where not exists (select from mistakes m where m.transaction_id = t.id and m.kind = 'wrong_person')
    group by u.id
    order by max(t.id::text collate "C") desc
    limit ${MAX_RECENT}`.execute(db);
  return rows;
}

export function addRecipients({ http, db }: Context): void {
  http.handle(
    walletRoutes.lookUp,
    async ({ viewer, body }) => {
      const { name, kycStatus } = await findRecipient(db, viewer.id, body.to);
      return { maskedName: maskName(name), isVerified: kycStatus === 'verified' };
    },
    { limit: LOOK_UP_LIMIT },
  );

  http.handle(walletRoutes.recentRecipients, async ({ viewer }) => ({
    items: await recentRecipients(db, viewer.id),
    nextCursor: null,
  }));
}
