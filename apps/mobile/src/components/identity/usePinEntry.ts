import { errorText } from '@lcs/client/translations';
import type { PinFields } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import { useRef, useState } from 'react';
import { revealPinProof, turnFingerprintOff } from '../../api/security/fingerprint';
import { cachedWallet, refreshWallet } from '../../api/security/pin';

interface PinEntry {
  pin: string;
  type: (pin: string) => void;
  sendTyped: (pin: string) => void;
  sendFingerprint: () => void;
  isBusy: boolean;
  /** Belongs beneath the boxes. */
  wrongPin: string | undefined;
  failure: string | undefined;
}

/** One try at a time, typed or by fingerprint, and what came of the last. */
export function usePinEntry(onSubmit: (fields: PinFields) => Promise<void>): PinEntry {
  const [pin, setPin] = useState('');
  const [error, setError] = useState<unknown>();
  const [isBusy, setBusy] = useState(false);
  // State would let a second tap in before the next draw.
  const isSending = useRef(false);

  async function recover(failure: unknown): Promise<void> {
    if (!isRefusal(failure, 'unreachable')) setPin('');
    if (isRefusal(failure, 'pin_proof_void')) await turnFingerprintOff();
    if (isRefusal(failure, 'frozen') || isRefusal(failure, 'pin_not_set')) await refreshWallet();
    // The freeze's own banner says more than the refusal does.
    if (!isRefusal(failure, 'frozen') || !cachedWallet()?.frozen) setError(failure);
  }

  function attempt(work: () => Promise<void>): void {
    if (isSending.current) return;
    isSending.current = true;
    setBusy(true);
    setError(undefined);
    void work()
      .then(() => setPin(''), recover)
      .finally(() => {
        isSending.current = false;
        setBusy(false);
      });
  }

  const message = error === undefined ? undefined : errorText(error);
  const isWrongPin = isRefusal(error, 'wrong_pin');
  return {
    pin,
    isBusy,
    wrongPin: isWrongPin ? message : undefined,
    failure: isWrongPin ? undefined : message,
    type: (digits) => isSending.current || setPin(digits),
    sendTyped: (digits) => attempt(() => onSubmit({ pin: digits })),
    sendFingerprint: () =>
      attempt(async () => {
        const pinProof = await revealPinProof();
        if (pinProof) await onSubmit({ pinProof });
      }),
  };
}
