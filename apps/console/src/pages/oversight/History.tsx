import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useSearch } from '@lcs/client/useSearch';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from '@lcs/contracts/messages/transactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFilter, useDays } from '../../components/DateFilter';
import { SearchField } from '../../components/fields';
import { UserLink } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code } from '../../components/text';
import { useList } from '../../components/useList';

/** A user's transactions as they see them in the app. */
export function History({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [search, days] = [useSearch(), useDays()];
  const query = { q: search.q, ...days.value };
  return (
    <>
      <div className="row filters">
        <SearchField label={t('common.search')} search={search} />
        <DateFilter {...days} />
      </div>
      <Table
        query={useList(oversightRoutes.history, { params: { id }, query })}
        empty={t('oversight.users.noHistory')}
        columns={[
          [t('common.when'), ({ createdAt }) => formatWhen(createdAt)],
          [t('oversight.users.type'), ({ type }) => inLanguage(TRANSACTION_NAMES[type])],
          [
            t('oversight.users.counterparty'),
            ({ counterparty }) => counterparty && <UserLink person={counterparty} />,
          ],
          [t('common.amount'), ({ change }) => formatMoney(change, { signed: true })],
          [
            t('common.status'),
            ({ status }) => (
              <StatusTag status={status} label={inLanguage(TRANSACTION_STATUS_NAMES[status])} />
            ),
          ],
          [t('oversight.users.reference'), ({ ref }) => <Code>{ref}</Code>],
        ]}
        sheet={{
          name: 'transactions',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('oversight.users.type'), ({ type }) => inLanguage(TRANSACTION_NAMES[type])],
            [
              t('oversight.users.counterparty'),
              ({ counterparty }) => counterparty && personName(counterparty),
            ],
            [t('common.amount'), ({ change }) => ({ amount: change })],
            [t('common.status'), ({ status }) => inLanguage(TRANSACTION_STATUS_NAMES[status])],
            [t('oversight.users.reference'), ({ ref }) => ref],
          ],
        }}
      />
    </>
  );
}
