import { queryClient } from '@lcs/client/queries';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { showRequest } from '../../api/ambulance/requests';
import { cancelSos, startSos } from '../../api/ambulance/sos';
import { mayPopUp } from '../../api/news/news';
import { ConfirmHost } from '../../components/common/confirm';
import { usePreferences } from '../../context/preferences';
import { AmbulanceLive } from '../../navigation/live/AmbulanceLive';
import { answerCalls, renderInApp } from '../../testing/render';
import { AmbulanceScreen } from './AmbulanceScreen';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('../../hooks/useOpenLink', () => ({ useOpenLink: () => jest.fn() }));

const at = (latitude, accuracy) => ({ coords: { latitude, longitude: 13, accuracy } });
const BARE_TAP = ['post', { isPlaceUnknown: true }];
const blank = { status: 'sent', lat: null, accuracyM: null, address: null, note: '' };
let calls, stored, gpsAnswers, isCutOff;

/** The server's rule: a tap updates the awaited request, or starts one if it names a place or says that it cannot. */
function take({ method, data }) {
  if (isCutOff) throw new Refusal('unreachable');
  const body = JSON.parse(data);
  if (body.lat > 40) throw invalid('lat', 'outside_libya');
  if (stored?.status !== 'sent') {
    if (!body.lat && !body.address && !body.isPlaceUnknown) throw invalid('address', 'required');
    stored = { ...blank, id: stored ? 'r2' : 'r1', createdAt: new Date().toISOString() };
  }
  calls.push([method, body]);
  return (stored = { ...stored, ...body });
}

beforeEach(async () => {
  [calls, stored, isCutOff] = [[], undefined, false];
  queryClient.clear();
  await cancelSos();
  onlineManager.setOnline(true);
  // The list of requests is never answered here, so the replies alone must show everything.
  answerCalls({
    'POST /ambulance': take,
    'PATCH /ambulance/r1': take,
    'PATCH /ambulance/r2': take,
    'POST /ambulance/r1/cancel': () => (stored = { ...stored, status: 'cancelled' }),
  });
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => (gpsAnswers = resolve)),
  );
});

const settle = (deed) =>
  act(async () => {
    deed?.();
    await new Promise((resolve) => setTimeout(resolve));
  });
const tapSos = () => settle(() => void startSos());
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (label) => settle(() => fireEvent.press(screen.getByLabelText(label)));
const NOTE = 'What happened? (optional)';
const open = () =>
  renderInApp(
    <>
      <AmbulanceScreen />
      <AmbulanceLive />
      <ConfirmHost />
    </>,
  );

it('sends the last known position without waiting for GPS, then the better one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(at(32.1));
  await tapSos();
  expect(stored).toMatchObject({ lat: 32.1 });
  await settle(() => gpsAnswers(at(32.2)));
  expect(calls.at(-1)).toMatchObject(['patch', { lat: 32.2 }]);
});

it('sends nothing when the position comes after Cancel', async () => {
  await tapSos();
  await cancelSos();
  await settle(() => gpsAnswers(at(32.2)));
  expect([calls, stored.status]).toEqual([[BARE_TAP], 'cancelled']);
});

it('reaches the board while GPS has yet to answer', async () => {
  open();
  await tapSos();
  expect(calls).toEqual([BARE_TAP]);
  expect(await screen.findByText(/Finding your location/)).toBeTruthy();
});

it('reaches the board when location is denied, and asks for an address', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  open();
  await tapSos();
  await screen.findByText(/does not know where you are/);
  type('Address', 'Third floor');
  await press('Send the address');
  expect(calls).toEqual([BARE_TAP, ['patch', { address: 'Third floor' }]]);
  await waitFor(() => expect(screen.queryByText(/does not know where/)).toBeNull());
});

it('sends what was typed while locating with this call, and none of it with the next', async () => {
  open();
  await tapSos();
  type('Address', 'Third floor');
  type(NOTE, 'A fall');
  await settle(() => gpsAnswers(at(32.2)));
  expect(stored).toMatchObject({ id: 'r1', lat: 32.2, address: 'Third floor', note: 'A fall' });
  await screen.findByText('Your request was sent');

  // The phone never hears of this, and still shows the request as open.
  stored.status = 'closed';
  await tapSos();
  expect(stored).toMatchObject({ id: 'r2', lat: 32.2, address: null, note: '' });
  await waitFor(() => expect(screen.getByLabelText(NOTE).props.value).toBe(''));
});

it('sends a tap on an open request even with no position', async () => {
  gpsAnswers(at(32.2));
  await startSos();
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startSos();
  expect(calls.slice(-2)).toEqual([expect.arrayContaining([{ lat: 32.2, lng: 13 }]), BARE_TAP]);
});

it('says how rough a position is, asks for an address, and adds it', async () => {
  open();
  gpsAnswers(at(32.2, 3000));
  await tapSos();
  await screen.findByText(/to within .?3.km/);
  expect(screen.getByText(/only rough/)).toBeTruthy();
  type('Address', 'Third floor');
  await press('Send these details');
  expect(stored).toMatchObject({ accuracyM: 3000, address: 'Third floor' });
});

it('sends the address alone when the position is refused', async () => {
  open();
  await tapSos();
  type('Address', 'Third floor');
  await settle(() => gpsAnswers(at(51)));
  expect(calls).toEqual([BARE_TAP, ['patch', { address: 'Third floor' }]]);
});

it('says that none is coming when staff close a request before an arrival', async () => {
  open();
  const endedAt = new Date().toISOString();
  const closed = { status: 'closed', endedFrom: 'sent', endedAt, createdAt: endedAt };
  await settle(() => showRequest({ ...blank, id: 'r1', ...closed }));
  expect(await screen.findByText('No ambulance is coming')).toBeTruthy();
});

it('pops up news of an ambulance or a ride even with pop-ups off', () => {
  usePreferences.setState({ showsToasts: false });
  const kinds = ['ambulance_not_coming', 'trip_unanswered', 'any_other'];
  expect(kinds.map((kind) => mayPopUp({ kind }))).toEqual([true, true, false]);
});

describe('a call made offline', () => {
  const setNetwork = (isUp) =>
    settle(() => {
      isCutOff = !isUp;
      onlineManager.setOnline(isUp);
    });
  beforeEach(async () => {
    open();
    await setNetwork(false);
    gpsAnswers(at(32.2));
    await tapSos();
    type(NOTE, 'A fall');
  });

  it('goes when the network returns', async () => {
    expect(screen.getByText(/Not sent yet/)).toBeTruthy();
    await setNetwork(true);
    expect(calls).toMatchObject([['post', { lat: 32.2, note: 'A fall' }]]);
  });

  it('does not go once cancelled', async () => {
    await press('Cancel the request');
    await setNetwork(true);
    expect(calls).toEqual([]);
  });

  it('asks first after a long wait', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
    await setNetwork(true);
    expect(calls).toEqual([]);
    await press('Yes, send it now');
    clock.mockRestore();
    expect(stored).toMatchObject({ lat: 32.2, note: 'A fall' });
  });
});

it('opens the dialler, and gives the number on a device that cannot call', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'));
  renderInApp(<AmbulanceScreen />);
  await act(async () => fireEvent.press(screen.getByLabelText('Call 1412')));
  expect(openURL).toHaveBeenCalledWith('tel:1412');
  expect(toast.error).toHaveBeenCalledWith(expect.stringContaining('Dial 1412'));
  openURL.mockRestore();
});
