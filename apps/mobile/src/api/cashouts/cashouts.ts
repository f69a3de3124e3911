import {
  refresh,
  useAction,
  usePages,
  useRecord,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import { cashOutRoutes, type CashOut, type SavedIban } from '@lcs/contracts/api/cashouts';
import type { UseQueryResult } from '@tanstack/react-query';

export function refreshCashOuts(): Promise<void> {
  return refresh(cashOutRoutes.list.path);
}

export function useCashOuts(): PagedQuery<CashOut> {
  return usePages(cashOutRoutes.list);
}

/** Kept on the phone, so that the pickup code still shows at a counter with no signal. */
export function useCashOut(id: string): UseQueryResult<CashOut> {
  return useRecord(cashOutRoutes.one, { params: { id } });
}

export function useCancelCashOut(): Action<typeof cashOutRoutes.cancel> {
  return useAction(cashOutRoutes.cancel, ['/wallet']);
}

export function useSavedIbans(): PagedQuery<SavedIban> {
  return usePages(cashOutRoutes.ibans);
}

export function useForgetIban(): Action<typeof cashOutRoutes.forgetIban> {
  return useAction(cashOutRoutes.forgetIban, [cashOutRoutes.ibans.path]);
}
