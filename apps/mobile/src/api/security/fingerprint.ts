import { call } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { securityRoutes } from '@lcs/contracts/api/security';
import { Refusal } from '@lcs/contracts/refusal';
import { toast } from 'sonner-native';
import { onSignOut } from '../../context/session';
import { biometrics } from '../../services/biometrics';
import { savedStore } from '../../storage/savedStore';

/** Kept beside the keystore, which cannot be asked without a prompt. */
export const useFingerprint = savedStore('user', 'fingerprint', { isOn: false });

onSignOut(() => biometrics.forget());

const prompt = (): string => i18n.t('security.fingerprintPrompt');

/** Stays off, and says so, when the phone's prompt is dismissed or its keystore fails. */
export async function turnFingerprintOn(pin: string): Promise<void> {
  const { pinProof } = await call(securityRoutes.pinProof, { body: { pin } });
  await biometrics.keep(pinProof, prompt()).then(
    () => useFingerprint.setState({ isOn: true }),
    () => toast(i18n.t('security.fingerprintStaysOff')),
  );
}

export async function turnFingerprintOff(): Promise<void> {
  useFingerprint.setState({ isOn: false });
  await biometrics.forget().catch(() => undefined);
}

/** The keyed hash that stands in for the PIN, or nothing when the phone's check was not passed. */
export async function revealPinProof(): Promise<string | undefined> {
  const pinProof = await biometrics.reveal(prompt()).catch(() => undefined);
  if (pinProof === null) throw new Refusal('pin_proof_void');
  return pinProof;
}

/** A new PIN voids the kept hash, so a phone that had one trades it for another. */
export async function renewFingerprint(pin: string): Promise<void> {
  if (!useFingerprint.getState().isOn) return;
  await turnFingerprintOff();
  await turnFingerprintOn(pin).catch(() => undefined);
}
