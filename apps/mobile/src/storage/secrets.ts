import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, THIS_DEVICE),
  set: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, THIS_DEVICE),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
