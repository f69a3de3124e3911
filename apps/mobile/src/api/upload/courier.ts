import { connection } from '@lcs/client/connection';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLink } from '../../services/network';
import { deliver } from './deliver';
import {
  findOutgoing,
  forgetOutgoing,
  NO_ACTIVITY,
  standingOf,
  updateOutgoing,
  useActivity,
  useOutbox,
} from './outbox';
import { checkOutcomes, withdrawPost } from './outcome';
import { abandonUpload } from './resumable';
import { useWithdrawals, withdrawalsOwedBy, withdrawOwed } from './withdrawals';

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

async function carry(id: string, signal: AbortSignal, events: CourierEvents): Promise<void> {
  let faults = 0;
  let pauseMs = FIRST_PAUSE_MS;
  useActivity.setState(NO_ACTIVITY);
  for (let item = findOutgoing(id); item && !signal.aborted; item = findOutgoing(id)) {
    const fractionBefore = useActivity.getState().fraction;
    try {
      const videoId = await deliver(item, signal);
      if (signal.aborted) return;
      updateOutgoing(id, { videoId });
      // It may have gone live before this reply came.
      void checkOutcomes();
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

/** Sends a user's outbox, one video at a time, until the function that it returns is called. */
export function startCourier(userId: string, events: CourierEvents): () => void {
  let running: { id: string; controller: AbortController } | undefined;
  let isWithdrawing = false;
  const life = new AbortController();

  async function withdraw(): Promise<void> {
    if (isWithdrawing) return;
    isWithdrawing = true;
    while (!life.signal.aborted && withdrawalsOwedBy(userId).length > 0)
      await withdrawOwed({ userId, token: connection.token }).then(events.onWithdrawn, () =>
        pause(LONGEST_PAUSE_MS, life.signal),
      );
    isWithdrawing = false;
  }

  function follow(): void {
    const { items } = useOutbox.getState();
    const cancelled = items.find((item) => item.isCancelled);
    if (cancelled) {
      withdrawPost(cancelled);
      if (cancelled.uploadPath && !cancelled.mediaId) abandonUpload(cancelled.uploadPath);
      // This changes the outbox, so `follow` runs again.
      return forgetOutgoing(cancelled);
    }
    const next = items.find((item) => standingOf(item, useLink.getState()) === 'ready');
    if (next?.id === running?.id) return;
    running?.controller.abort();
    running = next && { id: next.id, controller: new AbortController() };
    if (running) void carry(running.id, running.controller.signal, events);
  }

  const stops = [
    useOutbox.subscribe(follow),
    useLink.subscribe(follow),
    useWithdrawals.subscribe(() => void withdraw()),
  ];
  follow();
  void withdraw();
  return () => {
    stops.forEach((stop) => stop());
    life.abort();
    running?.controller.abort();
  };
}
