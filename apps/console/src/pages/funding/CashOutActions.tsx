import { call } from '@lcs/client/call';
import { cashOutRoutes as routes, type StaffCashOut } from '@lcs/contracts/api/cashouts';
import { staffReason } from '@lcs/contracts/api/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { RiskFacts } from '../../components/Risk';
import { Note, Written } from '../../components/text';
import { useOperator } from '../../shell/session';
import { PartnerField } from './PartnerField';
import { CaseSummary, Iban } from './queueParts';

export function Destination({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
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

export function CashOutActions({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
  const { t } = useTranslation();
  const { status, method, sentAt, risk, approver } = cashOut;
  const isStopped = cashOut.isFrozen || cashOut.isDisputed;
  const isMyApproval = useOperator()?.id === approver?.id;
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
      summary={summary(t(`funding.cashOuts.refunds.${action}`))}
      schema={routes[action].body}
      onSubmit={(body) => call(routes[action], { params, body })}
    />
  );
  const isApproved = status === 'approved';
  const canPay = isApproved && (sentAt !== null || (!isStopped && !isMyApproval));
  const approval = {
    label: t('common.approve'),
    summary: (
      <>
        {summary(t(`funding.cashOuts.approves.${method}`))}
        {risk && <RiskFacts risk={risk} />}
      </>
    ),
    onSubmit: (body: { reason?: string }) => call(routes.approve, { params, body }),
  };
  return (
    <>
      {status === 'requested' &&
        !isStopped &&
        (risk?.flags.length ? (
          <ReasonButton {...approval} schema={staffReason} />
        ) : (
          <ConfirmButton {...approval} />
        ))}
      {isApproved && method === 'cash' && isMyApproval && <Note>{t('common.needsColleague')}</Note>}
      {canPay && method === 'bank' && (
        <ActionButton
          kind="secondary"
          label={t('funding.cashOuts.deposit')}
          summary={summary()}
          schema={routes.deposit.body}
          initial={{ bankRef: '', partnerId: undefined as string | undefined }}
          onSubmit={(body) => call(routes.deposit, { params, body })}
        >
          {(form) => (
            <>
              <TextField
                label={t('funding.bankRef')}
                hint={t('funding.cashOuts.depositHint')}
                {...form.field('bankRef')}
              />
              {!sentAt && <PartnerField isOptional {...form.field('partnerId')} />}
            </>
          )}
        </ActionButton>
      )}
      {canPay && method === 'cash' && (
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
      {(status === 'requested' || isApproved) &&
        !sentAt &&
        refundButton('reject', t('common.reject'))}
      {(status === 'paid' || (isApproved && sentAt)) &&
        method === 'bank' &&
        refundButton('bounce', t('funding.cashOuts.bounce'))}
    </>
  );
}
