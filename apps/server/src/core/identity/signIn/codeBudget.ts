import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { lockName } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import { isEmail } from '../../../platform/senders/sender';

/** How much of the service's budget each may use, so that a flood leaves room for its users. */
export const BUDGET_SHARES = { stranger: 0.5, account: 0.8, trusted: 1 };
/** `account` is an address that has one, and `trusted` a device or session that the account knows. */
export type Standing = keyof typeof BUDGET_SHARES;

type Tally = Omit<Tables['codeCounts'], 'sent'>;

export function tallyFor(destination: string, now: Date): Tally {
  const hour = new Date(now.getTime() - (now.getTime() % HOUR_MS));
  return { channel: isEmail(destination) ? 'mail' : 'sms', hour };
}

/** The larger share that is spent, of this hour's budget and the last 24 hours'. Locks the tally. */
export async function spentShare({ config }: Context, trx: Db, tally: Tally): Promise<number> {
  if (!config.codeBudget) return 0;
  await lockName(trx, `codes by ${tally.channel}`);
  const hours = await trx
    .selectFrom('codeCounts')
    .select(['hour', 'sent'])
    .where('channel', '=', tally.channel)
    .where('hour', '>', new Date(tally.hour.getTime() - DAY_MS))
    .execute();
  const thisHour = hours.find(({ hour }) => hour >= tally.hour)?.sent ?? 0;
  const thisDay = hours.reduce((total, { sent }) => total + sent, 0);
  return Math.max(thisHour / config.codeBudget.perHour, thisDay / config.codeBudget.perDay);
}

export async function charge(
  { config }: Context,
  db: Db,
  tally: Tally,
  sent: 1 | -1,
): Promise<void> {
  if (!config.codeBudget) return;
  await db
    .insertInto('codeCounts')
    .values({ ...tally, sent })
    .onConflict((conflict) =>
      conflict
        .columns(['channel', 'hour'])
        .doUpdateSet((eb) => ({ sent: eb('codeCounts.sent', '+', sent) })),
    )
    .execute();
}

export async function forgetOldTallies({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('codeCounts').where('hour', '<', fromNow(clock, -DAY_MS)).execute();
}
