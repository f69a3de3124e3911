/** A row's place in a list that is ordered by a number first, and then by id. */
export interface Place {
  rank: number;
  id: string;
}

export function toCursor({ rank, id }: Place): string {
  return `${rank}_${id}`;
}

export function fromCursor(cursor: string | undefined): Place | undefined {
  const [rank, id] = cursor?.split('_') ?? [];
  return id === undefined ? undefined : { rank: Number(rank), id };
}
