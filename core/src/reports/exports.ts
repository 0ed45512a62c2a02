import type { DayRange } from './day-range';

/** Each is served at `/operator/<name>.csv`. */
export type ExportName = 'trips' | 'driver-totals';

export function getExportFileName(name: ExportName, { from, to }: DayRange): string {
  return `adey-${name}-${from}-to-${to}.csv`;
}
