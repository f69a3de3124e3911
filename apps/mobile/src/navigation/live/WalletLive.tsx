import { refresh, useIsOnline } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { useServerNow } from '@lcs/client/useNow';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import { libyanDay, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useEffect, type ReactNode } from 'react';
import {
  closePayment,
  settlePayment,
  showChecking,
  usePaymentSheet,
} from '../../api/wallet/payment';
import { pendingPaymentOf, usePendingPayment } from '../../api/wallet/pendingPayment';
import { useWallet } from '../../api/wallet/wallet';
import { useMe } from '../../context/session';
import { PaymentSheet } from '../../screens/wallet/PaymentSheet';

const SETTLE_EVERY_MS = 4000;

/** Keeps the wallet's reads fresh, hosts the payment sheet and settles a payment left in doubt. */
export function WalletLive(): ReactNode {
  const userId = useMe().id;
  const pending = usePendingPayment();
  const isSending = usePaymentSheet((sheet) => sheet.isSending);
  const isOnline = useIsOnline();

  useServerEvent(walletUpdated, () => void refresh('/wallet'));

  const countedDay = useWallet().data?.today;
  const now = useServerNow(MINUTE_MS);
  useEffect(() => {
    // The limit and the takings start again at midnight, and no event says so.
    if (countedDay && countedDay < libyanDay(new Date(now))) void refresh('/wallet');
  }, [countedDay, now]);

  useEffect(() => {
    const fromLastRun = pendingPaymentOf(userId);
    if (fromLastRun) showChecking(fromLastRun);
    return closePayment;
  }, [userId]);

  useEffect(() => {
    if (!pending || isSending || !isOnline) return undefined;
    void settlePayment(pending);
    const timer = setInterval(() => void settlePayment(pending), SETTLE_EVERY_MS);
    return () => clearInterval(timer);
  }, [pending, isSending, isOnline]);

  return <PaymentSheet />;
}
