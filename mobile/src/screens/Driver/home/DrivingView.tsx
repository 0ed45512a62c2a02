import { isTripLive, type DriverProfile, type Offer, type Trip } from '@adey/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '../../../components/MapTopBar';
import { SafetyButton } from '../../../components/Safety/SafetyButton';
import { useWatchOwnPosition } from '../../../hooks/useOwnPosition';
import { ActiveTripSheet } from './ActiveTripSheet';
import { CancelledTripSheet } from './CancelledTripSheet';
import { HomeMap } from './HomeMap';
import { getNextStop } from './tripProgress';
import { LateAcceptNotice } from './LateAcceptNotice';
import { OfferSheet } from './OfferSheet';
import { PresenceSheet } from './PresenceSheet';
import { TripNoticeDialog } from './TripNoticeDialog';
import { TripSummary } from './TripSummary';

interface DrivingViewProps {
  application: DriverProfile | null;
  trip: Trip | null;
  offer: Offer | null;
}

export function DrivingView({ application, trip, offer }: DrivingViewProps): ReactElement {
  const [sheetHeight, setSheetHeight] = useState(0);
  const liveTrip = trip && isTripLive(trip) ? trip : null;
  // An offer's sheet is painted first. Updating the map and unmounting the sheet below follow.
  const route = useDeferredValue(liveTrip ?? offer);
  const isReplacedByOffer = offer !== null && route !== null;
  const map = useMemo(
    () => (
      <>
        <HomeMap nextStop={route && getNextStop(route)} sheetHeight={sheetHeight} />
        <MapTopBar right={<SafetyButton />}>
          <LateAcceptNotice />
        </MapTopBar>
      </>
    ),
    [route, sheetHeight],
  );
  useWatchOwnPosition();

  function renderSheet(): ReactElement | null {
    const sheetProps = { onHeightChange: setSheetHeight };
    if (liveTrip) return <ActiveTripSheet key={liveTrip.id} trip={liveTrip} {...sheetProps} />;
    if (isReplacedByOffer || trip?.status === 'completed') return null;
    if (trip) return <CancelledTripSheet trip={trip} {...sheetProps} />;
    return application && <PresenceSheet application={application} {...sheetProps} />;
  }

  return (
    <View style={styles.screen}>
      {trip?.status === 'completed' ? <TripSummary key={trip.id} trip={trip} /> : map}
      {renderSheet()}
      {/* An offer opens over a trip's summary, which keeps the fare to collect in view. */}
      {offer && !liveTrip && (
        <OfferSheet key={offer.id} offer={offer} onHeightChange={setSheetHeight} />
      )}
      {!offer && <TripNoticeDialog />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
