import { links, type AppLink } from '@lcs/contracts/links';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaiting, useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { FreezeBanner } from '../../components/identity/FreezeBanner';
import { PaymentDoubt } from '../../components/money/PaymentDoubt';
import { useOpenLink } from '../../hooks/useOpenLink';

/** What the user should know or answer before anything else in the wallet. */
export function WalletAlerts(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const freeze = useWallet().data?.freezes[0];
  const { hasRequests, reportedTransactionId } = useWaiting() ?? {};
  const opens = (path: AppLink): { label: string; onPress: () => void } => ({
    label: t('wallet.view'),
    onPress: () => openLink(path),
  });
  return (
    <>
      {freeze && <FreezeBanner reason={freeze} action={opens(links.security())} />}
      <PaymentDoubt />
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
