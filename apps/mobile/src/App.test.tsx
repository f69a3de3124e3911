import './testing/natives';
import { connection } from '@lcs/client/connection';
import { i18n } from '@lcs/client/language';
import { noticeText } from '@lcs/client/translations';
import { Refusal } from '@lcs/contracts/refusal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { Linking, ScrollView } from 'react-native';
import { toast } from 'sonner-native';
import { version } from '../package.json';
import { useEmailLink } from './api/identity/signIn';
import { App } from './App';
import { usePreferences } from './context/preferences';
import { forgetSession, rememberUser, signIn } from './context/session';
import * as Community from './navigation/live/CommunityLive';
import { AdhkarScreen } from './screens/adhkar/AdhkarScreen';
import { AmbulanceScreen } from './screens/ambulance/AmbulanceScreen';
import { CodeScreen } from './screens/auth/CodeScreen';
import { ProfileSetupScreen } from './screens/auth/ProfileSetupScreen';
import { SignInScreen } from './screens/auth/SignInScreen';
import { HomeScreen } from './screens/home/HomeScreen';
import { NoticesScreen } from './screens/notices/NoticesScreen';
import { ClosingScreen } from './screens/settings/ClosingScreen';
import { watchBackButton, watchSockets } from './testing/phone';
import { answerCalls } from './testing/render';
import { isShown, linkedScreens, looseText } from './testing/screens';
import { SAMPLE_ID, sampleReplies } from './testing/sampleReplies';

jest.mock('./services/direction');
jest.mock('tus-js-client', () => ({}));

// React records a stack for every element that it makes, and Jest's deep ones double the time.
Error.stackTraceLimit = 3;

const SALMA = { ...sampleReplies({ filled: true })['GET /me'](), name: 'سلمى' };

// Each round lets one layer of reads arrive and draw what depends on it.
async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

async function boot({ link = null, replies = {} } = {}) {
  answerCalls(replies);
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
  await settle();
}

async function follow(url) {
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
  await settle();
}

async function typePhoneAndCode() {
  const input = screen.getByPlaceholderText('091 234 5678');
  fireEvent.changeText(input, '0912345678');
  fireEvent(input, 'submitEditing');
  await settle();
  expect(isShown(CodeScreen)).toBe(true);
  fireEvent.changeText(screen.UNSAFE_getAllByProps({ autoComplete: 'one-time-code' })[0], '123456');
  await settle();
}

let pressBack;
let faults;

beforeEach(() => {
  jest.useFakeTimers();
  watchSockets();
  pressBack = watchBackButton();
  faults = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined)
    .mockClear();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
});

afterEach(forgetSession);

it('starts in Arabic at sign-in with no network and a broken keystore, and hides the splash', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await boot();
  expect(isShown(SignInScreen)).toBe(true);
  expect(i18n.t('minutes', { count: 2 })).toBe('دقيقتين');
  fireEvent(screen.UNSAFE_getAllByProps({ dir: 'rtl' })[0], 'layout');
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(faults).not.toHaveBeenCalled();
});

it.each(['starts the app', 'arrives later'])(
  'follows a link that %s once the user has signed in',
  async (when) => {
    const link = 'lcs://app/notices';
    await boot({
      link: when === 'starts the app' ? link : null,
      replies: {
        'POST /auth/request-code': () => ({ id: SAMPLE_ID }),
        'POST /auth/verify': () => ({ token: 'token', user: { ...SALMA, name: '' } }),
      },
    });
    if (when === 'arrives later') await follow(link);
    // React Navigation logs, in development only, a link that it cannot follow yet.
    faults.mockClear();
    await typePhoneAndCode();
    expect(isShown(ProfileSetupScreen)).toBe(true);

    act(() => rememberUser(SALMA));
    await settle();
    expect(isShown(NoticesScreen)).toBe(true);
    fireEvent.press(screen.getByLabelText(i18n.t('common.back')));
    await settle();
    expect(isShown(HomeScreen)).toBe(true);
    expect(faults).not.toHaveBeenCalled();
  },
);

