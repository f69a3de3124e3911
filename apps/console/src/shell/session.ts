import { call } from '@lcs/client/call';
import { connection } from '@lcs/client/connection';
import { queryClient } from '@lcs/client/queries';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import { create } from 'zustand';

// The tab's own storage, so that closing it on a shared desk signs out.
const TOKEN_KEY = 'console/token';

export const useToken = create<string | undefined>(() => undefined);

export function setToken(token: string | undefined): void {
  if (token) sessionStorage.setItem(TOKEN_KEY, token);
  else sessionStorage.removeItem(TOKEN_KEY);
  connection.token = token;
  queryClient.clear();
  useToken.setState(token, true);
}

export function signOut(): void {
  void call(accountRoutes.signOut).catch(() => undefined);
  setToken(undefined);
}

connection.origin = location.origin;
connection.onSignedOut = () => setToken(undefined);
setToken(sessionStorage.getItem(TOKEN_KEY) ?? undefined);
