import { refresh, useAction, useListedRecord, type Action } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { agentRoutes, agentUpdated } from '@lcs/contracts/api/agents';
import { cashOutRoutes, cashOutUpdated } from '@lcs/contracts/api/cashouts';
import { topUpRoutes, topUpUpdated } from '@lcs/contracts/api/topups';
import type { ReplyOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';

/** Top-ups and cash-outs are both requests that a user follows, and may cancel, while staff act. */
export type RequestRoutes = typeof topUpRoutes | typeof cashOutRoutes;

/** It starts as its row in the list, so a reference or a code shows at a counter with no signal. */
export function useRequest<Routes extends RequestRoutes>(
  { one, list }: Routes,
  id: string,
): UseQueryResult<ReplyOf<Routes['one']>> {
  return useListedRecord<Routes['one'], Routes['list']>(one, id, list as never);
}

export function useCancelRequest({ cancel }: RequestRoutes): Action<RequestRoutes['cancel']> {
  return useAction(cancel, ['/wallet']);
}

export function useLiveRequests(): void {
  useServerEvent(topUpUpdated, () => void refresh(topUpRoutes.list.path));
  useServerEvent(agentUpdated, () => void refresh(agentRoutes.me.path, agentRoutes.standing.path));
  useServerEvent(cashOutUpdated, () => void refresh(cashOutRoutes.list.path));
}
