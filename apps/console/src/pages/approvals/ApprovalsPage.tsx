import { call } from '@lcs/client/call';
import { formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { STATUSES } from '@lcs/client/statuses';
import { APPROVAL_VIEWS, approvalRoutes, type Approval } from '@lcs/contracts/api/approvals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FactGrid, FactLines, factsText } from '../../components/facts';
import { FilterChips } from '../../components/fields';
import { operatorName } from '../../components/people';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';
import { useList } from '../../components/useList';

type View = (typeof APPROVAL_VIEWS)[number];

function Count({ view }: { view: View }): ReactNode {
  return <WaitingCount queues={[useList(approvalRoutes.list, { query: { view, limit: 1 } })]} />;
}

export function ApprovalsBadge(): ReactNode {
  return <Count view="for_me" />;
}

function Actions({ approval, isMine }: { approval: Approval; isMine: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, targetId: recordId, title, facts, proposer, createdAt } = approval;
  const params = { id };
  const summary = (help: string): ReactNode => (
    <>
      <div>
        <strong>{inLanguage(title)}</strong>
        <Note>{t('approvals.proposedBy', { name: operatorName(proposer), createdAt })}</Note>
      </div>
      <FactGrid facts={facts} />
      <p>{help}</p>
    </>
  );
  return (
    <>
      {!isMine && (
        <ConfirmButton
          label={t('common.approve')}
          recordId={recordId}
          summary={summary(t('approvals.approveHelp'))}
          onSubmit={() => call(approvalRoutes.approve, { params, body: {} })}
        />
      )}
      <ReasonButton
        label={t(isMine ? 'approvals.withdraw' : 'approvals.sendBack')}
        recordId={recordId}
        summary={summary(t('approvals.sendBackHelp'))}
        schema={approvalRoutes.reject.body}
        onSubmit={(body) => call(approvalRoutes.reject, { params, body })}
      />
    </>
  );
}

export function ApprovalsPage(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<View>('for_me');
  const days = useDays();
  const isDecided = view === 'decided';
  const statusName = ({ status }: Approval): string =>
    status === 'rejected' ? t('approvals.sentBack') : inLanguage(STATUSES[status]);
  const decision = (approval: Approval): ReactNode => {
    const { status, decider, decidedAt, reason } = approval;
    return (
      <>
        <StatusTag status={status} label={statusName(approval)} />
        <Written>{decider && operatorName(decider)}</Written>
        <Note>{decidedAt && formatWhen(decidedAt)}</Note>
        <Written tone="muted">{reason}</Written>
      </>
    );
  };
  return (
    <>
      <p className="muted">{t('approvals.help')}</p>
      <FilterChips
        value={view}
        onChange={setView}
        options={APPROVAL_VIEWS.map((value) => ({
          value,
          label: t(`approvals.views.${value}`),
          badge: value !== 'decided' && <Count view={value} />,
        }))}
      />
      {isDecided && <DateFilter {...days} />}
      <Table
        query={useList(approvalRoutes.list, { query: { view, ...(isDecided && days.value) } })}
        empty={view === 'for_me' ? undefined : t(`approvals.none.${view}`)}
        columns={[
          [t('approvals.what'), ({ title }) => <strong>{inLanguage(title)}</strong>],
          [t('common.details'), ({ facts }) => <FactLines facts={facts} />],
          [
            t('approvals.proposer'),
            ({ proposer, createdAt }) => (
              <>
                <Written>{operatorName(proposer)}</Written>
                <Note>{formatWhen(createdAt)}</Note>
              </>
            ),
          ],
          [t('common.status'), decision],
        ]}
        actions={
          isDecided ? undefined : (item) => <Actions approval={item} isMine={view === 'mine'} />
        }
        sheet={{
          name: 'approvals',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('approvals.what'), ({ title }) => inLanguage(title)],
            [t('common.details'), ({ facts }) => factsText(facts)],
            [t('approvals.proposer'), ({ proposer }) => operatorName(proposer)],
            [t('common.status'), statusName],
            [t('common.decidedBy'), ({ decider }) => decider && operatorName(decider)],
            [t('common.reason'), ({ reason }) => reason],
          ],
        }}
      />
    </>
  );
}
