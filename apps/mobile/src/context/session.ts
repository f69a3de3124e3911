import { connection } from '@lcs/client/connection';
import { type User } from '@lcs/contracts/api/identity';
import type { CityId } from '@lcs/contracts/rules/cities';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { clearQueryCache } from '../storage/queryCache';
import { clearUserStores, savedStore } from '../storage/savedStore';
import { secrets } from '../storage/secrets';
import { usePreferences } from './preferences';
import {
  endSession,
  learnWhyEnded,
  resumeEndingSessions,
  useSignedOutReason,
} from './sessionEnding';

const TOKEN_KEY = 'token';

interface Account {
  user?: User;
  /** Signed in by a code, with the PIN yet to be entered. There is no `user` until then. */
  isLocked?: boolean;
  browsedCity?: CityId;
}

export const useToken = create<string | undefined>(() => undefined);
export const useAccount = savedStore<Account>('user', 'account', {});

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
  useAccount.setState({ user, isLocked: false });
}

/** With no user, the session is locked. */
export async function signIn(token: string, user?: User): Promise<void> {
  // Someone else's data is still here if the keystore could not be read at start.
  const earlier = useAccount.getState().user;
  if (earlier && earlier.id !== user?.id) await forgetSession();
  // Some cheap phones' keystores are broken. The session then lasts until the app is closed.
  await secrets.set(TOKEN_KEY, token).catch(() => undefined);
  useAccount.setState({ user, isLocked: !user });
  useSignedOutReason.setState({}, true);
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
  const { token } = connection;
  // First, so that the session's own end is not taken for someone else's doing.
  setToken(undefined);
  if (token) await endSession({ token, userId: useAccount.getState().user?.id });
  await forgetSession();
}

function leaveEndedSession(): void {
  const { token } = connection;
  if (!token) return;
  void forgetSession();
  void learnWhyEnded(token);
}

export async function restoreSession(): Promise<void> {
  connection.onSignedOut = leaveEndedSession;
  if (!usePreferences.getState().deviceId) usePreferences.setState({ deviceId: randomUUID() });
  await resumeEndingSessions();
  const token = await secrets.get(TOKEN_KEY);
  // iOS keeps the keychain through a reinstall, so a token with no account beside it is stale.
  const { user, isLocked } = useAccount.getState();
  if (token && (user || isLocked)) setToken(token);
  else if (token || user || isLocked) await forgetSession();
}

export type SessionStage = 'signedOut' | 'locked' | 'needsProfile' | 'closing' | 'signedIn';

export function useSessionStage(): SessionStage {
  const token = useToken();
  const user = useAccount((account) => account.user);
  const isLocked = useAccount((account) => account.isLocked);
  if (token && isLocked) return 'locked';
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
