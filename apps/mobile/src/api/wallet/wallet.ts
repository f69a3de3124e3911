import { useRecord } from '@lcs/client/queries';
import type { Wallet } from '@lcs/contracts/api/security';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { UseQueryResult } from '@tanstack/react-query';

export function useWallet(): UseQueryResult<Wallet> {
  return useRecord(walletRoutes.wallet);
}
