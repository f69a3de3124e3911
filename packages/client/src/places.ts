import type { Point } from '@lcs/contracts/rules/geography';
import { inLanguage } from './language';

export const METRES_PER_KM = 1000;

export function formatDistance(metres: number): string {
  const isFar = metres >= METRES_PER_KM;
  const figure = isFar ? Number((metres / METRES_PER_KM).toFixed(1)) : Math.round(metres);
  return `${figure}\u00A0${inLanguage(isFar ? { en: 'km', ar: 'كم' } : { en: 'm', ar: 'م' })}`;
}

/** Google's documented address for a point: a phone opens it in the maps app, a desk in a tab. */
export function mapsUrl({ lat, lng }: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(`${lat},${lng}`)}`;
}
