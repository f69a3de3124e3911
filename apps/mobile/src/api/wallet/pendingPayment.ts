import { useAccount } from '../../context/session';
import { savedStore } from '../../storage/savedStore';

/** A payment that was sent, or was about to be, and whose fate this phone does not know yet. */
export interface PendingPayment {
  userId: string;
  key: string;
  title: string;
  amount: number;
}

// Kept by user on the device, so that signing out and in again does not lose the key.
const usePending = savedStore<Record<string, PendingPayment | undefined>>(
  'device',
  'pendingPayments',
  {},
);

export function pendingPaymentOf(userId: string): PendingPayment | undefined {
  return usePending.getState()[userId];
}

export function usePendingPayment(): PendingPayment | undefined {
  const userId = useAccount(({ user }) => user?.id);
  return usePending((byUser) => (userId ? byUser[userId] : undefined));
}

/** Resolves once the key is on disk. */
export function rememberPayment(payment: PendingPayment): Promise<void> {
  usePending.setState({ [payment.userId]: payment });
  return usePending.saved();
}

export function forgetPayment({ userId }: PendingPayment): void {
  usePending.setState({ [userId]: undefined });
}
