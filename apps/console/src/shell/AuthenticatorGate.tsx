import { call } from '@lcs/client/call';
import { keyOf, refresh } from '@lcs/client/queries';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Banner, Loaded } from '../components/states';
import { CodeForm, DeskClosed, Entrance } from './Entrance';
import { signOut } from './session';

/** A refusal is an answer, not a failure, so that losing the network cannot reopen the desk. */
async function readPowers(): Promise<'granted' | 'needsCode' | 'withdrawn'> {
  try {
    await call(authenticatorRoutes.powers);
    return 'granted';
  } catch (error) {
    if (isRefusal(error, 'authenticator_required')) return 'needsCode';
    if (isRefusal(error, 'forbidden')) return 'withdrawn';
    throw error;
  }
}

async function openShift(body: { code: string }): Promise<void> {
  await call(authenticatorRoutes.confirm, { body });
  await refresh(authenticatorRoutes.powers.path);
}

/** Shows the console while the session has its powers. Production first asks for a TOTP code. */
export function AuthenticatorGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const powers = useQuery({
    queryKey: keyOf(authenticatorRoutes.powers),
    queryFn: readPowers,
    refetchInterval: MINUTE_MS,
    refetchIntervalInBackground: true,
  });
  const [hasOpened, setOpened] = useState(false);
  if (powers.data === 'granted') {
    if (!hasOpened) setOpened(true);
    return children;
  }

  const leave = (
    <Button kind="secondary" onClick={signOut}>
      {t('shell.signOut')}
    </Button>
  );
  return (
    <Entrance>
      {hasOpened && <DeskClosed why={t('shell.shiftEnded')} />}
      {powers.data === 'needsCode' ? (
        <CodeForm
          label={t('shell.authenticatorCode')}
          hint={t('shell.authenticatorHint')}
          onSubmit={openShift}
          extra={leave}
        />
      ) : (
        <>
          <Loaded query={powers}>
            {() => <Banner tone="red">{t('shell.notOperator')}</Banner>}
          </Loaded>
          {!powers.isPending && leave}
        </>
      )}
    </Entrance>
  );
}
