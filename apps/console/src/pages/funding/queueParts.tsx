import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { useLanguage } from '@lcs/client/language';
import { STATUSES, type Status } from '@lcs/client/statuses';
import { useSearch } from '@lcs/client/useSearch';
import type { Customer } from '@lcs/contracts/api/fundingFields';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, TextField } from '../../components/fields';
import { StatusTag } from '../../components/Pill';
import { UserLink } from '../oversight/parts';

interface QueueFilter<Value> {
  query: { q?: string; status?: Value };
  controls: ReactNode;
  empty?: string;
}

/** A queue's search box and status chips. A search looks through every status. */
export function useQueueFilter<Value extends Status>(
  statuses: readonly Value[],
): QueueFilter<Value> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { q, ...search } = useSearch();
  const [status, setStatus] = useState(statuses[0]);
  const options = statuses.map((value) => ({ value, label: STATUSES[value][language] }));
  const choose = (value: Value | undefined): void => {
    setStatus(value);
    search.onChange('');
  };
  return {
    query: q ? { q } : { status },
    empty: q && t('funding.noMatch'),
    controls: (
      <>
        <TextField type="search" label={t('funding.search')} maxLength={100} {...search} />
        <FilterChips options={options} value={q ? undefined : status} onChange={choose} />
      </>
    ),
  };
}

export function Code({ children }: { children: string | null }): ReactNode {
  return (
    <bdi dir="ltr" className="code">
      {children}
    </bdi>
  );
}

export function Note({ children }: { children: ReactNode }): ReactNode {
  return <div className="muted">{children}</div>;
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
      <UserLink person={customer} />{' '}
      {customer.kycStatus === 'verified' && <StatusTag status="verified" />}
      <Note>
        <Code>{customer.phone && formatPhone(customer.phone)}</Code>
      </Note>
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
    <div className="stack">
      <div className="row spread">
        <div>
          <strong>{personName(slip.customer)}</strong>
          <Note>
            <Code>{slip.ref}</Code>
          </Note>
        </div>
        <h2>{formatMoney(amount)}</h2>
      </div>
      {children}
    </div>
  );
}
