import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FailedPlacard } from '../components/common/Placard';
import { Screen } from '../components/layout/Screen';

// A browser can still record the fault as uncaught, which would close the app on a phone.
const report = Platform.select({ web: (error: unknown) => reportError(error) });

function Broken({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <FailedPlacard error={error} retry={resetErrorBoundary} />
    </Screen>
  );
}

/** Keeps a fault in one screen from closing the app, and with it any upload or payment under way. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Broken} onError={report}>
      {children}
    </ErrorBoundary>
  );
}
