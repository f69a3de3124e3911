import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { invalid } from '../refusal';
import { LIBYA_BORDER, type Point } from './geography';

/** The drawn coast is rough, and ports and beaches lie beyond it. */
const MARGIN_KM = 5;

const LIBYA = { type: 'Polygon' as const, coordinates: [LIBYA_BORDER] };

export function assertInLibya(field: string, { lat, lng }: Point): void {
  // Measuring to the border takes milliseconds, and every driver asks every few seconds.
  if (booleanPointInPolygon([lng, lat], LIBYA)) return;
  if (pointToPolygonDistance([lng, lat], LIBYA, { units: 'kilometers' }) > MARGIN_KM)
    throw invalid(field, 'outside_libya');
}
