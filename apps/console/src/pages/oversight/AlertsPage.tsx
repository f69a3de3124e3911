import { call } from '@lcs/client/call';
import { formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { ItemOf } from '@lcs/client/queries';
import { STATUSES } from '@lcs/client/statuses';
import { ALERT_STATUSES, alertRoutes, type Alert } from '@lcs/contracts/api/alerts';
import { staffReason } from '@lcs/contracts/api/staff';
import { ALERT_RULE_NAMES } from '@lcs/contracts/rules/fraud';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonButton } from '../../components/ActionButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FilterChips } from '../../components/fields';
import { operatorName, UserLink } from '../../components/people';
import { StatusTag, WaitingCount } from '../../components/Pill';
import { RiskFacts, RiskFlags } from '../../components/Risk';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';
import { useList } from '../../components/useList';
import { useCan } from '../../shell/desks';

type Listed = ItemOf<typeof alertRoutes.list>;

/** That its user has an alert is no news on this page. */
function otherRisks({ risk }: Listed): Listed['risk'] {
  return { ...risk, flags: risk.flags.filter((flag) => flag !== 'alert') };
}

function Finding({ alert: { rule, count, amount } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  return (
    <div>
      <strong>{inLanguage(ALERT_RULE_NAMES[rule])}</strong>
      <Note>{t(`oversight.alerts.findings.${rule}`, { number: count, amount })}</Note>
    </div>
  );
}

function Actions({ alert }: { alert: Listed }): ReactNode {
  const { t } = useTranslation();
  const params = { id: alert.id };
  const steps = alert.status === 'open' ? (['cleared', 'confirmed'] as const) : (['open'] as const);
  return steps.map((status) => (
    <ReasonButton
      key={status}
      kind={status === 'confirmed' ? 'caution' : 'secondary'}
      label={t(`oversight.alerts.steps.${status}`)}
      summary={
        <>
          <Written tone="strong">{personName(alert.user)}</Written>
          <Finding alert={alert} />
          <RiskFacts risk={otherRisks(alert)} />
          <p>{t(`oversight.alerts.effects.${status}`)}</p>
        </>
      }
      schema={staffReason}
      onSubmit={(body) =>
        status === 'open'
          ? call(alertRoutes.reopen, { params, body })
          : call(alertRoutes.decide, { params, body: { ...body, status } })
      }
    />
  ));
}

export function AlertsBadge(): ReactNode {
  return (
    <WaitingCount queues={[useList(alertRoutes.list, { query: { status: 'open', limit: 1 } })]} />
  );
}

export function AlertsPage(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Alert['status']>('open');
  const days = useDays();
  const canDecide = useCan(alertRoutes.decide);
  const isOpen = status === 'open';
  return (
    <>
      <p className="muted">{t('oversight.alerts.help')}</p>
      <FilterChips
        value={status}
        onChange={setStatus}
        options={ALERT_STATUSES.map((value) => ({
          value,
          label: inLanguage(STATUSES[value]),
          badge: value === 'open' && <AlertsBadge />,
        }))}
      />
      {!isOpen && <DateFilter {...days} />}
      <Table
        query={useList(alertRoutes.list, { query: { status, ...(!isOpen && days.value) } })}
        empty={isOpen ? undefined : t('oversight.alerts.none')}
        columns={[
          [
            t('common.user'),
            ({ user, createdAt }) => (
              <>
                <UserLink person={user} />
                <Note>{formatWhen(createdAt)}</Note>
              </>
            ),
          ],
          [t('oversight.alerts.finding'), (alert) => <Finding alert={alert} />],
          isOpen
            ? [t('oversight.alerts.signs'), (alert) => <RiskFlags risk={otherRisks(alert)} />]
            : [
                t('common.decidedBy'),
                (alert) => (
                  <>
                    <StatusTag status={alert.status} />
                    <Written>{alert.decider && operatorName(alert.decider)}</Written>
                    <Written tone="muted">{alert.reason}</Written>
                  </>
                ),
              ],
        ]}
        actions={canDecide ? (alert) => <Actions alert={alert} /> : undefined}
        sheet={{
          name: 'alerts',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('common.user'), ({ user }) => personName(user)],
            [t('oversight.alerts.finding'), ({ rule }) => inLanguage(ALERT_RULE_NAMES[rule])],
            [t('common.amount'), ({ amount }) => ({ amount })],
            [t('common.status'), (alert) => inLanguage(STATUSES[alert.status])],
            [t('common.decidedBy'), ({ decider }) => decider && operatorName(decider)],
            [t('common.reason'), ({ reason }) => reason],
          ],
        }}
      />
    </>
  );
}
