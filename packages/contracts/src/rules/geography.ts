import { distance } from '@turf/distance';
import { CITIES, type City } from './cities';
import border from './libyaBorder.json';
import { dinars } from './money';
import { cleanTyped, type Parsed } from './typedInput';

export interface Point {
  lat: number;
  lng: number;
}

/** `[lng, lat]` pairs from Natural Earth's 10m countries (public domain), thinned to about 400 m. */
export const LIBYA_BORDER = border as [number, number][];

/** Roughly, for the screens: the server holds a point to the border itself. */
export const LIBYA_BOX = { south: 19, north: 33.5, west: 9, east: 25.5 };

export const KM_PER_DEGREE = 111.2;

/** Neighbouring towns are closer than this, and either kind of trip suits them. */
const LONGEST_CITY_TRIP_KM = 50;
const BASE_FARE = dinars(5);
const FARE_PER_KM = 1200;

export function kilometresBetween(a: Point, b: Point): number {
  return distance([a.lng, a.lat], [b.lng, b.lat]);
}

export function cityFare(pickup: Point, dropoff: Point): number {
  return BASE_FARE + Math.round(FARE_PER_KM * kilometresBetween(pickup, dropoff));
}

/** A private trip takes every seat. */
export function intercityFare(
  { price, seats }: { price: number; seats: number },
  mode: 'public' | 'private',
): number {
  return mode === 'private' ? price * seats : price;
}

export function nearestCity(point: Point): City {
  return CITIES.reduce((best: City, city) =>
    kilometresBetween(point, city) < kilometresBetween(point, best) ? city : best,
  );
}

/** The kind of trip that these two points plainly call for, if they do. */
export function kindFor(pickup: Point, dropoff: Point): 'city' | 'intercity' | undefined {
  if (nearestCity(pickup) === nearestCity(dropoff)) return 'city';
  return kilometresBetween(pickup, dropoff) > LONGEST_CITY_TRIP_KM ? 'intercity' : undefined;
}

export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Latitude then longitude, as maps copy them or as people type them. */
export function parsePoint(typed: string): Parsed<Point, 'point_malformed'> {
  const words = typed
    .replace(/[°NE()]/gi, ' ')
    .split(/\s+/)
    .map(cleanTyped)
    .join(' ')
    .replace(/٫/g, '.');
  const withDots = words.includes('.') ? words : words.replace(/(\d),(\d{3,})/g, '$1.$2');
  const [lat = NaN, lng = NaN, ...rest] = withDots
    .split(/[\s,،;]+/)
    .filter(Boolean)
    .map(Number);
  const isValid = rest.length === 0 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isValid ? { ok: true, value: { lat, lng } } : { ok: false, cause: 'point_malformed' };
}
