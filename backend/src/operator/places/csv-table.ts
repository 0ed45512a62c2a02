import { MAX_IMPORT_ROWS, normalizeText } from '@adey/core';
import { parse } from 'csv-parse';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../common/refusal';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW = 20;
const CHUNK_BYTES = 2048;
const MAX_LINE_LENGTH = 10_000;
const LONG_LINE_PATTERN = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');

/** The accepted titles of each column, in lower case and with letters only. */
const COLUMN_TITLES = {
  name: ['nameen', 'name', 'englishname', 'nameenglish'],
  nameAm: ['nameam', 'amharicname', 'nameamharic'],
  altNames: ['altnames', 'altname', 'othernames'],
  kind: ['kind', 'type', 'category'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
};
type ColumnName = keyof typeof COLUMN_TITLES;
export type PlaceCells = Record<ColumnName, string>;

/** `row` counts from 1, as a spreadsheet does. */
export type TableRow = { row: number } & (
  { cells: PlaceCells } | { code: 'too_many_cells' | 'unclosed_quote' }
);

interface Header {
  row: number;
  delimiter: string;
  titles: string[];
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('import_not_utf8', 'file is not UTF-8 text; save it as "CSV UTF-8"');
  }
}

/** Yields to the event loop between chunks, so that a large file does not hold up trips. */
async function* splitIntoChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield await setImmediate(bytes.subarray(start, start + CHUNK_BYTES));
  }
}

/** `values` is null for a row that opens a quote and never closes it. No rows follow that one. */
async function* readRecords(
  text: string,
  delimiter: string,
): AsyncGenerator<{ row: number; values: string[] | null }> {
  let hasUnclosedQuote = false;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
  }).on('skip', () => (hasUnclosedQuote = true));

  let row = 0;
  for await (const values of Readable.from(splitIntoChunks(text)).pipe(parser)) {
    row += 1;
    yield { row, values };
  }
  if (hasUnclosedQuote) yield { row: row + 1, values: null };
}

/** -1 when the header lacks the column. */
function findColumnIndex(titles: string[], column: ColumnName): number {
  const title = COLUMN_TITLES[column].find((candidate) => titles.includes(candidate));
  return title ? titles.indexOf(title) : -1;
}

async function findHeader(text: string): Promise<Header> {
  for (const delimiter of DELIMITERS) {
    for await (const { row, values } of readRecords(text, delimiter)) {
      if (row > MAX_HEADER_ROW || !values) break;
      const titles = values.map((value) => value.toLowerCase().replace(/[^a-z]/g, ''));
      const hasColumn = (column: ColumnName): boolean => findColumnIndex(titles, column) >= 0;
      if (hasColumn('lat') && hasColumn('lng') && (hasColumn('name') || hasColumn('nameAm'))) {
        return { row, delimiter, titles };
      }
    }
  }
  throw new Refusal(
    'import_header_missing',
    `None of the first ${MAX_HEADER_ROW} rows has the titles lat, lng and name_en or name_am`,
  );
}

function isBlank(value: string): boolean {
  return value.trim() === '';
}

function toPlaceCells(titles: string[], values: string[]): PlaceCells {
  const getCell = (column: ColumnName): string =>
    normalizeText(values[findColumnIndex(titles, column)] ?? '').replace(/\s+/g, ' ');
  return {
    name: getCell('name'),
    nameAm: getCell('nameAm'),
    altNames: getCell('altNames'),
    kind: getCell('kind'),
    lat: getCell('lat'),
    lng: getCell('lng'),
  };
}

/** Reads the rows below the header of a CSV file of places, and skips the empty ones. */
export async function* readTableRows(bytes: Buffer): AsyncGenerator<TableRow> {
  const text = decodeText(bytes);
  if (LONG_LINE_PATTERN.test(text)) {
    throw new Refusal('import_too_large', `A line has more than ${MAX_LINE_LENGTH} characters`);
  }
  const { row: headerRow, delimiter, titles } = await findHeader(text);

  for await (const { row, values } of readRecords(text, delimiter)) {
    if (row > MAX_IMPORT_ROWS) {
      throw new Refusal('import_too_large', `file has more than ${MAX_IMPORT_ROWS} rows`);
    }
    if (row <= headerRow || values?.every(isBlank)) continue;

    if (!values) yield { row, code: 'unclosed_quote' };
    else if (!values.slice(titles.length).every(isBlank)) yield { row, code: 'too_many_cells' };
    else yield { row, cells: toPlaceCells(titles, values) };
  }
}
