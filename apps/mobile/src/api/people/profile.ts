import { useRecord } from '@lcs/client/queries';
import { peopleRoutes, type PublicProfile } from '@lcs/contracts/api/people';
import type { UseQueryResult } from '@tanstack/react-query';

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useRecord(peopleRoutes.profile, { params: { id } });
}
