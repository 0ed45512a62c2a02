import type { Stop } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopFormat } from '../../hooks/useStopFormat';
import { AppText } from '../AppText';
import { StopRows } from './StopRows';

interface StopsCardProps {
  pickup: Stop;
  destination: Stop;
  /** The second line of the row. Defaults to the stop's area. */
  pickupDetail?: string;
  destinationDetail?: string;
  onPickupPress?: () => void;
  onDestinationPress?: () => void;
}

interface StopTextProps {
  stop: Stop;
  detail?: string;
}

function StopText({ stop, detail }: StopTextProps): ReactElement {
  const { formatAddress, formatPlaceName, formatArea } = useStopFormat();
  const subtitle = detail || formatArea(stop);

  return (
    <>
      <AppText variant="strong">{detail ? formatAddress(stop) : formatPlaceName(stop)}</AppText>
      {subtitle !== '' && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </>
  );
}

export function StopsCard({
  pickup,
  destination,
  pickupDetail,
  destinationDetail,
  onPickupPress,
  onDestinationPress,
}: StopsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();

  return (
    <StopRows
      pickup={{
        label: `${t('trip.stops.pickup')}: ${formatAddress(pickup)}`,
        content: <StopText stop={pickup} detail={pickupDetail} />,
        onPress: onPickupPress,
      }}
      destination={{
        label: `${t('trip.stops.destination')}: ${formatAddress(destination)}`,
        content: <StopText stop={destination} detail={destinationDetail} />,
        onPress: onDestinationPress,
      }}
    />
  );
}
