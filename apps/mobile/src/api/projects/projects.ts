import { call } from '@lcs/client/call';
import { refresh, useListedRecord, usePages, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { projectRoutes, type Holding, type Project } from '@lcs/contracts/api/projects';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import type { InputOf, QueryOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRefreshOnNotice } from '../posts/useRefreshOnNotice';
import { sendOnce } from '../sendOnce';
import { requestPayment, type PaymentSummary } from '../wallet/payment';

const PROJECTS = projectRoutes.list.path;

export function useProjects(
  query: Partial<QueryOf<typeof projectRoutes.list>>,
): PagedQuery<Project> {
  return usePages(projectRoutes.list, { query });
}

export function useMyProjects(): PagedQuery<Project> {
  useRefreshOnNotice(PROJECTS);
  return usePages(projectRoutes.mine);
}

export function useHoldings(): PagedQuery<Holding> {
  useServerEvent(walletUpdated, () => void refresh(projectRoutes.holdings.path));
  return usePages(projectRoutes.holdings);
}

export function useProject(id: string): UseQueryResult<Project> {
  useRefreshOnNotice(PROJECTS);
  return useListedRecord(projectRoutes.one, id, projectRoutes.list);
}

export async function proposeProject(
  body: InputOf<typeof projectRoutes.create>['body'],
): Promise<Project> {
  const project = await sendOnce(body, (clientId) =>
    call(projectRoutes.create, { body: { ...body, clientId } }),
  );
  void refresh(PROJECTS);
  return project;
}

/** The transaction's id, or undefined if the buyer backed out. Either way, others may have bought. */
export function buyShares(
  id: string,
  shares: number,
  summary: PaymentSummary,
): Promise<string | undefined> {
  const input = { params: { id }, body: { shares } };
  return requestPayment(projectRoutes.subscribe, input, summary).finally(
    () => void refresh(PROJECTS),
  );
}
