import { i18n } from '@lcs/client/language';
import { refresh, useRecord } from '@lcs/client/queries';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { verificationRoutes, type Verification } from '@lcs/contracts/api/verification';
import type { UseQueryResult } from '@tanstack/react-query';
import { callOnce } from '../identity/callOnce';
import { uploadFile } from '../media/upload';
import { askPin } from './askPin';

export function useVerification(): UseQueryResult<Verification> {
  return useRecord(verificationRoutes.mine);
}

/** `document` and `selfie` are local photos. They go first, so that the PIN's sheet never waits on them. */
export async function sendVerification(request: {
  nationalNumber: string;
  document: string;
  selfie: string;
}): Promise<void> {
  const papers = {
    nationalNumber: request.nationalNumber,
    document: await uploadFile('document', request.document),
    selfie: await uploadFile('selfie', request.selfie),
  };
  await askPin({
    title: i18n.t('security.verification.send'),
    run: (pinFields) =>
      callOnce(verificationRoutes.submit, { ...papers, ...pinFields })
        // After a failure too: the request may have arrived and only its reply been lost.
        .finally(() => refresh(identityRoutes.me.path)),
  });
}
