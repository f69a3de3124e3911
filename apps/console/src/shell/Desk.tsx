import { refresh } from '@lcs/client/queries';
import { keepSocketOpen, useServerEvent } from '@lcs/client/socket';
import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { LogOut } from 'lucide-react';
import { Fragment, Suspense, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { Button } from '../components/Button';
import { Loading } from '../components/states';
import { commercePages } from '../pages/commerce/index';
import { fundingPages } from '../pages/funding/index';
import { mobilityPages } from '../pages/mobility/index';
import { moderationPages } from '../pages/moderation/index';
import { oversightPages } from '../pages/oversight/index';
import { walletPages } from '../pages/wallet/index';
import { AppearanceButtons } from './AppearanceButtons';
import type { ConsolePage } from './page';
import { signOut } from './session';

const PAGES = [
  ...mobilityPages,
  ...fundingPages,
  ...walletPages,
  ...moderationPages,
  ...commercePages,
  ...oversightPages,
];
/** Pages with a badge are queues, where cases wait. They come before the records and the lists. */
const GROUPS = [PAGES.filter(({ Badge }) => Badge), PAGES.filter(({ Badge }) => !Badge)];

/** On a phone the links are one row that scrolls. */
function keepInView(link: HTMLAnchorElement | null): void {
  link?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

function PageLink({ path, title, icon: Icon, Badge }: ConsolePage): ReactNode {
  const { t } = useTranslation();
  const isOpen = useLocation()[0].startsWith(path);
  return (
    <Link href={path} aria-current={isOpen && 'page'} ref={isOpen ? keepInView : undefined}>
      <Icon size={20} aria-hidden />
      <span>{t(title)}</span>
      {Badge && <Badge />}
    </Link>
  );
}

/** The signed-in console: a list of pages beside the open one. */
export function Desk({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => keepSocketOpen(token), [token]);
  useServerEvent(staffQueueChanged, ({ path }) => void refresh(path));

  return (
    <div className="desk">
      <nav>
        <strong className="brand">{t('shell.title')}</strong>
        {GROUPS.map((pages, index) => (
          <Fragment key={index}>
            {index > 0 && <hr />}
            {pages.map((page) => (
              <PageLink key={page.path} {...page} />
            ))}
          </Fragment>
        ))}
        <footer className="stack">
          <AppearanceButtons />
          <Button kind="secondary" icon={LogOut} onClick={signOut}>
            {t('shell.signOut')}
          </Button>
        </footer>
      </nav>
      <main className="stack">
        <Switch>
          {PAGES.map(({ path, title, Component }) => (
            <Route key={path} path={path} nest>
              <h1>{t(title)}</h1>
              <Suspense fallback={<Loading />}>
                <Component />
              </Suspense>
            </Route>
          ))}
          {PAGES[0] && <Redirect to={PAGES[0].path} replace />}
        </Switch>
      </main>
    </div>
  );
}
