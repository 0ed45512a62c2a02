import type { IsoTimestamp, LocalizedStop, TripEstimate } from '@adey/core';
import type { ReactElement, ReactNode } from 'react';

import { formatKm, formatMinutes } from '../../i18n';
import { Card, Divider } from '../Card';
import { PickupTime } from '../DateTime';
import { BirrAmount } from '../Figure';
import { StopLine } from './StopLine';

interface PreOrderCardProps {
  preOrder: TripEstimate & {
    scheduledFor: IsoTimestamp | null;
    pickup: LocalizedStop;
    destination: LocalizedStop;
  };
  pickupDetail: string;
  /** Actions, shown below the stops. */
  children: ReactNode;
}

export function PreOrderCard({
  preOrder,
  pickupDetail,
  children,
}: PreOrderCardProps): ReactElement {
  const { scheduledFor, pickup, destination, estFare, estKm, estMin } = preOrder;

  return (
    <Card>
      {scheduledFor && <PickupTime time={scheduledFor} />}
      <Divider />
      <StopLine kind="pickup" stop={pickup} detail={pickupDetail} />
      <StopLine
        kind="destination"
        stop={destination}
        detail={`${formatKm(estKm)} · ${formatMinutes(estMin)}`}
      >
        <BirrAmount amount={estFare} variant="title" />
      </StopLine>
      {children}
    </Card>
  );
}
