import type { Point } from '@lcs/contracts/rules/geography';
import { useEffect, useEffectEvent } from 'react';
import { followOnDuty } from '../../services/duty';
import { positionIfAllowed } from '../../services/location';
import { lookForRides } from '../news/news';
import { reportDriver } from './driving';

const REPORT_EVERY_MS = { waiting: 25_000, onTrip: 5000 };
/** Neither a timer nor the phone's positions keep exact time. */
const EARLY_MS = 1000;

/**
 * Keeps a driver online, and their riders' maps moving. Behind another app no timer runs, so there
 * the positions themselves set the pace.
 */
export function useDutyReports(isOn: boolean, isOnTrip: boolean): void {
  const isOnDuty = isOn || isOnTrip;
  const everyMs = REPORT_EVERY_MS[isOnTrip ? 'onTrip' : 'waiting'];
  const isDue = useEffectEvent(
    (since: number) => Math.abs(Date.now() - since) >= everyMs - EARLY_MS,
  );
  const report = useEffectEvent(async (position?: Point) => {
    await reportDriver(isOn, position);
    // No timer would reopen a socket that has dropped behind another app.
    if (isOn && !isOnTrip) await lookForRides();
  });

  useEffect(() => {
    if (!isOnDuty) return undefined;
    let isStopped = false;
    let isLocating = false;
    let locatedAt = 0;
    let askedAt = 0;

    async function send(position?: Point): Promise<void> {
      if (isStopped || !isDue(locatedAt)) return;
      if (position) locatedAt = Date.now();
      await report(position).catch(() => undefined);
    }
    function beat(): void {
      if (!isDue(locatedAt) || !isDue(askedAt)) return;
      askedAt = Date.now();
      // GPS can take minutes indoors, and silence would count as offline.
      if (isLocating) return void send();
      isLocating = true;
      void positionIfAllowed()
        .then(send)
        .finally(() => (isLocating = false));
    }

    beat();
    const timer = setInterval(beat, REPORT_EVERY_MS.onTrip);
    const stopFollowing = followOnDuty({ everyMs: REPORT_EVERY_MS.onTrip, onPosition: send });
    return () => {
      isStopped = true;
      clearInterval(timer);
      stopFollowing();
    };
  }, [isOnDuty]);
}
