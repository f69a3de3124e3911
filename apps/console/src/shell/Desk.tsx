import { refresh } from '@lcs/client/queries';
import { keepSocketOpen, useServerEvent } from '@lcs/client/socket';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { Suspense, useEffect, useRef, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Redirect, Route, Switch, useLocation } from 'wouter';
import { OpenAction } from '../components/ActionDialog';
import { Button } from '../components/Button';
import { Failed, Loading } from '../components/states';
import { QUEUES, RECORDS, type ConsolePage } from '../pages/index';
import { useUntaken } from '../pages/mobility/board';
import { DispatchAlarm } from '../pages/mobility/DispatchAlarm';
import { PauseWarning } from '../pages/oversight/Pause';
import { useCan, useMine } from './desks';
import { LinkWarning } from './LinkWarning';
import { Sidebar } from './Sidebar';

function TitleWithAlarm({ text }: { text: string }): ReactNode {
  const { length: untaken } = useUntaken();
  return <title>{untaken > 0 ? `(${untaken}) ${text}` : text}</title>;
}

function OpenPage({ title, Component }: ConsolePage): ReactNode {
  const { t } = useTranslation();
  const text = `${t(title)} · ${t('shell.title')}`;
  return (
    <>
      {useCan(ambulanceRoutes.board) ? <TitleWithAlarm text={text} /> : <title>{text}</title>}
      <h1>{t(title)}</h1>
      {/* A page that breaks, or whose code cannot be fetched, must not take the alarm with it. */}
      <ErrorBoundary
        fallback={<Failed onRetry={() => location.reload()}>{t('shell.pageBroke')}</Failed>}
      >
        <Suspense fallback={<Loading />}>
          <Component />
        </Suspense>
      </ErrorBoundary>
    </>
  );
}

/** The signed-in console: a list of pages beside the open one. */
export function Desk({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const [path] = useLocation();
  const pages = useMine([...QUEUES, ...RECORDS]);
  const isDispatcher = useCan(ambulanceRoutes.board);
  const main = useRef<HTMLElement>(null);
  const focusPage = (): void => main.current?.focus({ preventScroll: true });
  useEffect(() => keepSocketOpen(token), [token]);
  useServerEvent(staffQueueChanged, (changed) => void refresh(changed.path));
  useEffect(() => void scrollTo(0, 0), [path]);

  return (
    <div className="desk">
      <div className="skip">
        <Button onClick={focusPage}>{t('shell.skip')}</Button>
      </div>
      <Sidebar onChoose={focusPage} />
      <main ref={main} tabIndex={-1}>
        <div className="warnings" aria-live="assertive">
          <LinkWarning />
          {isDispatcher && <DispatchAlarm />}
          <PauseWarning />
        </div>
        <div className="stack page">
          <Switch>
            {pages.map((page) => (
              <Route key={page.path} path={page.path} nest>
                <OpenPage key={page.path} {...page} />
              </Route>
            ))}
            {pages[0] && <Redirect to={pages[0].path} replace />}
          </Switch>
        </div>
      </main>
      <OpenAction />
    </div>
  );
}
