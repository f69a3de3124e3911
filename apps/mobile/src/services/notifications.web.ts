import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { toast } from 'sonner-native';
import type { LocalNotifications } from './notifications';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser can remind only while the app is open in it. */
export const notifications: LocalNotifications = {
  allow: () => Promise.resolve(true),
  async schedule(id, time, text) {
    await notifications.cancel(id);
    const today = new Date().setHours(time.hour, time.minute, 0, 0);
    const remind = (): void => {
      toast(text);
      void notifications.schedule(id, time, text);
    };
    timers.set(id, setTimeout(remind, (today > Date.now() ? today : today + DAY_MS) - Date.now()));
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
  },
  // Here news and reminders are only toasts.
  raise: async () => undefined,
  dismiss: async () => undefined,
  onTapped: () => () => undefined,
};
