import { i18n } from '@lcs/client/language';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { AppState } from 'react-native';
import { useDutyReports } from '../api/transport/useDutyReports';
import { TripMap } from '../screens/transport/TripMap';
import { answerCalls } from '../testing/render';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => undefined)),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('../components/map/PlaceMap', () => ({ PlaceMap: () => null }));

const [, task] = defineTask.mock.lastCall;
const fix = (latitude) => task({ data: { locations: [{ coords: { latitude, longitude: 13 } }] } });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
let reports;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  isTaskRegisteredAsync.mockResolvedValue(true);
  reports = [];
  answerCalls({ 'PATCH /drivers/me': ({ data }) => (reports.push(JSON.parse(data)), {}) });
});

it.each([
  ['waiting', false, 5],
  ['on a trip', true, 30],
])('reports for two minutes with no timer running, %s', async (_name, isOnTrip, count) => {
  renderHook(() => useDutyReports(true, isOnTrip));
  await pass(0);
  for (let second = 0; second < 120; second++) {
    await fix(32);
    jest.setSystemTime(Date.now() + 1000);
  }
  expect(reports).toEqual(Array(count).fill({ online: true, lat: 32, lng: 13 }));
});

it('stays online while GPS gives nothing', async () => {
  renderHook(() => useDutyReports(true, false));
  await pass(80_000);
  expect(reports).toEqual(Array(3).fill({ online: true }));
});

it('starts the service once the permission dialog has closed, and ends it with the duty', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));
  const { rerender } = renderHook((isOn) => useDutyReports(isOn, false), { initialProps: true });
  await pass(0);
  AppState.addEventListener.mock.lastCall[1]('active');
  await pass(0);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toMatchObject({
    notificationTitle: i18n.t('device.duty.title'),
  });
  Location.stopLocationUpdatesAsync.mockClear();
  rerender(false);
  await pass(0);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('follows nobody when the system wakes the task of an app that was closed', async () => {
  await fix(32);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(reports).toEqual([]);
});

it("tells the rider when the driver's position has grown old", async () => {
  const place = { lat: 32.8, lng: 13.2 };
  const driverPosition = { ...place, at: new Date().toISOString() };
  render(<TripMap trip={{ pickup: place, dropoff: place, driverPosition }} />);
  await pass(20_000);
  expect(screen.queryByText(/last seen/)).toBeNull();
  await pass(100_000);
  expect(screen.getByText(/last seen here .?2 minutes.? ago/)).toBeVisible();
});
