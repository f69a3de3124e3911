import type { Trip } from '@lcs/contracts/api/trips';
import {
  kilometresBetween,
  LIBYA_BOX,
  nearestCity,
  parsePoint,
  type Point,
} from '@lcs/contracts/rules/geography';

/** Neighbouring towns are closer than this, and either kind of trip suits them. */
const LONGEST_CITY_TRIP_KM = 50;

/** The point to pin and price. Half-typed or swapped coordinates lie far away, and give none. */
export function pointIn(text: string): Point | undefined {
  const parsed = parsePoint(text);
  if (!parsed.ok) return undefined;
  const { lat, lng } = parsed.value;
  const { south, north, west, east } = LIBYA_BOX;
  const isNear = lat > south && lat < north && lng > west && lng < east;
  return isNear ? parsed.value : undefined;
}

/** The kind of trip that these two points plainly call for, if they do. */
export function kindFor(pickup: Point, dropoff: Point): Trip['kind'] | undefined {
  if (nearestCity(pickup) === nearestCity(dropoff)) return 'city';
  return kilometresBetween(pickup, dropoff) > LONGEST_CITY_TRIP_KM ? 'intercity' : undefined;
}
