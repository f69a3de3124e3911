import { formatDay, metaLine } from '@lcs/client/format';
import type { CashOut } from '@lcs/contracts/api/cashouts';
import { links } from '@lcs/contracts/links';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statusLabel } from './cashOutStatus.model';
import { RequestRow } from './RequestRow';

export const METHOD_ICONS = { bank: Landmark, cash: Banknote };

export function CashOutRow({ cashOut }: { cashOut: CashOut }): ReactNode {
  const { t } = useTranslation();
  const { id, method } = cashOut;
  return (
    <RequestRow
      icon={METHOD_ICONS[method]}
      amount={cashOut.amount}
      meta={metaLine(t(`funding.cashOut.${method}.name`), formatDay(cashOut.createdAt))}
      status={cashOut.status}
      label={statusLabel(t, cashOut)}
      path={links.cashOut(id)}
    />
  );
}
