import { formatMoney, formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, type PagedQuery } from '@lcs/client/queries';
import {
  isUndecided,
  MISTAKE_KINDS,
  mistakeRoutes,
  type MistakeCase,
} from '@lcs/contracts/api/mistakes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/fields';
import { operatorName, UserWithPhone } from '../../components/people';
import { Pill, StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code, Note, Written } from '../../components/text';
import { Decisions } from './Decisions';

const VIEWS = ['undecided', 'decided'] as const;
type View = (typeof VIEWS)[number];

function useCases(view: View): PagedQuery<MistakeCase> {
  return usePages(mistakeRoutes.queue, { query: { view } });
}

export function MistakesBadge(): ReactNode {
  return <WaitingCount queues={[useCases('undecided')]} />;
}

function TransferCell({
  item: { amount, ref: reference, sentAt },
}: {
  item: MistakeCase;
}): ReactNode {
  return (
    <>
      <strong>{formatMoney(amount)}</strong>
      <Note>
        <Code>{reference}</Code>
      </Note>
      <Note>{formatWhen(sentAt)}</Note>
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
          {item.recipientBalance < item.amount && <Pill tone="red">{t('wallet.short')}</Pill>}
        </div>
      )}
    </>
  );
}

function StatusCell({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  const { status, isAwaitingRecipient, objectUntil, firstOperator, dismissalReason } = item;
  return (
    <>
      <StatusTag status={status} />
      <Note>{isAwaitingRecipient && t('wallet.until', { until: objectUntil })}</Note>
      <Note>{firstOperator && t('wallet.approvedBy', { name: operatorName(firstOperator) })}</Note>
      <Written tone="muted">{dismissalReason}</Written>
    </>
  );
}

export function MistakesPage(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<View>('undecided');
  return (
    <>
      <FilterChips
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`wallet.${value}`) }))}
      />
      <Table
        query={useCases(view)}
        columns={[
          [t('wallet.transfer'), (item) => <TransferCell item={item} />],
          [t('wallet.sender'), (item) => <SenderCell item={item} />],
          [t('wallet.recipient'), (item) => <RecipientCell item={item} />],
          [t('common.status'), (item) => <StatusCell item={item} />],
        ]}
        actions={view === 'undecided' ? (item) => <Decisions item={item} /> : undefined}
      />
    </>
  );
}
