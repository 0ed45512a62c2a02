import type { LatLng } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { TripRow } from '../../database/schema/trips';
import { BoardingPinService } from '../../trips/boarding-pin.service';
import { TripReleaseService } from '../../trips/trip-release.service';
import { IncidentWriterService } from './incident-writer.service';

function getPickupPosition({ pickup }: TripRow): LatLng {
  return { lat: pickup.lat, lng: pickup.lng };
}

/** Opens an incident for a driver's `unsafe` cancel, and when wrong PINs lock Start. */
@Injectable()
export class TripIncidentsService implements OnModuleInit {
  constructor(
    private readonly release: TripReleaseService,
    private readonly boardingPin: BoardingPinService,
    private readonly writer: IncidentWriterService,
  ) {}

  onModuleInit(): void {
    this.release.unsafeReportHook.addListener((tx, trip) =>
      this.writer.openTripIncidentOnce(tx, {
        kind: 'unsafe',
        trip,
        reporter: trip.driver ?? undefined,
        position: getPickupPosition(trip),
      }),
    );

    this.boardingPin.lockHook.addListener((tx, trip) =>
      this.writer.openTripIncidentOnce(tx, {
        kind: 'pin_locked',
        trip,
        position: getPickupPosition(trip),
      }),
    );
  }
}
