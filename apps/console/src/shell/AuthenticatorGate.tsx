import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { refresh, useRecord } from '@lcs/client/queries';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { FormBody, TextField } from '../components/fields';
import { Loaded } from '../components/states';
import { signOut } from './session';

/** Shows the console once the session has its powers. Production first asks for a TOTP code. */
export function AuthenticatorGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const powers = useRecord(authenticatorRoutes.powers, {}, { refetchInterval: MINUTE_MS });
  const form = useSchemaForm({
    schema: authenticatorRoutes.confirm.body,
    initial: { code: '' },
    async onSubmit(body) {
      await call(authenticatorRoutes.confirm, { body });
      form.reset({ code: '' });
      await refresh('/');
    },
  });
  const needsCode = isRefusal(powers.error, 'authenticator_required');
  if (powers.data && !needsCode) return children;

  const leave = (
    <Button kind="secondary" onClick={signOut}>
      {t('shell.signOut')}
    </Button>
  );
  return (
    <main className="sign-in">
      {needsCode ? (
        <div className="card stack">
          <h1>{t('shell.title')}</h1>
          <FormBody form={form} submit={t('shell.signIn')} extra={leave}>
            <TextField
              label={t('shell.authenticatorCode')}
              dir="ltr"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              {...form.field('code')}
            />
          </FormBody>
        </div>
      ) : (
        <>
          <Loaded query={powers}>{() => null}</Loaded>
          {powers.error && leave}
        </>
      )}
    </main>
  );
}
