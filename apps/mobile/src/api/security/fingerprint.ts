import { call } from '@lcs/client/call';
import { securityRoutes } from '@lcs/contracts/api/security';
import { Refusal } from '@lcs/contracts/refusal';
import { onSignOut } from '../../context/session';
import { biometrics } from '../../services/biometrics';
import { savedStore } from '../../storage/savedStore';

/** Kept beside the keystore, which cannot be asked without a prompt. */
export const useFingerprint = savedStore('user', 'fingerprint', { isOn: false });

onSignOut(() => biometrics.forget());

/** Stays off when the user dismisses the phone's prompt. */
export async function turnFingerprintOn(pin: string, prompt: string): Promise<void> {
  const { pinProof } = await call(securityRoutes.pinProof, { body: { pin } });
  await biometrics.keep(pinProof, prompt).then(
    () => useFingerprint.setState({ isOn: true }),
    () => undefined,
  );
}

export async function turnFingerprintOff(): Promise<void> {
  useFingerprint.setState({ isOn: false });
  await biometrics.forget().catch(() => undefined);
}

/** The keyed hash that stands in for the PIN, or nothing when the phone's check was not passed. */
export async function revealPinProof(prompt: string): Promise<string | undefined> {
  const pinProof = await biometrics.reveal(prompt).catch(() => undefined);
  if (pinProof === null) throw new Refusal('pin_proof_void');
  return pinProof;
}

/** A new PIN voids the kept hash, so a phone that had one trades it for another. */
export async function renewFingerprint(pin: string, prompt: string): Promise<void> {
  if (!useFingerprint.getState().isOn) return;
  await turnFingerprintOff();
  await turnFingerprintOn(pin, prompt).catch(() => undefined);
}
