import type { PinFields } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import { create } from 'zustand';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';
import { cachedWallet, refreshWallet } from './pin';

export interface PinRequest {
  title: string;
  /** What will happen. With no PIN to ask for, the user is asked to agree to it instead. */
  message?: string;
  /** Asks for the old PIN while a new one waits, which no freeze stands in the way of. */
  cancelsReset?: boolean;
  run: (fields: PinFields) => Promise<unknown>;
}

export const usePinRequest = create<{ request?: PinRequest; resolve?: (isDone: boolean) => void }>(
  () => ({}),
);

export function closePinRequest(isDone: boolean): void {
  usePinRequest.getState().resolve?.(isDone);
  usePinRequest.setState({ resolve: undefined });
}

/**
 * Runs an action that is not a payment behind the PIN, or at once when no PIN is set. It shows any
 * failure itself, and resolves to whether the action was done.
 */
export async function askPin(request: PinRequest): Promise<boolean> {
  const wallet = cachedWallet();
  if (!wallet?.hasPin) {
    const { title, message } = request;
    if (wallet && message && !(await confirm({ title, message, action: title }))) return false;
    try {
      await request.run({});
      return true;
    } catch (error) {
      if (!isRefusal(error, 'pin_required') && !isRefusal(error, 'frozen')) {
        toastError(error);
        return false;
      }
      await refreshWallet();
    }
  }
  closePinRequest(false);
  return new Promise((resolve) => usePinRequest.setState({ request, resolve }));
}
