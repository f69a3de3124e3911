import { call } from '@lcs/client/call';
import { keyOf, refresh } from '@lcs/client/queries';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { isRefusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Activity, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Banner, Loaded, type Read } from '../components/states';
import { useDesks } from './desks';
import { CodeForm, DeskClosed, Entrance } from './Entrance';
import { signOut } from './session';

type Powers = 'granted' | 'needsCode' | 'withdrawn';

/** A refusal is an answer, not a failure, so that losing the network cannot reopen the desk. */
async function readPowers(): Promise<Powers> {
  try {
    useDesks.setState(await call(authenticatorRoutes.powers));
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

function ShutGate({ powers, hasOpened }: { powers: Read<Powers>; hasOpened: boolean }): ReactNode {
  const { t } = useTranslation();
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
          hint={`${t('shell.authenticatorHint')} ${hasOpened ? t('shell.typingKept') : ''}`}
          onSubmit={openShift}
          extra={leave}
        />
      ) : (
        <>
          <Loaded query={powers}>
            {() => <Banner tone="red">{t('shell.notOperator')}</Banner>}
          </Loaded>
          {(powers.data || powers.error) && leave}
        </>
      )}
    </Entrance>
  );
}

export function usePowers(): UseQueryResult<Powers> {
  return useQuery({
    queryKey: keyOf(authenticatorRoutes.powers),
    queryFn: readPowers,
    refetchInterval: MINUTE_MS,
    refetchIntervalInBackground: true,
  });
}

/** Shows the console while the session has its powers. Production first asks for a TOTP code. */
export function AuthenticatorGate({ children }: { children: ReactNode }): ReactNode {
  const powers = usePowers();
  const isOpen = powers.data === 'granted';
  const [hasOpened, setOpened] = useState(false);
  if (isOpen && !hasOpened) setOpened(true);
  return (
    <>
      {/* Between shifts the desk stops and hides, but keeps what was typed into it. */}
      {hasOpened && <Activity mode={isOpen ? 'visible' : 'hidden'}>{children}</Activity>}
      {!isOpen && <ShutGate powers={powers} hasOpened={hasOpened} />}
    </>
  );
}
