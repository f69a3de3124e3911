import { formatMoney, formatDay, metaLine } from '@lcs/client/format';
import { STATUSES } from '@lcs/client/statuses';
import type { CashOut } from '@lcs/contracts/api/cashouts';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { RowCard } from '../../components/list/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { statusLabel } from './cashOut.model';

export const METHOD_ICONS = { bank: Landmark, cash: Banknote };

export function CashOutRow({ cashOut }: { cashOut: CashOut }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, method, status } = cashOut;
  return (
    <RowCard
      icon={METHOD_ICONS[method]}
      tone={STATUSES[status].tone}
      title={formatMoney(cashOut.amount)}
      meta={metaLine(t(`funding.cashOut.${method}.name`), formatDay(cashOut.createdAt))}
      trailing={<StatusTag status={status} label={statusLabel(t, cashOut)} />}
      onPress={() => openLink(`/wallet/cashout/${id}`)}
    />
  );
}
