import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCashOuts } from '../../api/cashouts/cashouts';
import { useWallet } from '../../api/wallet/wallet';
import { IconButton } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { isUnderWay } from './cashOut.model';
import { CashOutForm } from './CashOutForm';
import { CashOutRow } from './CashOutRow';

/** More would push the form off a small screen; the rest are in the history. */
const SHOWN_UNDER_WAY = 2;

export function CashOutScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const wallet = useWallet();
  const underWay = useCashOuts().data?.filter(isUnderWay).slice(0, SHOWN_UNDER_WAY);
  return (
    <Screen
      title={t('funding.cashOut.title')}
      actions={
        <IconButton
          glyph={History}
          label={t('funding.cashOut.mine')}
          onPress={() => openLink('/wallet/cashouts')}
        />
      }
    >
      {underWay?.map((cashOut) => (
        <CashOutRow key={cashOut.id} cashOut={cashOut} />
      ))}
      {Boolean(underWay?.length) && <SectionTitle title={t('funding.cashOut.another')} />}
      <Loaded query={wallet}>{(balances) => <CashOutForm wallet={balances} />}</Loaded>
    </Screen>
  );
}
