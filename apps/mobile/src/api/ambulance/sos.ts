import { call } from '@lcs/client/call';
import { refresh, usePages, useRecord } from '@lcs/client/queries';
import {
  ambulanceRoutes,
  BUNDLED_EMERGENCY_NUMBERS,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import type { InputOf } from '@lcs/contracts/route';
import type { Point } from '@lcs/contracts/rules/geography';
import { create } from 'zustand';
import { currentPosition } from '../../services/location';

type Details = InputOf<typeof ambulanceRoutes.request>['body'];

interface Attempt {
  stage: 'idle' | 'locating' | 'sending' | 'noPosition' | 'failed';
  error?: unknown;
}

export const useSosAttempt = create<Attempt>(() => ({ stage: 'idle' }));

/** Rises with each start and cancel, so that a position which arrives late sends nothing. */
let round = 0;

export function useEmergencyNumbers(): string[] {
  return useRecord(ambulanceRoutes.numbers).data?.numbers ?? BUNDLED_EMERGENCY_NUMBERS;
}

export function useLatestRequest(): AmbulanceRequest | undefined {
  return usePages(ambulanceRoutes.list, { query: { limit: 1 } }).data?.[0];
}

export async function sendRequest(body: Details): Promise<AmbulanceRequest> {
  const request = await call(ambulanceRoutes.request, { body });
  await refresh(ambulanceRoutes.list.path);
  return request;
}

export async function amendRequest(id: string, body: Details): Promise<void> {
  await call(ambulanceRoutes.amend, { params: { id }, body });
  await refresh(ambulanceRoutes.list.path);
}

export async function cancelSos(id?: string): Promise<void> {
  round++;
  useSosAttempt.setState({ stage: 'idle' }, true);
  if (id)
    await call(ambulanceRoutes.cancel, { params: { id } }).finally(() =>
      refresh(ambulanceRoutes.list.path),
    );
}

/** Sends the first position there is, then a better one when it comes. Nothing waits for GPS. */
export async function startSos(): Promise<void> {
  const mine = ++round;
  const show = (attempt: Attempt): void =>
    void (round === mine && useSosAttempt.setState(attempt, true));
  let sending: Promise<AmbulanceRequest | undefined> | undefined;

  async function sendFirst(position: Point): Promise<AmbulanceRequest | undefined> {
    if (round !== mine) return undefined;
    show({ stage: 'sending' });
    try {
      const request = await sendRequest(position);
      // Cancel was tapped while the request was on its way.
      if (round !== mine && useSosAttempt.getState().stage === 'idle') await cancelSos(request.id);
      show({ stage: 'idle' });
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
  if (!fresh) return sending ? undefined : show({ stage: 'noPosition' });
  const sent = await sending;
  if (!sent) await sendFirst(fresh);
  // The first position is with the dispatcher already, so a failure here changes little.
  else await amendRequest(sent.id, fresh).catch(() => undefined);
}
