import { formatWhen } from '@lcs/client/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReturns } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { SectionTitle } from '../../components/layout/headers';
import { TransactionRow } from './TransactionRow';

/** What went back of one transaction, each leading to its own receipt. */
export function Returns({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const returns = useReturns(id);
  if (!returns.data?.length) return null;
  return (
    <>
      <SectionTitle title={t('wallet.returns')} />
      <RowGroup>
        {returns.data.map((each) => (
          <TransactionRow key={each.id} bare transaction={each} when={formatWhen(each.createdAt)} />
        ))}
        {returns.hasNextPage && (
          <Button
            kind="quiet"
            label={t('common.more')}
            busy={returns.isFetchingNextPage}
            onPress={() => returns.fetchNextPage()}
          />
        )}
      </RowGroup>
    </>
  );
}
