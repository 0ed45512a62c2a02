import { getAddisDay, MINUTE_MS, type DailyEarnings, type IsoDay } from '@adey/core';

import { fetchEarnings } from '../api/driver';
import { useNow } from './useNow';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The days on which the driver earned, newest first. */
export function useEarnings(): PagedQuery<DailyEarnings> {
  return usePagedQuery({
    queryKey: ['trips', 'earnings'],
    fetchPage: fetchEarnings,
    persist: true,
  });
}

export function useToday(): IsoDay {
  return getAddisDay(useNow(MINUTE_MS));
}

export function getEarningsOfDay(earnings: DailyEarnings[], day: IsoDay): DailyEarnings {
  return earnings.find((item) => item.day === day) ?? { day, trips: 0, fares: 0 };
}

/** False while an empty list means "unknown" and not "nothing earned". */
export function hasLoadedEarnings({ items, isLoading, error }: PagedQuery<DailyEarnings>): boolean {
  return items.length > 0 || (!isLoading && !error);
}
