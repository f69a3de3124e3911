import { useRecord } from '@lcs/client/queries';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Route, Switch, useLocation } from 'wouter';
import { WaitingCount } from '../../components/Pill';
import { Appeals } from './Appeals';
import { BatchLog } from './BatchLog';
import { CaseView } from './CaseView';
import { DecisionLog } from './DecisionLog';
import './moderation.css';
import { Queue } from './Queue';
import { WordList } from './WordList';

const TABS = {
  queue: '/',
  appeals: '/appeals',
  log: '/log',
  batches: '/groups',
  words: '/words',
} as const;

type Waiting = Parameters<typeof WaitingCount>[0]['queues'][number];

function useWaiting(): Record<'queue' | 'appeals', Waiting> {
  const { data } = useRecord(moderationRoutes.backlog);
  return {
    queue: { total: data?.cases, hasNextPage: false },
    appeals: { total: data?.appeals, hasNextPage: false },
  };
}

/** Cases and appeals together. */
export function ModerationBadge(): ReactNode {
  return <WaitingCount queues={Object.values(useWaiting())} />;
}

export function ModerationPage(): ReactNode {
  const { t } = useTranslation();
  const [location] = useLocation();
  const waiting = useWaiting();
  return (
    <>
      <nav className="row" aria-label={t('moderation.title')}>
        {(Object.keys(TABS) as (keyof typeof TABS)[]).map((tab) => (
          <Link
            key={tab}
            href={TABS[tab]}
            className="chip"
            aria-current={location === TABS[tab] && 'page'}
          >
            {t(`moderation.${tab}`)}
            {(tab === 'queue' || tab === 'appeals') && <WaitingCount queues={[waiting[tab]]} />}
          </Link>
        ))}
      </nav>
      <Switch>
        <Route path={TABS.appeals} component={Appeals} />
        <Route path={TABS.log} component={DecisionLog} />
        <Route path={TABS.batches} component={BatchLog} />
        <Route path={TABS.words} component={WordList} />
        <Route path="/cases/:id">{({ id }) => <CaseView key={id} caseId={id} />}</Route>
        <Route component={Queue} />
      </Switch>
    </>
  );
}
