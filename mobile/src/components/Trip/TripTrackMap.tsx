import { filterTrack, type LatLng, type TripPoint } from '@adey/core';
import { useMemo, type ReactElement } from 'react';
import { DestinationMarker, MapCamera, MapCard, PickupMarker, RouteLine, TrackLine } from '../Map';

interface TripTrackProps {
  trip: { pickup: LatLng; destination: LatLng };
  points: TripPoint[];
}

/** The map layers of a trip's stops and track. Without a track, the stops are joined directly. */
export function TripTrackLayers({ trip, points }: TripTrackProps): ReactElement {
  const track = useMemo(() => filterTrack(points), [points]);
  const stops = [trip.pickup, trip.destination];

  return (
    <>
      <MapCamera points={[...stops, ...track]} />
      {track.length > 1 ? <TrackLine points={track} /> : <RouteLine points={stops} />}
      <PickupMarker position={trip.pickup} />
      <DestinationMarker position={trip.destination} />
    </>
  );
}

export function TripTrackMap(props: TripTrackProps): ReactElement {
  return (
    <MapCard>
      <TripTrackLayers {...props} />
    </MapCard>
  );
}
