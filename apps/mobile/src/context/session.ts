import { call } from '@lcs/client/call';
import { connection } from '@lcs/client/connection';
import { i18n } from '@lcs/client/language';
import { identityRoutes, type User } from '@lcs/contracts/api/identity';
import type { CityId } from '@lcs/contracts/rules/cities';
import { randomUUID } from 'expo-crypto';
import { toast } from 'sonner-native';
import { create } from 'zustand';
import { clearQueryCache } from '../storage/queryCache';
import { clearUserStores, savedStore } from '../storage/savedStore';
import { secrets } from '../storage/secrets';
import { usePreferences } from './preferences';

const TOKEN_KEY = 'token';
const FAREWELL_MS = 15_000;

export const useToken = create<string | undefined>(() => undefined);
export const useAccount = savedStore<{ user?: User; browsedCity?: CityId }>('user', 'account', {});

const signOutListeners: (() => unknown)[] = [];

/** For what `savedStore` does not clear by itself, such as files and keychain entries. */
export function onSignOut(listener: () => unknown): void {
  signOutListeners.push(listener);
}

function setToken(token: string | undefined): void {
  connection.token = token;
  useToken.setState(token, true);
}

export function rememberUser(user: User): void {
  useAccount.setState({ user });
}

export async function signIn(token: string, user: User): Promise<void> {
  // Someone else's data is still here if the keystore could not be read at start.
  const earlier = useAccount.getState().user;
  if (earlier && earlier.id !== user.id) await forgetSession();
  // Some cheap phones' keystores are broken. The session then lasts until the app is closed.
  await secrets.set(TOKEN_KEY, token).catch(() => undefined);
  rememberUser(user);
  setToken(token);
}

/** Forgets the session, and all that this phone holds of its user. */
export async function forgetSession(): Promise<void> {
  setToken(undefined);
  clearUserStores();
  await Promise.allSettled([
    secrets.remove(TOKEN_KEY),
    clearQueryCache(),
    ...signOutListeners.map((listener) => listener()),
  ]);
}

export async function signOut(): Promise<void> {
  // Offline, the phone still forgets; the session can then be ended from another device.
  void call(identityRoutes.signOut).catch(() => undefined);
  await forgetSession();
}

/** The server has ended the session, which is also how a closing account learns that it has closed. */
function leaveEndedSession(): void {
  const { user } = useAccount.getState();
  if (user?.status === 'closing') toast(i18n.t('settings.closingEnded'), { duration: FAREWELL_MS });
  void forgetSession();
}

export async function restoreSession(): Promise<void> {
  connection.onSignedOut = leaveEndedSession;
  if (!usePreferences.getState().deviceId) usePreferences.setState({ deviceId: randomUUID() });
  const token = await secrets.get(TOKEN_KEY);
  // iOS keeps the keychain through a reinstall, so a token with no account beside it is stale.
  const { user } = useAccount.getState();
  if (token && user) setToken(token);
  else if (token || user) await forgetSession();
}

export type SessionStage = 'signedOut' | 'needsProfile' | 'closing' | 'signedIn';

export function useSessionStage(): SessionStage {
  const token = useToken();
  const user = useAccount((account) => account.user);
  if (!token || !user) return 'signedOut';
  if (user.status === 'closing') return 'closing';
  return user.name ? 'signedIn' : 'needsProfile';
}

let lastUser: User | undefined;
useAccount.subscribe(({ user }) => (lastUser = user ?? lastUser));

/** The signed-in user, for screens that exist only while there is one. */
export function useMe(): User {
  // Such a screen draws once more as it leaves on sign-out.
  const user = useAccount((account) => account.user) ?? lastUser;
  if (!user) throw new Error('useMe needs a signed-in user');
  return user;
}

/** The city being browsed: the profile's, until the switcher picks another. */
export function useBrowsedCity(): CityId {
  return useAccount(({ browsedCity, user }) => browsedCity ?? user?.city ?? 'tripoli');
}
