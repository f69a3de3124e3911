import { formatMoney } from '@lcs/client/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { EmergencyCalls } from '../ambulance/EmergencyCalls';
import { SignOutButton } from './SignOutButton';

/** All that is left of an account that was deleted with money in it. */
export function ClosingScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const wallet = useWallet();
  return (
    <Screen glow onRefresh={wallet.refetch}>
      <PageTitle title={t('settings.closing')} caption={t('settings.closingHelp')} />
      <Loaded query={wallet}>
        {({ balance, giftBalance }) => (
          <Card>
            <Fact label={t('settings.balance')} value={formatMoney(balance)} />
            <Fact label={t('settings.giftBalance')} value={formatMoney(giftBalance)} />
          </Card>
        )}
      </Loaded>
      <Button label={t('settings.cashOut')} onPress={() => openLink('/wallet/cashout')} />
      <SignOutButton />
      <EmergencyCalls />
    </Screen>
  );
}
