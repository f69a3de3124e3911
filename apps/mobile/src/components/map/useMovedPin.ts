import type { Pin } from '@lcs/client/sketch';
import { formatPoint } from '@lcs/contracts/rules/geography';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Tells a map of a pin that appeared or moved after it opened, which may be out of its sight. */
export function useMovedPin(pins: Pin[], onMoved: (pin: Pin) => void): void {
  const places = pins.map(formatPoint).join(';');
  const known = useRef(places);
  const report = useEffectEvent(() => {
    const moved = pins.find((pin) => !known.current.includes(formatPoint(pin)));
    if (moved) onMoved(moved);
  });
  useEffect(() => {
    report();
    known.current = places;
  }, [places]);
}
