import { call } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import { dinars } from '@lcs/contracts/rules/money';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { clearVideoCacheAsync, createVideoPlayer } from 'expo-video';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import { toast } from 'sonner-native';
import { registerDriver } from '../../api/transport/driving';
import { App } from '../../App';
import { useAccount } from '../../context/session';
import { RoomScreen } from '../../screens/chats/RoomScreen';
import { Pager } from '../../screens/videos/feed/Pager';
import { watchBackButton } from '../phone';
import { isShown, linkedScreens, looseText } from '../screens';
import { File, filesOnPhone, Paths } from '../disk';
import {
  CODE,
  film,
  follow,
  newFriend,
  PIN,
  press,
  runTask,
  sees,
  setAppState,
  settle,
  t,
  type,
} from './hands';
import { radio, replies } from './wire';

// The two journeys share a server, so each has its own demo citizen and city.
const { phone, city, friendsPhone } = Platform.select({
  android: { phone: '0910000011', city: 'tripoli', friendsPhone: '0920000001' },
  ios: { phone: '0910000013', city: 'benghazi', friendsPhone: '0920000002' },
});
const HERE = { lat: CITY_BY_ID[city].lat, lng: CITY_BY_ID[city].lng };
const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng, accuracy: 12 } });

/** The list that holds a link's record, where it is not at the link's own path. */
const LISTS = {
  activities: '/groups',
  chats: '/rooms',
  market: '/listings',
  'transport/trips': '/trips?as=driver',
  'wallet/cashout': '/wallet/cashouts',
  'wallet/receipt': '/wallet/transactions',
  'wallet/topup': '/wallet/topups',
};

configure({ asyncUtilTimeout: 30_000 });
// React records a stack for every element that it makes, and Jest's deep ones double the time.
Error.stackTraceLimit = 3;

const me = () => useAccount.getState().user;
const raised = (kind) =>
  Notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter(({ content }) => content.body === t(`device.news.${kind}`));
const isCaptureBlocked = () =>
  preventScreenCaptureAsync.mock.calls.length > allowScreenCaptureAsync.mock.calls.length;
const logged = [];
let friend, pressBack;

beforeAll(async () => {
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => {
      // Replies from a real server arrive when they will.
      if (!/act\(/.test(words[0])) logged.push(words.join(' '));
    });
  await i18n.changeLanguage('ar');
  pressBack = watchBackButton();
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(HERE));
  Linking.getInitialURL.mockResolvedValue(null);
});

// Each step starts the app anew, on what the earlier ones saved.
beforeEach(async () => {
  Notifications.scheduleNotificationAsync.mockClear();
  await setAppState('active');
  render(<App />);
  await sees(t(me() ? 'ambulance.sos' : 'auth.welcome'));
  await settle();
});

afterEach(async () => {
  await settle();
  cleanup();
  const refused = replies.splice(0).filter(({ status }) => status === 400 || status >= 500);
  expect([...logged.splice(0), ...refused, ...toast.error.mock.calls.splice(0)]).toEqual([]);
});

it('signs in, and shows nothing of the account until the PIN unlocks it', async () => {
  friend = await newFriend(friendsPhone, 'نادية الككلي', city);
  const input = screen.getByPlaceholderText('091 234 5678');
  fireEvent.changeText(input, phone);
  fireEvent(input, 'submitEditing');
  await type(t('auth.code'), CODE);
  await sees(t('auth.locked.title'));
  expect(screen.queryByText(t('wallet.balance'))).toBeNull();
  expect(isCaptureBlocked()).toBe(true);
  await type(t('auth.pin'), PIN);
  await sees(t('wallet.balance'));
  expect(isCaptureBlocked()).toBe(false);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('makes a transfer, with screen capture blocked only while the PIN is asked for', async () => {
  await follow(links.transfer({ to: friendsPhone }));
  await sees(/نادية/);
  await type(t('common.amount'), '٣');
  await press(t('common.continue'));
  await screen.findByLabelText(t('auth.pin'));
  expect(isCaptureBlocked()).toBe(true);
  await type(t('auth.pin'), PIN);
  await sees(t('wallet.sent'));
  const [received] = (await friend.calls(walletRoutes.history)).items;
  expect(received.amount).toBe(dinars(3));
  await sees(RegExp(received.ref));
  expect(isCaptureBlocked()).toBe(false);
});

it('sends a gift', async () => {
  await follow(links.person(friend.id));
  await press(t('people.gift'));
  await press(/^أرسلها مقابل/);
  await type(t('auth.pin'), PIN);
  await sees(t('gifts.delivered'));
  expect((await friend.calls(giftRoutes.mine)).items).toHaveLength(1);
});

it('plays the feed, and stops it behind another app', async () => {
  const playing = () => createVideoPlayer.mock.results.filter(({ value }) => value.playing);
  await waitFor(async () => expect((await call(videoRoutes.feed)).items).not.toEqual([]));
  await follow(links.videos());
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  fireEvent(screen.UNSAFE_getByType(Pager).children[0], 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(playing()).toHaveLength(1));

  const { items } = await call(videoRoutes.feed, { query: { limit: 50 } });
  const { uri } = playing()[0].value.source;
  await sees(
    items.find(({ renditions }) => renditions.some(({ url }) => uri.endsWith(url))).caption,
  );
  await setAppState('background');
  expect(playing()).toEqual([]);
});

it('posts a trimmed recording that the compressor spoils, and keeps it until it is live', async () => {
  const uri = film('rn_image_picker_1.mp4', 'testsrc2=s=180x320:r=10:d=4 -pix_fmt yuv420p');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, duration: 4, width: 1080, height: 1920 }],
  });
  Video.compress.mockImplementation(async () => {
    const spoiled = new File(Paths.cache, 'spoiled.mp4');
    writeFileSync(spoiled.path, new Uint8Array(28));
    return spoiled.uri;
  });
  getVideoMetaData.mockRejectedValue(new Error('setDataSource failed'));
  const caption = `درس من ${Platform.OS}`;

  await follow(links.newVideo());
  await press(t('upload.rules.agree'));
  await press(t('upload.sources.library'));
  await type(t('upload.caption'), caption);
  fireEvent(await screen.findByLabelText(t('upload.cut.startMs')), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(filesOnPhone()).toHaveLength(1);
  await press(t('common.publish'));
  await waitFor(() => expect(filesOnPhone()).toEqual([]), { timeout: 100_000, interval: 200 });
  const [posted] = (await call(videoRoutes.mine)).items;
  expect(posted).toMatchObject({ caption, status: 'live', durationSec: 3 });
  await follow(links.myVideos());
  await sees(caption);
});