it.each([
  ['Arabic, with every field filled', 'ar', true],
  ['English, with nulls and zeros', 'en', false],
])('opens every screen by its link in %s, and goes back', async (_name, language, filled) => {
  usePreferences.setState({ language });
  await signIn('token', SALMA);
  await boot({ replies: { ...sampleReplies({ filled }), 'GET /me': () => SALMA } });
  const screens = linkedScreens();
  expect(screens.length).toBeGreaterThan(70);

  const broken = [];
  for (const { screen: component, linking } of screens) {
    faults.mockClear();
    await follow(`lcs://app/${linking.replace(':page', '1').replace(/:\w+/, SAMPLE_ID)}`);
    const problems = [...looseText(screen.toJSON()), ...faults.mock.calls.map(String)];
    if (!isShown(component)) problems.push('not shown');
    if (pressBack() === (component === HomeScreen)) problems.push('back button');
    if (problems.length > 0) broken.push({ linking, problems });
  }
  expect(broken).toEqual([]);
});

it("says so when a notice's link names no screen", async () => {
  await signIn('token', SALMA);
  const [notice] = sampleReplies({ filled: true })['GET /notices']().items;
  const items = [{ ...notice, link: '/from-a-later-version' }];
  await boot({
    link: 'lcs://app/notices',
    replies: { 'GET /notices': () => ({ items, nextCursor: null }) },
  });
  fireEvent.press(screen.getByText(noticeText(notice)));
  expect(toast.error).toHaveBeenCalledWith(i18n.t('common.unknownLink'));
});

it('opens the adhkar of a tapped reminder, whether it starts the app or comes later', async () => {
  const tapOn = (identifier) => ({ notification: { request: { identifier, content: {} } } });
  const tap = async (id) => {
    act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(id)));
    await settle();
  };
  const shows = (time) => screen.queryByText(i18n.t(`adhkar.reminder.${time}`)) !== null;
  await signIn('token', SALMA);
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('evening'));
  await boot();
  expect(shows('evening')).toBe(true);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  await tap('morning');
  expect(shows('morning')).toBe(true);
  expect([pressBack(), isShown(AdhkarScreen), isShown(HomeScreen)]).toEqual([true, false, true]);
  await tap('something else');
  expect(isShown(AdhkarScreen)).toBe(false);
  await tap('morning');
  expect(shows('morning')).toBe(true);
  expect(faults).not.toHaveBeenCalled();
});

