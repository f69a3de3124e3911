import type { Tone } from '@lcs/client/tokens';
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
export const SPANS = { min: 0.02, first: 0.16, max: 18 };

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
      Math.max(points.length > 1 ? SPANS.min : SPANS.first, height * 1.6, width * 1.1),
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
