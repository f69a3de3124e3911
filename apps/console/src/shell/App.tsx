import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { Router } from 'wouter';
import { directionOf, schemeOf, useAppearance } from './appearance';
import { AuthenticatorGate } from './AuthenticatorGate';
import { Desk } from './Desk';
import { useSession } from './session';
import { SignIn } from './SignIn';

const TOAST = {
  borderColor: 'var(--outline)',
  background: 'var(--raised)',
  color: 'var(--strong)',
  font: 'inherit',
};

export function App(): ReactNode {
  const { token } = useSession();
  const appearance = useAppearance();
  return (
    <Router base="/console">
      {token ? (
        <AuthenticatorGate>
          <Desk token={token} />
        </AuthenticatorGate>
      ) : (
        <SignIn />
      )}
      <Toaster
        theme={schemeOf(appearance)}
        dir={directionOf(appearance)}
        position="bottom-center"
        style={{ font: 'inherit' }}
        toastOptions={{ style: TOAST }}
      />
    </Router>
  );
}
