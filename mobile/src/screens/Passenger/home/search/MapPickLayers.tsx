import type { LatLng } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { MapCamera, OwnPositionMarker } from '../../../../components/Map';
import { useOwnPosition } from '../../../../hooks/useOwnPosition';

interface MapPickLayersProps {
  /** Only the first value is used. From then on the user moves the camera. */
  initialCenter: LatLng;
}

export function MapPickLayers({ initialCenter }: MapPickLayersProps): ReactElement {
  const [cameraPoints] = useState([initialCenter]);
  const ownPosition = useOwnPosition();

  return (
    <>
      <MapCamera points={cameraPoints} />
      {ownPosition && <OwnPositionMarker position={ownPosition} />}
    </>
  );
}
