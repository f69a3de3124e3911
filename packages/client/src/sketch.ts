import { CITIES, type City } from '@lcs/contracts/rules/cities';
import { LIBYA_BOX, type Point } from '@lcs/contracts/rules/geography';
import { clamp } from './clamp';
import { i18n, inLanguage } from './language';
import type { Tone } from './tokens';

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
export const PIN_RADIUS = 7;
export const ZOOM_STEP = 2.5;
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

export function zoomed({ lat, lng, span }: Viewport, by: number): Viewport {
  return { lat, lng, span: clamp(span * by, SPANS.min, SPANS.max) };
}

/** The view after a drag of so many pixels. Its centre stays over Libya, so it is never lost. */
export function panned(view: Viewport, byX: number, byY: number): Viewport {
  const { lat, lng } = projection(view, 0).toPoint(-byX, MAP_HEIGHT / 2 - byY);
  return {
    lat: clamp(lat, LIBYA_BOX.south, LIBYA_BOX.north),
    lng: clamp(lng, LIBYA_BOX.west, LIBYA_BOX.east),
    span: view.span,
  };
}

/** In pixels, by its centre. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A pin's name, or with `city` a city's. */
export interface Label extends Box {
  text: string;
  city?: City;
}

const LABEL_HEIGHT = 20;
/** A little over the average letter of either script, at the labels' 12 px. */
const LETTER_WIDTH = 7.5;
const LABEL_MARGIN = 6;
const ZOOM_BUTTONS = { width: 104, height: 56 };

function overlaps(one: Box, other: Box): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2
  );
}

/** The names that fit, clear of each other, the pins and the buttons. Pins come first, then larger cities. */
export function labelsWithRoom(view: Viewport, width: number, pins: Pin[]): Label[] {
  const { toPixels } = projection(view, width);
  const fromEdge = ZOOM_BUTTONS.width / 2;
  const taken: Box[] = [
    {
      ...ZOOM_BUTTONS,
      x: i18n.language === 'ar' ? fromEdge : width - fromEdge,
      y: MAP_HEIGHT - ZOOM_BUTTONS.height / 2,
    },
    ...pins
      .map(toPixels)
      .map(([x, y]) => ({ x, y, width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS })),
  ];
  const hasRoom = (box: Box): boolean =>
    Math.min(box.x, width - box.x) >= box.width / 2 &&
    Math.min(box.y, MAP_HEIGHT - box.y) >= box.height / 2 &&
    !taken.some((other) => overlaps(box, other));

  function place(point: Point, text: string, city?: City): Label[] {
    const [x, y] = toPixels(point);
    const size = { width: text.length * LETTER_WIDTH + LABEL_MARGIN, height: LABEL_HEIGHT };
    const [aside, apart] = [size.width / 2 + PIN_RADIUS + 1, size.height + 1];
    const spots = city
      ? [{ x, y: y + size.height / 2 + 2 }]
      : [
          { x, y: y - apart },
          { x, y: y + apart },
          { x: x + aside, y },
          { x: x - aside, y },
        ];
    const box = spots.map((spot) => ({ ...spot, ...size })).find(hasRoom);
    if (!box) return [];
    taken.push(box);
    return [{ ...box, text, city }];
  }
  return [
    ...pins.flatMap((pin) => place(pin, pin.label)),
    ...CITIES.flatMap((city) => place(city, inLanguage(city), city)),
  ];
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
  const labels = view.span >= TOO_WIDE_TO_AIM ? labelsWithRoom(view, width, pins) : [];
  const gapTo = (city: City): number => {
    const [cityX, cityY] = toPixels(city);
    return Math.hypot(cityX - x, cityY - y);
  };
  const [nearest] = labels
    .flatMap(({ city }) => city ?? [])
    .sort((one, other) => gapTo(one) - gapTo(other));
  return nearest && gapTo(nearest) <= FINGERTIP ? nearest : toPoint(x, y);
}
