import { unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { ERRORS, type Lock, type Locker } from '@tus/server';
import lockfile from 'proper-lockfile';

const POLL_MS = 100;
/** A lock that a killed process left is taken over after this long. */
const STALE_MS = 10_000;
const MAX_TRIES = (2 * STALE_MS) / POLL_MS;

/**
 * Lets one request at a time touch an upload, across every process that shares the folder. A phone
 * that changes network leaves a request that looks alive, so a waiter asks the holder to let go.
 */
export function folderLocker(folder: string): Locker {
  return {
    newLock(id): Lock {
      const file = join(folder, id);
      const plea = `${file}.wanted`;
      const takePlea = (): Promise<boolean> =>
        unlink(plea).then(
          () => true,
          () => false,
        );
      let release: (() => Promise<void>) | undefined;
      let watch: NodeJS.Timeout | undefined;

      return {
        async lock(signal, letGo) {
          const onCompromised = (): void => void letGo();
          for (let tries = 0; tries < MAX_TRIES && !signal.aborted; tries++) {
            try {
              release = await lockfile.lock(file, {
                realpath: false,
                stale: STALE_MS,
                onCompromised,
              });
              await takePlea();
              watch = setInterval(
                () => void takePlea().then((isAsked) => isAsked && letGo()),
                POLL_MS,
              );
              return;
            } catch (error) {
              if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
              await writeFile(plea, '');
              await delay(POLL_MS);
            }
          }
          throw signal.aborted ? ERRORS.ABORTED : ERRORS.ERR_LOCK_TIMEOUT;
        },
        async unlock() {
          clearInterval(watch);
          // A lock that was taken over is no longer ours to release.
          await release?.().catch(() => undefined);
        },
      };
    },
  };
}
