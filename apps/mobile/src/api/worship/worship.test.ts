import { identityRoutes } from '@lcs/contracts/api/identity';
import * as Notifications from 'expo-notifications';
import { forgetSession, rememberUser } from '../../context/session';
import { learnWhyEnded } from '../../context/sessionEnding';
import { answerCalls } from '../../testing/render';
import { deleteAccount } from '../privacy/privacy';
import { markPage, markVerse, noteRead, syncReading, useReading } from './reading';
import { applyReminder, switchReminder, useReminders } from './reminders';

jest.mock('../../services/share', () => ({}));
jest.mock('sonner-native', () => ({ toast: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
}));

it('keeps bookmarks made while a sync is out, and sends them next time', async () => {
  noteRead(7);
  markVerse('36:9', true);
  answerCalls({
    'PATCH /quran/progress': ({ data }) => {
      markPage(9, true);
      markVerse('2:253', false);
      const verses = ['2:253', ...JSON.parse(data).markedVerses];
      return { lastPage: 50, lastVerse: '3:2', bookmarks: [50], verses };
    },
  });
  await syncReading(() => true);
  expect(useReading.getState()).toEqual({
    lastPage: 50,
    lastVerse: '3:2',
    bookmarks: [9, 50],
    verses: ['36:9'],
    unsentRead: null,
    unsentMarks: { 9: true },
    unsentVerses: { '36:9': true, '2:253': false },
  });
});

it("remembers a reminder's time while it is off", () => {
  useReminders.setState({ morning: '05:45' });
  switchReminder('morning', false);
  expect(useReminders.getState().morning).toBeNull();
  switchReminder('morning', true);
  expect(useReminders.getState().morning).toBe('05:45');
});

function endSessionFor(reason) {
  const refusal = { code: 'signed_out', reason };
  answerCalls({ [`GET ${identityRoutes.lock.path}`]: () => Promise.reject(refusal) });
  return learnWhyEnded('token');
}

function deleteHere(status) {
  answerCalls({ 'DELETE /me': () => ({ status }) });
  return deleteAccount({});
}

it.each([
  ['a deletion', null, () => deleteHere('deleted')],
  ['a deletion with money left', null, () => deleteHere('closing')],
  ['a deletion on another phone', null, () => endSessionFor('closed')],
  ['one there with money left', null, () => rememberUser({ status: 'closing' })],
  ['a sign-out', '18:10', forgetSession],
  ['a session ended by staff', '18:10', () => endSessionFor('staff')],
])('after %s, the reminder is %s', async (_what, expected, happen) => {
  rememberUser({ status: 'active' });
  useReminders.setState({ evening: '18:10' });
  await happen();
  expect(useReminders.getState().evening).toBe(expected);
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
