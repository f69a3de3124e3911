import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ADHKAR_TIMES } from '../../api/worship/reminders';
import { RowGroup } from '../../components/common/Card';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/list/ListRow';
import { usePreferences } from '../../context/preferences';
import { ReminderSettings } from '../adhkar/public';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { showsToasts } = usePreferences();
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
      <SectionTitle title={t('home.sections.Adhkar')} />
      {ADHKAR_TIMES.map((time) => (
        <ReminderSettings key={time} time={time} />
      ))}
    </Screen>
  );
}
