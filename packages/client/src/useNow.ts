import { useEffect, useState } from 'react';
import { serverNow } from './serverClock';

function useTicking(clock: () => number, everyMs: number): number {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}

const deviceNow = (): number => Date.now();

/** The device's time in milliseconds, refreshed on a beat: to count from a moment it noted itself. */
export function useNow(everyMs = 1000): number {
  return useTicking(deviceNow, everyMs);
}

/** The same by the server's clock: to count to or from a moment in one of its replies. */
export function useServerNow(everyMs = 1000): number {
  return useTicking(serverNow, everyMs);
}
