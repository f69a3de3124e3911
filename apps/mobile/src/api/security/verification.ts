import { call } from '@lcs/client/call';
import { refresh, useRecord } from '@lcs/client/queries';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import { verificationRoutes, type Verification } from '@lcs/contracts/api/verification';
import type { UseQueryResult } from '@tanstack/react-query';
import { uploadFile } from '../media/upload';

export function useVerification(): UseQueryResult<Verification> {
  return useRecord(verificationRoutes.mine);
}

/** `document` and `selfie` are local photos. */
export async function sendVerification(request: {
  nationalNumber: string;
  document: string;
  selfie: string;
}): Promise<void> {
  const body = {
    nationalNumber: request.nationalNumber,
    document: await uploadFile('document', request.document),
    selfie: await uploadFile('selfie', request.selfie),
  };
  // After a failure too: the request may have arrived and only its reply been lost.
  await call(verificationRoutes.submit, { body }).finally(() => refresh(accountRoutes.me.path));
}
