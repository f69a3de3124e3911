import { call } from '@lcs/client/call';
import { keyOf, queryClient, useRecord } from '@lcs/client/queries';
import { securityRoutes, type Wallet } from '@lcs/contracts/api/security';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { UseQueryResult } from '@tanstack/react-query';

const WALLET_KEY = keyOf(walletRoutes.wallet);

export function useWalletState(): UseQueryResult<Wallet> {
  return useRecord(walletRoutes.wallet);
}

export function cachedWallet(): Wallet | undefined {
  return queryClient.getQueryData(WALLET_KEY);
}

export function refreshWallet(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: WALLET_KEY });
}

export async function savePin(body: { pin: string; currentPin?: string }): Promise<void> {
  // A refusal may mean that the PIN froze, or that another phone has set one.
  await call(securityRoutes.setPin, { body }).finally(refreshWallet);
}
