import * as SecureStore from 'expo-secure-store';

const KEY = 'pinProof';
const GUARDED = {
  // A guarded item needs a keychain service that no unguarded one uses.
  keychainService: 'guarded',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** One secret that the phone's keystore gives up only to its owner's fingerprint or face. */
export const biometrics = {
  isAvailable: (): boolean => SecureStore.canUseBiometricAuthentication(),
  keep: (secret: string, authenticationPrompt: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, secret, { ...GUARDED, authenticationPrompt }),
  /** Null once a finger or face was added to the phone. Rejects when the check is not passed. */
  reveal: (authenticationPrompt: string): Promise<string | null> =>
    SecureStore.getItemAsync(KEY, { ...GUARDED, authenticationPrompt }),
  forget: (): Promise<void> => SecureStore.deleteItemAsync(KEY, GUARDED),
};
