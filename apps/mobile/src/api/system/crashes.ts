import { call } from '@lcs/client/call';
import { MAX_CRASH_STACK, systemRoutes } from '@lcs/contracts/api/system';
import { isRefusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { APP_VERSION } from '../../config/version';
import { onUncaughtError } from '../../services/uncaught';
import { savedStore } from '../../storage/savedStore';

type Crash = BodyOf<typeof systemRoutes.reportCrash>;

const MAX_KEPT = 5;
const MAX_NAME_LENGTH = 80;
/** Every engine ends a frame with its line and column. */
const FRAME = /:\d+:\d+\)?$/;

const useCrashes = savedStore<{ unsent: Crash[] }>('device', 'crashes', { unsent: [] });
/** A fault in a loop is worth one report. */
const seen = new Set<string>();
let sending = Promise.resolve();

/** The message stays on the phone, since it may hold a name, a number or a user's words. */
function describe(thrown: unknown): Crash {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return {
    platform: Platform.OS as Crash['platform'],
    version: APP_VERSION,
    name: name.slice(0, MAX_NAME_LENGTH),
    stack: frames.join('\n').slice(0, MAX_CRASH_STACK),
  };
}

async function sendUnsent(): Promise<void> {
  for (const crash of useCrashes.getState().unsent) {
    const isTaken = await call(systemRoutes.reportCrash, { body: crash }).then(
      () => true,
      (error: unknown) => isRefusal(error, 'invalid'),
    );
    if (!isTaken) return;
    useCrashes.setState(({ unsent }) => ({ unsent: unsent.filter((each) => each !== crash) }));
  }
}

function flush(): void {
  sending = sending.then(sendUnsent);
}

/** Resolves once the report is on the disk, from where the next start sends it if need be. */
export async function reportCrash(thrown: unknown): Promise<void> {
  const crash = describe(thrown);
  if (seen.has(crash.stack)) return;
  seen.add(crash.stack);
  useCrashes.setState(({ unsent }) => ({ unsent: [...unsent, crash].slice(-MAX_KEPT) }));
  flush();
  await useCrashes.saved().catch(() => undefined);
}

/** Tells our own server of every uncaught error, those of earlier runs included. */
export function watchForCrashes(): void {
  onUncaughtError(reportCrash);
  onlineManager.subscribe((isOnline) => isOnline && flush());
  flush();
}
