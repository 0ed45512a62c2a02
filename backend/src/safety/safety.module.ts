import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import compression from 'compression';
import { DispatchModule } from '../dispatch/dispatch.module';
import { MeterModule } from '../meter/meter.module';
import { PlacesModule } from '../places/places.module';
import { PresenceModule } from '../presence/presence.module';
import { TripsModule } from '../trips/trips.module';
import { BlocksController } from './blocks.controller';
import { BlocksService } from './blocks.service';
import { FollowController } from './follow/follow.controller';
import { FollowService } from './follow/follow.service';
import { IncidentSweepService } from './incidents/incident-sweep.service';
import { IncidentWriterService } from './incidents/incident-writer.service';
import { IncidentsController } from './incidents/incidents.controller';
import { IncidentsService } from './incidents/incidents.service';
import { OperatorIncidentsController } from './incidents/operator-incidents.controller';
import { OperatorIncidentsService } from './incidents/operator-incidents.service';
import { TripIncidentsService } from './incidents/trip-incidents.service';
import { TripMessagesController } from './messages/trip-messages.controller';
import { TripMessagesService } from './messages/trip-messages.service';
import { RideChecksController } from './ride-checks/ride-checks.controller';
import { RideChecksService } from './ride-checks/ride-checks.service';
import { RideMonitorService } from './ride-checks/ride-monitor.service';
import { SafetyErasureService } from './safety-erasure.service';
import { ContactAlertsService } from './sharing/contact-alerts.service';
import { RiderAlertsService } from './sharing/rider-alerts.service';
import { ShareLinksController } from './sharing/share-links.controller';
import { ShareLinksService } from './sharing/share-links.service';
import { SmsQuotaService } from './sharing/sms-quota.service';
import { TrustedContactsController } from './sharing/trusted-contacts.controller';
import { TrustedContactsService } from './sharing/trusted-contacts.service';

@Module({
  imports: [DispatchModule, MeterModule, PlacesModule, PresenceModule, TripsModule],
  controllers: [
    BlocksController,
    FollowController,
    IncidentsController,
    OperatorIncidentsController,
    RideChecksController,
    ShareLinksController,
    TripMessagesController,
    TrustedContactsController,
  ],
  providers: [
    BlocksService,
    ContactAlertsService,
    FollowService,
    IncidentsService,
    IncidentSweepService,
    IncidentWriterService,
    OperatorIncidentsService,
    RideChecksService,
    RideMonitorService,
    RiderAlertsService,
    SafetyErasureService,
    ShareLinksService,
    SmsQuotaService,
    TripIncidentsService,
    TripMessagesService,
    TrustedContactsService,
  ],
  exports: [SafetyErasureService],
})
export class SafetyModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(compression()).forRoutes(FollowController);
  }
}
