import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { AuditModule } from '../audit/audit.module';
import { DriversModule } from '../drivers/drivers.module';
import { FaresModule } from '../fares/fares.module';
import { MeterModule } from '../meter/meter.module';
import { PresenceModule } from '../presence/presence.module';
import { TripsModule } from '../trips/trips.module';
import { AuditLogController } from './audit-log.controller';
import { AuditLogService } from './audit-log.service';
import { DeskEventsService } from './desk-events.service';
import { FareSettingsController } from './fare-settings.controller';
import { FareSettingsService } from './fare-settings.service';
import { FleetService } from './fleet.service';
import { LiveDeskController } from './live-desk.controller';
import { OperatorTripsController } from './operator-trips.controller';
import { OverviewService } from './overview.service';
import { PeopleController } from './people.controller';
import { PeopleService } from './people.service';
import { TripCorrectionService } from './trip-correction.service';
import { TripCorrectionsController } from './trip-corrections.controller';
import { TripDetailService } from './trip-detail.service';
import { TripSearchService } from './trip-search.service';
import { UserActionsController } from './user-actions.controller';
import { UserActionsService } from './user-actions.service';

@Module({
  imports: [
    AccountModule,
    AuditModule,
    DriversModule,
    FaresModule,
    MeterModule,
    PresenceModule,
    TripsModule,
  ],
  controllers: [
    AuditLogController,
    FareSettingsController,
    LiveDeskController,
    OperatorTripsController,
    PeopleController,
    TripCorrectionsController,
    UserActionsController,
  ],
  providers: [
    AuditLogService,
    DeskEventsService,
    FareSettingsService,
    FleetService,
    OverviewService,
    PeopleService,
    TripCorrectionService,
    TripDetailService,
    TripSearchService,
    UserActionsService,
  ],
})
export class OperatorModule {}
