import * as Notifications from 'expo-notifications';
import { answerCalls } from '../../testing/render';
import { countOnce, countsOn } from './counters';
import { noteRead, setBookmark, syncReading, useReading } from './reading';
import { applyReminder } from './reminders';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
}));

it('keeps a bookmark made while a sync is out, and sends it next time', async () => {
  noteRead(7);
  answerCalls({
    'PATCH /quran/progress': () => {
      setBookmark(9, true);
      return { lastPage: 50, bookmarks: [50] };
    },
  });
  await syncReading(() => true);
  expect(useReading.getState()).toEqual({
    lastPage: 50,
    bookmarks: [9, 50],
    unsentRead: null,
    unsentMarks: { 9: true },
  });
});

it('starts the counters again each day', () => {
  countOnce('morning-glory');
  countOnce('morning-glory');
  expect(countsOn(new Date())).toEqual({ 'morning-glory': 2 });
  expect(countsOn(new Date(Date.now() + 86_400_000))).toEqual({});
});

it('schedules a daily reminder on the phone, and cancels it by the same id', async () => {
  await applyReminder('evening', '17:05');
  await applyReminder('evening', null);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'evening',
      trigger: expect.objectContaining({ type: 'daily', hour: 17, minute: 5 }),
    }),
  );
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('evening');
});
