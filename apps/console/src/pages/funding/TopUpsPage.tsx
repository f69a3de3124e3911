import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { TOPUP_STATUSES, topUpRoutes, type StaffTopUp } from '@lcs/contracts/api/topups';
import { empty, typedAmount } from '@lcs/contracts/fields';
import { UNCHECKED_TOPUPS } from '@lcs/contracts/rules/funding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Banner } from '../../components/states';
import { Table } from '../../components/Table';
import { AmountField } from './AmountField';
import { CaseSummary, Code, customerCell, Note, referenceCell, useQueueFilter } from './queueParts';

const creditForm = topUpRoutes.credit.body.extend({ amount: typedAmount });

// The amount starts empty, so that it is read from the bank's statement and not from the user.
function CreditButton({ topUp }: { topUp: StaffTopUp }): ReactNode {
  const { t } = useTranslation();
  const { id, amount } = topUp;
  return (
    <ActionButton
      label={t('funding.topUps.credit')}
      summary={<CaseSummary slip={topUp} amount={amount} />}
      schema={creditForm}
      initial={{ amount: '', bankRef: '' }}
      onSubmit={async (body) => {
        const { status } = await call(topUpRoutes.credit, { params: { id }, body });
        if (status === 'awaiting_approval') toast.warning(t('funding.topUps.held'));
      }}
    >
      {(form) => (
        <>
          <AmountField
            label={t('funding.topUps.arrived')}
            hint={t('funding.topUps.arrivedHint', { amount })}
            {...form.field('amount')}
          />
          <TextField
            label={t('funding.bankRef')}
            hint={t('funding.topUps.bankRefHint')}
            autoComplete="off"
            {...form.field('bankRef')}
          />
        </>
      )}
    </ActionButton>
  );
}

function Actions({ topUp }: { topUp: StaffTopUp }): ReactNode {
  const { t } = useTranslation();
  const { id, status, arrivedAmount: amount, bankRef } = topUp;
  if (status === 'credited') return null;
  if (amount === null || bankRef === null) return <CreditButton topUp={topUp} />;
  const summary = (
    <CaseSummary slip={topUp} amount={amount}>
      <p>
        {t('funding.bankRef')}: <Code>{bankRef}</Code>
      </p>
      <Banner tone="amber">{t('funding.topUps.checkStatement')}</Banner>
    </CaseSummary>
  );
  return (
    <>
      <ActionButton
        label={t('common.approve')}
        summary={summary}
        schema={empty}
        initial={{}}
        onSubmit={() => call(topUpRoutes.approve, { params: { id }, body: { amount, bankRef } })}
      />
      <ReasonButton
        label={t('funding.topUps.sendBack')}
        summary={summary}
        schema={topUpRoutes.sendBack.body}
        onSubmit={(body) => call(topUpRoutes.sendBack, { params: { id }, body })}
      />
    </>
  );
}

export function TopUpsPage(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, empty: nothing } = useQueueFilter(TOPUP_STATUSES);
  const amountCell = ({ amount, arrivedAmount }: StaffTopUp): ReactNode => (
    <>
      <strong>{formatMoney(arrivedAmount ?? amount)}</strong>
      {arrivedAmount !== null && arrivedAmount !== amount && (
        <Note>{t('funding.topUps.declared', { amount })}</Note>
      )}
    </>
  );
  return (
    <>
      <p className="muted">{t('funding.topUps.thresholds', UNCHECKED_TOPUPS)}</p>
      {controls}
      <Table
        query={usePages(topUpRoutes.queue, { query })}
        empty={nothing}
        columns={[
          [t('funding.reference'), referenceCell],
          [t('common.user'), customerCell],
          [t('common.amount'), amountCell],
          [
            t('common.status'),
            ({ status, bankRef }) => (
              <>
                <StatusTag status={status} />
                <Note>
                  <Code>{bankRef}</Code>
                </Note>
              </>
            ),
          ],
        ]}
        actions={(topUp) => <Actions topUp={topUp} />}
      />
    </>
  );
}

/** Pending top-ups wait for their owners, so only those needing a second operator count. */
export function WaitingTopUps(): ReactNode {
  return (
    <WaitingCount query={usePages(topUpRoutes.queue, { query: { status: 'awaiting_approval' } })} />
  );
}
