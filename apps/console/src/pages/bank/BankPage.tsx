import { statementRoutes } from '@lcs/contracts/api/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Route, Switch, useLocation } from 'wouter';
import { FilterChips } from '../../components/fields';
import { WaitingCount } from '../../components/Pill';
import { useList } from '../../components/useList';
import { DayClosePage } from './DayClose';
import { Entries } from './Entries';
import { Payouts } from './Payouts';
import { StatementLines, Statements } from './Statements';
import { Suspense } from './Suspense';

const TABS = ['statements', 'suspense', 'payouts', 'close', 'entries'] as const;

export function BankBadge(): ReactNode {
  return <WaitingCount queues={[useList(statementRoutes.suspense)]} />;
}

export function BankPage(): ReactNode {
  const { t } = useTranslation();
  const [path, navigate] = useLocation();
  return (
    <>
      <div className="tabs">
        <FilterChips
          value={TABS.find((tab) => path.startsWith(`/${tab}`)) ?? TABS[0]}
          onChange={(tab) => navigate(`/${tab}`)}
          options={TABS.map((value) => ({
            value,
            label: t(`funding.bank.${value}.title`),
            badge: value === 'suspense' && <BankBadge />,
          }))}
        />
      </div>
      <Switch>
        <Route path="/statements/:id">{({ id }) => <StatementLines id={id} />}</Route>
        <Route path="/suspense" component={Suspense} />
        <Route path="/payouts" component={Payouts} />
        <Route path="/close" component={DayClosePage} />
        <Route path="/entries" component={Entries} />
        <Route component={Statements} />
      </Switch>
    </>
  );
}
