import { useAction, usePages, type Action, type PagedQuery } from '@lcs/client/queries';
import { cashOutRoutes, type CashOut, type SavedIban } from '@lcs/contracts/api/cashouts';

export function useCashOuts(): PagedQuery<CashOut> {
  return usePages(cashOutRoutes.list);
}

export function useSavedIbans(): PagedQuery<SavedIban> {
  return usePages(cashOutRoutes.ibans);
}

export function useForgetIban(): Action<typeof cashOutRoutes.forgetIban> {
  return useAction(cashOutRoutes.forgetIban, [cashOutRoutes.ibans.path]);
}
