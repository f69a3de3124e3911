import { queryClient } from '@lcs/client/queries';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { cancelSos, startSos, useSosAttempt } from '../../api/ambulance/sos';
import { answerCalls, renderInApp } from '../../testing/render';
import { AmbulanceScreen } from './AmbulanceScreen';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const at = (latitude) => ({ coords: { latitude, longitude: 13 } });
const sent = { id: 'r1', status: 'sent', lat: 32.2, address: null, note: '' };
let calls;
let lastBody;
let gpsAnswers;

beforeEach(() => {
  calls = [];
  queryClient.clear();
  const note = ({ method, data }) => {
    lastBody = JSON.parse(data);
    calls.push([method, lastBody.lat]);
    return { ...sent, createdAt: new Date().toISOString() };
  };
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

it('keeps a half-typed address when the network drops and GPS answers, and adds it', async () => {
  const done = startSos();
  renderInApp(<AmbulanceScreen />);
  fireEvent.changeText(screen.getByLabelText('Address'), 'Third floor');
  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));
  await act(async () => {
    gpsAnswers(at(32.2));
    await done;
  });
  // The list of requests is never answered here, so the reply alone shows this.
  await screen.findByText('Your request was sent');
  await act(async () => fireEvent.press(screen.getByLabelText('Send these details')));
  expect(lastBody).toEqual({ address: 'Third floor' });
});

it('opens the dialler, and gives the number on a device that cannot call', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'));
  renderInApp(<AmbulanceScreen />);
  await act(async () => fireEvent.press(screen.getByLabelText('Call 1412')));
  expect(openURL).toHaveBeenCalledWith('tel:1412');
  expect(toast.error).toHaveBeenCalledWith(expect.stringContaining('Dial 1412'));
  openURL.mockRestore();
});
