import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import {
  CASHOUT_STATUSES,
  cashOutRoutes as routes,
  type StaffCashOut,
} from '@lcs/contracts/api/cashouts';
import { empty } from '@lcs/contracts/fields';
import { formatIban } from '@lcs/contracts/rules/iban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { CaseSummary, Code, customerCell, Note, referenceCell, useQueueFilter } from './queueParts';

function Destination({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
  const { t } = useTranslation();
  const { method, iban, accountName, status, expiresAt } = cashOut;
  return (
    <div>
      {iban ? <Code>{formatIban(iban)}</Code> : t(`funding.cashOuts.${method}`)}
      <Note>
        {accountName ?? (status === 'approved' && t('funding.cashOuts.until', { expiresAt }))}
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
        <ActionButton
          label={t('common.approve')}
          summary={summary()}
          schema={empty}
          initial={{}}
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
              autoComplete="off"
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
              autoComplete="off"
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

export function CashOutsPage(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, empty: nothing } = useQueueFilter(CASHOUT_STATUSES);
  return (
    <>
      {controls}
      <Table
        query={usePages(routes.queue, { query })}
        empty={nothing}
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
                <Note>{reason ?? <Code>{bankRef}</Code>}</Note>
              </>
            ),
          ],
        ]}
        actions={(cashOut) => <Actions cashOut={cashOut} />}
      />
    </>
  );
}

export function WaitingCashOuts(): ReactNode {
  return <WaitingCount query={usePages(routes.queue, { query: { status: 'requested' } })} />;
}
