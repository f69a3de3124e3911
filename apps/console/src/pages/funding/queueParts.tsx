import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { useLanguage } from '@lcs/client/language';
import { STATUSES, type Status } from '@lcs/client/statuses';
import type { Customer } from '@lcs/contracts/api/fundingFields';
import type { DayRange } from '@lcs/contracts/api/staff';
import { formatIban } from '@lcs/contracts/rules/iban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../components/CopyButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FilterChips, SearchField } from '../../components/fields';
import { UserWithPhone } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Code, Note, Written } from '../../components/text';
import { useLinkedSearch } from '../../components/useLinkedSearch';
import './funding.css';

interface QueueFilter<Value> {
  query: DayRange & { q?: string; status?: Value };
  controls: ReactNode;
  empty?: string;
}

/** A queue's search box and status chips. A search looks through every status. */
export function useQueueFilter<Value extends Status>(
  statuses: readonly Value[],
  badges: Partial<Record<Value, ReactNode>>,
): QueueFilter<Value> {
  const { t } = useTranslation();
  const language = useLanguage();
  const search = useLinkedSearch();
  const days = useDays();
  const { q } = search;
  const [status, setStatus] = useState(statuses[0]);
  const options = statuses.map((value) => ({
    value,
    label: STATUSES[value][language],
    badge: badges[value],
  }));
  const choose = (value: Value | undefined): void => {
    setStatus(value);
    search.onChange('');
  };
  return {
    query: q ? { q } : { status, ...days.value },
    empty: q && t('funding.noMatch'),
    controls: (
      <>
        <SearchField label={t('funding.search')} search={search} />
        <FilterChips options={options} value={q ? undefined : status} onChange={choose} />
        {!q && <DateFilter {...days} />}
      </>
    ),
  };
}

export function Iban({ iban }: { iban: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    iban && (
      <div className="row copyable">
        <div className="iban">
          <Code>{formatIban(iban)}</Code>
        </div>
        <CopyButton text={iban} label={t('funding.copyIban')} />
      </div>
    )
  );
}

interface Slip {
  ref: string;
  createdAt: string;
  customer: Customer;
}

export function referenceCell({ ref, createdAt }: Slip): ReactNode {
  return (
    <>
      <strong>
        <Code>{ref}</Code>
      </strong>
      <Note>{formatWhen(createdAt)}</Note>
    </>
  );
}

export function customerCell({ customer }: Slip): ReactNode {
  return (
    <>
      <UserWithPhone person={customer} />
      {customer.kycStatus === 'verified' && <StatusTag status="verified" />}
    </>
  );
}

/** In a dialog: whose money is about to move, and how much. */
export function CaseSummary({
  slip,
  amount,
  children,
}: {
  slip: Slip;
  amount: number;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <div className="row spread">
        <div>
          <Written tone="strong">{personName(slip.customer)}</Written>
          <Note>
            <Code>{slip.ref}</Code>
          </Note>
        </div>
        <strong className="amount">{formatMoney(amount)}</strong>
      </div>
      {children}
    </>
  );
}
