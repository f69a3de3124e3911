import { call } from '@lcs/client/call';
import { keyOf, queryClient, refresh, usePages, useRecord } from '@lcs/client/queries';
import {
  ambulanceRoutes,
  BUNDLED_EMERGENCY_NUMBERS,
  isOpenRequest,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import type { InputOf } from '@lcs/contracts/route';
import type { Point } from '@lcs/contracts/rules/geography';
import { create } from 'zustand';
import { onSignOut } from '../../context/session';
import { currentPosition } from '../../services/location';

type Details = InputOf<typeof ambulanceRoutes.request>['body'];

interface Attempt {
  stage: 'idle' | 'locating' | 'sending' | 'noPosition' | 'failed';
  error?: unknown;
}

const IDLE: Attempt = { stage: 'idle' };
const LATEST = { query: { limit: 1 } };

export const useSosAttempt = create<Attempt>(() => IDLE);

/** Rises with each start and cancel, so that a position which arrives late sends nothing. */
let round = 0;
let lastStart = 0;

export function useEmergencyNumbers(): string[] {
  return useRecord(ambulanceRoutes.numbers).data?.numbers ?? BUNDLED_EMERGENCY_NUMBERS;
}

export function useLatestRequest(): AmbulanceRequest | undefined {
  return usePages(ambulanceRoutes.list, LATEST).data?.[0];
}

/** Shown at once, since on a weak network the read that follows may never come. */
export function showRequest(request: AmbulanceRequest): AmbulanceRequest {
  queryClient.setQueryData(keyOf(ambulanceRoutes.list, LATEST), {
    pages: [{ items: [request], nextCursor: null }],
    pageParams: [undefined],
  });
  void refresh(ambulanceRoutes.list.path);
  if (isOpenRequest(request)) useSosAttempt.setState(IDLE, true);
  return request;
}

export function sendRequest(body: Details): Promise<AmbulanceRequest> {
  return call(ambulanceRoutes.request, { body }).then(showRequest);
}

export function amendRequest(id: string, body: Details): Promise<AmbulanceRequest> {
  return call(ambulanceRoutes.amend, { params: { id }, body }).then(showRequest);
}

export async function cancelSos(id?: string): Promise<void> {
  round++;
  useSosAttempt.setState(IDLE, true);
  if (!id) return;
  try {
    showRequest(await call(ambulanceRoutes.cancel, { params: { id } }));
  } catch (error) {
    void refresh(ambulanceRoutes.list.path);
    throw error;
  }
}

onSignOut(() => cancelSos());

/** Sends the first position there is, then a better one when it comes. Nothing waits for GPS. */
export async function startSos(note?: string): Promise<void> {
  const mine = (lastStart = ++round);
  const show = (attempt: Attempt): void =>
    void (round === mine && useSosAttempt.setState(attempt, true));
  let sending: Promise<AmbulanceRequest | undefined> | undefined;

  async function sendFirst(position: Point): Promise<AmbulanceRequest | undefined> {
    if (round !== mine) return undefined;
    show({ stage: 'sending' });
    try {
      const request = await sendRequest({ ...position, note });
      // Cancel was tapped while the request was on its way, and SOS has not been since.
      if (round !== mine && round !== lastStart) await cancelSos(request.id);
      return request;
    } catch (error) {
      show({ stage: 'failed', error });
      return undefined;
    }
  }

  show({ stage: 'locating' });
  const fresh = await currentPosition((recent) => (sending = sendFirst(recent))).catch(
    () => undefined,
  );
  if (!fresh) {
    // Unless a recent position or a typed address has gone already.
    if (useSosAttempt.getState().stage === 'locating') show({ stage: 'noPosition' });
    return;
  }
  const sent = await sending;
  if (!sent) await sendFirst(fresh);
  // The first position is with the dispatcher already, so a failure here changes little.
  else if (round === mine) await amendRequest(sent.id, fresh).catch(() => undefined);
}
