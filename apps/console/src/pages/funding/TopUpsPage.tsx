import { call } from '@lcs/client/call';
import { formatMoney, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { STATUSES } from '@lcs/client/statuses';
import { TOPUP_STATUSES, topUpRoutes, type StaffTopUp } from '@lcs/contracts/api/topups';
import { typedAmount } from '@lcs/contracts/fields';
import { UNCHECKED_TOPUPS } from '@lcs/contracts/rules/funding';
import { parseAmount } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { operatorName } from '../../components/people';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Banner } from '../../components/states';
import { Table } from '../../components/Table';
import { Facts, Note, Written } from '../../components/text';
import { useList } from '../../components/useList';
import { useOperator } from '../../shell/session';
import { TakeBackButton } from '../bank/corrections';
import { AmountField } from './AmountField';
import { PartnerField } from './PartnerField';
import { CaseSummary, customerCell, referenceCell, useQueueFilter } from './queueParts';

const creditForm = topUpRoutes.credit.body.extend({ amount: typedAmount });

/** A slip of one digit credits ten times too much. */
function Difference({ typed, declared }: { typed: string; declared: number }): ReactNode {
  const { t } = useTranslation();
  const arrived = parseAmount(typed);
  if (!arrived.ok || arrived.value === declared) return null;
  const key = arrived.value > declared ? 'more' : 'less';
  return (
    <Banner tone="amber">
      {t(`funding.topUps.${key}`, {
        amount: arrived.value,
        difference: Math.abs(arrived.value - declared),
      })}
    </Banner>
  );
}

// The amount starts empty, so that it is read from the bank's statement and not from the user.
function CreditButton({ topUp }: { topUp: StaffTopUp }): ReactNode {
  const { t } = useTranslation();
  const { id, amount } = topUp;
  return (
    <ActionButton
      label={t('funding.topUps.credit')}
      summary={
        <CaseSummary slip={topUp} amount={amount}>
          {topUp.status === 'sent_back' && (
            <Banner tone="amber">{t('funding.topUps.sentBack', topUp)}</Banner>
          )}
        </CaseSummary>
      }
      schema={creditForm}
      initial={{ amount: '', bankRef: '', partnerId: undefined as string | undefined }}
      onSubmit={async (body) => {
        const { status } = await call(topUpRoutes.credit, { params: { id }, body });
        return status === 'awaiting_approval' && t('funding.topUps.held');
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
            {...form.field('bankRef')}
          />
          <PartnerField isOptional {...form.field('partnerId')} />
          <Difference typed={form.values.amount} declared={amount} />
        </>
      )}
    </ActionButton>
  );
}

function Actions({ topUp }: { topUp: StaffTopUp }): ReactNode {
  const { t } = useTranslation();
  const { id, status, arrivedAmount: amount, bankRef } = topUp;
  const isMyEntry = useOperator()?.id === topUp.enteredBy;
  if (status === 'credited')
    return amount ? (
      <TakeBackButton recordId={id} name={personName(topUp.customer)} amount={amount} />
    ) : null;
  if (status !== 'awaiting_approval' || amount === null || bankRef === null)
    return <CreditButton topUp={topUp} />;
  const summary = (
    <CaseSummary slip={topUp} amount={amount}>
      <Facts facts={[[t('funding.bankRef'), bankRef]]} />
      <Banner tone="amber">{t('funding.topUps.checkStatement')}</Banner>
    </CaseSummary>
  );
  return (
    <>
      {isMyEntry ? (
        <Note>{t('common.needsColleague')}</Note>
      ) : (
        <ConfirmButton
          label={t('common.approve')}
          summary={summary}
          onSubmit={() => call(topUpRoutes.approve, { params: { id }, body: { amount, bankRef } })}
        />
      )}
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
  const { query, controls, empty } = useQueueFilter(TOPUP_STATUSES, {
    awaiting_approval: <TopUpsBadge />,
  });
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
        query={useList(topUpRoutes.queue, { query })}
        empty={empty}
        columns={[
          [t('funding.reference'), referenceCell],
          [t('common.user'), customerCell],
          [t('common.amount'), amountCell],
          [
            t('common.status'),
            ({ status, bankRef, operator, reason }) => (
              <>
                <StatusTag status={status} />
                <Written tone="muted">{bankRef}</Written>
                <Note>{operator && t('funding.enteredBy', { name: operatorName(operator) })}</Note>
                <Written>{status === 'sent_back' ? reason : null}</Written>
              </>
            ),
          ],
        ]}
        actions={(topUp) => <Actions topUp={topUp} />}
        sheet={{
          name: 'topups',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('funding.reference'), ({ ref }) => ref],
            [t('common.user'), ({ customer }) => personName(customer)],
            [
              t('common.amount'),
              ({ amount, arrivedAmount }) => ({ amount: arrivedAmount ?? amount }),
            ],
            [t('common.status'), ({ status }) => inLanguage(STATUSES[status])],
            [t('funding.bankRef'), ({ bankRef }) => bankRef],
          ],
        }}
      />
    </>
  );
}

/** Pending top-ups wait for their owners, so only those needing a second operator count. */
export function TopUpsBadge(): ReactNode {
  return (
    <WaitingCount
      queues={[useList(topUpRoutes.queue, { query: { status: 'awaiting_approval' } })]}
    />
  );
}
