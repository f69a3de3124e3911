import { call } from '@lcs/client/call';
import { queryClient, refresh, useRecord } from '@lcs/client/queries';
import { identityRoutes, type SessionLock } from '@lcs/contracts/api/identity';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { rememberUser } from '../../context/session';
import { cancelReset } from '../security/pin';

/** A locked session has no socket, so it asks. */
export function useSessionLock(): UseQueryResult<SessionLock> {
  return useRecord(identityRoutes.lock, {}, { persist: false, refetchInterval: MINUTE_MS });
}

/** Someone who knows the PIN has no use for a new one that is waiting, so it can go first. */
export async function unlock(pin: string, cancelsReset: boolean): Promise<void> {
  try {
    if (cancelsReset)
      await cancelReset({ pin }).catch((error: unknown) => {
        if (!isRefusal(error, 'conflict')) throw error;
      });
    const user = await call(identityRoutes.unlock, { body: { pin } });
    // What was read while locked is not the account's whole.
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== identityRoutes.lock.path,
    });
    rememberUser(user);
  } catch (error) {
    if (!isRefusal(error, 'unreachable')) await refresh(identityRoutes.lock.path);
    // The screen then shows the lock itself, with its countdown.
    if (!isRefusal(error, 'frozen')) throw error;
  }
}
