import { call } from '@lcs/client/call';
import { keyOf, queryClient, useIsOnline, useRecord } from '@lcs/client/queries';
import { noticeRoutes, type AlertSettings } from '@lcs/contracts/api/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../../context/preferences';
import { savedStore } from '../../storage/savedStore';

/** What this phone last told the server, so that two phones in two languages do not take turns. */
const useToldLanguage = savedStore<{ language?: string }>('user', 'alertLanguage', {});

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  return useRecord(noticeRoutes.alerts);
}

export async function changeAlertSettings(body: Partial<AlertSettings>): Promise<void> {
  const settings = await call(noticeRoutes.changeAlerts, { body });
  await queryClient.cancelQueries({ queryKey: keyOf(noticeRoutes.alerts) });
  queryClient.setQueryData(keyOf(noticeRoutes.alerts), settings);
}

/** Has texts and mails follow the app's language. */
export function useAlertLanguage(): void {
  const language = usePreferences((preferences) => preferences.language);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline || useToldLanguage.getState().language === language) return;
    changeAlertSettings({ language }).then(
      () => useToldLanguage.setState({ language }),
      () => undefined,
    );
  }, [language, isOnline]);
}
