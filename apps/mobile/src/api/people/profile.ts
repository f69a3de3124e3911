import { call } from '@lcs/client/call';
import { refresh, useRecord } from '@lcs/client/queries';
import {
  peopleRoutes,
  type IntroductionChange,
  type PublicProfile,
} from '@lcs/contracts/api/people';
import type { UseQueryResult } from '@tanstack/react-query';

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useRecord(peopleRoutes.profile, { params: { id } });
}

/** Any list may show the photo, so all are read again. */
export async function changeIntroduction(body: IntroductionChange): Promise<void> {
  await call(peopleRoutes.introduce, { body });
  void refresh('/');
}
