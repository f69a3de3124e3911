import { usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { creatorRoutes, type Creator, type CreatorWeek } from '@lcs/contracts/api/creators';
import type { UseQueryResult } from '@tanstack/react-query';

const FOUND_CREATORS = 10;

export function useCreator(id: string): UseQueryResult<Creator> {
  return useRecord(creatorRoutes.one, { params: { id } });
}

export function useFoundCreators(q: string): PagedQuery<Creator> {
  return usePages(creatorRoutes.search, { query: { q, limit: FOUND_CREATORS } });
}

export function useMyWeek(): UseQueryResult<CreatorWeek> {
  return useRecord(creatorRoutes.week);
}
