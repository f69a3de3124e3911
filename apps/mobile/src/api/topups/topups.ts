import { call } from '@lcs/client/call';
import { keyOf, queryClient, refresh, usePages, type PagedQuery } from '@lcs/client/queries';
import { partnerRoutes, topUpRoutes, type Partner, type TopUp } from '@lcs/contracts/api/topups';
import type { QueryOf } from '@lcs/contracts/route';

export type PartnerFilter = Pick<QueryOf<typeof partnerRoutes.list>, 'kind' | 'city'>;

export function useTopUps(): PagedQuery<TopUp> {
  return usePages(topUpRoutes.list);
}

export async function requestTopUp(amount: number): Promise<TopUp> {
  const topUp = await call(topUpRoutes.request, { body: { amount } });
  queryClient.setQueryData(keyOf(topUpRoutes.one, { params: { id: topUp.id } }), topUp);
  void refresh(topUpRoutes.list.path);
  return topUp;
}

export function usePartners(query: PartnerFilter): PagedQuery<Partner> {
  return usePages(partnerRoutes.list, { query });
}
