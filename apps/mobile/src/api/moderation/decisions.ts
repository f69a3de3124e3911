import { call } from '@lcs/client/call';
import { refresh, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { reportRoutes, type OwnDecision } from '@lcs/contracts/api/reports';
import type { ReplyOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';

export type MyStanding = ReplyOf<typeof reportRoutes.standing>;

export function useMyDecisions(): PagedQuery<OwnDecision> {
  return usePages(reportRoutes.decisions);
}

export function useMyStanding(): UseQueryResult<MyStanding> {
  return useRecord(reportRoutes.standing);
}

/** The standing too, whose path lies beneath the list's. */
export function refreshDecisions(): Promise<void> {
  return refresh(reportRoutes.decisions.path);
}

export async function sendAppeal(id: string, text: string): Promise<void> {
  // A refusal may mean that the decision has changed.
  await call(reportRoutes.appeal, { params: { id }, body: { text } }).finally(
    () => void refreshDecisions(),
  );
}
