import { LogOut, Menu, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'wouter';
import { Button } from '../components/Button';
import { Phone } from '../components/people';
import { Note } from '../components/text';
import { QUEUES, RECORDS, type ConsolePage } from '../pages/index';
import { AppearanceButtons } from './AppearanceButtons';
import { useMine } from './desks';
import { signOut, useOperator } from './session';

/** The list of pages. On a phone it folds into a bar with a menu button. */
export function Sidebar({ onChoose }: { onChoose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [location] = useLocation();
  const operator = useOperator();
  const [queues, records] = [useMine(QUEUES), useMine(RECORDS)];
  const [isUnfolded, setUnfolded] = useState(false);

  const link = ({ path, title, icon: Icon, Badge }: ConsolePage): ReactNode => (
    <Link
      key={path}
      href={path}
      aria-current={location.startsWith(path) && 'page'}
      onClick={() => {
        setUnfolded(false);
        onChoose();
      }}
    >
      <Icon size={20} aria-hidden />
      <span>{t(title)}</span>
      {Badge && <Badge />}
    </Link>
  );
  return (
    <header className="sidebar" data-unfolded={isUnfolded}>
      <div className="brand">
        <div>
          <strong>{t('shell.title')}</strong>
          <Note>{operator && <Phone number={operator.phone} />}</Note>
        </div>
        <Button
          kind="secondary"
          icon={isUnfolded ? X : Menu}
          aria-label={t('shell.menu')}
          aria-expanded={isUnfolded}
          onClick={() => setUnfolded(!isUnfolded)}
        />
      </div>
      <nav aria-label={t('shell.menu')}>
        {queues.map(link)}
        {queues.length > 0 && records.length > 0 && <hr />}
        {records.map(link)}
      </nav>
      <div className="stack">
        <AppearanceButtons />
        <Button kind="secondary" icon={LogOut} onClick={signOut}>
          {t('shell.signOut')}
        </Button>
      </div>
    </header>
  );
}
