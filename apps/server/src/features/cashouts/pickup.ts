import { links } from '@lcs/contracts/links';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { PICKUP_CODE_LENGTH, PICKUP_MAX_TRIES } from '@lcs/contracts/rules/funding';
import type { Context } from '../../context';
import { audit } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { keyedHash, sameHash } from '../../platform/secrets';
import { cashOutSignals, refundCashOut } from './lifecycle';
import type { CashOutRow } from './tables';

const EXPIRIES_AT_ONCE = 100;

/** The code while it can be used. Derived from the server's secret, so no table holds it. */
export function pickupCodeOf({ config, clock }: Context, row: CashOutRow): string | null {
  if (row.status !== 'approved' || !row.expiresAt || row.expiresAt <= clock.now()) return null;
  const seed = Buffer.from(keyedHash(config, 'pickup', row.id), 'base64url').readBigUInt64BE();
  return String(seed % BigInt(10 ** PICKUP_CODE_LENGTH)).padStart(PICKUP_CODE_LENGTH, '0');
}

export function isPickupLocked({ wrongCodes }: CashOutRow): boolean {
  return wrongCodes >= PICKUP_MAX_TRIES;
}

/** Tries take turns on the row's lock and are counted, so that staff cannot guess a code. */
export async function checkPickupCode(
  context: Context,
  id: string,
  operatorId: string,
  typedCode: string,
): Promise<void> {
  // Returned, not thrown, so that a wrong try commits.
  const refusal = await context.db.transaction().execute(async (trx) => {
    const row = await trx
      .selectFrom('cashouts')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const code = pickupCodeOf(context, row);
    if (!code) return new Refusal('conflict');
    if (isPickupLocked(row)) return new Refusal('pickup_locked');
    if (sameHash(code, typedCode)) return undefined;

    const wrongCodes = row.wrongCodes + 1;
    await trx.updateTable('cashouts').set({ wrongCodes }).where('id', '=', id).execute();
    await audit(context.clock, trx, {
      operatorId,
      action: 'cashout.wrong_code',
      targetId: id,
      subjectIds: [row.userId],
      details: { userId: row.userId },
    });
    const triesLeft = PICKUP_MAX_TRIES - wrongCodes;
    if (triesLeft > 0) return new Refusal('wrong_pickup_code', { triesLeft });

    await context.bus.send(trx, cashOutSignals(row));
    await notify(context, trx, {
      userId: row.userId,
      kind: 'cashout_locked',
      params: { amount: row.amount },
      link: links.cashOut(id),
    });
    return new Refusal('pickup_locked');
  });
  if (refusal) throw refusal;
}

export async function expirePickups(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('cashouts')
    .selectAll()
    .where('status', '=', 'approved')
    .where('expiresAt', '<=', context.clock.now())
    .limit(EXPIRIES_AT_ONCE)
    .execute();
  for (const row of due) {
    await refundCashOut(context, row, { status: 'expired' }).catch((error: unknown) => {
      // Another process got there first.
      if (!isRefusal(error, 'conflict')) throw error;
    });
  }
}
