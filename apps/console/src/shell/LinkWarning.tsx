import { refresh, useIsOnline } from '@lcs/client/queries';
import { useIsLive } from '@lcs/client/socket';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { WifiOff } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Banner } from '../components/states';
import { BOARD_CHECK_SEC, useBoard } from '../pages/mobility/board';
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

/** Says, on every page, when what the console shows may be out of date. */
export function LinkWarning(): ReactNode {
  const { t } = useTranslation();
  const { errorUpdatedAt: failedAt, dataUpdatedAt: heardAt, isPaused } = useBoard();
  const isCutOff = !useIsOnline() || failedAt > heardAt || isPaused;
  const whileAnswered = useIsSocketLost() ? 'polling' : 'live';
  const state: LinkState = isCutOff ? 'cutOff' : whileAnswered;
  useEffect(() => {
    useLinkState.setState(state, true);
    if (state === 'cutOff') playSound('cutOff');
  }, [state]);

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
      {t(`shell.link.${state}`, { seconds: BOARD_CHECK_SEC })}{' '}
      {isCutOff && heardAt > 0 && t('shell.link.lastHeard', { heardAt })}
    </Banner>
  );
}
