import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import {
  CASHOUT_STATUSES,
  cashOutRoutes as routes,
  type StaffCashOut,
} from '@lcs/contracts/api/cashouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';
import { CaseSummary, customerCell, Iban, referenceCell, useQueueFilter } from './queueParts';

function Destination({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
  const { t } = useTranslation();
  const { method, iban, accountName, status, expiresAt } = cashOut;
  return (
    <div>
      {iban ? <Iban iban={iban} /> : t(`funding.cashOuts.${method}`)}
      <Written tone="muted">{accountName}</Written>
      <Note>
        {status === 'approved' && expiresAt && t('funding.cashOuts.until', { expiresAt })}
      </Note>
    </div>
  );
}

function Actions({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
  const { t } = useTranslation();
  const { status, method } = cashOut;
  const params = { id: cashOut.id };
  const summary = (note?: string): ReactNode => (
    <CaseSummary slip={cashOut} amount={cashOut.amount}>
      <Destination cashOut={cashOut} />
      {note && <p>{note}</p>}
    </CaseSummary>
  );
  const refundButton = (action: 'reject' | 'bounce', label: string): ReactNode => (
    <ReasonButton
      label={label}
      summary={summary(t('funding.cashOuts.refunds'))}
      schema={routes[action].body}
      onSubmit={(body) => call(routes[action], { params, body })}
    />
  );
  const isApproved = status === 'approved';
  return (
    <>
      {status === 'requested' && (
        <ConfirmButton
          label={t('common.approve')}
          summary={summary(t(`funding.cashOuts.approves.${method}`))}
          onSubmit={() => call(routes.approve, { params })}
        />
      )}
      {isApproved && method === 'bank' && (
        <ActionButton
          label={t('funding.cashOuts.deposit')}
          summary={summary()}
          schema={routes.deposit.body}
          initial={{ bankRef: '' }}
          onSubmit={(body) => call(routes.deposit, { params, body })}
        >
          {(form) => (
            <TextField
              label={t('funding.bankRef')}
              hint={t('funding.cashOuts.depositHint')}
              {...form.field('bankRef')}
            />
          )}
        </ActionButton>
      )}
      {isApproved && method === 'cash' && (
        <ActionButton
          label={t('funding.cashOuts.handOver')}
          summary={summary()}
          schema={routes.handOver.body}
          initial={{ pickupCode: '' }}
          onSubmit={(body) => call(routes.handOver, { params, body })}
        >
          {(form) => (
            <TextField
              label={t('funding.cashOuts.pickupCode')}
              hint={t('funding.cashOuts.pickupHint')}
              inputMode="numeric"
              {...form.field('pickupCode')}
            />
          )}
        </ActionButton>
      )}
      {(status === 'requested' || isApproved) && refundButton('reject', t('common.reject'))}
      {status === 'paid' &&
        method === 'bank' &&
        refundButton('bounce', t('funding.cashOuts.bounce'))}
    </>
  );
}

function Count({ status }: Pick<StaffCashOut, 'status'>): ReactNode {
  return <WaitingCount queues={[usePages(routes.queue, { query: { status } })]} />;
}

export function CashOutsPage(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, empty } = useQueueFilter(CASHOUT_STATUSES, {
    requested: <Count status="requested" />,
    approved: <Count status="approved" />,
  });
  return (
    <>
      {controls}
      <Table
        query={usePages(routes.queue, { query })}
        empty={empty}
        columns={[
          [t('funding.reference'), referenceCell],
          [t('common.user'), customerCell],
          [
            t('common.amount'),
            ({ amount, source }) => (
              <>
                <strong>{formatMoney(amount)}</strong>
                <Note>{t(`funding.cashOuts.${source}`)}</Note>
              </>
            ),
          ],
          [t('funding.cashOuts.method'), (cashOut) => <Destination cashOut={cashOut} />],
          [
            t('common.status'),
            ({ status, reason, bankRef }) => (
              <>
                <StatusTag status={status} />
                <Written tone="muted">{reason ?? bankRef}</Written>
              </>
            ),
          ],
        ]}
        actions={(cashOut) => <Actions cashOut={cashOut} />}
      />
    </>
  );
}

export function CashOutsBadge(): ReactNode {
  return <Count status="requested" />;
}
