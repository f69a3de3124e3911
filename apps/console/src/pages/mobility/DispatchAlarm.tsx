import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { Ambulance } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'wouter';
import { Pill } from '../../components/Pill';
import { Banner } from '../../components/states';
import { playSound, useIsMuted } from '../../shell/sounds';
import { BOARD_CHECK_SEC, needsDispatcher, useBoard, useUntaken } from './board';

export const DISPATCH_PATH = '/ambulance';
const ALARM_EVERY_MS = 15 * SECOND_MS;

function useWholeFreshBoard(): void {
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = useBoard();
  // The newest request is on the last page, and must never go unheard.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  // Not `refetchInterval`: in a tab that is out of sight, it waits behind a retry that is paused.
  const check = useEffectEvent(() => void (isFetching || refetch()));
  useEffect(() => {
    const timer = setInterval(() => check(), BOARD_CHECK_SEC * SECOND_MS);
    return () => clearInterval(timer);
  }, []);
}

/** Sounds once when a caller taps SOS again, or cancels an ambulance that is on the road. */
function useCallersNews(): void {
  const times = useBoard().data?.flatMap((row) => [row.calledAgainAt ?? '', row.endedAt ?? '']);
  const latest = times && (times.toSorted().at(-1) ?? '');
  const heard = useRef<string>(undefined);
  useEffect(() => {
    if (latest === undefined || (heard.current !== undefined && latest <= heard.current)) return;
    if (heard.current !== undefined) playSound('ambulance');
    heard.current = latest;
  }, [latest]);
}

/** Sounds and shows on every page of the console, for each new request and until all are taken. */
export function DispatchAlarm(): ReactNode {
  const { t } = useTranslation();
  useWholeFreshBoard();
  useCallersNews();
  const untaken = useUntaken();
  const isMuted = useIsMuted();
  const isBoardOpen = useLocation()[0] === DISPATCH_PATH;
  const newest = untaken.at(-1)?.id;
  useEffect(() => {
    if (!newest) return undefined;
    const sound = (): void => playSound('ambulance');
    sound();
    const timer = setInterval(sound, ALARM_EVERY_MS);
    return () => clearInterval(timer);
  }, [newest]);

  if (!newest || isBoardOpen) return null;
  return (
    <Banner
      tone="red"
      role={undefined}
      icon={Ambulance}
      action={
        <Link href={DISPATCH_PATH} className="button secondary">
          {t('mobility.openBoard')}
        </Link>
      }
    >
      {t('mobility.untakenCount', { count: untaken.length })} {isMuted && t('mobility.muted')}
    </Banner>
  );
}

export function DispatchBadge(): ReactNode {
  const { length } = useBoard().data?.filter(needsDispatcher) ?? [];
  return length > 0 && <Pill tone="red">{length}</Pill>;
}
