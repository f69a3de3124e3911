import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FaultGuard } from '../components/common/FaultGuard';
import { Screen } from '../components/layout/Screen';

/** Shows a screen that cannot be drawn as a failure, with a way back. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <FaultGuard frame={(failure) => <Screen title={t('common.appName')}>{failure}</Screen>}>
      {children}
    </FaultGuard>
  );
}
