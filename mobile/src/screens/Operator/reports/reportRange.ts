import { addAddisDays, getAddisDay, isIsoDay, isReportRange, type DayRange } from '@adey/core';

/** The first and last day of each preset, counted from today. */
const PRESET_DAY_OFFSETS = {
  today: [0, 0],
  yesterday: [-1, -1],
  week: [-6, 0],
  month: [-29, 0],
} as const;
export type RangePreset = keyof typeof PRESET_DAY_OFFSETS;
export const RANGE_PRESETS = Object.keys(PRESET_DAY_OFFSETS) as RangePreset[];

export function getPresetRange(preset: RangePreset, now: Date): DayRange {
  const [fromOffset, toOffset] = PRESET_DAY_OFFSETS[preset];
  const today = getAddisDay(now);
  return { from: addAddisDays(today, fromOffset), to: addAddisDays(today, toOffset) };
}

/** The range in the page's URL, or the last seven days when it has no valid one. */
export function parseReportRange(params: Partial<DayRange> | undefined, now: Date): DayRange {
  const { from = '', to = '' } = params ?? {};
  const isValid = isIsoDay(from) && isIsoDay(to) && isReportRange({ from, to });
  return isValid ? { from, to } : getPresetRange('week', now);
}
