import { i18n } from '@lcs/client/language';
import { receivedLink, type AppLink } from '@lcs/contracts/links';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface Tap {
  id: string;
  /** A reminder has none. */
  link: AppLink | undefined;
}

/** Notifications that the phone itself raises. One replaces an earlier one of the same id. */
export interface LocalNotifications {
  allow(): Promise<boolean>;
  schedule(id: string, time: TimeOfDay, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  raise(id: string, text: string, link: AppLink): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Tells of each tap, and of the one that started the app. Returns how to stop. */
  onTapped(listener: (tap: Tap) => void): () => void;
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

const CHANNELS = { reminders: 'reminders', news: 'news' };

export const notifications: LocalNotifications = {
  async allow() {
    // Android 13 asks the user only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNELS.reminders, {
        name: i18n.t('common.reminders'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync(CHANNELS.news, {
        name: i18n.t('device.news.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async schedule(identifier, time, body) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNELS.reminders,
        ...time,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async raise(identifier, body, link) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { body, sound: true, data: { link } },
      trigger: { channelId: CHANNELS.news },
    });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  // Not `useLastNotificationResponse`, which ignores tomorrow's tap because it has the same id.
  onTapped(listener) {
    const tell = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      const { identifier: id, content } = tap.notification.request;
      const link = content.data?.link;
      listener({ id, link: typeof link === 'string' ? receivedLink(link) : undefined });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(tell);
    tell(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
