import type { LatLng } from '@adey/core';
import type { ReactElement } from 'react';
import { DestinationMarker, MapCamera, PickupMarker, RouteLine } from '../../../../components/Map';
import { useRoutePoints } from '../../../../hooks/usePlaces';

interface BookingLayersProps {
  pickup: LatLng;
  destination: LatLng;
}

export function BookingLayers({ pickup, destination }: BookingLayersProps): ReactElement {
  const routePoints = useRoutePoints(pickup, destination);

  return (
    <>
      <MapCamera points={routePoints} />
      <RouteLine points={routePoints} />
      <PickupMarker position={pickup} />
      <DestinationMarker position={destination} />
    </>
  );
}
