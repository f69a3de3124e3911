import type { Tone } from '@lcs/client/tokens';
import { CITIES } from '@lcs/contracts/rules/cities';
import type { Point } from '@lcs/contracts/rules/geography';

export interface Pin extends Point {
  label: string;
  tone: Tone;
}

export interface MapProps {
  pins: Pin[];
  /** What to show first: these points, with room around them. */
  around: Point[];
  /** Draws a line through the pins, in order. */
  joined?: boolean;
  onPick?: (point: Point) => void;
}

/** A centre, and how many degrees of latitude the map is tall. */
export interface Viewport extends Point {
  span: number;
}

export const MAP_HEIGHT = 240;
export const LABEL = { width: 56, height: 20 };
export const SPANS = { min: 0.02, first: 0.16, max: 18 };
/** Keeps the outermost pins clear of the edges and the zoom buttons. */
const ROOM = { tall: 2.2, wide: 1.1 };

export function fitViewport(points: Point[]): Viewport {
  const range = (values: number[]): [middle: number, size: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, high - low];
  };
  const [lat, height] = range(points.map((point) => point.lat));
  const [lng, width] = range(points.map((point) => point.lng));
  return {
    lat,
    lng,
    span: Math.min(
      SPANS.max,
      Math.max(points.length > 1 ? SPANS.min : SPANS.first, height * ROOM.tall, width * ROOM.wide),
    ),
  };
}

/** Between places and pixels, on a plane that is true at the viewport's centre. */
export function projection(
  view: Viewport,
  width: number,
): { toPixels: (point: Point) => [number, number]; toPoint: (x: number, y: number) => Point } {
  const perLat = MAP_HEIGHT / view.span;
  const perLng = perLat * Math.cos((view.lat * Math.PI) / 180);
  return {
    toPixels: ({ lat, lng }) => [
      width / 2 + (lng - view.lng) * perLng,
      MAP_HEIGHT / 2 - (lat - view.lat) * perLat,
    ],
    toPoint: (x, y) => ({
      lat: view.lat - (y - MAP_HEIGHT / 2) / perLat,
      lng: view.lng + (x - width / 2) / perLng,
    }),
  };
}

/** The cities whose names fit on the map. Larger ones come first in the list, and keep their place. */
export function citiesWithRoom(
  toPixels: (point: Point) => [number, number],
  pins: Point[],
  width: number,
): { city: (typeof CITIES)[number]; x: number; y: number }[] {
  // A city's name hangs beneath its dot, and a pin's stands above it.
  const taken = pins.map(toPixels).map(([x, y]) => ({ x, y: y - LABEL.height }));
  return CITIES.flatMap((city) => {
    const [x, y] = toPixels(city);
    const isInside =
      Math.min(x, width - x) > LABEL.width / 2 && y > 0 && y < MAP_HEIGHT - LABEL.height;
    const isClear = taken.every(
      (spot) => Math.abs(spot.x - x) > LABEL.width || Math.abs(spot.y - y) > LABEL.height,
    );
    if (!isInside || !isClear) return [];
    taken.push({ x, y });
    return { city, x, y };
  });
}

/** From this span up a fingertip covers several towns, and some sea. */
const TOO_WIDE_TO_AIM = 2;
const FINGERTIP = 22;

/** Where a tap points. On a wide view, a tap by a named city means that city. */
export function placeTapped(
  view: Viewport,
  width: number,
  pins: Pin[],
  x: number,
  y: number,
): Point {
  const { toPixels, toPoint } = projection(view, width);
  const named = view.span >= TOO_WIDE_TO_AIM ? citiesWithRoom(toPixels, pins, width) : [];
  const gapTo = (spot: { x: number; y: number }): number => Math.hypot(spot.x - x, spot.y - y);
  const [nearest] = named.sort((one, other) => gapTo(one) - gapTo(other));
  return nearest && gapTo(nearest) <= FINGERTIP ? nearest.city : toPoint(x, y);
}
