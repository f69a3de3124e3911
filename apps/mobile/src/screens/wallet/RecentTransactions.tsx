import { formatDay } from '@lcs/client/format';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../api/wallet/wallet';
import { RowGroup } from '../../components/common/Card';
import { SectionTitle } from '../../components/layout/headers';
import { useOpenLink } from '../../hooks/useOpenLink';
import { TransactionRow } from './TransactionRow';

const SHOWN = 4;

/** Home's last few transactions. With none to show it stays out of the way. */
export function RecentTransactions(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const latest = useHistory().data?.slice(0, SHOWN) ?? [];
  if (latest.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('wallet.recent')}
        action={{ label: t('common.seeAll'), onPress: () => openLink(links.history()) }}
      />
      <RowGroup>
        {latest.map((each) => (
          <TransactionRow key={each.id} bare transaction={each} when={formatDay(each.createdAt)} />
        ))}
      </RowGroup>
    </>
  );
}
