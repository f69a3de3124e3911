import { call } from '@lcs/client/call';
import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import { STATUSES } from '@lcs/client/statuses';
import {
  CASHOUT_STATUSES,
  cashOutRoutes as routes,
  type StaffCashOut,
} from '@lcs/contracts/api/cashouts';
import { CheckCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/ActionButton';
import { operatorName } from '../../components/people';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { RiskFlags } from '../../components/Risk';
import { Table } from '../../components/Table';
import { Facts, Note, Written } from '../../components/text';
import { useList } from '../../components/useList';
import { MakePayoutButton } from '../bank/Payouts';
import { CashOutActions, Destination } from './CashOutActions';
import { customerCell, referenceCell, useQueueFilter } from './queueParts';

function ApproveAllButton(): ReactNode {
  const { t } = useTranslation();
  const { ids = [], amount = 0, leftOut = 0 } = useRecord(routes.approvable, {}).data ?? {};
  return (
    ids.length > 0 && (
      <ConfirmButton
        icon={CheckCheck}
        label={t('funding.cashOuts.approveAll')}
        summary={
          <>
            <Facts
              facts={[
                [t('funding.cashOuts.title'), ids.length],
                [t('common.total'), formatMoney(amount)],
                [t('funding.cashOuts.leftOut'), leftOut > 0 && leftOut],
              ]}
            />
            <p>{t('funding.cashOuts.approveAllHelp')}</p>
          </>
        }
        onSubmit={async () => {
          const done = await call(routes.approveMany, { body: { ids } });
          return done.leftOut > 0 && t('funding.cashOuts.someLeftOut', done);
        }}
      />
    )
  );
}

function Standing({ cashOut }: { cashOut: StaffCashOut }): ReactNode {
  const { t } = useTranslation();
  const { status, isFrozen, isDisputed, risk, payoutId, sentAt, approver, payer, paidAt } = cashOut;
  const isApproved = status === 'approved';
  return (
    <>
      <div className="row flags">
        <StatusTag
          status={status}
          label={isApproved && sentAt ? t('funding.bank.payouts.out') : undefined}
        />
        {isDisputed && (isApproved || status === 'requested') && (
          <StatusTag status="frozen" label={t('funding.cashOuts.disputed')} />
        )}
        {isFrozen && (isApproved || status === 'requested') && (
          <StatusTag status="frozen" label={t('funding.cashOuts.frozen')} />
        )}
        {risk && <RiskFlags risk={risk} />}
      </div>
      <Note>{isApproved && payoutId && !sentAt && t('funding.cashOuts.inFile')}</Note>
      <Note>
        {isApproved &&
          approver &&
          t('funding.cashOuts.approvedBy', { name: operatorName(approver) })}
      </Note>
      <Note>
        {payer &&
          paidAt &&
          t('funding.cashOuts.paidBy', { name: operatorName(payer), when: formatWhen(paidAt) })}
      </Note>
      <Written tone="muted">{cashOut.reason ?? cashOut.bankRef}</Written>
    </>
  );
}

function Count({ status }: Pick<StaffCashOut, 'status'>): ReactNode {
  return <WaitingCount queues={[useList(routes.queue, { query: { status } })]} />;
}

export function CashOutsPage(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, empty } = useQueueFilter(CASHOUT_STATUSES, {
    requested: <Count status="requested" />,
    approved: <Count status="approved" />,
  });
  return (
    <>
      <div className="row">
        <ApproveAllButton />
        <MakePayoutButton />
      </div>
      {controls}
      <Table
        query={useList(routes.queue, { query })}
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
          [t('common.status'), (cashOut) => <Standing cashOut={cashOut} />],
        ]}
        actions={(cashOut) => <CashOutActions cashOut={cashOut} />}
        sheet={{
          name: 'cashouts',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('funding.reference'), ({ ref }) => ref],
            [t('common.user'), ({ customer }) => personName(customer)],
            [t('common.amount'), ({ amount }) => ({ amount })],
            [t('funding.cashOuts.method'), ({ method }) => t(`funding.cashOuts.${method}`)],
            [t('funding.iban'), ({ iban }) => iban],
            [t('funding.accountName'), ({ accountName }) => accountName],
            [t('common.status'), ({ status }) => inLanguage(STATUSES[status])],
            [t('funding.bankRef'), ({ bankRef }) => bankRef],
          ],
        }}
      />
    </>
  );
}

export function CashOutsBadge(): ReactNode {
  return <Count status="requested" />;
}
