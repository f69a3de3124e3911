import { useEffect, useEffectEvent } from 'react';

/** Runs once a condition has held for this long without a break. */
export function useAfter(ms: number, holds: boolean, run: () => void): void {
  const fire = useEffectEvent(run);
  useEffect(() => {
    if (!holds) return undefined;
    const timer = setTimeout(() => fire(), ms);
    return () => clearTimeout(timer);
  }, [ms, holds]);
}
