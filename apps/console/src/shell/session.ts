import { call } from '@lcs/client/call';
import { connection } from '@lcs/client/connection';
import { queryClient, useRecord } from '@lcs/client/queries';
import { identityRoutes, type User } from '@lcs/contracts/api/identity';
import { create } from 'zustand';

// The tab's own storage, so that closing it on a shared desk signs out.
const TOKEN_KEY = 'console/token';

interface Session {
  token?: string;
  /** The server ended the last session; the operator did not. */
  wasEnded?: boolean;
}

export const useSession = create<Session>(() => ({}));

export function setSession(session: Session): void {
  if (session.token) sessionStorage.setItem(TOKEN_KEY, session.token);
  else sessionStorage.removeItem(TOKEN_KEY);
  connection.token = session.token;
  queryClient.clear();
  useSession.setState(session, true);
}

/** Ends a session on the server, if the server can be reached. */
export function revoke(token: string | undefined): void {
  const headers = { Authorization: `Bearer ${token}` };
  void call(identityRoutes.signOut, {}, { headers }).catch(() => undefined);
}

export function signOut(): void {
  revoke(connection.token);
  setSession({});
}

export function useOperator(): User | undefined {
  return useRecord(identityRoutes.me).data;
}

connection.origin = location.origin;
connection.onSignedOut = () => setSession({ wasEnded: true });
setSession({ token: sessionStorage.getItem(TOKEN_KEY) ?? undefined });
