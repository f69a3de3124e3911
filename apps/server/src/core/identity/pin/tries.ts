import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { PIN_FREEZE_MINUTES, PIN_MAX_FREEZES, PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { PLAN_ONCE } from '../../../platform/database/queries';
import { PAYING_COUNT, type Count, type WalletRow } from './freezes';

interface Try {
  userId: string;
  sessionId?: string;
  /** The hash that it was checked against. */
  pinHash: string;
  isRight: boolean;
}

/**
 * Counts a try in one statement, whose result is the answer. It finds no row when the PIN was
 * locked or changed during the hashing, so a guess in another process that came too late tells nothing.
 */
export function recordTry(
  { db, clock }: Context,
  count: Count,
  { userId, sessionId, pinHash, isRight }: Try,
): Promise<WalletRow | undefined> {
  const { tries, freezes, until } = count;
  const isPaying = count === PAYING_COUNT;
  const oneMore = (column: string): RawBuilder<number> => sql`${sql.ref(column)} + 1`;
  const onLastTry = <Value>(value: unknown, otherwise: RawBuilder<unknown>): RawBuilder<Value> =>
    sql`case when ${oneMore(tries)} >= ${PIN_MAX_TRIES} then ${value} else ${otherwise} end`;
  const counted = isRight
    ? { [tries]: 0, [freezes]: 0 }
    : {
        [tries]: onLastTry(sql`0`, oneMore(tries)),
        [freezes]: onLastTry(oneMore(freezes), sql.ref(freezes)),
        [until]: onLastTry(fromNow(clock, PIN_FREEZE_MINUTES * MINUTE_MS), sql.ref(until)),
        ...(isPaying && {
          frozenBySessionId: onLastTry<string>(sessionId ?? null, sql`frozen_by_session_id`),
        }),
      };
  return db
    .updateTable('wallets')
    .set(counted)
    .where((eb) => eb.and({ userId, pinHash, ...(isPaying && { resetHeldUntil: null }) }))
    .where(freezes, '<', PIN_MAX_FREEZES)
    .where((eb) => eb(until, 'is', null).or(until, '<=', clock.now()))
    .returningAll()
    .modifyEnd(PLAN_ONCE)
    .executeTakeFirst();
}

/** The same, for the tries that unlocked sessions have at cancelling a reset. */
export function recordCancelTry(
  { db }: Context,
  { userId, pinHash, isRight }: Try,
): Promise<WalletRow | undefined> {
  return db
    .updateTable('wallets')
    .set((eb) => ({ cancelTries: eb('cancelTries', '+', isRight ? 0 : 1) }))
    .where((eb) => eb.and({ userId, pinHash }))
    .where('resetHeldUntil', 'is not', null)
    .where('cancelTries', '<', PIN_MAX_TRIES)
    .returningAll()
    .executeTakeFirst();
}
