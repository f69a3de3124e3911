import { refresh, useIsOnline } from '@lcs/client/queries';
import { useIsLive } from '@lcs/client/socket';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { WifiOff } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Banner } from '../components/states';
import { BOARD_CHECK_SEC, useBoard } from '../pages/mobility/board';
import { usePowers } from './AuthenticatorGate';
import { useCan } from './desks';
import { useLinkState, type LinkState } from './link';
import { playSound } from './sounds';

/** Long enough for a first connection, or for the first retry after a drop. */
const GRACE_MS = 3 * SECOND_MS;

function useIsSocketLost(): boolean {
  const isLive = useIsLive();
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (isLive) return undefined;
    const timer = setTimeout(() => {
      setOverdue(true);
      void refresh('/');
    }, GRACE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [isLive]);
  return isOverdue;
}

interface Props {
  /** A read that repeats by itself, and so shows whether the server still answers. */
  pulse: { errorUpdatedAt: number; dataUpdatedAt: number; isPaused: boolean };
  isDispatcher?: boolean;
}

function Warning({ pulse, isDispatcher }: Props): ReactNode {
  const { t } = useTranslation();
  const { errorUpdatedAt: failedAt, dataUpdatedAt: heardAt, isPaused } = pulse;
  const isCutOff = !useIsOnline() || failedAt > heardAt || isPaused;
  const whileAnswered = useIsSocketLost() ? 'polling' : 'live';
  const state: LinkState = isCutOff ? 'cutOff' : whileAnswered;
  useEffect(() => {
    useLinkState.setState(state, true);
    if (state === 'cutOff' && isDispatcher) playSound('cutOff');
  }, [state, isDispatcher]);

  if (state === 'live') return null;
  return (
    <Banner
      tone={isCutOff ? 'red' : 'amber'}
      role={undefined}
      icon={WifiOff}
      action={
        <Button kind="secondary" onClick={() => void refresh('/')}>
          {t(isCutOff ? 'common.retry' : 'shell.refresh')}
        </Button>
      }
    >
      {t(`shell.link.${state}`)}{' '}
      {isDispatcher && t(`shell.link.ambulance.${state}`, { seconds: BOARD_CHECK_SEC })}{' '}
      {isCutOff && heardAt > 0 && t('shell.link.lastHeard', { heardAt })}
    </Banner>
  );
}

function DispatchersWarning(): ReactNode {
  return <Warning pulse={useBoard()} isDispatcher />;
}

/** Says, on every page, when what the console shows may be out of date. */
export function LinkWarning(): ReactNode {
  const powers = usePowers();
  return useCan(ambulanceRoutes.board) ? <DispatchersWarning /> : <Warning pulse={powers} />;
}
