import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useAction,
  usePages,
  useRecord,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import { partnerRoutes, topUpRoutes, type Partner, type TopUp } from '@lcs/contracts/api/topups';
import type { QueryOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';

export type PartnerFilter = Pick<QueryOf<typeof partnerRoutes.list>, 'kind' | 'city'>;

export function refreshTopUps(): Promise<void> {
  return refresh(topUpRoutes.list.path);
}

export function useTopUps(): PagedQuery<TopUp> {
  return usePages(topUpRoutes.list);
}

export function useTopUp(id: string): UseQueryResult<TopUp> {
  return useRecord(topUpRoutes.one, { params: { id } });
}

export async function requestTopUp(amount: number): Promise<TopUp> {
  const topUp = await call(topUpRoutes.request, { body: { amount } });
  queryClient.setQueryData(keyOf(topUpRoutes.one, { params: { id: topUp.id } }), topUp);
  void refreshTopUps();
  return topUp;
}

export function useCancelTopUp(): Action<typeof topUpRoutes.cancel> {
  return useAction(topUpRoutes.cancel, [topUpRoutes.list.path]);
}

export function usePartners(query: PartnerFilter): PagedQuery<Partner> {
  return usePages(partnerRoutes.list, { query });
}
