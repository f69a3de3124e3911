import { setTimeout as delay } from 'node:timers/promises';
import { ERRORS, type Lock, type Locker } from '@tus/server';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { newId } from '../../platform/ids';

const RETRY_MS = 100;
/** A lock that a killed process left is taken over after this long. */
const LEASE_MS = 6000;
const RENEW_MS = LEASE_MS / 3;
const MAX_TRIES = (3 * LEASE_MS) / RETRY_MS;
const LET_GO = 'let go';

/** By the database's clock, which every machine shares. */
const NOW = sql<Date>`now()`;
const LEASE_END = sql<Date>`now() + ${LEASE_MS} * interval '1 millisecond'`;

/**
 * Lets one request at a time touch an upload, across every process. A phone that changes network
 * leaves a request that looks alive, so a waiter asks the holder to let go.
 */
export function uploadLocker({ db, bus }: Context): Locker {
  const held = new Map<string, () => unknown>();
  bus.on('upload', ({ id, says }) => void (says === LET_GO && held.get(id)?.()));

  return {
    newLock(id): Lock {
      const holder = newId();
      const upload = db.updateTable('uploads').where('id', '=', id).returning('id');
      const ours = upload.where('holder', '=', holder);
      const free = upload.where((eb) => eb('holder', 'is', null).or('heldUntil', '<', NOW));
      let renewal: NodeJS.Timeout | undefined;

      return {
        async lock(signal, letGo) {
          for (let tries = 0; tries < MAX_TRIES && !signal.aborted; tries++) {
            if (await free.set({ holder, heldUntil: LEASE_END }).executeTakeFirst()) {
              held.set(id, letGo);
              const renew = (): Promise<unknown> =>
                ours.set({ heldUntil: LEASE_END }).executeTakeFirstOrThrow().catch(letGo);
              renewal = setInterval(() => void renew(), RENEW_MS);
              return;
            }
            if (
              !(await db.selectFrom('uploads').select('id').where('id', '=', id).executeTakeFirst())
            )
              throw ERRORS.FILE_NOT_FOUND;
            await bus.send(db, [{ kind: 'upload', id, says: LET_GO }]);
            await delay(RETRY_MS);
          }
          throw signal.aborted ? ERRORS.ABORTED : ERRORS.ERR_LOCK_TIMEOUT;
        },
        async unlock() {
          clearInterval(renewal);
          held.delete(id);
          // Failing that, the lease runs out.
          await ours
            .set({ holder: null })
            .execute()
            .catch(() => undefined);
        },
      };
    },
  };
}
