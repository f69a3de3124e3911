import { i18n } from '@lcs/client/language';
import { useAccount } from '../../context/session';
import { useSignedOutReason } from '../../context/sessionEnding';
import { push } from '../../services/push';
import { savedStore } from '../../storage/savedStore';
import type { AdhkarTime } from './scripture';

export const ADHKAR_TIMES: AdhkarTime[] = ['morning', 'evening'];

export function adhkarTimeNamed(name: string | undefined): AdhkarTime | undefined {
  return ADHKAR_TIMES.find((time) => time === name);
}

/** Each time is `HH:mm`, or null for no reminder. */
interface Reminders extends Record<AdhkarTime, string | null> {
  /** The time that a reminder takes when it is switched on. */
  remembered: Record<AdhkarTime, string>;
}

const NO_REMINDERS: Reminders = {
  morning: null,
  evening: null,
  remembered: { morning: '06:30', evening: '17:00' },
};

export const useReminders = savedStore('device', 'reminders', NO_REMINDERS);

export function switchReminder(time: AdhkarTime, isOn: boolean): void {
  useReminders.setState((reminders) => {
    const at = reminders[time] ?? reminders.remembered[time];
    return { [time]: isOn ? at : null, remembered: { ...reminders.remembered, [time]: at } };
  });
}

/** Reminders outlast a sign-out, as the adhkar need no account, but not the account's deletion. */
export function forgetReminders(): void {
  useReminders.setState(NO_REMINDERS);
}

// The account's other phones hear of a deletion in one of these two ways. Each looks at the
// earlier state too, since loading a store from the disk is not news.
useSignedOutReason.subscribe(({ reason }, earlier) => {
  if (reason === 'closed' && earlier.reason === 'unknown') forgetReminders();
});
useAccount.subscribe(({ user }, earlier) => {
  if (user?.status === 'closing' && earlier.user?.status === 'active') forgetReminders();
});

export function applyReminder(time: AdhkarTime, at: string | null): Promise<void> {
  if (!at) return push.cancelLocal(time);
  const [hour = 0, minute = 0] = at.split(':').map(Number);
  return push.scheduleLocal({ hour, minute }, i18n.t(`adhkar.due.${time}`), time);
}
