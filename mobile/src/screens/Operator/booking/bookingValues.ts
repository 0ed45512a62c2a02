import type { Rider, Stop } from '@adey/core';

export interface BookingValues {
  rider: Rider;
  pickup: Stop | null;
  destination: Stop | null;
  /** Null for a ride now. */
  scheduledFor: Date | null;
  note: string;
}

export const EMPTY_BOOKING: BookingValues = {
  rider: { phone: '', name: '' },
  pickup: null,
  destination: null,
  scheduledFor: null,
  note: '',
};
