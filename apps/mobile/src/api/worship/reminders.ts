import { i18n } from '@lcs/client/language';
import { push } from '../../services/push';
import { savedStore } from '../../storage/savedStore';
import type { AdhkarTime } from './scripture';

export const ADHKAR_TIMES: AdhkarTime[] = ['morning', 'evening'];

export function adhkarTimeNamed(name: string | undefined): AdhkarTime | undefined {
  return ADHKAR_TIMES.find((time) => time === name);
}

/** `HH:mm`, or null for no reminder. */
export const useReminders = savedStore<Record<AdhkarTime, string | null>>('device', 'reminders', {
  morning: null,
  evening: null,
});

export function applyReminder(time: AdhkarTime, at: string | null): Promise<void> {
  if (!at) return push.cancelLocal(time);
  const [hour = 0, minute = 0] = at.split(':').map(Number);
  return push.scheduleLocal({ hour, minute }, i18n.t(`adhkar.due.${time}`), time);
}
