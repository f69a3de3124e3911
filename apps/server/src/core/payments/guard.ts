import { Refusal } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Guard } from '../../ledger/posting';
import { PLAN_ONCE, unnest } from '../../platform/database/queries';
import { freezesOf, frozen, type UserRow, type WalletRow } from '../identity/public';

type Standing = WalletRow & {
  isSignedIn: boolean;
  recipientStatus: UserRow['status'] | null;
};

/**
 * What can change between the PIN and the commit. A freeze, the end of a session and a deletion
 * each take `lockWallet`, so a payment either commits before they answer or sees them here.
 */
export const paymentGuard: Guard = async (trx, postings, now) => {
  const asked = postings.map(({ payer, toId }) => ({ ...payer, toId }));
  const { rows } = await sql<Standing>`
    select w.*,
      (select true from sessions where id = asked.session_id) is not null as is_signed_in,
      (select status from users where id = asked.to_id) as recipient_status
    from ${unnest(asked, { userId: 'uuid', sessionId: 'uuid', toId: 'uuid' })}
      with ordinality as asked (user_id, session_id, to_id, place)
    left join lateral (select * from wallets where user_id = asked.user_id limit 1) w on true
    order by place ${PLAN_ONCE}`.execute(trx);
  const standings = new Map(postings.map((posting, index) => [posting, rows[index]]));
  const clock = { now: () => now };

  return (posting) => {
    const standing = standings.get(posting);
    if (!standing?.isSignedIn) throw new Refusal('signed_out');
    const [freeze] = freezesOf(standing, clock);
    if (freeze) throw frozen(clock, freeze);
    // A closing account can still cash out, so its own money may go back to it.
    const { recipientStatus: status } = standing;
    if (status === 'deleted' || (status === 'closing' && !posting.reversesId))
      throw new Refusal('unknown_recipient');
  };
};
