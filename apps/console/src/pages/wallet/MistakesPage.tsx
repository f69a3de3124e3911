import { formatMoney, formatWhen, metaLine, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, type PagedQuery } from '@lcs/client/queries';
import {
  isUndecided,
  MISTAKE_KINDS,
  mistakeRoutes,
  type MistakeCase,
} from '@lcs/contracts/api/mistakes';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { FilterChips } from '../../components/fields';
import { Pill, StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Decisions } from './Decisions';

const VIEWS = ['undecided', 'decided'] as const;
type View = (typeof VIEWS)[number];

function useCases(view: View): PagedQuery<MistakeCase> {
  return usePages(mistakeRoutes.queue, { query: { view } });
}

export function MistakesBadge(): ReactNode {
  return <WaitingCount query={useCases('undecided')} />;
}

function Party({ id, name, phone }: MistakeCase['sender']): ReactNode {
  return (
    <div>
      <Link href={`~/console/users/${id}`}>{personName({ name })}</Link>
      <div className="muted">{phone && isolateLtr(formatPhone(phone))}</div>
    </div>
  );
}

function TransferCell({
  item: { amount, ref: reference, sentAt },
}: {
  item: MistakeCase;
}): ReactNode {
  return (
    <>
      <strong>{formatMoney(amount)}</strong>
      <div className="muted">{reference}</div>
      <div className="muted">{formatWhen(sentAt)}</div>
    </>
  );
}

function SenderCell({ item }: { item: MistakeCase }): ReactNode {
  return (
    <>
      <Party {...item.sender} />
      <div>{inLanguage(MISTAKE_KINDS[item.kind])}</div>
      <bdi className="muted">{item.explanation}</bdi>
    </>
  );
}

function RecipientCell({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Party {...item.recipient} />
      <bdi>{item.objection ?? t('wallet.noAnswer')}</bdi>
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
  const remarks = [
    isAwaitingRecipient && t('wallet.until', { until: objectUntil }),
    firstOperator && t('wallet.approvedBy', { name: personName(firstOperator) }),
    dismissalReason,
  ];
  return (
    <>
      <StatusTag status={status} />
      <div className="muted">{metaLine(...remarks)}</div>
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
