import type { DispatchCase } from '@lcs/contracts/api/ambulance';

export type HeldCall = DispatchCase & { hasLeft?: boolean };

/** The board with every row where it was: one that has left keeps its place, and new ones go last. */
export function holdPlaces(shown: HeldCall[], board: DispatchCase[]): HeldCall[] {
  const fresh = new Map(board.map((request) => [request.id, request]));
  const known = new Set(shown.map(({ id }) => id));
  return [
    ...shown.map((request) => fresh.get(request.id) ?? { ...request, hasLeft: true }),
    ...board.filter(({ id }) => !known.has(id)),
  ];
}
