import type { DayRange } from './day-range';

/** Without it at the start of a CSV file, Excel garbles Amharic. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Each is served at `/operator/<name>.csv`. */
export type ExportName = 'trips' | 'driver-totals';

export function getExportFileName(name: ExportName, { from, to }: DayRange): string {
  return `adey-${name}-${from}-to-${to}.csv`;
}
