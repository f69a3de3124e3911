import { formatTime } from '@lcs/client/format';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { asNumber, asText, CSV_FORMAT } from '@lcs/contracts/rules/spreadsheet';

/** Text, dirhams or a moment. */
export type Cell = string | { amount: number } | { at: string } | null | undefined;

export interface Sheet<Item> {
  /** The start of the file's name. */
  name: string;
  columns: [heading: string, cell: (item: Item) => Cell][];
}

function written(cell: Cell): string {
  if (!cell || typeof cell === 'string') return asText(cell);
  if ('amount' in cell) return asNumber(cell.amount);
  return `${libyanDay(new Date(cell.at))} ${formatTime(cell.at)}`;
}

/** Every page of a list as CSV that a spreadsheet opens with its Arabic whole and runs nothing of. */
export async function csvOf<Item>(
  { columns }: Sheet<Item>,
  pages: AsyncIterable<Item[]>,
): Promise<string> {
  const { stringify } = await import('csv-stringify/browser/esm/sync');
  const rows = [columns.map(([heading]) => heading)];
  for await (const items of pages)
    rows.push(...items.map((item) => columns.map(([, cell]) => written(cell(item)))));
  return stringify(rows, CSV_FORMAT);
}
