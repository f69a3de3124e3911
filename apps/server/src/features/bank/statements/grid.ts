import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { STATEMENT_LIMITS, type StatementFormat } from '@lcs/contracts/api/statements';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { CsvError, parse } from 'csv-parse';
import { maxBy } from 'es-toolkit';
import readXlsxFile from 'read-excel-file/node';
import { fromBuffer, type Entry, type Options, type ZipFile } from 'yauzl';
import { findHeadings } from './columns';
import type { Cell, Row } from './rows';

export const MEGABYTE = 1024 * 1024;
const ZIP_MARK = 'PK\x03\x04';
const OLD_EXCEL_MARK = 'd0cf11e0';
const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const PIECE_LENGTH = 32_768;
const CELL_ADDRESS = /<(?:\w+:)?(?:c|row) [^>]*?\br="([A-Z]*)(\d+)"/g;
/** Two letters reach 702 columns. */
const MAX_COLUMN_LETTERS = 2;
const MAX_CELLS = STATEMENT_LIMITS.rows * STATEMENT_LIMITS.columns;

export const tooLarge = (): Refusal => new Refusal('statement_too_large', STATEMENT_LIMITS);

function keep(rows: Row[], line: number, cells: Cell[]): void {
  const used = cells.findLastIndex((cell) => cell !== '') + 1;
  if (used > STATEMENT_LIMITS.columns || rows.length >= STATEMENT_LIMITS.rows) throw tooLarge();
  if (used > 0) rows.push({ line, cells: cells.slice(0, used) });
}

/** Lets payments run between the pieces of a long file. */
async function* piecesOf(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let at = 0; at < bytes.length; at += PIECE_LENGTH) {
    yield bytes.subarray(at, at + PIECE_LENGTH);
    await nextTurn();
  }
}

async function parseCsv(text: string, delimiter: string, isSample = false): Promise<Row[]> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_error: isSample,
  });
  const rows: Row[] = [];
  const records: AsyncIterable<{ record: string[]; info: { lines: number } }> = Readable.from(
    piecesOf(text),
  ).pipe(parser);
  try {
    for await (const { record, info } of records) {
      const cells = record.map((cell) => cell.trim());
      if (isSample) rows.push({ line: info.lines, cells });
      else keep(rows, info.lines, cells);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('statement_bad_row', { line: (rows.at(-1)?.line ?? 0) + 1 });
  }
  return rows;
}

/** The separator under which headings are recognised, or else the one that makes the most cells. */
async function separatorOf(text: string): Promise<string> {
  const scores = new Map<string, number>();
  for (const separator of SEPARATORS) {
    const rows = await parseCsv(text.slice(0, SAMPLE_LENGTH), separator, true);
    if (findHeadings(rows)) return separator;
    scores.set(separator, rows.filter(({ cells }) => cells.length > 2).length);
  }
  return maxBy(SEPARATORS, (separator) => scores.get(separator) ?? 0) ?? ',';
}

async function readCsv(bytes: Buffer, encoding = 'utf-8'): Promise<Row[]> {
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('statement_needs_encoding', { encoding });
  }
  if (text.includes('\0')) throw new Refusal('statement_needs_encoding', { encoding });
  return parseCsv(text, await separatorOf(text));
}

/** The reader unpacks everything and fills in empty cells, so both are measured before it runs. */
async function assertFits(bytes: Buffer): Promise<void> {
  const zip = await promisify<Buffer, Options, ZipFile>(fromBuffer)(bytes, {});
  const entries: Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry: Entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const unpacked = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > STATEMENT_LIMITS.unpacked * MEGABYTE) throw tooLarge();
  let [lastRow, width] = [0, 1];
  for (const entry of entries) {
    // The stream fails if an entry is larger than it claims.
    const pieces = await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
    for await (const piece of pieces)
      for (const [, letters = '', row] of String(piece).matchAll(CELL_ADDRESS)) {
        lastRow = Math.max(lastRow, Number(row));
        const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
        width = Math.max(width, column);
        if (letters.length > MAX_COLUMN_LETTERS || lastRow * width > MAX_CELLS) throw tooLarge();
      }
  }
}

function toCell(value: unknown): Cell {
  // A workbook's dates have no zone. The reader gives them as UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'object') return (value as Cell | null) ?? '';
  return typeof value === 'string' ? value.trim() : '';
}

async function readWorkbook(bytes: Buffer): Promise<Row[]> {
  await assertFits(bytes);
  const sheets = await readXlsxFile<Cell>(bytes, { parseNumber: (digits) => ({ digits }) });
  const grids = sheets.map(({ data }) => {
    const rows: Row[] = [];
    data.forEach((values, index) => keep(rows, index + 1, values.map(toCell)));
    return rows;
  });
  // A long statement may go on over several sheets, each under the same headings.
  const withHeadings = grids.filter((rows) => findHeadings(rows));
  const rows = withHeadings.length
    ? withHeadings.flat()
    : (maxBy(grids, (all) => all.length) ?? []);
  if (rows.length > STATEMENT_LIMITS.rows) throw tooLarge();
  return rows;
}

/** A file's rows that are not empty. */
export async function readGrid(bytes: Buffer, { encoding }: StatementFormat): Promise<Row[]> {
  const mark = bytes.subarray(0, ZIP_MARK.length);
  if (mark.toString('hex') === OLD_EXCEL_MARK || mark.toString() === '%PDF')
    throw new Refusal('statement_unreadable');
  if (mark.toString('latin1') !== ZIP_MARK) return readCsv(bytes, encoding);
  return readWorkbook(bytes).catch((error: unknown) => {
    throw isRefusal(error) ? error : new Refusal('statement_unreadable');
  });
}
