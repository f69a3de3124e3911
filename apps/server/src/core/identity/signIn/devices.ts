import type { Db } from '../../../platform/database/tables';
import { isEmail } from '../../../platform/senders/sender';
import type { Standing } from './codeBudget';

/** Each has counts of its own, so their number bounds the guesses at a code. */
const MAX_KNOWN_DEVICES = 10;

export async function standingOf(db: Db, address: string, deviceHash = ''): Promise<Standing> {
  const account = await db
    .selectFrom('users')
    .leftJoin('knownDevices', (join) =>
      join.onRef('userId', '=', 'users.id').on('deviceHash', '=', deviceHash),
    )
    .select('deviceHash')
    .where(isEmail(address) ? 'email' : 'phone', '=', address)
    .executeTakeFirst();
  if (!account) return 'stranger';
  return account.deviceHash ? 'trusted' : 'account';
}

/** A device that was thrown out must not keep guesses of its own. */
export async function forgetSignedOutDevices(trx: Db, userId: string): Promise<void> {
  await trx
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('deviceHash', 'not in', (eb) =>
      eb
        .selectFrom('sessions')
        .select('sessions.deviceHash')
        .where('sessions.userId', '=', userId)
        .where('sessions.deviceHash', 'is not', null),
    )
    .execute();
}

export async function rememberDevice(trx: Db, userId: string, deviceHash: string): Promise<void> {
  const known = await trx
    .selectFrom('knownDevices')
    .select('deviceHash')
    .where('userId', '=', userId)
    .limit(MAX_KNOWN_DEVICES)
    .execute();
  if (known.length >= MAX_KNOWN_DEVICES) await forgetSignedOutDevices(trx, userId);
  await trx
    .insertInto('knownDevices')
    .values({ userId, deviceHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetDevices(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await forgetSignedOutDevices(trx, userId);
}
