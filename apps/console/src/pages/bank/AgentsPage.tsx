import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, useRecord } from '@lcs/client/queries';
import { STATUSES } from '@lcs/client/statuses';
import {
  AGENT_STATUSES,
  staffAgentRoutes as routes,
  type StaffAgent,
} from '@lcs/contracts/api/agents';
import { day as dayField } from '@lcs/contracts/fields';
import { MOVEMENT_NAMES } from '@lcs/contracts/messages/fundingAgents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Route, Switch } from 'wouter';
import { daysAgo } from '../../components/DateFilter';
import { FilterChips, TextField } from '../../components/fields';
import { UserWithPhone } from '../../components/people';
import { Pill, StatusTag } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Table } from '../../components/Table';
import { Code, Facts, Note, Written } from '../../components/text';
import { useList } from '../../components/useList';
import { AgentActions, AppointButton } from './AgentActions';
import { TakeBackButton } from './corrections';
import { Signed } from './parts';

function Standing({
  agent: { status, reason, isCreditWaiting },
}: {
  agent: StaffAgent;
}): ReactNode {
  return (
    <div>
      <div className="row flags">
        <StatusTag status={status} />
        {isCreditWaiting && <StatusTag status="awaiting_approval" />}
      </div>
      <Written tone="muted">{reason}</Written>
    </div>
  );
}

function AgentFile({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(daysAgo(0));
  const params = { id };
  const movements = usePages(routes.movements, {
    params,
    query: { day: dayField.safeParse(typed).data },
  });
  return (
    <>
      <Loaded query={useRecord(routes.one, { params })}>
        {(agent) => (
          <section className="card stack">
            <div className="row spread">
              <div>
                <UserWithPhone person={agent.customer} />
              </div>
              <Standing agent={agent} />
            </div>
            <Facts
              facts={[
                [t('funding.partner'), inLanguage(agent.partnerName)],
                [t('funding.agents.float'), formatMoney(agent.float)],
                [t('funding.agents.depositedToday'), formatMoney(agent.depositedToday)],
                [t('funding.agents.dailyLimit'), formatMoney(agent.dailyLimit)],
                [t('funding.agents.ref'), <Code key="ref">{agent.ref}</Code>],
              ]}
            />
            <AgentActions agent={agent} />
          </section>
        )}
      </Loaded>
      <div className="row filters dates">
        <TextField type="date" label={t('funding.bank.day')} value={typed} onChange={setTyped} />
      </div>
      <Table
        query={movements}
        empty={t('funding.agents.quiet')}
        columns={[
          [
            t('funding.reference'),
            ({ ref, createdAt }) => (
              <>
                <Code>{ref}</Code>
                <Note>{formatWhen(createdAt)}</Note>
              </>
            ),
          ],
          [
            t('common.details'),
            ({ kind, customerName, handedOverAt }) => (
              <>
                {inLanguage(MOVEMENT_NAMES[kind])}
                <Written tone="muted">{customerName}</Written>
                {kind === 'pickup' && !handedOverAt && (
                  <Pill tone="amber">{t('funding.agents.notHandedOver')}</Pill>
                )}
              </>
            ),
          ],
          [t('funding.agents.float'), ({ change }) => <Signed amount={change} />],
        ]}
        actions={({ id: recordId, kind, customerName, change }) =>
          kind === 'deposit' && (
            <TakeBackButton recordId={recordId} name={customerName ?? ''} amount={-change} />
          )
        }
      />
    </>
  );
}

function AgentList(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<StaffAgent['status']>();
  return (
    <>
      <div className="row">
        <AppointButton />
      </div>
      <FilterChips
        value={status}
        onChange={setStatus}
        options={[
          { value: undefined, label: t('common.all') },
          ...AGENT_STATUSES.map((value) => ({ value, label: inLanguage(STATUSES[value]) })),
        ]}
      />
      <Table
        query={useList(routes.list, { query: { status } })}
        empty={t('funding.agents.none')}
        columns={[
          [t('funding.agents.agent'), ({ customer }) => <UserWithPhone person={customer} />],
          [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
          [t('funding.agents.float'), ({ float }) => <strong>{formatMoney(float)}</strong>],
          [t('funding.agents.depositedToday'), ({ depositedToday }) => formatMoney(depositedToday)],
          [t('common.status'), (agent) => <Standing agent={agent} />],
        ]}
        actions={({ id }) => (
          <Link className="button secondary" href={`/${id}`}>
            {t('funding.agents.open')}
          </Link>
        )}
        sheet={{
          name: 'agents',
          columns: [
            [t('funding.agents.agent'), ({ customer }) => personName(customer)],
            [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
            [t('funding.agents.float'), ({ float }) => ({ amount: float })],
            [t('common.status'), (agent) => inLanguage(STATUSES[agent.status])],
          ],
        }}
      />
    </>
  );
}

export function AgentsPage(): ReactNode {
  return (
    <Switch>
      <Route path="/:id">{({ id }) => <AgentFile id={id} />}</Route>
      <Route component={AgentList} />
    </Switch>
  );
}
