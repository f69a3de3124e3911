import { call } from '@lcs/client/call';
import { connection } from '@lcs/client/connection';
import { videoRoutes } from '@lcs/contracts/api/videos';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { videoFiles } from '../../services/video/files';
import { deliver } from './deliver';
import {
  isWaiting,
  NO_ACTIVITY,
  noteArrival,
  removeOutgoing,
  updateOutgoing,
  useActivity,
  useOutbox,
  type Outgoing,
} from './outbox';
import { abandonUpload } from './resumable';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;
/** Tried again for as long as it takes. */
const OUTAGES: RefusalCode[] = ['unreachable', 'unavailable'];
/** These may pass by themselves, and are tried a few times. */
const PASSING_FAULTS: RefusalCode[] = ['server_error', 'conflict', 'rate_limited'];
const MAX_PASSING_FAULTS = 4;

export interface CourierEvents {
  onPosted: () => void;
  onWithdrawn: () => void;
  onFailed: (refusal: Refusal) => void;
}

/** Ends early when the connection or the app comes back. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && end()),
    );
    signal.addEventListener('abort', end);
  });
}

function current(id: string): Outgoing | undefined {
  return useOutbox.getState().items.find((item) => item.id === id);
}

function forget({ id, video }: Outgoing): void {
  removeOutgoing(id);
  void videoFiles.discard(video.name);
}

async function carry(id: string, signal: AbortSignal, events: CourierEvents): Promise<void> {
  let faults = 0;
  let pauseMs = FIRST_PAUSE_MS;
  useActivity.setState(NO_ACTIVITY);
  for (let item = current(id); item && !signal.aborted; item = current(id)) {
    const fractionBefore = useActivity.getState().fraction;
    try {
      await deliver(item, signal);
      if (signal.aborted) return;
      const posted = current(id) ?? item;
      noteArrival(posted);
      forget(posted);
      return events.onPosted();
    } catch (error) {
      if (signal.aborted) return;
      const refusal = isRefusal(error) ? error : new Refusal('server_error');
      const { code, details } = refusal;
      if (code === 'signed_out') return connection.onSignedOut();
      if (useActivity.getState().fraction > fractionBefore) pauseMs = FIRST_PAUSE_MS;
      const mayPass =
        OUTAGES.includes(code) || (PASSING_FAULTS.includes(code) && ++faults < MAX_PASSING_FAULTS);
      if (!mayPass) {
        updateOutgoing(id, { failure: { code, details } });
        return events.onFailed(refusal);
      }
      useActivity.setState({ step: 'waiting' });
      await pause(pauseMs, signal);
      pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    }
  }
}

/** A video that may have been posted stays in the outbox, unseen, until the server has dropped it. */
async function withdraw(mediaId: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await call(videoRoutes.withdraw, { params: { id: mediaId } }, { signal });
      return;
    } catch {
      if (!signal.aborted) await pause(LONGEST_PAUSE_MS, signal);
    }
  }
}

/** Sends the outbox, one video at a time, until the function that it returns is called. */
export function startCourier(events: CourierEvents): () => void {
  let running: { id: string; controller: AbortController } | undefined;
  const withdrawing = new Set<string>();
  const life = new AbortController();

  async function takeBack(item: Outgoing, mediaId: string): Promise<void> {
    withdrawing.add(item.id);
    await withdraw(mediaId, life.signal);
    if (life.signal.aborted) return;
    forget(item);
    events.onWithdrawn();
  }

  function follow(): void {
    const { items } = useOutbox.getState();
    for (const item of items)
      if (item.isCancelled && item.mediaId && !withdrawing.has(item.id))
        void takeBack(item, item.mediaId);
    const cancelled = items.find((item) => item.isCancelled && !item.mediaId);
    if (cancelled) {
      if (cancelled.uploadPath) abandonUpload(cancelled.uploadPath);
      // This changes the outbox, so `follow` runs again.
      return forget(cancelled);
    }
    const next = items.find(isWaiting);
    if (next?.id === running?.id) return;
    running?.controller.abort();
    running = next && { id: next.id, controller: new AbortController() };
    if (running) void carry(running.id, running.controller.signal, events);
  }

  const unsubscribe = useOutbox.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    life.abort();
    running?.controller.abort();
  };
}
