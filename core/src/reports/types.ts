import type { IsoDay } from '../api';
import type { LatLng } from '../geo';

/** Of the trips that were booked in a period, whenever they ended. */
export interface RequestFigures {
  requestCount: number;
  /** The passenger was picked up. */
  servedCount: number;
  noDriverCount: number;
  cancelledByPassengerCount: number;
  cancelledByDriverCount: number;
  cancelledBySystemCount: number;
  /** From 0 to 1, among the requests that were served or have ended. */
  servedShare: number | null;
  /** From the request to the driver's arrival. Pre-orders are left out. */
  medianWaitSeconds: number | null;
  p90WaitSeconds: number | null;
}

/** Of the trips that were completed in a period, as in a driver's earnings. */
export interface FareFigures {
  completedCount: number;
  fares: number;
}

export type ReportFigures = RequestFigures & FareFigures;

export interface DayFigures extends ReportFigures {
  day: IsoDay;
}

/** The requests that found no driver in one grid cell of about 500 m. */
export interface NoDriverCell extends LatLng {
  area: string;
  areaAm: string;
  /** 24 counts, by the hour in Addis Ababa for which the car was requested. */
  countsByHour: number[];
}

export interface Report {
  totals: ReportFigures;
  /** Every day of the range, oldest first. */
  days: DayFigures[];
  noDriverCells: NoDriverCell[];
}
