/** A workbook's number keeps its own digits, since it needs no guess at a decimal mark. */
export type Cell = string | { digits: string };

export interface Row {
  /** Its line in the file, from 1. */
  line: number;
  cells: Cell[];
}

export function textOf(cell: Cell | undefined): string {
  return typeof cell === 'object' ? cell.digits : (cell ?? '');
}

/** Shortens text without leaving half of a character, which the database could not store. */
export function cut(text: string, length: number): string {
  return text.slice(0, length).replace(/\p{Surrogate}/gu, '');
}
