import type { Stop, Trip } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toStop } from '../../../../api/stops';
import { useOpenTrip } from '../../../../hooks/useTrips';
import { getOrCreateTripId, resetBooking, useBookingStore } from '../../../../store/bookingStore';
import { createTrip } from '../../../../store/tripActions';
import { isCurrentTrip } from '../../../../store/tripSelectors';
import { selectTrip } from '../../../../store/tripStore';
import { usePassengerNavigation } from '../../routes';

interface TripRequest {
  requestTrip: () => void;
  isPending: boolean;
  /** The last failure, until the booking is changed. */
  error: unknown;
}

function submitBooking(pickup: Stop, destination: Stop): Promise<Trip> {
  const { scheduledFor, withPin, note, rider } = useBookingStore.getState();
  return createTrip({
    id: getOrCreateTripId(),
    pickup: toStop(pickup),
    destination: toStop(destination),
    scheduledFor: scheduledFor ?? undefined,
    withPin,
    note: note || undefined,
    rider: rider ?? undefined,
  });
}

export function useTripRequest(pickup: Stop, destination: Stop): TripRequest {
  const navigation = usePassengerNavigation();
  const tripId = useBookingStore((state) => state.tripId);
  const createdTrip = useOpenTrip(tripId ?? '');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => submitBooking(pickup, destination),
  });

  // Waits for the trip, not the response: after a lost response, the socket still delivers it.
  useEffect(() => {
    if (!createdTrip) return;
    if (isCurrentTrip(createdTrip)) selectTrip(createdTrip.id);
    else navigation.navigate('Bookings');
    resetBooking();
  }, [createdTrip, navigation]);

  return { requestTrip: () => mutate(), isPending, error: tripId ? error : null };
}
