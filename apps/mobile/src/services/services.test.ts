import { call, http } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { noteServerDate, serverNow } from '@lcs/client/serverClock';
import { keepSocketOpen, useIsLive } from '@lcs/client/socket';
import { MAX_PHOTO_EDGE } from '@lcs/contracts/api/media';
import { noticeArrived } from '@lcs/contracts/api/notices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Camera } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { AppState, I18nManager, Share } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { toast } from 'sonner-native';
import { uploadFile } from '../api/media/upload';
import { serverOrigin } from '../config/server';
import { asAndroid, watchSockets } from '../testing/phone';
import { answerCalls } from '../testing/render';
import { copyText } from './clipboard';
import { applyDirection } from './direction';
import { pickPdf } from './documents';
import { changeLanguage } from './language';
import { eraseLeftovers } from './leftovers';
import { positionIfAllowed } from './location';
import { watchNetwork } from './network';
import { pickPhotos } from './photos';
import { push } from './push';
import { shareText } from './share';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: async () => Promise.reject(new Error('No font')) }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
const mockErased = [];
const mockEntry = (name) => ({ name, delete: () => mockErased.push(name) });
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/', list: jest.fn() }, document: {} },
  File: function File(uri) {
    return mockEntry(uri);
  },
  Directory: function Directory(_parent, name) {
    return { exists: name === 'tmp', list: () => ['ID.jpg', 'clip.MOV', 'a.db'].map(mockEntry) };
  },
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
// It has no call that fetches a push token, so asking for one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it("finds a development server on the bundle's host, and holds a release to https", () => {
  Constants.expoConfig = { hostUri: 'laptop.test:8081' };
  expect(serverOrigin()).toBe('http://laptop.test:4000');
  Constants.expoConfig = { extra: { isRelease: true, apiUrl: 'https://lcs.test/' } };
  expect(serverOrigin()).toBe('https://lcs.test');
  Constants.expoConfig = { extra: { isRelease: true, apiUrl: 'http://lcs.test' } };
  expect(serverOrigin).toThrow('https');
});

it('reloads once to turn right to left, even on a phone that ignores the setting', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await applyDirection('en');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await applyDirection('ar');
  await applyDirection('ar');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('saves a new language before it reloads, even if its font will not load', async () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  let saved;
  reloadAppAsync.mockImplementationOnce(async () => {
    saved = JSON.parse(await AsyncStorage.getItem('device/preferences'));
  });
  await changeLanguage('en');
  expect([saved.language, i18n.language]).toEqual(['en', 'en']);
});

it('says "Copied" only once it is', async () => {
  setStringAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await copyText('K7M2');
  expect(toast.success).not.toHaveBeenCalled();
  await copyText('K7M2');
  expect(toast.success).toHaveBeenCalledWith('Copied');
});

it("tells the server's time on a phone whose clock is hours out", async () => {
  const date = 'Mon, 01 Mar 2027 10:00:00 GMT';
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-01T13:00:00Z'));
  http.defaults.adapter = async (config) => ({ status: 200, config, headers: { date }, data: {} });
  await call({ method: 'GET', path: '/health' });
  expect(serverNow()).toBe(Date.parse(date));
  noteServerDate(new Date(Date.now() - 2000).toUTCString());
  expect(serverNow()).toBe(Date.now());
});

it("is live only from the server's greeting until the link drops", () => {
  const sockets = watchSockets();
  const close = keepSocketOpen('token');
  const { result } = renderHook(useIsLive);
  expect(result.current).toBe(false);
  act(() => sockets[0].hear('ready', {}));
  expect(result.current).toBe(true);
  act(() => sockets[0].onclose({ code: 1006 }));
  expect(result.current).toBe(false);
  close();
});

it('hands text to the share sheet, and takes backing out as no failure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(shareText('K7M2')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'K7M2' });
});

it('asks about the network again when the app comes back', async () => {
  watchNetwork();
  await Promise.resolve();
  const setAppState = AppState.addEventListener.mock.lastCall[1];
  setAppState('background');
  Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  expect([focusManager.isFocused(), onlineManager.isOnline()]).toEqual([false, false]);
  setAppState('active');
  await Promise.resolve();
  expect([focusManager.isFocused(), onlineManager.isOnline()]).toEqual([true, true]);
});

it("reads a driver's position on a timer without ever raising a dialog", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await positionIfAllowed()).toBeUndefined();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 32, longitude: 13 } });
  expect(await positionIfAllowed()).toEqual({ lat: 32, lng: 13 });
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

