import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@lcs/client/language';

const CHANNEL = 'reminders';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Daily notifications that the phone itself raises. */
export interface Reminders {
  allow(): Promise<boolean>;
  schedule(id: string, time: TimeOfDay, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Tells of each tapped reminder, and of the one that started the app. Returns how to stop. */
  onTapped(listener: (id: string) => void): () => void;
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

export const reminders: Reminders = {
  async allow() {
    // Android 13 asks the user only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18n.t('common.reminders'),
        importance: Notifications.AndroidImportance.DEFAULT,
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
        channelId: CHANNEL,
        ...time,
      },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  // Not `useLastNotificationResponse`, which ignores tomorrow's tap because it has the same id.
  onTapped(listener) {
    const tell = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      listener(tap.notification.request.identifier);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(tell);
    tell(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
