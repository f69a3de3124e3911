import { call } from '@lcs/client/call';
import { refresh, usePages, type PagedQuery } from '@lcs/client/queries';
import { identityRoutes, type User } from '@lcs/contracts/api/identity';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { sessionRoutes, type Session } from '@lcs/contracts/api/sessions';
import type { PinFields } from '@lcs/contracts/fields';
import { rememberUser } from '../../context/session';
import { callOnce } from '../identity/callOnce';
import type { Destination } from '../identity/signIn';
import { refreshAndRethrow } from './pin';

type CodeAnswer = PinFields & { id: string; code: string };

function remember(user: User): void {
  rememberUser(user);
  void refresh(identityRoutes.me.path);
}

export function requestContactCode(body: Destination): Promise<{ id: string }> {
  return 'phone' in body
    ? call(contactRoutes.requestPhoneCode, { body })
    : call(contactRoutes.requestEmailCode, { body });
}

export async function confirmContact(destination: Destination, body: CodeAnswer): Promise<void> {
  const route = 'phone' in destination ? contactRoutes.changePhone : contactRoutes.linkEmail;
  remember(await callOnce(route, body).catch(refreshAndRethrow));
}

export async function removeEmail(body: PinFields): Promise<void> {
  remember(await call(contactRoutes.removeEmail, { body }));
}

export function useSessions(): PagedQuery<Session> {
  return usePages(sessionRoutes.list);
}

/** Without an id, ends every session but this one. */
export async function endSessions(body: PinFields, id?: string): Promise<void> {
  const ending = id
    ? call(sessionRoutes.end, { params: { id }, body })
    : call(sessionRoutes.endOthers, { body });
  await ending.finally(() => void refresh(sessionRoutes.list.path));
}
