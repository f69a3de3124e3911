import { invalid } from '@lcs/contracts/refusal';
import { LIBYA_BORDER, type Point } from '@lcs/contracts/rules/geography';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

/** The drawn coast is rough, and ports and beaches lie beyond it. */
const MARGIN_KM = 5;

const LIBYA = { type: 'Polygon' as const, coordinates: [LIBYA_BORDER] };

export function assertInLibya(field: string, { lat, lng }: Point): void {
  if (pointToPolygonDistance([lng, lat], LIBYA, { units: 'kilometers' }) > MARGIN_KM)
    throw invalid(field, 'outside_libya');
}
