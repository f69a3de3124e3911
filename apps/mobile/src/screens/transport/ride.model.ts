import type { Trip } from '@lcs/contracts/api/trips';
import {
  kilometresBetween,
  nearestCity,
  parsePoint,
  type Point,
} from '@lcs/contracts/rules/geography';

/** Neighbouring towns are closer than this, and either kind of trip suits them. */
const LONGEST_CITY_TRIP_KM = 50;
/** Roughly: the server holds a point to the border itself. */
const LIBYA = { south: 19, north: 33.5, west: 9, east: 25.5 };

/** The point to pin and price. Half-typed or swapped coordinates lie far away, and give none. */
export function pointIn(text: string): Point | undefined {
  const parsed = parsePoint(text);
  if (!parsed.ok) return undefined;
  const { lat, lng } = parsed.value;
  const isNear = lat > LIBYA.south && lat < LIBYA.north && lng > LIBYA.west && lng < LIBYA.east;
  return isNear ? parsed.value : undefined;
}

/** The kind of trip that these two points plainly call for, if they do. */
export function kindFor(pickup: Point, dropoff: Point): Trip['kind'] | undefined {
  if (nearestCity(pickup) === nearestCity(dropoff)) return 'city';
  return kilometresBetween(pickup, dropoff) > LONGEST_CITY_TRIP_KM ? 'intercity' : undefined;
}
