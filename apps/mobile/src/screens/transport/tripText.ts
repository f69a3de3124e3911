import type { Pin } from '@lcs/client/sketch';
import { cityName, metaLine } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import { formatDistance, METRES_PER_KM } from '@lcs/client/places';
import type { RideRequest } from '@lcs/contracts/api/drivers';
import { kilometresBetween, nearestCity, type Point } from '@lcs/contracts/rules/geography';

export function distanceText(from: Point, to: Point): string {
  return formatDistance(kilometresBetween(from, to) * METRES_PER_KM);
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
