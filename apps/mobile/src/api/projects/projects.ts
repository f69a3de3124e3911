import { refresh, useListedRecord, usePages, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { projectRoutes, type Holding, type Project } from '@lcs/contracts/api/projects';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import type { QueryOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { PROJECTS } from '../posts/outdated';
import { requestSpending, type PaymentSummary } from '../wallet/payment';

export function useProjects(
  query: Partial<QueryOf<typeof projectRoutes.list>>,
): PagedQuery<Project> {
  return usePages(projectRoutes.list, { query });
}

export function useMyProjects(): PagedQuery<Project> {
  return usePages(projectRoutes.mine);
}

export function useHoldings(): PagedQuery<Holding> {
  useServerEvent(walletUpdated, () => void refresh(projectRoutes.holdings.path));
  return usePages(projectRoutes.holdings);
}

export function useProject(id: string): UseQueryResult<Project> {
  return useListedRecord(projectRoutes.one, id, projectRoutes.list);
}

/** The transaction's id, or undefined if the buyer backed out. Either way, others may have bought. */
export function buyShares(
  id: string,
  shares: number,
  summary: PaymentSummary,
): Promise<string | undefined> {
  const input = { params: { id }, body: { shares } };
  return requestSpending(projectRoutes.subscribe, input, summary).finally(
    () => void refresh(...PROJECTS),
  );
}
