import { LIBYA_BOX, parsePoint, type Point } from '@lcs/contracts/rules/geography';

/** The point to pin and price. Half-typed or swapped coordinates lie far away, and give none. */
export function pointIn(text: string): Point | undefined {
  const parsed = parsePoint(text);
  if (!parsed.ok) return undefined;
  const { lat, lng } = parsed.value;
  const { south, north, west, east } = LIBYA_BOX;
  const isNear = lat > south && lat < north && lng > west && lng < east;
  return isNear ? parsed.value : undefined;
}
