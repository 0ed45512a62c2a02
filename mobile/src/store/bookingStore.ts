import {
  HOUR_MS,
  type IsoTimestamp,
  type LatLng,
  type Rider,
  type Stop,
  type Trip,
} from '@adey/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { getServerNowMs } from '../api/serverClock';
import { persistStore, type StorePersistence } from './persistStore';

export const STOP_KINDS = ['pickup', 'destination'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

type BookingStep =
  | { name: 'closed' }
  | { name: 'search'; stopKind: StopKind }
  | { name: 'mapPick'; stopKind: StopKind; center: LatLng }
  | { name: 'confirm' };

interface BookingOptions {
  /** Null for a ride now. */
  scheduledFor: IsoTimestamp | null;
  note: string;
  withPin: boolean;
  rider: Rider | null;
}

interface BookingState extends BookingOptions {
  step: BookingStep;
  pickup: Stop | null;
  /** True when `pickup` came from the phone's position or an earlier trip, not from a choice. */
  isPickupAutomatic: boolean;
  destination: Stop | null;
  /** Set by the first request, so that a retry of the unchanged booking creates no second trip. */
  tripId: string | null;
  updatedAtMs: number;
}

/** An older stored booking is discarded, as its pickup is probably no longer right. */
const MAX_BOOKING_AGE_MS = HOUR_MS;

export const useBookingStore = create<BookingState>(() => ({
  step: { name: 'closed' },
  pickup: null,
  isPickupAutomatic: false,
  destination: null,
  scheduledFor: null,
  note: '',
  withPin: false,
  rider: null,
  tripId: null,
  updatedAtMs: 0,
}));

function updateBooking(changes: Partial<BookingState>): void {
  useBookingStore.setState({ ...changes, tripId: null, updatedAtMs: getServerNowMs() });
}

export function setBookingStep(step: BookingStep): void {
  useBookingStore.setState({ step, updatedAtMs: getServerNowMs() });
}

export function setBookingOptions(options: Partial<BookingOptions>): void {
  updateBooking(options);
}

export function openSearch(stopKind: StopKind): void {
  setBookingStep({ name: 'search', stopKind });
}

/** Sets a stop, then opens the search for the missing stop or, with both set, the confirmation. */
export function chooseStop(stopKind: StopKind, stop: Stop, ownStop: Stop | null): void {
  if (stopKind === 'pickup') updateBooking({ pickup: stop, isPickupAutomatic: false });
  else if (useBookingStore.getState().pickup) updateBooking({ destination: stop });
  else updateBooking({ destination: stop, pickup: ownStop, isPickupAutomatic: true });

  const { pickup, destination } = useBookingStore.getState();
  if (pickup && destination) setBookingStep({ name: 'confirm' });
  else openSearch(pickup ? 'destination' : 'pickup');
}

export function clearPickup(): void {
  updateBooking({ pickup: null });
}

/** Returns to the home map. A chosen pickup and any typed text are kept. */
export function closeBooking(): void {
  if (useBookingStore.getState().isPickupAutomatic) clearPickup();
  updateBooking({ step: { name: 'closed' }, destination: null, scheduledFor: null });
}

export function closeSearch(): void {
  const { pickup, destination } = useBookingStore.getState();
  if (pickup && destination) setBookingStep({ name: 'confirm' });
  else closeBooking();
}

/** Clears everything but `withPin`, which is remembered between bookings. */
export function resetBooking(): void {
  const { withPin } = useBookingStore.getState();
  updateBooking({ ...useBookingStore.getInitialState(), withPin });
}

/** Opens the confirmation with the stops, note and rider of `trip`. */
export function copyTripToBooking(trip: Trip, scheduledFor: IsoTimestamp | null): void {
  updateBooking({
    step: { name: 'confirm' },
    pickup: trip.pickup,
    isPickupAutomatic: true,
    destination: trip.destination,
    note: trip.note ?? '',
    rider: trip.rider ?? null,
    scheduledFor,
  });
}

export function getOrCreateTripId(): string {
  const tripId = useBookingStore.getState().tripId ?? randomUUID();
  useBookingStore.setState({ tripId });
  return tripId;
}

export function persistBooking(): StorePersistence {
  const { restored, stop } = persistStore(useBookingStore, 'booking');
  const discardExpiredBooking = (): void => {
    const ageMs = getServerNowMs() - useBookingStore.getState().updatedAtMs;
    if (ageMs > MAX_BOOKING_AGE_MS) resetBooking();
  };
  return { restored: restored.then(discardExpiredBooking), stop };
}
