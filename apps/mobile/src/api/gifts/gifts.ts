import { useListedRecord, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { giftRoutes, type Gift, type GiftSend } from '@lcs/contracts/api/gifts';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import type { QueryOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';

export type GiftSide = QueryOf<typeof giftRoutes.mine>['side'];

export function useCatalogue(options?: { enabled: boolean }): PagedQuery<Gift> {
  return usePages(giftRoutes.catalogue, { query: { limit: MAX_PAGE_SIZE } }, options);
}

/** A gift from the cached catalogue. Only one that is not there costs a call of its own. */
export function useGift(id: string): Gift | undefined {
  // Any cached copy will do for a picture; otherwise every row drawn would fetch it again.
  const cached = useCatalogue({ enabled: false });
  const { data: catalogue } = useCatalogue({ enabled: cached.data === undefined });
  const offered = catalogue?.find((gift) => gift.id === id);
  const enabled = catalogue !== undefined && !offered;
  const { data: retired } = useRecord(giftRoutes.one, { params: { id } }, { enabled });
  return offered ?? retired;
}

export function useGiftSends(side: GiftSide): PagedQuery<GiftSend> {
  return usePages(giftRoutes.mine, { query: { side } });
}

export function useGiftSend(id: string): UseQueryResult<GiftSend> {
  return useListedRecord(giftRoutes.sent, id, giftRoutes.mine);
}
