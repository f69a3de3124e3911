import { usePages } from '@lcs/client/queries';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Route, Switch, useLocation } from 'wouter';
import { WaitingCount } from '../../components/Pill';
import { Appeals } from './Appeals';
import { CaseView } from './CaseView';
import { DecisionLog } from './DecisionLog';
import './moderation.css';
import { Queue } from './Queue';
import { WordList } from './WordList';

const TABS = { queue: '/', appeals: '/appeals', log: '/log', words: '/words' } as const;

/** Cases and appeals together. */
export function ModerationBadge(): ReactNode {
  return (
    <WaitingCount queues={[usePages(moderationRoutes.queue), usePages(moderationRoutes.appeals)]} />
  );
}

export function ModerationPage(): ReactNode {
  const { t } = useTranslation();
  const [location] = useLocation();
  const waiting = {
    queue: usePages(moderationRoutes.queue),
    appeals: usePages(moderationRoutes.appeals),
  };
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
        <Route path={TABS.words} component={WordList} />
        <Route path="/cases/:id">{({ id }) => <CaseView key={id} caseId={id} />}</Route>
        <Route component={Queue} />
      </Switch>
    </>
  );
}
