import { isFinalStatus, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import {
  CarMarker,
  DestinationMarker,
  MapCamera,
  PickupMarker,
  RouteLine,
  TrackLine,
} from '../../../../components/Map';
import { TripTrackLayers } from '../../../../components/Trip';
import { useRecordedTrack } from '../../../../hooks/usePastTrip';
import { useDriverPosition, useTripTrack } from '../../../../hooks/useTripPosition';
import { BookingLayers } from '../booking/BookingLayers';

interface TripLayersProps {
  trip: Trip;
}

/** The only layers that re-render on a position update. */
function MovingCar({ trip }: TripLayersProps): ReactElement {
  const position = useDriverPosition(trip.id);
  const nextStop = trip.status === 'in_progress' ? trip.destination : trip.pickup;
  const remainingRoute = [position ?? trip.pickup, nextStop];

  return (
    <>
      <MapCamera points={remainingRoute} fitKey={trip.status} />
      {trip.status !== 'arrived' && <RouteLine points={remainingRoute} />}
      {position && <CarMarker position={position} towards={nextStop} />}
    </>
  );
}

function LiveTrack({ trip }: TripLayersProps): ReactElement {
  return <TrackLine points={useTripTrack(trip.id)} />;
}

function CompletedTripLayers({ trip }: TripLayersProps): ReactElement {
  return <TripTrackLayers trip={trip} points={useRecordedTrack(trip)} />;
}

export function TripLayers({ trip }: TripLayersProps): ReactElement {
  if (trip.status === 'completed') return <CompletedTripLayers trip={trip} />;
  if (trip.status === 'searching' || isFinalStatus(trip.status)) {
    return <BookingLayers pickup={trip.pickup} destination={trip.destination} />;
  }

  const isInProgress = trip.status === 'in_progress';
  return (
    <>
      {isInProgress && <LiveTrack trip={trip} />}
      <PickupMarker position={trip.pickup} />
      {isInProgress && <DestinationMarker position={trip.destination} />}
      <MovingCar trip={trip} />
    </>
  );
}
