import * as Location from 'expo-location';
import { answerCalls } from '../../testing/render';
import { cancelSos, startSos, useSosAttempt } from './sos';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const at = (latitude) => ({ coords: { latitude, longitude: 13 } });
let calls;
let gpsAnswers;

beforeEach(() => {
  calls = [];
  const note = ({ method, data }) => calls.push([method, JSON.parse(data).lat]) && { id: 'r1' };
  answerCalls({ 'POST /ambulance': note, 'PATCH /ambulance/r1': note });
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => (gpsAnswers = resolve)),
  );
});

const settle = () => new Promise((resolve) => setTimeout(resolve));

it('sends the last known position without waiting for GPS, then the better one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(at(32.1));
  const done = startSos();
  await settle();
  expect(calls).toEqual([['post', 32.1]]);
  gpsAnswers(at(32.2));
  await done;
  expect(calls).toEqual([
    ['post', 32.1],
    ['patch', 32.2],
  ]);
});

it('sends nothing when the position comes after Cancel', async () => {
  const done = startSos();
  await cancelSos();
  gpsAnswers(at(32.2));
  await done;
  expect(calls).toEqual([]);
});

it('asks for an address when location is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startSos();
  expect([useSosAttempt.getState().stage, calls]).toEqual(['noPosition', []]);
});
