import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { version } from '../../package.json';

export const APP_VERSION: string = version;

/** Where a newer version is. An iOS build with no `APP_STORE_ID` can only open the store. */
export function storeUrl(): string {
  const { android, ios } = Constants.expoConfig ?? {};
  const own = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;
  return own ?? 'https://apps.apple.com';
}
