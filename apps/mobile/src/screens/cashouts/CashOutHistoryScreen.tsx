import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCashOuts } from '../../api/cashouts/cashouts';
import { ListScreen } from '../../components/list/ListScreen';
import { CashOutRow } from '../../components/money/CashOutRow';

export function CashOutHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('funding.cashOut.mine')}
      query={useCashOuts()}
      renderItem={(cashOut) => <CashOutRow cashOut={cashOut} />}
      empty={{
        icon: Banknote,
        title: t('funding.cashOut.none'),
        help: t('funding.cashOut.noneHelp'),
      }}
    />
  );
}
