import type { LatLng } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { TripRow } from '../../database/schema/trips';
import { BoardingPinService } from '../../trips/boarding-pin.service';
import { TripTransitionService } from '../../trips/trip-transition.service';
import { IncidentWriterService } from './incident-writer.service';

function getPickupPosition({ pickup }: TripRow): LatLng {
  return { lat: pickup.lat, lng: pickup.lng };
}

/** Opens an incident for a driver's `unsafe` cancel, and when wrong PINs lock Start. */
@Injectable()
export class TripIncidentsService implements OnModuleInit {
  constructor(
    private readonly transitions: TripTransitionService,
    private readonly boardingPin: BoardingPinService,
    private readonly writer: IncidentWriterService,
  ) {}

  onModuleInit(): void {
    this.transitions.transitionHook.addListener(async (tx, { after: trip, change }) => {
      const isUnsafeCancel = trip.cancelledBy === 'driver' && change.reason === 'unsafe';
      if (!isUnsafeCancel || !trip.driver) return;
      await this.writer.openIncident(tx, {
        kind: 'unsafe',
        trip,
        reporter: trip.driver,
        position: getPickupPosition(trip),
      });
    });

    this.boardingPin.lockHook.addListener((tx, trip) =>
      this.writer.openTripIncidentOnce(tx, {
        kind: 'pin_locked',
        trip,
        position: getPickupPosition(trip),
      }),
    );
  }
}
