import {
  getAddisDay,
  getAddisDayStart,
  type DailyEarnings,
  type IsoDay,
  type Trip,
} from '@adey/core';
import { useEffect, useMemo } from 'react';

import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { usePastTrips } from '../../../hooks/usePastTrips';

export type HistoryRow =
  { type: 'day'; key: IsoDay; totals?: DailyEarnings } | { type: 'trip'; key: string; trip: Trip };

function getEndTime(trip: Trip): Date {
  return new Date(trip.endedAt ?? trip.createdAt);
}

/** `trips` must be ordered by end time, newest first. */
function buildHistoryRows(trips: Trip[], earnings: DailyEarnings[]): HistoryRow[] {
  const totalsByDay = new Map(earnings.map((totals) => [totals.day, totals]));
  const rows: HistoryRow[] = [];
  let dayStart: Date | undefined;
  for (const trip of trips) {
    // A time zone conversion is slow on Hermes, so it runs once per day and not once per trip.
    if (!dayStart || getEndTime(trip) < dayStart) {
      const day = getAddisDay(getEndTime(trip));
      dayStart = getAddisDayStart(day);
      rows.push({ type: 'day', key: day, totals: totalsByDay.get(day) });
    }
    rows.push({ type: 'trip', key: trip.id, trip });
  }
  return rows;
}

/** Past trips under a heading for each Addis day. Loads more of `earnings` to cover those days. */
export function useHistoryRows(earnings: PagedQuery<DailyEarnings>): PagedQuery<HistoryRow> {
  const trips = usePastTrips();
  const items = useMemo(
    () => buildHistoryRows(trips.items, earnings.items),
    [trips.items, earnings.items],
  );

  useEffect(() => {
    const [oldestTrip, oldestTotals] = [trips.items.at(-1), earnings.items.at(-1)];
    if (!oldestTrip || !oldestTotals || earnings.error) return;
    if (getEndTime(oldestTrip) < getAddisDayStart(oldestTotals.day)) earnings.loadMore();
  }, [trips.items, earnings]);

  function refreshHistory(): void {
    trips.refresh();
    earnings.refresh();
  }

  return { ...trips, items, refresh: refreshHistory };
}
