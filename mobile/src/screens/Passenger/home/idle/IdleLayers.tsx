import type { ReactElement } from 'react';
import { MapCamera, OwnPositionMarker, PickupMarker } from '../../../../components/Map';
import { useOwnStop } from '../../../../hooks/useOwnStop';
import { useBookingStore } from '../../../../store/bookingStore';
import { NearbyCars } from '../NearbyCars';

/** About 700 m, so that the nearest cars are in view. */
const VIEW_RADIUS_DEGREES = 0.0065;

export function IdleLayers(): ReactElement {
  const pickup = useBookingStore((state) => state.pickup);
  const ownStop = useOwnStop();
  const center = pickup ?? ownStop;
  if (!center) return <MapCamera points={[]} />;

  const corners = [-VIEW_RADIUS_DEGREES, VIEW_RADIUS_DEGREES].map((offset) => ({
    lat: center.lat + offset,
    lng: center.lng + offset,
  }));
  return (
    <>
      <MapCamera points={corners} />
      <NearbyCars position={center} />
      {pickup ? <PickupMarker position={pickup} /> : <OwnPositionMarker position={center} />}
    </>
  );
}
