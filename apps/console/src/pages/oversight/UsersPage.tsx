import { cityName, formatDate } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { useSearch, type Search } from '@lcs/client/useSearch';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Route, Switch } from 'wouter';
import { TextField } from '../../components/fields';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { UserLink } from './parts';
import { UserFileView } from './UserFileView';

function UserList({ search: { q, ...box } }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        type="search"
        label={t('common.search')}
        hint={t('oversight.users.searchHint')}
        maxLength={100}
        autoFocus
        {...box}
      />
      <Table
        query={usePages(oversightRoutes.users, { query: { q } })}
        empty={t('oversight.users.none')}
        columns={[
          [t('common.name'), (user) => <UserLink person={user} />],
          [t('common.phone'), ({ phone }) => isolateLtr(formatPhone(phone))],
          [t('oversight.users.walletNumber'), ({ walletNumber }) => walletNumber],
          [t('common.city'), ({ city }) => city && cityName(city)],
          [
            t('common.status'),
            ({ status, kycStatus }) => (
              <StatusTag status={status === 'active' ? kycStatus : status} />
            ),
          ],
          [t('oversight.users.joined'), ({ createdAt }) => formatDate(createdAt)],
        ]}
      />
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
