import { call } from '@lcs/client/call';
import { queryClient, refresh, useRecord } from '@lcs/client/queries';
import { privacyRoutes, type DataExport } from '@lcs/contracts/api/privacy';
import type { PinFields } from '@lcs/contracts/fields';
import { forgetSession } from '../../context/session';
import { shareDownload } from '../../services/share';

export function useLatestExport(): DataExport | undefined {
  return useRecord(privacyRoutes.latestExport).data?.export ?? undefined;
}

export async function requestExport(body: PinFields): Promise<void> {
  await call(privacyRoutes.requestExport, { body });
  await refresh(privacyRoutes.latestExport.path);
}

export function downloadExport(): Promise<void> {
  return shareDownload({
    url: privacyRoutes.downloadExport.path,
    fileName: 'my-data.zip',
    mimeType: 'application/zip',
  });
}

export async function deleteAccount(body: PinFields): Promise<void> {
  const { status } = await call(privacyRoutes.deleteMe, { body });
  // Resetting drops the cached content, and the account's new status leads to cashing out.
  await (status === 'deleted' ? forgetSession() : queryClient.resetQueries());
}