describe('photos and documents', () => {
  it("erases the user's copies from the cache, and leaves the app's own files", async () => {
    mockErased.length = 0;
    const own = [
      'Downloads',
      'ImageManipulator',
      'DocumentPicker',
      'rn_image_picker_lib_temp_1.jpg',
    ];
    Paths.cache.list.mockReturnValue([...own, 'ExponentAsset-1.png'].map(mockEntry));
    await eraseLeftovers();
    expect(mockErased).toEqual([...own, 'ID.jpg', 'clip.MOV']);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('shrinks by the long side, never enlarges, and takes no more than were asked for', async () => {
    const sizes = { tall: [3000, 4000], small: [300, 200] };
    ImageManipulator.manipulate.mockImplementation((uri) => {
      const [width, height] = sizes[uri];
      const image = { width, height, release: jest.fn() };
      const editor = { renderAsync: async () => image, release: jest.fn() };
      editor.resize = (size) => {
        image.saveAsync = async ({ format }) => ({ uri: `${Object.entries(size)}.${format}` });
        return editor;
      };
      return editor;
    });
    launchImageLibrary.mockResolvedValue({
      assets: ['tall', 'small', 'extra'].map((uri) => ({ uri })),
    });
    expect(await pickPhotos('library', 2)).toEqual([
      `height,${MAX_PHOTO_EDGE}.jpeg`,
      'width,300.jpeg',
    ]);
    await expect(pickPhotos('library', 3)).rejects.toMatchObject({
      details: { cause: 'file_unreadable' },
    });
  });

  it("deletes the picker's full-size copies even when one is unreadable, and never an original", async () => {
    mockErased.length = 0;
    const copies = ['file:///Data/Application/A1/tmp/1.jpg', 'file:///cache/rn_image_picker_2.jpg'];
    launchImageLibrary.mockResolvedValue({
      assets: [...copies, 'file:///DCIM/3.jpg'].map((uri) => ({ uri })),
    });
    await expect(pickPhotos('library', 3)).rejects.toMatchObject({ code: 'invalid' });
    expect(mockErased).toEqual(copies);
  });

  it('opens the camera only once it is allowed, and takes backing out as nothing', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(pickPhotos('selfie')).rejects.toMatchObject({ code: 'camera_denied' });
    expect(launchCamera).not.toHaveBeenCalled();

    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await pickPhotos('selfie')).toEqual([]);
    expect(launchCamera.mock.lastCall[0].cameraType).toBe('front');
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPdf()).toBeUndefined();
  });

  it("asks for a PDF, and gives back the picker's own copy of it", async () => {
    const chosen = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'رخصة.pdf' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [chosen] });
    expect(await pickPdf()).toEqual(chosen);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: 'application/pdf', base64: false });
  });

  it("hands a file to the phone's own form by its address, and sends it once", async () => {
    const upload = jest.fn(() => ({ id: 'media' }));
    answerCalls({ 'POST /media': upload });
    expect(await uploadFile('cv', 'file:///cv.pdf')).toBe('media');
    expect(await uploadFile('cv', 'file:///cv.pdf')).toBe('media');
    expect(upload).toHaveBeenCalledTimes(1);
    // Android refuses a file part that has no type, and the server one that has no name.
    expect(upload.mock.lastCall[0].data.getParts()).toMatchObject([
      { fieldName: 'purpose', string: 'cv' },
      {
        uri: 'file:///cv.pdf',
        headers: {
          'content-disposition': expect.stringContaining('filename='),
          'content-type': 'application/octet-stream',
        },
      },
    ]);
  });
});

describe('PushService', () => {
  it("makes Android's channel before asking, and schedules on that channel", async () => {
    asAndroid();
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));
    expect(await push.register()).toBe(true);
    await push.scheduleLocal({ hour: 6, minute: 30 }, 'Good morning');
    const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'Good morning',
      content: { body: 'Good morning' },
      trigger: { type: 'daily', hour: 6, minute: 30, channelId },
    });
  });

  it('reports a refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await push.register()).toBe(false);
  });

  it('delivers notices from the socket until told to stop', () => {
    const sockets = watchSockets();
    const close = keepSocketOpen('token');
    const listener = jest.fn();
    const stop = push.onMessage(listener);
    sockets[0].hear(noticeArrived.name, { id: 'first' });
    sockets[0].hear('wallet.updated', {});
    stop();
    sockets[0].hear(noticeArrived.name, { id: 'second' });
    close();
    expect(listener.mock.calls).toEqual([[{ id: 'first' }]]);
  });
});
