import { links, type AppLink } from '@lcs/contracts/links';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showChecking, usePaymentSheet } from '../../api/wallet/payment';
import { usePendingPayment } from '../../api/wallet/pendingPayment';
import { useWaiting, useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { FreezeBanner } from '../../components/identity/FreezeBanner';
import { useOpenLink } from '../../hooks/useOpenLink';

/** What the user should know or answer before anything else in the wallet. */
export function WalletAlerts(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const freeze = useWallet().data?.freezes[0];
  const { hasRequests, reportedTransactionId } = useWaiting() ?? {};
  const pending = usePendingPayment();
  const isSheetOpen = usePaymentSheet(({ isOpen }) => isOpen);
  const opens = (path: AppLink): { label: string; onPress: () => void } => ({
    label: t('wallet.view'),
    onPress: () => openLink(path),
  });
  return (
    <>
      {freeze && <FreezeBanner reason={freeze} action={opens(links.security())} />}
      {pending && !isSheetOpen && (
        <Banner
          tone="amber"
          icon={Hourglass}
          text={t('wallet.alerts.checking', { amount: pending.amount })}
          action={{ label: t('wallet.view'), onPress: () => showChecking(pending) }}
        />
      )}
      {reportedTransactionId ? (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          text={t('wallet.alerts.mistake')}
          action={opens(links.receipt(reportedTransactionId))}
        />
      ) : null}
      <Banner
        icon={HandCoins}
        text={hasRequests && t('wallet.alerts.request')}
        action={opens(links.paymentRequests())}
      />
    </>
  );
}
