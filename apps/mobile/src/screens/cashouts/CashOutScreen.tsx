import { links } from '@lcs/contracts/links';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { IconButton } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { CashOutsUnderWay } from '../../components/money/CashOutsUnderWay';
import { useOpenLink } from '../../hooks/useOpenLink';
import { CashOutForm } from './CashOutForm';

export function CashOutScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const wallet = useWallet();
  return (
    <Screen
      title={t('funding.cashOut.title')}
      actions={
        <IconButton
          glyph={History}
          label={t('funding.cashOut.mine')}
          onPress={() => openLink(links.cashOuts())}
        />
      }
    >
      <CashOutsUnderWay>
        <SectionTitle title={t('funding.cashOut.another')} />
      </CashOutsUnderWay>
      <Loaded query={wallet}>{(balances) => <CashOutForm wallet={balances} />}</Loaded>
    </Screen>
  );
}
