import { Languages, SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { switchLanguage, switchScheme } from './appearance';

export function AppearanceButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="row">
      <Button kind="secondary" icon={Languages} onClick={switchLanguage}>
        {t('shell.otherLanguage')}
      </Button>
      <Button
        kind="secondary"
        icon={SunMoon}
        aria-label={t('shell.theme')}
        onClick={switchScheme}
      />
    </div>
  );
}
