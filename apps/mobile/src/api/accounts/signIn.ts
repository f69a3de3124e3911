import { call } from '@lcs/client/call';
import { useRecord } from '@lcs/client/queries';
import { accountRoutes, MAX_DEVICE_NAME } from '@lcs/contracts/api/accounts';
import { systemRoutes } from '@lcs/contracts/api/system';
import type { InputOf } from '@lcs/contracts/route';
import { Platform } from 'react-native';
import { usePreferences } from '../../context/preferences';
import { signIn } from '../../context/session';

export type Destination = { phone: string } | { email: string };

export function addressOf(destination: Destination): string {
  return 'phone' in destination ? destination.phone : destination.email;
}

export function requestCode(destination: Destination): Promise<{ id: string }> {
  const { deviceId } = usePreferences.getState();
  return call(accountRoutes.requestCode, { body: { ...destination, deviceId } });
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

/** Signs in, or returns the id that links a new e-mail address to a phone. */
export async function verifyCode(
  body: InputOf<typeof accountRoutes.verify>['body'],
): Promise<string | undefined> {
  const verified = await call(accountRoutes.verify, {
    body: { ...body, deviceName: deviceName() },
  });
  if ('linkId' in verified) return verified.linkId;
  await signIn(verified.token, verified.user);
  return undefined;
}

export function useIsStandIn(): boolean {
  return useRecord(systemRoutes.health).data?.standIn ?? false;
}
