import { PAGE_SIZE, type Page } from '@adey/core';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ParsedField, parseTimestamp, parseUuid } from './fields';

/** The sort key of the last row of the previous page. */
export interface Cursor {
  time: Date;
  id: string;
}

/** The extra row shows whether a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

function encodeCursor({ time, id }: Cursor): string {
  return Buffer.from(`${time.toISOString()} ${id}`).toString('base64url');
}

function decodeCursor(text: string): Cursor | null {
  const [timeText = '', idText = ''] = Buffer.from(text, 'base64url').toString().split(' ');
  const time = parseTimestamp(timeText);
  const id = parseUuid(idText);
  return time && id ? { time, id } : null;
}

export class PageQueryDto {
  @ParsedField(decodeCursor, 'invalid', {
    optional: true,
    description: 'The `next` value of the previous page.',
  })
  cursor?: Cursor;
}

/** Keyset pagination by a timestamp, with a UUID to break ties. */
export class Keyset {
  readonly order: SQL[];

  constructor(
    private readonly timeColumn: SQLWrapper,
    private readonly idColumn: SQLWrapper,
    private readonly direction: 'asc' | 'desc',
  ) {
    this.order = [timeColumn, idColumn].map(direction === 'asc' ? asc : desc);
  }

  /** Selects the rows after `cursor`. */
  getCondition(cursor: Cursor | undefined): SQL | undefined {
    if (!cursor) return undefined;
    const rowKey = sql`(${this.timeColumn}, ${this.idColumn})`;
    const cursorKey = sql`(${cursor.time.toISOString()}::timestamptz, ${cursor.id}::uuid)`;
    return this.direction === 'asc' ? sql`${rowKey} > ${cursorKey}` : sql`${rowKey} < ${cursorKey}`;
  }
}

/** `rows` is the result of a query limited to `PAGE_QUERY_LIMIT`. */
export function toPage<Row, Item>(
  rows: Row[],
  getCursor: (row: Row) => Cursor,
  toView: (row: Row) => Item,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE).map((row) => toView(row));
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return lastRow ? { items, next: encodeCursor(getCursor(lastRow)) } : { items };
}
