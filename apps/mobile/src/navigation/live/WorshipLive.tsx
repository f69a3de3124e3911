import { useLanguage } from '@lcs/client/language';
import { onConnected } from '@lcs/client/socket';
import { useEffect, type ReactNode } from 'react';
import { syncCounters, useCounters } from '../../api/worship/counters';
import { hasUnsentReading, syncReading, useReading } from '../../api/worship/reading';
import { ADHKAR_TIMES, applyReminder, useReminders } from '../../api/worship/reminders';
import { toastError } from '../../components/common/toasts';
import { useSessionStage } from '../../context/session';

const SYNC_AFTER_MS = 3000;

/** Syncs on every connect, and once the reader has paused. What fails stays unsent until the next. */
function keepInSync(): () => void {
  let isOn = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const sync = (): void =>
    void Promise.allSettled([syncReading(() => isOn), syncCounters(() => isOn)]);
  const syncSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(sync, SYNC_AFTER_MS);
  };
  const stops = [
    onConnected(syncSoon),
    useReading.subscribe((reading) => hasUnsentReading(reading) && syncSoon()),
    useCounters.subscribe(({ isUnsent }) => isUnsent && syncSoon()),
  ];
  return () => {
    isOn = false;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

export function WorshipLive(): ReactNode {
  const isSignedIn = useSessionStage() === 'signedIn';
  const reminders = useReminders();
  const language = useLanguage();
  useEffect(() => (isSignedIn ? keepInSync() : undefined), [isSignedIn]);
  // A reminder's text is fixed when it is scheduled, so a new language schedules it again.
  useEffect(
    () => ADHKAR_TIMES.forEach((time) => applyReminder(time, reminders[time]).catch(toastError)),
    [reminders, language],
  );
  return null;
}
