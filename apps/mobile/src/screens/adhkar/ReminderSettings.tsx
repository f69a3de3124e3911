import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { switchReminder, useReminders } from '../../api/worship/reminders';
import type { AdhkarTime } from '../../api/worship/scripture';
import { RowGroup } from '../../components/common/Card';
import { toastFailure } from '../../components/common/toasts';
import { DateField } from '../../components/forms/DateField';
import { SwitchRow } from '../../components/list/ListRow';
import { push } from '../../services/push';

export function ReminderSettings({ time }: { time: AdhkarTime }): ReactNode {
  const { t } = useTranslation();
  const at = useReminders((reminders) => reminders[time]);

  async function toggle(isOn: boolean): Promise<void> {
    if (isOn && !(await push.register())) return toastFailure(t('adhkar.notAllowed'));
    switchReminder(time, isOn);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={AlarmClock}
        title={t(`adhkar.reminder.${time}`)}
        value={at !== null}
        onChange={toggle}
      >
        {at !== null && (
          <DateField
            mode="time"
            label={t('adhkar.reminderTime')}
            value={at}
            onChange={(next) => next && useReminders.setState({ [time]: next })}
          />
        )}
      </SwitchRow>
    </RowGroup>
  );
}
