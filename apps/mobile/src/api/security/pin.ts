import { call } from '@lcs/client/call';
import { keyOf, queryClient, refresh } from '@lcs/client/queries';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { securityRoutes, type Wallet } from '@lcs/contracts/api/security';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { PinFields } from '@lcs/contracts/fields';
import type { InputOf } from '@lcs/contracts/route';
import { callOnce } from '../identity/callOnce';

const WALLET_KEY = keyOf(walletRoutes.wallet);

export function cachedWallet(): Wallet | undefined {
  return queryClient.getQueryData(WALLET_KEY);
}

export function refreshWallet(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: WALLET_KEY });
}

type Body<Name extends 'setPin' | 'resetPin' | 'unfreeze'> = InputOf<
  (typeof securityRoutes)[Name]
>['body'];

/**
 * A refusal can outdate the wallet too: the PIN froze, or another phone got there first. It is not
 * kept waiting for the new reading, which on a lost network takes as long again.
 */
export function refreshAndRethrow(error: unknown): never {
  void refreshWallet();
  throw error;
}

async function changeWallet(change: Promise<unknown>): Promise<void> {
  await change.catch(refreshAndRethrow);
  await Promise.all([refreshWallet(), refresh(identityRoutes.lock.path)]);
}

export function savePin(body: Body<'setPin'>): Promise<void> {
  return changeWallet(callOnce(securityRoutes.setPin, body));
}

export function requestResetCode(): Promise<{ id: string; needsNationalNumber: boolean }> {
  return call(securityRoutes.requestResetCode);
}

export function resetPin(body: Body<'resetPin'>): Promise<void> {
  return changeWallet(callOnce(securityRoutes.resetPin, body));
}

export function cancelReset(body: PinFields): Promise<void> {
  return changeWallet(callOnce(securityRoutes.cancelReset, body));
}

export function freezeWallet(): Promise<void> {
  return changeWallet(call(securityRoutes.freeze));
}

export function requestUnfreezeCode(): Promise<{ id: string }> {
  return call(securityRoutes.requestUnfreezeCode);
}

export function unfreezeWallet(body: Body<'unfreeze'>): Promise<void> {
  return changeWallet(callOnce(securityRoutes.unfreeze, body));
}
