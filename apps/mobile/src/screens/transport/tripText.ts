import type { Pin } from '@lcs/client/sketch';
import { cityName, formatMoney, metaLine } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import type { RideRequest } from '@lcs/contracts/api/drivers';
import { kilometresBetween, nearestCity, type Point } from '@lcs/contracts/rules/geography';

/** Nobody pays cash to the dirham. */
const SHOWN_FARE_STEP = 100;

export function fareText(fare: number): string {
  return formatMoney(Math.round(fare / SHOWN_FARE_STEP) * SHOWN_FARE_STEP);
}

export function distanceText(from: Point, to: Point): string {
  return i18n.t('transport.km', { km: kilometresBetween(from, to).toFixed(1) });
}

export function journeyText({
  kind,
  mode,
  pickup,
  dropoff,
}: Pick<RideRequest, 'kind' | 'mode' | 'pickup' | 'dropoff'>): string {
  const cities = { from: cityName(nearestCity(pickup).id), to: cityName(nearestCity(dropoff).id) };
  return metaLine(
    kind === 'city' ? cities.from : i18n.t('transport.fromTo', cities),
    i18n.t(`transport.modes.${mode}`),
    distanceText(pickup, dropoff),
  );
}

export function pinsOf(
  points: Partial<Record<'pickup' | 'dropoff' | 'driver', Point | null>>,
): Pin[] {
  const tones = { pickup: 'green', dropoff: 'red', driver: 'blue' } as const;
  return (['pickup', 'dropoff', 'driver'] as const).flatMap((name) => {
    const point = points[name];
    return point ? { ...point, tone: tones[name], label: i18n.t(`transport.pins.${name}`) } : [];
  });
}
