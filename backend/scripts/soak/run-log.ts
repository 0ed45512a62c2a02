import type { IsoTimestamp } from '@adey/core';

/** The writes that a server acknowledged during a run, and how the requests fared. */
export class RunLog {
  readonly trips: { id: string }[] = [];
  readonly points: { trip_id: string; at: IsoTimestamp }[] = [];
  readonly ratings: { trip_id: string; from_user: string | null; stars: number }[] = [];
  readonly incidents: { id: string }[] = [];
  /** Every 500, and every refusal that the request could not legitimately get. */
  readonly unexpectedResponses: string[] = [];
  requestCount = 0;
  retryCount = 0;
}
