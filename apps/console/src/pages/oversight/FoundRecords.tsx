import { formatMoney, formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { ItemOf, PagedQuery } from '@lcs/client/queries';
import type { userFileRoutes } from '@lcs/contracts/api/userFile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { UserLink } from '../../components/people';
import { AnyStatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code, Note } from '../../components/text';

type Found = PagedQuery<ItemOf<typeof userFileRoutes.findRecords>>;

export function FoundRecords({ query }: { query: Found }): ReactNode {
  const { t } = useTranslation();
  return (
    <Table
      query={query}
      columns={[
        [
          t('oversight.users.type'),
          ({ title, createdAt }) => (
            <>
              <strong>{inLanguage(title)}</strong>
              <Note>{formatWhen(createdAt)}</Note>
            </>
          ),
        ],
        [t('oversight.users.reference'), ({ ref }) => <Code>{ref}</Code>],
        [t('common.amount'), ({ amount }) => amount !== undefined && formatMoney(amount)],
        [
          t('oversight.audit.target'),
          ({ people }) =>
            people.map((person) => (
              <div key={person.id}>
                <UserLink person={person} />
              </div>
            )),
        ],
        [t('common.status'), ({ status }) => <AnyStatusTag status={status} />],
      ]}
      actions={({ page, ref }) =>
        page && (
          <Link
            href={`~/console${page}?q=${encodeURIComponent(ref ?? '')}`}
            className="button secondary"
          >
            {t('oversight.users.open')}
          </Link>
        )
      }
    />
  );
}
