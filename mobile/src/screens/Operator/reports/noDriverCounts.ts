import type { Language, NoDriverCell } from '@adey/core';

/** The first hour of each period, and the hour at which it ends. */
const PERIOD_HOURS = {
  allDay: [0, 24],
  morning: [6, 12],
  afternoon: [12, 18],
  evening: [18, 24],
  night: [0, 6],
} as const;
export type DayPeriod = keyof typeof PERIOD_HOURS;
export const DAY_PERIODS = Object.keys(PERIOD_HOURS) as DayPeriod[];

export interface CellCount extends NoDriverCell {
  count: number;
}

export function isHourInPeriod(hour: number, period: DayPeriod): boolean {
  const [startHour, endHour] = PERIOD_HOURS[period];
  return hour >= startHour && hour < endHour;
}

/** The cells with a request in `period`. */
export function countByCell(cells: NoDriverCell[], period: DayPeriod): CellCount[] {
  return cells
    .map((cell) => {
      const counts = cell.countsByHour.slice(...PERIOD_HOURS[period]);
      return { ...cell, count: counts.reduce((sum, count) => sum + count, 0) };
    })
    .filter(({ count }) => count > 0);
}

export function countInHour(cells: NoDriverCell[], hour: number): number {
  return cells.reduce((sum, { countsByHour }) => sum + (countsByHour[hour] ?? 0), 0);
}

/** Highest count first. */
export function countByArea(
  cells: CellCount[],
  language: Language,
): [area: string, count: number][] {
  const countsByArea = new Map<string, number>();
  for (const cell of cells) {
    const area = language === 'am' ? cell.areaAm : cell.area;
    countsByArea.set(area, (countsByArea.get(area) ?? 0) + cell.count);
  }
  return [...countsByArea].sort(([, first], [, second]) => second - first);
}
