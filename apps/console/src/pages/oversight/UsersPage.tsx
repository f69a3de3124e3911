import { cityName, formatDate } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { useSearch, type Search } from '@lcs/client/useSearch';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Route, Switch } from 'wouter';
import { SearchField } from '../../components/fields';
import { Phone, UserLink, VerificationTag } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { FoundRecords } from './FoundRecords';
import { UserFileView } from './UserFileView';

function UserList({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  const query = { q: search.q };
  const users = usePages(oversightRoutes.users, { query });
  const records = usePages(userFileRoutes.findRecords, { query }, { enabled: Boolean(search.q) });
  const hasRecords = Boolean(records.data?.length ?? records.error);
  return (
    <>
      <SearchField
        label={t('common.search')}
        hint={t('oversight.users.searchHint')}
        autoFocus
        search={search}
      />
      {hasRecords && <FoundRecords query={records} />}
      {!search.q && <h2>{t('oversight.users.newest')}</h2>}
      {!(hasRecords && users.data?.length === 0) && (
        <Table
          query={users}
          empty={t('oversight.users.none')}
          columns={[
            [t('common.name'), (user) => <UserLink person={user} />],
            [t('common.phone'), ({ phone }) => <Phone number={phone} />],
            [t('oversight.users.walletNumber'), ({ walletNumber }) => walletNumber],
            [t('common.city'), ({ city }) => city && cityName(city)],
            [
              t('common.status'),
              ({ status, kycStatus }) =>
                status === 'active' ? (
                  <VerificationTag kycStatus={kycStatus} />
                ) : (
                  <StatusTag status={status} />
                ),
            ],
            [t('oversight.users.joined'), ({ createdAt }) => formatDate(createdAt)],
          ]}
        />
      )}
    </>
  );
}

export function UsersPage(): ReactNode {
  // Held here, so that coming back from a user's file finds the same search.
  const search = useSearch();
  return (
    <Switch>
      <Route path="/:id">{({ id }) => <UserFileView key={id} id={id} />}</Route>
      <Route>
        <UserList search={search} />
      </Route>
    </Switch>
  );
}
