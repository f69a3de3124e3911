import { links, type AppLink } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Banner } from '../common/Banner';
import { FreezeBanner } from '../identity/FreezeBanner';
import { PaymentDoubt } from './PaymentDoubt';
import { leftToday, spendable } from './spending.model';

interface Props {
  /** In dirhams, from the main balance. */
  amount: number;
  /** Called before opening another screen: the moment to close a sheet. */
  onLeave?: () => void;
}

/** Why a payment would be refused. It never blocks by itself, since these figures may be stale. */
export function SpendingWarnings({ amount, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isVerified = useMe().kycStatus === 'verified';
  const { data: wallet } = useWallet();
  if (!wallet) return null;
  const isShort = amount > spendable(wallet);
  const leaveFor = (path: AppLink) => (): void => {
    onLeave?.();
    openLink(path);
  };
  const raiseLimit = { label: t('wallet.raiseLimit'), onPress: leaveFor(links.verification()) };
  const viewFreeze = { label: t('wallet.view'), onPress: leaveFor(links.security()) };
  return (
    <>
      <PaymentDoubt />
      {wallet.freezes[0] && <FreezeBanner reason={wallet.freezes[0]} action={viewFreeze} />}
      <Banner
        tone="amber"
        text={isShort && t(amount > wallet.balance ? 'wallet.overBalance' : 'wallet.overUnheld')}
        action={{ label: t('wallet.actions.topup'), onPress: leaveFor(links.newTopUp()) }}
      />
      <Banner
        tone="amber"
        text={!isShort && amount > leftToday(wallet) && t('wallet.overLimit')}
        action={isVerified ? undefined : raiseLimit}
      />
    </>
  );
}
