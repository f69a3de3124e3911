import { refresh } from '@lcs/client/queries';
import { links } from '@lcs/contracts/links';
import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { HelpButton } from '../../components/identity/HelpButton';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/list/ListRow';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SosButton } from '../ambulance/public';
import { Balances } from '../wallet/public';
import { SignOutButton } from './SignOutButton';

/** All that is left of an account that was deleted with money in it. */
export function ClosingScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen glow onRefresh={() => refresh('/wallet')}>
      <PageTitle title={t('settings.closing')} caption={t('settings.closingHelp')} />
      <Balances>
        {({ balance, giftBalance }) =>
          balance + giftBalance > 0 ? (
            <Button
              label={t('funding.cashOut.title')}
              onPress={() => openLink(links.newCashOut())}
            />
          ) : (
            <Banner text={t('settings.closingWaits')} />
          )
        }
      </Balances>
      <OfflineBlock />
      <SosButton />
      <RowGroup>
        <ListRow
          icon={History}
          tone="purple"
          title={t('funding.cashOut.mine')}
          onPress={() => openLink(links.cashOuts())}
        />
        <ListRow
          icon={Bell}
          tone="pink"
          title={t('home.notices')}
          onPress={() => openLink(links.notices())}
        />
        <ListRow
          icon={ShieldCheck}
          tone="green"
          title={t('security.title')}
          onPress={() => openLink(links.security())}
        />
      </RowGroup>
      <HelpButton />
      <SignOutButton />
    </Screen>
  );
}
