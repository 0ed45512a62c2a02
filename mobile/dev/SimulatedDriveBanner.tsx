import { SECOND_MS, type LatLng } from '@adey/core';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../src/components/Banner';
import { Button } from '../src/components/Button';
import { useCurrentTrip } from '../src/hooks/useTrips';
import { useCurrentUser } from '../src/store/sessionStore';
import { moveSimulatedFix, useSimulatedLocation } from './simulatedLocation';
import { useDevStrings } from './strings';

interface DriveControlProps extends LatLng {
  kmPerSecond: number;
}

const APPROACH_KM_PER_SECOND = 0.07;
/** 90 km/h. The meter would discard a much faster track as impossible jumps. */
const METERED_KM_PER_SECOND = 0.025;

/** Lets a driver with a simulated position drive to the pickup, then to the destination. */
export function SimulatedDriveBanner(): ReactElement | null {
  const isSimulated = useSimulatedLocation((state) => state.fix !== null);
  const isDriver = useCurrentUser()?.role === 'driver';
  const trip = useCurrentTrip();
  if (!isSimulated || !isDriver) return null;

  switch (trip?.status) {
    case 'assigned':
    case 'arriving':
      return <DriveControl key="pickup" {...trip.pickup} kmPerSecond={APPROACH_KM_PER_SECOND} />;
    case 'in_progress':
      return (
        <DriveControl key="destination" {...trip.destination} kmPerSecond={METERED_KM_PER_SECOND} />
      );
    default:
      return null;
  }
}

function DriveControl({ lat, lng, kmPerSecond }: DriveControlProps): ReactElement {
  const strings = useDevStrings();
  const [isDriving, setIsDriving] = useState(false);

  useEffect(() => {
    if (!isDriving) return;
    const timer = setInterval(() => {
      const hasArrived = moveSimulatedFix({ lat, lng }, kmPerSecond);
      if (hasArrived) setIsDriving(false);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [isDriving, lat, lng, kmPerSecond]);

  return (
    <Banner tone="brand" icon={Navigation} message={strings.simulatedPosition}>
      <Button
        variant="ghost"
        size="small"
        icon={isDriving ? Pause : Play}
        label={isDriving ? strings.park : strings.drive}
        onPress={() => setIsDriving(!isDriving)}
      />
    </Banner>
  );
}