it('goes back to the top when the open tab is pressed again', async () => {
  await signIn('token', SALMA);
  await boot();
  const { scrollTo } = screen.UNSAFE_getAllByType(ScrollView)[0].instance;
  fireEvent.press(screen.getByText(i18n.t('home.sections.Home')));
  await settle();
  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

it('shows a closing account its own screen', async () => {
  await signIn('token', { ...SALMA, status: 'closing' });
  await boot();
  expect([isShown(ClosingScreen), isShown(HomeScreen)]).toEqual([true, false]);
  expect(faults).not.toHaveBeenCalled();
});

it('lets a closing account press only the notices whose screens it still has', async () => {
  await signIn('token', { ...SALMA, status: 'closing' });
  const [notice] = sampleReplies({ filled: true })['GET /notices']().items;
  const items = [
    { ...notice, id: 'shut', kind: 'export_ready', link: '/settings/privacy' },
    { ...notice, id: 'kept', kind: 'pin_changed', link: '/settings/security' },
  ];
  await boot({
    link: 'lcs://app/notices',
    replies: {
      'GET /me': () => ({ ...SALMA, status: 'closing' }),
      'GET /notices': () => ({ items, nextCursor: null }),
    },
  });
  const [shut, kept] = items.map(noticeText);
  expect(screen.getByText(shut)).toBeTruthy();
  expect(screen.queryByRole('button', { name: new RegExp(shut) })).toBeNull();
  expect(screen.getByRole('button', { name: new RegExp(kept) })).toBeTruthy();
});

it('tells a closing account why it was signed out', async () => {
  const closing = { ...SALMA, status: 'closing' };
  await signIn('token', closing);
  const ended = () => Promise.reject({ code: 'signed_out', reason: 'closed' });
  await boot({ replies: { 'GET /me': () => closing, 'GET /auth/lock': ended } });
  await act(async () => connection.onSignedOut());
  await settle();
  expect(screen.getByText(i18n.t('auth.signedOut.closed'))).toBeTruthy();
});

it('signs in without an e-mail address whose link has expired', async () => {
  await boot({
    replies: {
      'POST /auth/request-code': () => ({ id: SAMPLE_ID }),
      'POST /auth/verify': () => {
        if (useEmailLink.getState().linkId) throw new Refusal('email_link_expired');
        return { token: 'token', user: SALMA };
      },
    },
  });
  act(() => useEmailLink.setState({ linkId: SAMPLE_ID }));
  await typePhoneAndCode();
  expect(screen.queryByText(i18n.t('auth.signIn'))).toBeNull();
  fireEvent.press(screen.getByText(i18n.t('auth.withoutEmail')));
  await settle();
  expect(isShown(HomeScreen)).toBe(true);
});

it('stays open when one screen cannot be drawn', async () => {
  await signIn('token', SALMA);
  await boot({ replies: { [`GET /polls/${SAMPLE_ID}`]: () => ({}) } });
  await follow(`lcs://app/polls/${SAMPLE_ID}`);
  expect(screen.getByText(i18n.t('refusals.server_error'))).toBeTruthy();
  expect([pressBack(), isShown(HomeScreen)]).toEqual([true, true]);
});

it("goes Home on Android's Back after a start by link, and only then leaves", async () => {
  await signIn('token', SALMA);
  await boot({ link: 'lcs://app/notices' });
  expect([isShown(NoticesScreen), isShown(HomeScreen)]).toEqual([true, false]);
  expect([pressBack(), isShown(HomeScreen), pressBack()]).toEqual([true, true, false]);
});

it('keeps SOS when a live part throws, reports where, and starts that part again', async () => {
  const reports = [];
  const live = jest.spyOn(Community, 'CommunityLive').mockImplementation(() => {
    throw new TypeError('Cannot read 0912345678\n at سلمى:1:2');
  });
  await signIn('token', SALMA);
  await boot({ replies: { 'POST /crashes': ({ data }) => (reports.push(data), {}) } });
  fireEvent.press(screen.getByText(i18n.t('ambulance.sos')));
  await settle();
  expect(isShown(AmbulanceScreen)).toBe(true);
  expect(JSON.parse(reports.at(-1))).toMatchObject({
    name: 'TypeError',
    version,
    stack: expect.stringContaining('App.test.tsx'),
  });
  expect(reports.join()).not.toMatch(/0912345678|سلمى/);

  live.mockClear().mockImplementation(() => null);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(live).toHaveBeenCalled();
  live.mockRestore();
});

it('asks once for the update that the server wants, with SOS one tap away', async () => {
  const refuse = jest.fn(() => Promise.reject(new Refusal('update_required')));
  await signIn('token', SALMA);
  await boot({ replies: { 'GET /me': refuse } });
  expect(Object.values(refuse.mock.lastCall[0].headers)).toContain(version);
  Linking.openURL.mockResolvedValue();
  fireEvent.press(screen.getByText(i18n.t('device.update.open')));
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.apple.com'));

  fireEvent.press(screen.getAllByText(i18n.t('ambulance.sos')).at(-1));
  await settle();
  act(() => connection.onOutdated());
  expect(isShown(AmbulanceScreen)).toBe(true);
  expect(screen.queryByText(i18n.t('device.update.title'))).toBeNull();
});

it('bounds the video cache, and clears it at the next start if a player was in the way', async () => {
  clearVideoCacheAsync.mockRejectedValue(new Error('There are active players'));
  await forgetSession();
  await jest.advanceTimersByTimeAsync(5000);
  clearVideoCacheAsync.mockReset();
  await boot();
  expect(clearVideoCacheAsync).toHaveBeenCalledTimes(1);
  expect(setVideoCacheSizeAsync.mock.lastCall[0]).toBeLessThan(250e6);
});
