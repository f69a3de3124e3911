import Constants from 'expo-constants';

const STAND_IN_PORT = 4000;

/** A release build with no https address stops here, where the fault is plain to see. */
export function serverOrigin(): string {
  const { apiUrl, isRelease } = (Constants.expoConfig?.extra ?? {}) as {
    apiUrl?: string;
    isRelease?: boolean;
  };
  if (isRelease && !apiUrl?.startsWith('https://'))
    throw new Error('A release build needs API_URL to be an https address.');
  // A development build finds the stand-in on the computer that serves its bundle.
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return apiUrl?.replace(/\/+$/, '') ?? `http://${developmentHost}:${STAND_IN_PORT}`;
}
