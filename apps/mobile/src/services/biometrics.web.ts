import type { biometrics as phoneBiometrics } from './biometrics';

/** A browser cannot guard a secret with a fingerprint, so it keeps none. */
export const biometrics: typeof phoneBiometrics = {
  isAvailable: () => false,
  keep: () => Promise.reject(new Error('A browser has no keystore')),
  reveal: () => Promise.resolve(null),
  forget: () => Promise.resolve(),
};
