import {
  getDistanceKm,
  getPreOrderWindowError,
  isInsideServiceArea,
  isTripLive,
  SECOND_MS,
  type Stop,
} from '@adey/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ScheduleControl } from '../../../../components/DateTime';
import { MapSheet } from '../../../../components/MapSheet';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { QuoteSummary } from '../../../../components/Passenger/QuoteSummary';
import { StopsCard } from '../../../../components/Trip';
import { useQuote } from '../../../../hooks/useBookingQueries';
import { useNow } from '../../../../hooks/useNow';
import { useCurrentTrips } from '../../../../hooks/useTrips';
import {
  closeBooking,
  openSearch,
  setBookingOptions,
  useBookingStore,
} from '../../../../store/bookingStore';
import { useIsOffline } from '../../../../store/connectionStore';
import { HomeTopBar } from '../HomeTopBar';
import { BookingOptionTiles } from './BookingOptionTiles';
import { useTripRequest } from './useTripRequest';

interface BookingOverlayProps {
  pickup: Stop;
  destination: Stop;
  onHeightChange: (height: number) => void;
}

const MIN_TRIP_KM = 0.03;
const SCHEDULE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function BookingOverlay({
  pickup,
  destination,
  onHeightChange,
}: BookingOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { scheduledFor, note, rider } = useBookingStore();
  const now = useNow(SCHEDULE_CHECK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const quote = useQuote(pickup, destination);
  const { requestTrip, isPending, error } = useTripRequest(pickup, destination);
  const hasOwnLiveTrip = useCurrentTrips().some((trip) => isTripLive(trip) && !trip.rider);

  const isInside = isInsideServiceArea(pickup) && isInsideServiceArea(destination);
  const pickupTime = scheduledFor ? new Date(scheduledFor) : null;
  const scheduleError = pickupTime && getPreOrderWindowError(pickupTime, now);
  const isSecondOwnTrip = hasOwnLiveTrip && !scheduledFor && !rider;
  const hasDistinctStops = getDistanceKm(pickup, destination) >= MIN_TRIP_KM;
  const canRequest =
    quote.data !== undefined &&
    hasDistinctStops &&
    !isOffline &&
    !scheduleError &&
    !isSecondOwnTrip;

  function renderQuoteOrCause(): ReactElement {
    if (!isInside) return <ErrorNotice error="outside_service_area" />;
    if (!hasDistinctStops) return <Notice message={t('passenger.booking.sameStops')} />;
    if (isOffline) {
      return <Notice tone="brand" icon={WifiOff} message={t('passenger.booking.offline')} />;
    }
    return <QuoteSummary quote={quote} showPickupEta={!scheduledFor} />;
  }

  return (
    <>
      <HomeTopBar onBack={closeBooking} />
      <MapSheet
        label={t('passenger.booking.title')}
        onClose={closeBooking}
        onHeightChange={onHeightChange}
      >
        <StopsCard
          pickup={pickup}
          destination={destination}
          pickupDetail={note}
          onPickupPress={() => openSearch('pickup')}
          onDestinationPress={() => openSearch('destination')}
        />
        {isInside && (
          <ScheduleControl
            value={pickupTime}
            onChange={(time) => setBookingOptions({ scheduledFor: time?.toISOString() ?? null })}
            error={scheduleError ?? undefined}
          />
        )}
        {isInside && <BookingOptionTiles />}
        {renderQuoteOrCause()}
        {isSecondOwnTrip && <Notice message={t('passenger.booking.ownTripIsLive')} />}
        <ErrorNotice error={error} />
        <Button
          label={t('passenger.booking.request')}
          disabled={!canRequest}
          loading={isPending}
          onPress={requestTrip}
        />
      </MapSheet>
    </>
  );
}