it('calls an ambulance with one tap', async () => {
  await press(RegExp(t('ambulance.sos')));
  await sees(t('ambulance.states.sent'));
  await waitFor(async () =>
    expect((await call(ambulanceRoutes.list)).items[0]).toMatchObject({ status: 'sent', ...HERE }),
  );
});

it('tells of money and a message behind another app, in no words of theirs', async () => {
  await setAppState('background');
  const body = { to: phone, amount: dinars(1), note: 'للقهوة', pin: PIN };
  await friend.calls(walletRoutes.transfer, { body });
  const room = await friend.calls(chatRoutes.openPrivate, { body: { userId: me().id } });
  const say = (text) =>
    friend.calls(chatRoutes.send, {
      params: { id: room.id },
      body: { text, clientId: randomUUID() },
    });
  await say('وصلتك؟');
  await waitFor(() => expect(raised('message')).toHaveLength(1));
  await waitFor(() => expect(raised('notice')).not.toEqual([]));
  expect(JSON.stringify(Notifications.scheduleNotificationAsync.mock.calls)).not.toMatch(
    /نادية|للقهوة|وصلتك/,
  );

  // With the socket gone, the system's task finds what is new, and only that.
  radio.sleep();
  await say('أين أنت؟');
  for (let run = 0; run < 2; run++) expect(await runTask('look-for-news')).toBe('success');
  expect(raised('message')).toHaveLength(2);

  await setAppState('active');
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tap({ notification: { request: raised('message').at(-1) } }));
  await sees('أين أنت؟');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('message');
});

it('keeps a driver on duty behind a maps app', async () => {
  const licence = film('licence.jpg', 'testsrc2=s=320x200 -frames:v 1');
  await registerDriver({ plate: `5-${phone}`, seats: 3, vehicleType: 'car' }, licence);
  new File(licence).delete();
  await follow(links.driver());
  fireEvent(await screen.findByLabelText(t('transport.online')), 'valueChange', true);
  await sees(t('transport.noRequests'));
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());

  await setAppState('background');
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const dropoff = { ...HERE, lat: HERE.lat - 0.02 };
  const body = { kind: 'city', mode: 'private', pickup: HERE, dropoff };
  const params = { id: (await friend.calls(tripRoutes.request, { body })).id };
  await waitFor(() => expect(raised('ride')).toHaveLength(1));
  await call(tripRoutes.accept, { params });
  await waitFor(
    async () => {
      await runTask('duty-location', { locations: [fixAt(dropoff)] });
      expect((await friend.calls(tripRoutes.one, { params })).driverPosition).toMatchObject(
        dropoff,
      );
    },
    { interval: 500 },
  );

  await setAppState('active');
  Location.stopLocationUpdatesAsync.mockClear();
  await friend.calls(tripRoutes.cancel, { params });
  fireEvent(screen.getByLabelText(t('transport.online')), 'valueChange', false);
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
});

/** A real record for a link's `:id`. A link with no list of its own is opened on one that is missing. */
async function idFor(pattern) {
  const [stem, name] = pattern.split(/\/:(\w+)/);
  if (name === 'page') return '1';
  if (name === 'userId' || ['people', 'creators'].includes(stem)) return friend.id;
  const list = { method: 'GET', path: LISTS[stem] ?? `/${stem}` };
  const page = await call(list, { query: { city } }).catch(() => undefined);
  return page?.items?.[0]?.id ?? randomUUID();
}

it('opens every screen on real records', async () => {
  const broken = [];
  for (const { screen: component, linking } of linkedScreens()) {
    const id = linking.includes(':') && (await idFor(linking));
    await follow(`/${linking.replace(/:\w+/, id)}`);
    const problems = [...looseText(screen.toJSON()), ...logged.splice(0)];
    // That link only finds the room, and hands over to it.
    const expected = linking === links.chatWith.pattern ? RoomScreen : component;
    if (!isShown(expected)) problems.push('not shown');
    if (screen.queryByText(t('common.couldNotLoad'))) problems.push('could not load');
    if (problems.length > 0) broken.push({ linking, problems });
    pressBack();
  }
  expect(broken).toEqual([]);
}, 300_000);

it('signs out, and leaves no file or watched clip behind', async () => {
  film('rn_image_picker_2.jpg', 'testsrc2=s=320x200 -frames:v 1');
  await follow(links.settings());
  await press(t('settings.signOut'));
  await sees(t('settings.signOutHelp'));
  await press(t('settings.signOut'));
  await sees(t('auth.welcome'));
  await waitFor(() => expect(filesOnPhone()).toEqual([]));
  expect(clearVideoCacheAsync).toHaveBeenCalled();
});
