import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { STATUSES } from '@lcs/client/statuses';
import {
  isUndecided,
  MISTAKE_KINDS,
  mistakeRoutes,
  type MistakeCase,
} from '@lcs/contracts/api/mistakes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FilterChips, SearchField } from '../../components/fields';
import { operatorName, UserWithPhone } from '../../components/people';
import { Pill, StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code, Note, Written } from '../../components/text';
import { useLinkedSearch } from '../../components/useLinkedSearch';
import { useList } from '../../components/useList';
import { Decisions } from './Decisions';

const VIEWS = ['undecided', 'decided'] as const;
type View = (typeof VIEWS)[number];

export function MistakesBadge(): ReactNode {
  return <WaitingCount queues={[useList(mistakeRoutes.queue, { query: { view: 'undecided' } })]} />;
}

function TransferCell({
  item: { amount, ref: reference, sentAt, note, isAskedFor },
}: {
  item: MistakeCase;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <strong>{formatMoney(amount)}</strong>
      <Note>
        <Code>{reference}</Code>
      </Note>
      <Note>{formatWhen(sentAt)}</Note>
      <Written>{note}</Written>
      {isAskedFor && <Pill tone="blue">{t('wallet.askedFor')}</Pill>}
    </>
  );
}

function SenderCell({ item }: { item: MistakeCase }): ReactNode {
  return (
    <>
      <UserWithPhone person={item.sender} />
      <div>{inLanguage(MISTAKE_KINDS[item.kind])}</div>
      <Written tone="muted">{item.explanation}</Written>
    </>
  );
}

function RecipientCell({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <UserWithPhone person={item.recipient} />
      <Written>{item.objection ?? t('wallet.noAnswer')}</Written>
      {isUndecided(item) && (
        <div className="muted">
          {t('wallet.balance', { amount: item.recipientBalance })}{' '}
          {item.recoverable < item.amount - item.returned && (
            <Pill tone="red">{t('wallet.short')}</Pill>
          )}
        </div>
      )}
    </>
  );
}

function StatusCell({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  const { status, isAwaitingRecipient, objectUntil, firstOperator, dismissalReason } = item;
  const { held, heldUntil, returned, proposedAmount } = item;
  return (
    <>
      <StatusTag status={status} />
      <Note>{heldUntil && t('wallet.held', { held, until: heldUntil })}</Note>
      <Note>{returned > 0 && t('wallet.returned', { returned })}</Note>
      <Note>{isAwaitingRecipient && t('wallet.until', { until: objectUntil })}</Note>
      <Note>
        {firstOperator &&
          t('wallet.proposedBy', { name: operatorName(firstOperator), amount: proposedAmount })}
      </Note>
      <Written tone="muted">{dismissalReason}</Written>
    </>
  );
}

export function MistakesPage(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<View>('undecided');
  const days = useDays();
  const search = useLinkedSearch();
  const { q } = search;
  return (
    <>
      <SearchField label={t('wallet.search')} search={search} />
      {!q && (
        <FilterChips
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`wallet.${value}`) }))}
        />
      )}
      <DateFilter {...days} />
      <Table
        query={useList(mistakeRoutes.queue, { query: { view, q, ...days.value } })}
        columns={[
          [t('wallet.transfer'), (item) => <TransferCell item={item} />],
          [t('wallet.sender'), (item) => <SenderCell item={item} />],
          [t('wallet.recipient'), (item) => <RecipientCell item={item} />],
          [t('common.status'), (item) => <StatusCell item={item} />],
        ]}
        actions={(item) => isUndecided(item) && <Decisions item={item} />}
        sheet={{
          name: 'reported-transfers',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('wallet.transfer'), ({ ref }) => ref],
            [t('wallet.from'), ({ sender }) => personName(sender)],
            [t('wallet.to'), ({ recipient }) => personName(recipient)],
            [t('common.reason'), ({ kind }) => inLanguage(MISTAKE_KINDS[kind])],
            [t('common.amount'), ({ amount }) => ({ amount })],
            [t('wallet.amountBack'), ({ returned }) => ({ amount: returned })],
            [t('common.status'), ({ status }) => inLanguage(STATUSES[status])],
          ],
        }}
      />
    </>
  );
}
