import { formatStopwatch, isTripLive, type OperatorTrip } from '@adey/core';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

interface StatusDurationProps {
  trip: OperatorTrip;
}

/** The time since a live trip's last transition, or the time until a pre-order's pickup. */
export function StatusDuration({ trip }: StatusDurationProps): ReactElement {
  const elapsedMs = useNow().getTime() - Date.parse(trip.statusChangedAt);
  const { formatTimeUntil } = useTimeFormat();
  const pickupTime = isTripLive(trip) ? null : trip.scheduledFor;

  return (
    <AppText variant="caption">
      {pickupTime ? formatTimeUntil(pickupTime) : formatStopwatch(elapsedMs)}
    </AppText>
  );
}
