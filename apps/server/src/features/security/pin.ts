import type { PinFields } from '@lcs/contracts/fields';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import { Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { PIN_FREEZE_MINUTES, PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context';
import { fromNow, secondsUntil } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { toUser } from '../../platform/realtime/frames';
import { keyedHash } from '../../platform/secrets';
import { notify } from '../notices/notify';

/** OWASP's settings for argon2id, the library's default algorithm. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export interface PinHolder {
  id: string;
  sessionId?: string;
}

function pepper(config: Config): Buffer {
  return Buffer.from(keyedHash(config, 'pin', ''));
}

export function hashPin(config: Config, pin: string): Promise<string> {
  return hash(pin, { ...ARGON2, secret: pepper(config) });
}

function frozen({ clock }: Context, until: Date): Refusal {
  return new Refusal('frozen', {
    frozenUntil: until.toISOString(),
    retryAfterSec: secondsUntil(clock, until),
  });
}

/** The one PIN check, with the one counter. The wallet's row lock makes checks take turns. */
export async function checkPin(
  context: Context,
  holder: PinHolder,
  { pin }: PinFields,
): Promise<void> {
  const { db, clock, config, bus } = context;
  // Returned, not thrown, so that a wrong try commits.
  const refusal = await db.transaction().execute(async (trx) => {
    const wallet = await trx
      .selectFrom('wallets')
      .selectAll()
      .where('userId', '=', holder.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (wallet.frozenUntil && wallet.frozenUntil > clock.now())
      return frozen(context, wallet.frozenUntil);
    if (!wallet.pinHash) return new Refusal('pin_not_set');
    if (!pin) return new Refusal('pin_required');

    const update = trx.updateTable('wallets').where('userId', '=', holder.id);
    if (await verify(wallet.pinHash, pin, { secret: pepper(config) })) {
      if (wallet.wrongTries > 0) await update.set({ wrongTries: 0 }).execute();
      return undefined;
    }
    const wrongTries = wallet.wrongTries + 1;
    if (wrongTries < PIN_MAX_TRIES) {
      await update.set({ wrongTries }).execute();
      return new Refusal('wrong_pin', { triesLeft: PIN_MAX_TRIES - wrongTries });
    }
    const frozenUntil = fromNow(clock, PIN_FREEZE_MINUTES * MINUTE_MS);
    await update.set({ wrongTries: 0, frozenUntil }).execute();
    await notify(context, trx, { userId: holder.id, kind: 'wallet_frozen', link: '/wallet' });
    await bus.send(trx, [toUser(holder.id, walletUpdated, {})]);
    return frozen(context, frozenUntil);
  });
  if (refusal) throw refusal;
}

/** For account changes that holding the SIM alone must not allow. */
export async function checkPinIfSet(
  context: Context,
  holder: PinHolder,
  given: PinFields,
): Promise<void> {
  const { pinHash } = await context.db
    .selectFrom('wallets')
    .select('pinHash')
    .where('userId', '=', holder.id)
    .executeTakeFirstOrThrow();
  if (pinHash) await checkPin(context, holder, given);
}
