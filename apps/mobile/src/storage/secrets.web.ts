import AsyncStorage from '@react-native-async-storage/async-storage';
import type { secrets as phoneSecrets } from './secrets';

/** A browser has no keychain, so the origin's own storage stands in. */
export const secrets: typeof phoneSecrets = {
  get: (key) => AsyncStorage.getItem(`secret/${key}`),
  set: (key, value) => AsyncStorage.setItem(`secret/${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secret/${key}`),
};
