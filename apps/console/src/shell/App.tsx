import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';
import { Router } from 'wouter';
import { useAppearance } from './appearance';
import { AuthenticatorGate } from './AuthenticatorGate';
import { Desk } from './Desk';
import { useToken } from './session';
import { SignIn } from './SignIn';

export function App(): ReactNode {
  const { t } = useTranslation();
  const token = useToken();
  const { scheme, language } = useAppearance();
  return (
    <Router base="/console">
      <title>{t('shell.title')}</title>
      {token ? (
        <AuthenticatorGate>
          <Desk token={token} />
        </AuthenticatorGate>
      ) : (
        <SignIn />
      )}
      <Toaster theme={scheme} dir={language === 'ar' ? 'rtl' : 'ltr'} position="bottom-center" />
    </Router>
  );
}
