import type { LatLng } from '@adey/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityMap } from '../../../components/Map';
import { LoadingState } from '../../../components/States';
import { useLocationPermission, useWatchOwnPosition } from '../../../hooks/useOwnPosition';
import { useAreTripsLoaded, useCurrentTrip, useCurrentTrips } from '../../../hooks/useTrips';
import {
  clearPickup,
  openSearch,
  persistBooking,
  setBookingStep,
  useBookingStore,
} from '../../../store/bookingStore';
import { requestLocationPermission } from '../../../store/positionStore';
import { colors } from '../../../theme';
import { BookingLayers } from './booking/BookingLayers';
import { BookingOverlay } from './booking/BookingOverlay';
import { IdleLayers } from './idle/IdleLayers';
import { IdleOverlay } from './idle/IdleOverlay';
import { MapPickLayers } from './search/MapPickLayers';
import { MapPickOverlay } from './search/MapPickOverlay';
import { SearchOverlay } from './search/SearchOverlay';
import { TripLayers } from './trip/TripLayers';
import { TripOverlay } from './trip/TripOverlay';
import { needsTripSwitcher } from './trip/TripSwitcher';

/** What one step of a booking or a trip draws on the map and over it. */
interface Scene {
  layers: ReactElement;
  overlay: ReactElement;
  topBarHeight: number;
  onCenterChange?: (center: LatLng) => void;
  onRecenter?: () => void;
}

const TOP_BAR_HEIGHTS = { buttons: 64, withChips: 112, withCardAndChips: 240 };

async function resetPickupToOwnPosition(): Promise<void> {
  if ((await requestLocationPermission()) === 'granted') clearPickup();
  else openSearch('pickup');
}

function useScene(onHeightChange: (height: number) => void): Scene {
  const step = useBookingStore((state) => state.step);
  const pickup = useBookingStore((state) => state.pickup);
  const destination = useBookingStore((state) => state.destination);
  const trip = useCurrentTrip();
  const hasTripSwitcher = needsTripSwitcher(useCurrentTrips());

  if (step.name === 'search') {
    return {
      layers: <IdleLayers />,
      overlay: <SearchOverlay stopKind={step.stopKind} />,
      topBarHeight: TOP_BAR_HEIGHTS.withCardAndChips,
    };
  }
  if (step.name === 'mapPick') {
    return {
      layers: <MapPickLayers initialCenter={step.center} />,
      overlay: (
        <MapPickOverlay
          stopKind={step.stopKind}
          center={step.center}
          onHeightChange={onHeightChange}
        />
      ),
      topBarHeight: TOP_BAR_HEIGHTS.buttons,
      onCenterChange: (center) => setBookingStep({ ...step, center }),
    };
  }
  if (step.name === 'confirm' && pickup && destination) {
    return {
      layers: <BookingLayers pickup={pickup} destination={destination} />,
      overlay: (
        <BookingOverlay pickup={pickup} destination={destination} onHeightChange={onHeightChange} />
      ),
      topBarHeight: TOP_BAR_HEIGHTS.buttons,
    };
  }
  if (trip) {
    return {
      layers: <TripLayers key={trip.id} trip={trip} />,
      overlay: <TripOverlay trip={trip} onHeightChange={onHeightChange} />,
      topBarHeight: hasTripSwitcher ? TOP_BAR_HEIGHTS.withChips : TOP_BAR_HEIGHTS.buttons,
    };
  }
  return {
    layers: <IdleLayers />,
    overlay: <IdleOverlay onHeightChange={onHeightChange} />,
    topBarHeight: TOP_BAR_HEIGHTS.withCardAndChips,
    onRecenter: resetPickupToOwnPosition,
  };
}

/** Keeps the booking in storage while mounted. Returns true once the stored one is applied. */
function useBookingPersistence(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const { restored, stop } = persistBooking();
    void restored.then(() => setIsRestored(true));
    return stop;
  }, []);
  return isRestored;
}

export function HomeScreen(): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const { layers, overlay, topBarHeight, ...mapHandlers } = useScene(setSheetHeight);
  const isBookingRestored = useBookingPersistence();
  const areTripsLoaded = useAreTripsLoaded();
  const permission = useLocationPermission();

  useWatchOwnPosition();
  useEffect(() => {
    if (permission === 'undetermined') void requestLocationPermission();
  }, [permission]);

  if (!isBookingRestored || !areTripsLoaded) return <LoadingState />;
  return (
    <View style={styles.screen}>
      <CityMap
        insets={{ top: safeAreaInsets.top + topBarHeight, bottom: sheetHeight }}
        {...mapHandlers}
      >
        {layers}
      </CityMap>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
