import { personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { bookRoutes, type BankEntry } from '@lcs/contracts/api/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFilter, daysAgo, useDays } from '../../components/DateFilter';
import { SearchField } from '../../components/fields';
import { operatorName, UserLink } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code, Note } from '../../components/text';
import { useLinkedSearch } from '../../components/useLinkedSearch';
import { useList } from '../../components/useList';
import { AtBankButton, TakeBackButton } from './corrections';
import { formatBankDay, Signed } from './parts';

export function EntryText({ entry }: { entry: BankEntry }): ReactNode {
  const { t } = useTranslation();
  const { kind, customer, bankRef, operator } = entry;
  return (
    <div>
      <div className="row detail">
        {t(`funding.bank.entries.kinds.${kind}`)}
        {customer && <UserLink person={customer} />}
      </div>
      <Note>{bankRef && <Code>{bankRef}</Code>}</Note>
      <Note>{operator && t('funding.enteredBy', { name: operatorName(operator) })}</Note>
    </div>
  );
}

export function EntryAction({ entry }: { entry: BankEntry }): ReactNode {
  const { kind, recordId, customer, amount } = entry;
  return (
    (kind === 'topup' || kind === 'float') &&
    recordId &&
    customer && <TakeBackButton recordId={recordId} name={personName(customer)} amount={amount} />
  );
}

export function Entries(): ReactNode {
  const { t } = useTranslation();
  const [days, search] = [useDays({ from: daysAgo(0) }), useLinkedSearch()];
  const { from = '2000-01-01', to } = days.value;
  const partnerOf = ({ partnerName }: BankEntry): string =>
    partnerName ? inLanguage(partnerName) : t('funding.bank.close.unnamed');
  const backing = ({ isBacked }: BankEntry): string =>
    t(`funding.bank.entries.${isBacked ? 'backed' : 'unbacked'}`);
  return (
    <>
      <div className="row">
        <AtBankButton kind="deposit" />
        <AtBankButton kind="charge" />
        <AtBankButton kind="revenue" />
      </div>
      <SearchField label={t('funding.bankRef')} search={search} />
      {!search.q && <DateFilter {...days} />}
      <Table
        query={useList(bookRoutes.entries, { query: { q: search.q, from, to } })}
        empty={t('funding.bank.entries.none')}
        columns={[
          [
            t('funding.bank.day'),
            (entry) => (
              <>
                {formatBankDay(entry.day)}
                <Note>{partnerOf(entry)}</Note>
              </>
            ),
          ],
          [t('common.details'), (entry) => <EntryText entry={entry} />],
          [t('common.amount'), ({ amount }) => <Signed amount={amount} />],
          [
            t('common.status'),
            (entry) => <Pill tone={entry.isBacked ? 'green' : 'amber'}>{backing(entry)}</Pill>,
          ],
        ]}
        actions={(entry) => <EntryAction entry={entry} />}
        sheet={{
          name: 'bank-entries',
          columns: [
            [t('funding.bank.day'), ({ day }) => day],
            [t('funding.partner'), partnerOf],
            [t('common.details'), ({ kind }) => t(`funding.bank.entries.kinds.${kind}`)],
            [t('common.user'), ({ customer }) => customer && personName(customer)],
            [t('funding.bankRef'), ({ bankRef }) => bankRef],
            [t('common.amount'), ({ amount }) => ({ amount })],
            [t('common.status'), backing],
          ],
        }}
      />
    </>
  );
}
