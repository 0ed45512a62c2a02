import { Module } from '@nestjs/common';
import { FaresModule } from '../fares/fares.module';
import { MeterModule } from '../meter/meter.module';
import { PlacesModule } from '../places/places.module';
import { PresenceModule } from '../presence/presence.module';
import { BoardingPinService } from './boarding-pin.service';
import { QuotesController } from './quotes.controller';
import { QuotesService } from './quotes.service';
import { TripBookingService } from './trip-booking.service';
import { TripErasureService } from './trip-erasure.service';
import { TripListService } from './trip-list.service';
import { TripPositionService } from './trip-position.service';
import { TripProgressService } from './trip-progress.service';
import { TripPublisherService } from './trip-publisher.service';
import { TripReleaseService } from './trip-release.service';
import { TripStatusService } from './trip-status.service';
import { TripTrackService } from './trip-track.service';
import { TripTransitionService } from './trip-transition.service';
import { TripsController } from './trips.controller';

const EXPORTED_SERVICES = [
  BoardingPinService,
  TripBookingService,
  TripErasureService,
  TripProgressService,
  TripPublisherService,
  TripReleaseService,
  TripTransitionService,
];

@Module({
  imports: [FaresModule, MeterModule, PlacesModule, PresenceModule],
  controllers: [QuotesController, TripsController],
  providers: [
    ...EXPORTED_SERVICES,
    QuotesService,
    TripListService,
    TripPositionService,
    TripStatusService,
    TripTrackService,
  ],
  exports: EXPORTED_SERVICES,
})
export class TripsModule {}
