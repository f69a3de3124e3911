import { Languages, SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { useAppearance } from './appearance';

export function AppearanceButtons(): ReactNode {
  const { t } = useTranslation();
  const { language, scheme } = useAppearance();
  return (
    <div className="row">
      <Button
        kind="secondary"
        icon={Languages}
        onClick={() => useAppearance.setState({ language: language === 'ar' ? 'en' : 'ar' })}
      >
        {t('shell.otherLanguage')}
      </Button>
      <Button
        kind="secondary"
        icon={SunMoon}
        aria-label={t('shell.theme')}
        onClick={() => useAppearance.setState({ scheme: scheme === 'dark' ? 'light' : 'dark' })}
      />
    </div>
  );
}
