import { MONEY_ALERTS_PER_DAY } from '@lcs/contracts/api/notices';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeAlertSettings, useAlertSettings } from '../../api/identity/alerts';
import { ADHKAR_TIMES } from '../../api/worship/reminders';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { toastError } from '../../components/common/toasts';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/list/ListRow';
import { usePreferences } from '../../context/preferences';
import { ReminderSettings } from '../adhkar/public';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { showsToasts } = usePreferences();
  const change = useMutation({ mutationFn: changeAlertSettings, onError: toastError });
  return (
    <Screen title={t('settings.notifications')}>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.toasts')}
          meta={t('settings.toastsHelp')}
          metaLines={0}
          value={showsToasts}
          onChange={(isOn) => usePreferences.setState({ showsToasts: isOn })}
        />
      </RowGroup>
      <Loaded query={useAlertSettings()} skeleton={<RowsSkeleton count={1} />}>
        {({ wantsMoneyAlerts }) => (
          <RowGroup>
            <SwitchRow
              icon={MessageSquareText}
              tone="green"
              title={t('settings.moneyAlerts')}
              meta={t('settings.moneyAlertsHelp', { limit: MONEY_ALERTS_PER_DAY })}
              metaLines={0}
              value={change.isPending ? !wantsMoneyAlerts : wantsMoneyAlerts}
              onChange={(isOn) => change.mutate({ wantsMoneyAlerts: isOn })}
            />
          </RowGroup>
        )}
      </Loaded>
      <SectionTitle title={t('home.sections.Adhkar')} />
      {ADHKAR_TIMES.map((time) => (
        <ReminderSettings key={time} time={time} />
      ))}
    </Screen>
  );
}
