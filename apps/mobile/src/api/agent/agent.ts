import { call } from '@lcs/client/call';
import { refresh, useIsOnline, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { agentRoutes, type AgentMovement, type DaySheet } from '@lcs/contracts/api/agents';
import type { ReplyOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '../../context/session';
import { savedStore } from '../../storage/savedStore';

const MARKS_KEPT = 50;

/** Pickups whose cash has gone. Kept here too, so that one marked offline is never offered again. */
const useMarks = savedStore<{ ids: string[] }>('user', 'handed over', { ids: [] });

async function sendMark(id: string): Promise<void> {
  await call(agentRoutes.handedOver, { params: { id }, body: {} });
  await refresh(agentRoutes.me.path);
}

export function markHandedOver({ id }: AgentMovement): void {
  useMarks.setState(({ ids }) => ({ ids: [...ids, id].slice(-MARKS_KEPT) }));
  sendMark(id).catch(() => undefined);
}

export function useIsToHandOver(): (movement: AgentMovement) => boolean {
  const { ids } = useMarks();
  return ({ id, kind, handedOverAt }) => kind === 'pickup' && !handedOverAt && !ids.includes(id);
}

export function useIsAgent(): boolean {
  const { kycStatus, status } = useMe();
  const enabled = kycStatus === 'verified' || status === 'closing';
  return useRecord(agentRoutes.standing, {}, { enabled }).data?.isAgent ?? false;
}

export function useAgent(): UseQueryResult<ReplyOf<typeof agentRoutes.me>> {
  const query = useRecord(agentRoutes.me, {});
  const isOnline = useIsOnline();
  const waiting = query.data?.toHandOver;
  useEffect(() => {
    const unsent = waiting?.filter(({ id }) => useMarks.getState().ids.includes(id)) ?? [];
    if (isOnline) for (const { id } of unsent) sendMark(id).catch(() => undefined);
  }, [isOnline, waiting]);
  return query;
}

export function useDaySheet(day: string): UseQueryResult<DaySheet> {
  return useRecord(agentRoutes.daySheet, { query: { day } });
}

export function useMovements(day: string): PagedQuery<AgentMovement> {
  return usePages(agentRoutes.movements, { query: { day } });
}

/** Never from an old copy: it may say to hand over cash that has gone. */
export function useMovement(id: string): UseQueryResult<AgentMovement> {
  return useRecord(agentRoutes.movement, { params: { id } }, { persist: false });
}
