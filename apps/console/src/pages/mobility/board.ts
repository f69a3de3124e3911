import { usePages, type PagedQuery } from '@lcs/client/queries';
import { ambulanceRoutes, type DispatchCase } from '@lcs/contracts/api/ambulance';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';

/** The board is also read on this beat, in case the socket has dropped without a sign. */
export const BOARD_CHECK_SEC = 15;

export function useBoard(): PagedQuery<DispatchCase> {
  return usePages(ambulanceRoutes.board, { query: { limit: MAX_PAGE_SIZE } });
}

export function isUntaken({ status }: DispatchCase): boolean {
  return status === 'sent';
}

export function needsDispatcher(request: DispatchCase): boolean {
  return isUntaken(request) || request.status === 'cancelled';
}

/** The requests that no operator has taken, oldest first. */
export function useUntaken(): DispatchCase[] {
  return useBoard().data?.filter(isUntaken) ?? [];
}
