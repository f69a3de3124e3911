import { hash } from 'node:crypto';
import type { PinFields } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import { dailyLimitFor } from '@lcs/contracts/rules/money';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { findReplay } from '../../ledger/keys';
import type { Posting } from '../../ledger/posting';
import type { TransactionRow } from '../../ledger/tables';
import type { Viewer } from '../../platform/http/handler';
import { checkPin, type UserRow } from '../identity/public';
import { paymentGuard } from './guard';

export interface PaymentCall {
  viewer: Viewer;
  key: string;
  params: unknown;
  body: PinFields;
  request: FastifyRequest;
}

export type Payer = Pick<UserRow, 'id' | 'name' | 'kycStatus'>;

interface Limits {
  /** In place of the payer's personal limit. Null is outside any limit. */
  dailyLimit?: number | null;
  maxPerDay?: number;
}

/** A crowd of typed PINs waits here, and leaves the payments' connections free. */
const inReplayTurn = pLimit(1);

function fingerprintOf({ request, params, body }: PaymentCall): string {
  const details = { ...body, pin: undefined, pinProof: undefined };
  return hash(
    'sha256',
    JSON.stringify([request.routeOptions.url, params, details]),
    'base64url',
  ).slice(0, 22);
}

/**
 * Every payment by a user goes through here. Checks run in this order: replayed key, pause, freeze, PIN,
 * `prepare` (the recipient), balance, daily limit. A replay returns the first transaction, so a
 * payment's own record takes the transaction's id and the reply is read back by it.
 */
export async function pay(
  context: Context,
  call: PaymentCall,
  prepare: (payer: Payer) => Promise<Omit<Posting, 'payer' | 'fromId'>>,
  limits: Limits = {},
): Promise<TransactionRow> {
  const { db, ledger } = context;
  const key = { userId: call.viewer.id, key: call.key, fingerprint: fingerprintOf(call) };
  // A replay must not spend one of a typed PIN's tries. A proof has none, so the ledger can look.
  const first = call.body.pin && (await inReplayTurn(() => findReplay(db, key)));
  if (first) return first;

  try {
    await context.paymentPause.assertRunning();
    const payer = await checkPin(context, call.viewer, call.body);
    const posting = await prepare(payer);
    return await ledger.post({
      ...posting,
      fromId: payer.id,
      payer: {
        ...key,
        sessionId: call.viewer.sessionId,
        dailyLimit: dailyLimitFor(payer.kycStatus),
        ...limits,
      },
      guard: paymentGuard,
    });
  } catch (error) {
    // A twin of this request may have landed, and be the very cause of the refusal.
    const twin = isRefusal(error) && (await findReplay(db, key));
    if (twin) return twin;
    throw error;
  }
}
