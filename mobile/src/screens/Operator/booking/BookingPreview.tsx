import { isInsideServiceArea, type Stop } from '@adey/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import {
  DestinationMarker,
  MapCamera,
  MapCard,
  PickupMarker,
  RouteLine,
} from '../../../components/Map';
import { Notice } from '../../../components/Notice';
import { QuoteSummary } from '../../../components/Passenger/QuoteSummary';
import { useQuote } from '../../../hooks/useBookingQueries';
import { useIsWideScreen } from '../../../hooks/useIsWideScreen';
import { usePublicConfig } from '../../../hooks/usePublicConfig';

interface BookingPreviewProps {
  pickup: Stop | null;
  destination: Stop | null;
  isScheduled: boolean;
  /** The submit button, shown below the estimate. */
  children: ReactNode;
}

interface BookingQuoteProps {
  pickup: Stop;
  destination: Stop;
  isScheduled: boolean;
}

export function BookingPreview({
  pickup,
  destination,
  isScheduled,
  children,
}: BookingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const isSmsEnabled = usePublicConfig()?.smsEnabled ?? true;
  const stops = [pickup, destination].filter((stop) => stop !== null);

  return (
    <>
      <Card>
        {pickup && destination && stops.every(isInsideServiceArea) && (
          <BookingQuote pickup={pickup} destination={destination} isScheduled={isScheduled} />
        )}
        {children}
        <AppText variant="caption" color={isSmsEnabled ? 'textMuted' : 'brand'} align="center">
          {t(isSmsEnabled ? 'operator.booking.smsHint' : 'operator.booking.noSmsHint')}
        </AppText>
      </Card>
      <MapCard large>
        <MapCamera points={stops} />
        {pickup && destination && <RouteLine points={stops} />}
        {pickup && <PickupMarker position={pickup} />}
        {destination && <DestinationMarker position={destination} />}
      </MapCard>
      {isWideScreen && (
        <Notice tone="neutral" icon={Keyboard} message={t('operator.booking.keyboardHint')} />
      )}
    </>
  );
}

function BookingQuote({ pickup, destination, isScheduled }: BookingQuoteProps): ReactElement {
  return <QuoteSummary quote={useQuote(pickup, destination)} showPickupEta={!isScheduled} />;
}
