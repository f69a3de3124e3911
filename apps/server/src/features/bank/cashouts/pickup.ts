import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { PICKUP_CODE_LENGTH, PICKUP_MAX_TRIES } from '@lcs/contracts/rules/funding';
import type { Context } from '../../../context';
import { audit } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import { sameHash, signature } from '../../../platform/secrets';
import { refundCashOut } from './lifecycle';
import type { CashOutRow } from './tables';

const REFUNDS_AT_ONCE = 100;

export type OwnCashOut = CashOutRow & { pickupCode: string | null; isPickupLocked: boolean };

/** Derived from the server's secret, so no table holds it. */
function codeOf({ config }: Context, { id }: CashOutRow): string {
  const seed = Buffer.from(signature(config, 'pickup', id), 'base64url').readBigUInt64BE();
  return String(seed % BigInt(10 ** PICKUP_CODE_LENGTH)).padStart(PICKUP_CODE_LENGTH, '0');
}

export function isCodeOf(context: Context, row: CashOutRow, typedCode: string): boolean {
  return sameHash(codeOf(context, row), typedCode);
}

function isPickupLocked({ wrongCodes }: CashOutRow): boolean {
  return wrongCodes >= PICKUP_MAX_TRIES;
}

export function isReady({ clock }: Context, row: CashOutRow): boolean {
  const { status, expiresAt } = row;
  return status === 'approved' && !!expiresAt && expiresAt > clock.now() && !isPickupLocked(row);
}

export function forOwner(context: Context, row: CashOutRow): OwnCashOut {
  const pickupCode = isReady(context, row) ? codeOf(context, row) : null;
  return { ...row, pickupCode, isPickupLocked: isPickupLocked(row) };
}

async function refundUnusable(context: Context, rows: CashOutRow[]): Promise<void> {
  for (const row of rows) {
    const status = isPickupLocked(row) ? 'locked' : 'expired';
    await refundCashOut(context, row, { status }).catch((error: unknown) => {
      // Another process got there first.
      if (!isRefusal(error, 'conflict')) throw error;
    });
  }
}

async function countWrongCode(
  { clock }: Context,
  trx: Db,
  ready: CashOutRow[],
  operatorId: string,
): Promise<void> {
  for (const row of ready) {
    const { id, userId } = row;
    await trx
      .updateTable('cashouts')
      .set({ wrongCodes: ++row.wrongCodes })
      .where('id', '=', id)
      .execute();
    await audit(clock, trx, {
      operatorId,
      action: 'cashout.wrong_code',
      targetId: id,
      subjectIds: [userId],
      details: { userId },
    });
  }
}

/**
 * Which of these pickups a code is for. Tries take turns on the rows' locks and are counted, so that
 * neither staff nor an agent can guess a code. The last wrong one refunds the pickup.
 */
export async function pickupWithCode(
  context: Context,
  ids: string[],
  operatorId: string,
  typedCode: string,
): Promise<CashOutRow> {
  const { rows, ready, match } = await context.db.transaction().execute(async (trx) => {
    const rows = await trx
      .selectFrom('cashouts')
      .selectAll()
      .where('id', 'in', ids)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const ready = rows.filter((row) => isReady(context, row));
    const match = rows.find((row) => isCodeOf(context, row, typedCode));
    if (!match) await countWrongCode(context, trx, ready, operatorId);
    return { rows, ready, match };
  });
  if (match && ready.includes(match)) return match;
  if (match || ready.length === 0)
    throw new Refusal((match ? [match] : rows).some(isPickupLocked) ? 'pickup_locked' : 'conflict');

  const locked = ready.filter(isPickupLocked);
  await refundUnusable(context, locked);
  if (locked.length > 0) throw new Refusal('pickup_locked');
  const triesLeft = PICKUP_MAX_TRIES - Math.max(...ready.map(({ wrongCodes }) => wrongCodes));
  throw new Refusal('wrong_pickup_code', { triesLeft });
}

/** Refunds pickups that ran out, and locked ones whose refund a crash cut short. */
export async function expirePickups(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('cashouts')
    .selectAll()
    .where('status', '=', 'approved')
    .where('expiresAt', 'is not', null)
    .where((eb) =>
      eb('expiresAt', '<=', context.clock.now()).or('wrongCodes', '>=', PICKUP_MAX_TRIES),
    )
    .limit(REFUNDS_AT_ONCE)
    .execute();
  await refundUnusable(context, due);
}
