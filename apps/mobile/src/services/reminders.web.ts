import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { toast } from 'sonner-native';
import type { Reminders } from './reminders';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser can remind only while the app is open in it. */
export const reminders: Reminders = {
  allow: () => Promise.resolve(true),
  async schedule(id, time, text) {
    await reminders.cancel(id);
    const today = new Date().setHours(time.hour, time.minute, 0, 0);
    const remind = (): void => {
      toast(text);
      void reminders.schedule(id, time, text);
    };
    timers.set(id, setTimeout(remind, (today > Date.now() ? today : today + DAY_MS) - Date.now()));
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
  },
  // Here a reminder is only a toast.
  onTapped: () => () => undefined,
};
