import type { LatLng } from '@adey/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CarMarker } from '../../../components/Map';
import { useNearbyCars } from '../../../hooks/useBookingQueries';

interface NearbyCarsProps {
  position: LatLng;
}

export function NearbyCars({ position }: NearbyCarsProps): ReactElement {
  const cars = useNearbyCars(useIsFocused() ? position : null);

  return (
    <>
      {cars.map((car, index) => (
        <CarMarker key={index} position={car} />
      ))}
    </>
  );
}
