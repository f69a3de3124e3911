import { call } from '@lcs/client/call';
import { useRecord } from '@lcs/client/queries';
import { identityRoutes, MAX_DEVICE_NAME } from '@lcs/contracts/api/identity';
import { systemRoutes } from '@lcs/contracts/api/system';
import type { ReplyOf } from '@lcs/contracts/route';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../../context/preferences';
import { signIn } from '../../context/session';
import { callOnce } from './callOnce';

export type SentCode = ReplyOf<typeof identityRoutes.requestCode>;
export type Destination = { phone: string } | { email: string };

/**
 * The proof of a new e-mail address, until a phone claims it. It must never be a screen's parameter:
 * a link could then attach its sender's address to the account of whoever opened it.
 */
export const useEmailLink = create<{ linkId?: string }>(() => ({}));

export function dropEmailLink(): void {
  useEmailLink.setState({ linkId: undefined });
}

export function addressOf(destination: Destination): string {
  return 'phone' in destination ? destination.phone : destination.email;
}

export function requestCode(destination: Destination): Promise<SentCode> {
  const { deviceId, language } = usePreferences.getState();
  return call(identityRoutes.requestCode, { body: { ...destination, deviceId, language } });
}

/** What the app calls itself when it signs in from a browser. */
export const BROWSER = 'Web';

function deviceName(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS !== 'android') return BROWSER;
  // Makers fill these in freely, and a name that the server refused would bar the sign-in.
  const { Brand: brand, Model: model } = Platform.constants;
  const hasBrand = model.toLowerCase().startsWith(brand.toLowerCase());
  return (hasBrand ? model : `${brand} ${model}`).slice(0, MAX_DEVICE_NAME).trim() || undefined;
}

/** Signs in, unless the code proved a new e-mail address, which has yet to be given a phone. */
export async function verifyCode(answer: {
  id: string;
  code: string;
  pin?: string;
}): Promise<'signedIn' | 'needsPhone'> {
  const body = { ...answer, ...useEmailLink.getState(), deviceName: deviceName() };
  const verified = await callOnce(identityRoutes.verify, body);
  if ('linkId' in verified) {
    useEmailLink.setState(verified);
    return 'needsPhone';
  }
  await signIn(verified.token, 'name' in verified.user ? verified.user : undefined);
  dropEmailLink();
  return 'signedIn';
}

export function useIsStandIn(): boolean {
  return useRecord(systemRoutes.health).data?.standIn ?? false;
}
