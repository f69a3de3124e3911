import { call } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { queryClient, refresh, useRecord } from '@lcs/client/queries';
import { privacyRoutes, type DataExport } from '@lcs/contracts/api/privacy';
import type { PinFields } from '@lcs/contracts/fields';
import type { UseQueryResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { forgetSession, rememberUser, useAccount } from '../../context/session';
import { shareDownload } from '../../services/share';
import { forgetReminders } from '../worship/reminders';

export function useLatestExport(): UseQueryResult<{ export: DataExport | null }> {
  return useRecord(privacyRoutes.latestExport);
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
  forgetReminders();
  if (status === 'deleted') {
    toast(i18n.t('settings.deleted'));
    return forgetSession();
  }
  const { user } = useAccount.getState();
  if (user) rememberUser({ ...user, status });
  // Drops the cached content.
  void queryClient.resetQueries();
}
