// For a test of the whole app: stand-ins for the phone's hardware and system services.
// All of the app's own code is real.
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: process.env.JOURNEY_ORIGIN } },
}));
jest.mock('expo-file-system', () => require('./disk'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true, type: 'CELLULAR' }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: async () => undefined,
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-video', () => {
  const newPlayer = (source) => ({
    source,
    currentTime: 0,
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    async replaceAsync(next) {
      this.source = next;
    },
    release() {},
    addListener: () => ({ remove() {} }),
  });
  return {
    VideoView: () => null,
    createVideoPlayer: jest.fn(newPlayer),
    useVideoPlayer: (source) => require('react').useState(() => newPlayer(source))[0],
    setVideoCacheSizeAsync: jest.fn(),
    clearVideoCacheAsync: jest.fn(),
  };
});
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn() },
  getVideoMetaData: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

// Jest lays nothing out, and these two wait for a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./listLayout'),
);
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends mock.BottomSheetModal {
    present() {
      this.props.onChange(0);
    }
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { __esModule: true, ...mock, BottomSheetModal };
});
jest.mock('../api/worship/scripture', () => require('./sampleScripture'));

// The phone has restarted once already, to turn right to left.
require('react-native').I18nManager.isRTL = true;
